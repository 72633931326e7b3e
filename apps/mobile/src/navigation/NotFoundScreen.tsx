import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../ui';

export function NotFoundScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState
        illustration="search"
        title={t('auth.notFound.title')}
        message={t('auth.notFound.message')}
        action={{ label: t('auth.goHome'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
