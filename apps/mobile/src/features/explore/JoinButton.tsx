import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui';
import { useJoinBlocker } from './use-join-blocker';

/** The screen shows the notice of `useJoinBlocker`, which says why this is disabled. */
export function JoinButton({ offer }: { offer: { id: string; availableTicketCount: number } }) {
  const { t } = useTranslation();
  const blocker = useJoinBlocker();

  return (
    <Button
      label={t('explore.join')}
      requiresConnection
      disabled={blocker !== null}
      disabledReason={offer.availableTicketCount === 0 ? t('errors.JOIN_NO_TICKET_LEFT') : null}
      onPress={() => router.push(`/join/${offer.id}`)}
    />
  );
}
