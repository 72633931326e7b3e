import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { EmptyStateProps } from '../../ui';

export function useNoChitsState(): EmptyStateProps {
  const { t } = useTranslation();
  return {
    illustration: 'coinCircle',
    title: t('chits.empty.title'),
    message: t('chits.empty.message'),
    action: { label: t('explore.seePlans'), onPress: () => router.navigate('/explore') },
  };
}
