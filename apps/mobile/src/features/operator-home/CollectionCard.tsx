import { useTranslation } from 'react-i18next';

import { AmountHeading, ProgressBar, Row, SummaryCard, Text } from '../../ui';
import type { OperatorHome } from './queries';

export function CollectionCard({ home: { today, collection, queues } }: { home: OperatorHome }) {
  const { t } = useTranslation();
  const { collectedPaise, duePaise } = collection;
  // Rounded down, so that 100% means that nothing is left to collect.
  const percent = duePaise === 0 ? 0 : Math.floor((collectedPaise * 100) / duePaise);
  const overdueCount = queues.find(({ type }) => type === 'Defaulters')?.count ?? 0;
  const title = t('operatorHome.collection.title', { today });

  return (
    <SummaryCard gap="sm">
      <AmountHeading label={title} amountPaise={collectedPaise} />
      <ProgressBar color="accent" fraction={percent / 100} accessibilityLabel={title} />
      <Row justify="between" wrap>
        <Text variant="caption" color="textMuted">
          {duePaise === 0
            ? t('operatorHome.collection.nothingDue')
            : t('operatorHome.collection.share', { percent, duePaise })}
        </Text>
        {overdueCount > 0 && (
          <Text variant="caption" color="textMuted">
            {t('operatorHome.collection.overdue', { count: overdueCount })}
          </Text>
        )}
      </Row>
    </SummaryCard>
  );
}
