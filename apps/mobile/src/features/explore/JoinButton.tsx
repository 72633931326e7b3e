import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui';
import { useJoinBlockers } from './use-join-blockers';

/** The screen shows the first of `useJoinBlockers`, which says why this is disabled. */
export function JoinButton({ offer }: { offer: { id: string; availableTicketCount: number } }) {
  const { t } = useTranslation();
  const blockers = useJoinBlockers();

  return (
    <Button
      label={t('explore.join')}
      requiresConnection
      disabled={blockers.length > 0}
      disabledReason={offer.availableTicketCount === 0 ? t('errors.JOIN_NO_TICKET_LEFT') : null}
      onPress={() => router.push(`/join/${offer.id}`)}
    />
  );
}
