import type { Translator } from '@chit/locales';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, ListScreen, RowGroup } from '../../../ui';
import { CreditPaymentRow } from '../CreditPaymentRow';
import { CreditSummary } from '../CreditSummary';
import {
  useConfirmImport,
  usePreviewRows,
  type StatementImport,
  type StatementRow,
  type UnreadableRow,
} from '../queries';
import { PreviewHeader } from './PreviewHeader';
import { getRowCounts, ROW_CATEGORIES } from './row-counts';
import { RowCountsCard } from './RowCountsCard';
import { UnreadableRowProblem } from './UnreadableRowProblem';

function describePeriod(t: Translator, { firstDate, lastDate, fileName }: StatementImport): string {
  if (firstDate === null) return fileName;
  if (firstDate === lastDate) return t('bankCredits.date', { date: firstDate });
  return t('bankCredits.preview.period', { firstDate, lastDate });
}

function renderRow(row: StatementRow | UnreadableRow) {
  if ('code' in row) return <UnreadableRowProblem row={row} />;
  return (
    <RowGroup>
      <CreditSummary credit={row} />
      {row.payment && <CreditPaymentRow payment={row.payment} />}
    </RowGroup>
  );
}

export function ImportPreview({ statement }: { statement: StatementImport }) {
  const { t } = useTranslation();
  const firstCategory = ROW_CATEGORIES.find((value) => getRowCounts(statement)[value] > 0);
  const [category, setCategory] = useState(firstCategory ?? 'Matched');
  const [isConfirming, setIsConfirming] = useState(false);
  const rows = usePreviewRows(statement.id, category);
  const confirmation = useConfirmImport();
  const matchedAmount = {
    label: t('bankCredits.preview.amount'),
    amountPaise: statement.matchedPaise,
  };

  const footer =
    statement.creditCount > 0 ? (
      <Button
        label={t('bankCredits.preview.action')}
        requiresConnection
        onPress={() => setIsConfirming(true)}
      />
    ) : (
      <Button
        label={t('bankCredits.upload.chooseAnother')}
        onPress={() => router.dismissTo('/operator/statement-import')}
      />
    );

  return (
    <>
      <ListScreen<StatementRow | UnreadableRow>
        title={t('bankCredits.preview.title')}
        subtitle={describePeriod(t, statement)}
        query={rows}
        layout={category === 'Unreadable' ? 'joined' : 'cards'}
        header={
          firstCategory && (
            <PreviewHeader
              statement={statement}
              category={category}
              onCategoryChange={setCategory}
            />
          )
        }
        getItemKey={(row) => String(row.rowNumber)}
        renderItem={renderRow}
        empty={{ illustration: 'search', title: t('bankCredits.preview.noCredits') }}
        footer={footer}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('bankCredits.preview.action')}
        amount={statement.matchedCount > 0 ? matchedAmount : undefined}
        message={t('bankCredits.preview.confirmMessage')}
        confirmLabel={t('ui.actions.confirm')}
        busy={confirmation.isPending}
        error={confirmation.error}
        onClose={() => setIsConfirming(false)}
        onConfirm={() =>
          confirmation.mutate(
            { path: { importId: statement.id } },
            { onSuccess: () => setIsConfirming(false) },
          )
        }
      >
        <RowCountsCard statement={statement} />
      </ConfirmSheet>
    </>
  );
}
