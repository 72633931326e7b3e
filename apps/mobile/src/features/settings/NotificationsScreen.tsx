import { OPTIONAL_ALERT_KINDS, type OptionalAlertKind } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../device';
import { useCurrentUser, useSessionStore } from '../../session';
import { ListRow, OfflineBanner, RowGroup, Screen, SwitchRow, Text, useToast } from '../../ui';
import { ALERT_APPEARANCES, NotificationPermissionNotice } from '../alerts';
import { useSaveNotificationSetting } from './queries';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <Screen title={t('settings.notifications.title')}>
      {!isOnline && <OfflineBanner />}
      <NotificationPermissionNotice />
      <RowGroup>
        {OPTIONAL_ALERT_KINDS.map((kind) => (
          <AlertKindSwitch key={kind} kind={kind} disabled={!isOnline} />
        ))}
        <ListRow
          icon={ALERT_APPEARANCES.Account.icon}
          tone="neutral"
          title={t('ui.alertKind.Account')}
          subtitle={t('settings.notifications.kinds.Account')}
        />
      </RowGroup>
      <Text variant="caption" color="textMuted">
        {t('settings.notifications.inboxHint')}
      </Text>
    </Screen>
  );
}

function AlertKindSwitch({ kind, disabled }: { kind: OptionalAlertKind; disabled: boolean }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { mutedAlertKinds } = useCurrentUser();
  const { saveUser } = useSessionStore();
  const saveSetting = useSaveNotificationSetting();
  const isMuted = saveSetting.isPending
    ? saveSetting.variables.body.isMuted
    : mutedAlertKinds.includes(kind);

  function changeSetting(isEnabled: boolean) {
    saveSetting.mutate(
      { body: { kind, isMuted: !isEnabled } },
      { onSuccess: (savedUser) => void saveUser(savedUser), onError: toast.showError },
    );
  }

  return (
    <SwitchRow
      icon={ALERT_APPEARANCES[kind].icon}
      title={t(`ui.alertKind.${kind}`)}
      subtitle={t(`settings.notifications.kinds.${kind}`)}
      value={!isMuted}
      disabled={disabled}
      onChange={changeSetting}
    />
  );
}
