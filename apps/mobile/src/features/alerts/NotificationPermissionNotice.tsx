import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../device';
import { Notice } from '../../ui';
import { useNotificationPermission } from './use-notification-permission';

export function NotificationPermissionNotice() {
  const { t } = useTranslation();
  const { system } = useDevice();
  const { permission, requestPermission } = useNotificationPermission();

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
