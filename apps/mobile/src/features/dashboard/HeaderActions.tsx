import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../session';
import { IconButton, KycBadge, Stack, Touchable } from '../../ui';

export function HeaderActions({ unreadAlertCount }: { unreadAlertCount: number }) {
  const { t } = useTranslation();
  const { kycState } = useCurrentUser();

  return (
    <>
      <Stack>
        <Touchable onPress={() => router.push('/kyc')}>
          <Stack paddingY="md">
            <KycBadge state={kycState} />
          </Stack>
        </Touchable>
      </Stack>
      <IconButton
        icon={Bell}
        label={t('dashboard.alerts', { unreadAlertCount })}
        badgeCount={unreadAlertCount}
        onPress={() => router.push('/alerts')}
      />
    </>
  );
}
