import { useTranslation } from 'react-i18next';

import { ProgressBar, Stack, Text } from '../../ui';

interface EnrolmentProgressProps {
  memberCount: number;
  vacantTicketCount: number;
}

export function EnrolmentProgress({ memberCount, vacantTicketCount }: EnrolmentProgressProps) {
  const { t } = useTranslation();
  const takenCount = memberCount - vacantTicketCount;
  const label = t('groups.ticketsTaken', { takenCount, memberCount });

  return (
    <Stack gap="xs">
      <Text weight="semibold">{label}</Text>
      <ProgressBar fraction={takenCount / memberCount} accessibilityLabel={label} />
    </Stack>
  );
}
