import { useTranslation } from 'react-i18next';

import { type ColorName, ProgressBar, Stack, Text } from '../../ui';

interface EnrolmentProgressProps {
  memberCount: number;
  vacantTicketCount: number;
  color?: ColorName;
}

export function EnrolmentProgress({
  memberCount,
  vacantTicketCount,
  color,
}: EnrolmentProgressProps) {
  const { t } = useTranslation();
  const takenCount = memberCount - vacantTicketCount;
  const label = t('groups.ticketsTaken', { takenCount, memberCount });

  return (
    <Stack gap="xs">
      <Text weight="semibold">{label}</Text>
      <ProgressBar color={color} fraction={takenCount / memberCount} accessibilityLabel={label} />
    </Stack>
  );
}
