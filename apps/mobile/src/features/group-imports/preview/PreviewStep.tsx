import { sumPaise } from '@chit/domain';
import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, RowGroup, RowSection, Screen, Section, Text } from '../../../ui';
import type { ImportedGroup } from '../ImportSuccess';
import { useImportGroup, type GroupImportInput, type PreviewGroup } from '../queries';
import { PastMonthRow } from './PastMonthRow';
import { PreviewSummary } from './PreviewSummary';
import { PreviewTicketRow } from './PreviewTicketRow';
import { PreviewTotals } from './PreviewTotals';

interface PreviewStepProps {
  input: GroupImportInput;
  group: PreviewGroup;
  onBack: () => void;
  onImported: (group: ImportedGroup) => void;
}

export function PreviewStep({ input, group, onBack, onImported }: PreviewStepProps) {
  const { t } = useTranslation();
  const importGroup = useImportGroup();
  const [isConfirming, setIsConfirming] = useState(false);
  const { code, months, tickets } = group;
  const totalPaidPaise = sumPaise(tickets.map((ticket) => ticket.totalPaidPaise));
  usePreventRemove(true, onBack);

  function closeSheet() {
    setIsConfirming(false);
    importGroup.reset();
  }

  function confirmImport() {
    importGroup.mutate({ body: input }, { onSuccess: ({ id }) => onImported({ id, code }) });
  }

  return (
    <Screen
      title={t('groupImports.title')}
      subtitle={t('groupImports.steps.preview')}
      onBack={onBack}
      footer={
        <Button
          label={t('groupImports.preview.action')}
          requiresConnection
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <PreviewSummary terms={input.terms} group={group} />
      <PreviewTotals terms={input.terms} group={group} totalPaidPaise={totalPaidPaise} />
      <RowSection
        title={t('groupImports.preview.months')}
        emptyText={t('groupImports.preview.noMonths')}
      >
        {months.map((month) => (
          <PastMonthRow key={month.monthNumber} month={month} />
        ))}
      </RowSection>
      <Section
        title={t('groups.roster.title')}
        trailing={
          <Text variant="caption" color="textMuted">
            {t('groupImports.preview.totalPaid')}
          </Text>
        }
      >
        <RowGroup>
          {tickets.map((ticket) => (
            <PreviewTicketRow key={ticket.ticketNumber} ticket={ticket} />
          ))}
        </RowGroup>
      </Section>
      <ConfirmSheet
        visible={isConfirming}
        title={t('groupImports.preview.question', { groupCode: code })}
        amount={{ label: t('groupImports.preview.totalPaid'), amountPaise: totalPaidPaise }}
        message={t('groupImports.preview.effect')}
        confirmLabel={t('groupImports.preview.action')}
        busy={importGroup.isPending}
        error={importGroup.error}
        onConfirm={confirmImport}
        onClose={closeSheet}
      />
    </Screen>
  );
}
