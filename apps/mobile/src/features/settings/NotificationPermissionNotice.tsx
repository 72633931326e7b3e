import { useQuery } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../device';
import { Notice } from '../../ui';

export function NotificationPermissionNotice() {
  const { t } = useTranslation();
  const { notifications, system } = useDevice();
  // A query refetches on return to the foreground, and so notices a change made in Settings.
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: notifications.getPermission,
    networkMode: 'always',
  });

  async function requestPermission() {
    await notifications.requestPermission();
    await refetch();
  }

  if (permission === undefined || permission === 'granted') return null;
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      title={t('settings.notifications.offTitle')}
      message={t('settings.notifications.offMessage')}
      action={
        permission === 'denied'
          ? { label: t('ui.actions.openSettings'), onPress: system.openSettings }
          : { label: t('settings.notifications.allow'), onPress: requestPermission }
      }
    />
  );
}
