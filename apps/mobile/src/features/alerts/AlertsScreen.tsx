import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../api';
import { Button, IconButton, ListScreen, useToast } from '../../ui';
import { AlertRow } from './AlertRow';
import { NotificationPermissionNotice } from './NotificationPermissionNotice';
import { useAlerts, useMarkAllAlertsRead } from './queries';
import { useOpenAlert } from './use-open-alert';

export function AlertsScreen() {
  const { t } = useTranslation();
  const query = useAlerts();
  const openAlert = useOpenAlert();
  const today = useToday();
  const newestUnreadAlert = query.data?.find(({ readAt }) => readAt === null);
  const settingsAction = {
    label: t('alerts.settings'),
    onPress: () => router.push('/settings/notifications'),
  };

  return (
    <ListScreen
      title={t('alerts.title')}
      headerRight={<IconButton icon={Settings} {...settingsAction} />}
      query={query}
      layout="joined"
      header={<NotificationPermissionNotice />}
      getItemKey={({ id }) => String(id)}
      renderItem={(alert) => (
        <AlertRow alert={alert} today={today} onPress={() => openAlert(alert.path, alert.id)} />
      )}
      empty={{
        illustration: 'inbox',
        title: t('alerts.empty.title'),
        message: t('alerts.empty.message'),
        secondaryAction: settingsAction,
      }}
      footer={newestUnreadAlert && <MarkAllReadButton lastAlertId={newestUnreadAlert.id} />}
    />
  );
}

function MarkAllReadButton({ lastAlertId }: { lastAlertId: number }) {
  const { t } = useTranslation();
  const toast = useToast();
  const markAllRead = useMarkAllAlertsRead();

  return (
    <Button
      variant="secondary"
      icon={CheckCheck}
      label={t('alerts.markAllRead')}
      requiresConnection
      busy={markAllRead.isPending}
      onPress={() => markAllRead.mutate({ body: { lastAlertId } }, { onError: toast.showError })}
    />
  );
}
