import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '../../ui';
import { useJoinBlockers } from './use-join-blockers';

/** The screen shows the first of `useJoinBlockers`, which says why this action is disabled. */
export function useJoinAction(groupId: string): ButtonAction {
  const { t } = useTranslation();
  const blockers = useJoinBlockers();

  return {
    label: t('explore.join'),
    requiresConnection: true,
    disabled: blockers.length > 0,
    onPress: () => router.push(`/join/${groupId}`),
  };
}
