import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountHeading, Notice, ProgressBar, Screen, SummaryCard, Text } from '../../../ui';
import type { StatementImport } from '../queries';
import { RowCountsCard } from './RowCountsCard';

interface ImportProgressProps {
  statement: StatementImport;
  /** Shown while the progress cannot be refreshed. */
  notice: ReactNode;
}

export function ImportProgress({ statement, notice }: ImportProgressProps) {
  const { t } = useTranslation();
  const { creditCount, matchedCount } = statement;
  const processedCount = matchedCount + statement.reviewCount + statement.knownCount;
  const progressLabel = t('bankCredits.progress.count', { processedCount, creditCount });

  return (
    <Screen title={t('bankCredits.progress.title')} subtitle={statement.fileName}>
      {notice}
      <SummaryCard>
        <AmountHeading
          label={t('bankCredits.result.confirmed', { count: matchedCount })}
          amountPaise={statement.matchedPaise}
        />
        <ProgressBar
          color="accent"
          fraction={processedCount / creditCount}
          accessibilityLabel={progressLabel}
        />
        <Text variant="caption">{progressLabel}</Text>
      </SummaryCard>
      <RowCountsCard statement={statement} />
      <Notice message={t('bankCredits.progress.message')} />
    </Screen>
  );
}
