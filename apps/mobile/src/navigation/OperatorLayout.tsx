import { router, Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../session';
import { BlockedState, Screen } from '../ui';
import { useStackOptions } from './use-stack-options';

export function OperatorLayout() {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const stackOptions = useStackOptions();

  if (role === 'operator') return <Stack screenOptions={stackOptions} />;

  return (
    <Screen>
      <BlockedState
        title={t('auth.operatorOnly.title')}
        message={t('auth.operatorOnly.message')}
        action={{ label: t('auth.goHome'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
