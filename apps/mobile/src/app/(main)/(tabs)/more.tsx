import { useTranslation } from 'react-i18next';

import { useSignOut } from '../../../session';
import { Button, Screen } from '../../../ui';

export default function MoreRoute() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Screen large title={t('ui.tabs.more')}>
      <Button variant="secondary" label={t('auth.signOut')} onPress={signOut} />
    </Screen>
  );
}
