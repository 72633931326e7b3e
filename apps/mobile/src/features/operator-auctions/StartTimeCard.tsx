import { useTranslation } from 'react-i18next';

import { SummaryCard, Text } from '../../ui';

/** Restates a typed date with its weekday, so that a typing error or a Sunday is noticed. */
export function StartTimeCard({ label, startsAt }: { label: string; startsAt: Date }) {
  const { t } = useTranslation();
  const parameters = { startsAt: startsAt.toISOString() };

  return (
    <SummaryCard gap="none">
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="title">{t('operatorAuctions.startDay', parameters)}</Text>
      <Text variant="heading" color="accent">
        {t('operatorAuctions.startTimeOfDay', parameters)}
      </Text>
    </SummaryCard>
  );
}
