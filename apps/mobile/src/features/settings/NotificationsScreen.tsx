import { OPTIONAL_ALERT_KINDS, type OptionalAlertKind } from '@chit/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FilePen from 'lucide-react-native/icons/file-pen';
import Gavel from 'lucide-react-native/icons/gavel';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Ticket from 'lucide-react-native/icons/ticket';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../device';
import { useCurrentUser, useSessionStore } from '../../session';
import { ListRow, OfflineBanner, RowGroup, Screen, SwitchRow, Text, useToast } from '../../ui';
import { NotificationPermissionNotice } from './NotificationPermissionNotice';
import { useSaveNotificationSetting } from './queries';

const ICONS_BY_KIND = {
  Due: CalendarClock,
  Payment: IndianRupee,
  Enrolment: Ticket,
  Agreement: FilePen,
  Auction: Gavel,
  Prize: Trophy,
};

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
          icon={ShieldCheck}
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
      icon={ICONS_BY_KIND[kind]}
      title={t(`ui.alertKind.${kind}`)}
      subtitle={t(`settings.notifications.kinds.${kind}`)}
      value={!isMuted}
      disabled={disabled}
      onChange={changeSetting}
    />
  );
}
