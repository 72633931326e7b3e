import { LANGUAGE_NAMES } from '@chit/locales';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../device';
import { useAppLanguage, useCurrentUser, useSessionStore } from '../../session';
import { ConfirmSheet, ListRow, Notice, RowGroup, Screen } from '../../ui';
import { BankAccountRow } from './BankAccountRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { upiAddress } = useCurrentUser();
  const { language } = useAppLanguage();
  const { signOut } = useSessionStore();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Screen title={t('settings.title')}>
      <RowGroup>
        <ListRow
          icon={UserRound}
          title={t('settings.account.title')}
          subtitle={t('settings.account.hint')}
          onPress={() => router.push('/settings/account')}
        />
        <BankAccountRow />
        <ListRow
          icon={Wallet}
          title={t('settings.upi.title')}
          subtitle={upiAddress ?? t('settings.notAdded')}
          onPress={() => router.push('/settings/upi')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={Languages}
          tone="info"
          title={t('auth.language')}
          subtitle={LANGUAGE_NAMES[language]}
          onPress={() => router.push('/settings/language')}
        />
        <ListRow
          icon={Bell}
          tone="info"
          title={t('settings.notifications.title')}
          subtitle={t('settings.notifications.hint')}
          onPress={() => router.push('/settings/notifications')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={LogOut}
          tone="neutral"
          title={t('auth.signOut')}
          chevron={false}
          onPress={() => setIsSheetOpen(true)}
        />
        <ListRow
          icon={Trash}
          tone="danger"
          title={t('settings.deletion.title')}
          onPress={() => router.push('/settings/delete-account')}
        />
      </RowGroup>
      <ConfirmSheet
        visible={isSheetOpen}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('auth.signOut')}
        requiresConnection={false}
        onConfirm={signOut}
        onClose={() => setIsSheetOpen(false)}
      >
        {!isOnline && <Notice tone="warning" message={t('settings.signOut.offline')} />}
      </ConfirmSheet>
    </Screen>
  );
}
