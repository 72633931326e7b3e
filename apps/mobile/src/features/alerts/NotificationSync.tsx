import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../device';
import { useDueReminders } from './use-due-reminders';
import { useOpenAlert } from './use-open-alert';
import { usePushRegistration } from './use-push-registration';

/** Connects the phone's notifications to the signed-in user. */
export function NotificationSync() {
  const { t } = useTranslation();
  const { notifications, crashReporter } = useDevice();
  const openAlert = useOpenAlert();

  useEffect(() => {
    notifications
      .configureChannels({
        payments: t('ui.alertKind.Payment'),
        auctions: t('ui.alertKind.Auction'),
        account: t('ui.alertKind.Account'),
      })
      .catch(crashReporter.reportError);
  }, [t, notifications, crashReporter]);

  useEffect(() => notifications.subscribeToTaps(openAlert), [notifications, openAlert]);
  usePushRegistration();
  useDueReminders();
  return null;
}
