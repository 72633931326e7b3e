import { calculateDueDate, getCurrentMonthNumber } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { MonthProgress, Row, Stack, Text } from '../../ui';

interface GroupProgressProps {
  group: { startDate: string; memberCount: number; settledMonthCount: number };
}

/** The settled months of a group that has started. */
export function GroupProgress({ group }: GroupProgressProps) {
  const { t } = useTranslation();
  const months = { currentMonth: getCurrentMonthNumber(group), monthCount: group.memberCount };
  const endDate = calculateDueDate(group.startDate, group.memberCount);

  return (
    <Stack gap="xs">
      <Row justify="between" wrap>
        <Text weight="semibold">{t('ui.monthProgress', months)}</Text>
        <Text variant="caption" color="textMuted">
          {t('groups.until', { endDate })}
        </Text>
      </Row>
      <MonthProgress {...months} paidCount={group.settledMonthCount} />
    </Stack>
  );
}
