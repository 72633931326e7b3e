import { isPayable, listLocalReminders } from '@chit/domain';
import type { Translator } from '@chit/locales';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice, type Reminder } from '../../device';
import { useCurrentUser } from '../../session';
import { useDashboard, type Dashboard } from '../dashboard/queries';
import { useNotificationPermission } from './use-notification-permission';

function buildReminders(t: Translator, { duePayments, activePayments }: Dashboard): Reminder[] {
  const now = new Date();
  return [...duePayments, ...activePayments].filter(isPayable).flatMap((instalment) =>
    listLocalReminders(instalment.dueDate, now).map(({ type, triggerAt }) => ({
      triggerAt,
      title: t(`alerts.reminder.${type}`, instalment),
      body: t('alerts.reminder.body', instalment),
      path: `/chits/${instalment.membershipId}/pay`,
      channelId: 'payments',
    })),
  );
}

/** Reschedules the phone's reminders whenever her dues, her language or her toggle changes. */
export function useDueReminders(): void {
  const { t } = useTranslation();
  const { notifications, crashReporter } = useDevice();
  const { data: dashboard } = useDashboard();
  const { permission } = useNotificationPermission();
  const isMuted = useCurrentUser().mutedAlertKinds.includes('Due');

  useEffect(() => {
    if (dashboard === undefined || permission === undefined) return;
    const reminders = permission === 'granted' && !isMuted ? buildReminders(t, dashboard) : [];
    notifications.replaceReminders(reminders).catch(crashReporter.reportError);
  }, [t, notifications, crashReporter, dashboard, permission, isMuted]);
}
