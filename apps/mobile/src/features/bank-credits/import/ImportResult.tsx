import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Notice, Screen, SuccessView } from '../../../ui';
import type { StatementImport } from '../queries';
import { RowCountsCard } from './RowCountsCard';

export function ImportResult({ statement }: { statement: StatementImport }) {
  const { t } = useTranslation();
  const needsReview = statement.reviewCount > 0;

  const footer = (
    <ButtonRow>
      <Button
        variant={needsReview ? 'secondary' : 'primary'}
        label={t('ui.actions.done')}
        onPress={() => router.dismissTo('/operator')}
      />
      {needsReview && (
        <Button
          label={t('bankCredits.result.review')}
          onPress={() => router.dismissTo('/operator/bank-credits')}
        />
      )}
    </ButtonRow>
  );

  return (
    <Screen title={t('bankCredits.upload.title')} subtitle={statement.fileName} footer={footer}>
      <SuccessView
        title={t('bankCredits.result.title')}
        amountPaise={statement.matchedCount > 0 ? statement.matchedPaise : undefined}
        message={t('bankCredits.result.confirmed', { count: statement.matchedCount })}
      />
      <RowCountsCard statement={statement} />
      {statement.unreadableCount > 0 && (
        <Notice
          tone="warning"
          message={t('bankCredits.preview.unreadable', { count: statement.unreadableCount })}
          onPress={() => router.push(`/operator/statement-import/${statement.id}/unreadable-rows`)}
        />
      )}
    </Screen>
  );
}
