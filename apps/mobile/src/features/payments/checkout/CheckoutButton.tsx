import type { UseQueryResult } from '@tanstack/react-query';

import { useErrorMessage, useIsSocketConnected } from '../../../api';
import { useActionBlocker } from '../../../session';
import { Button } from '../../../ui';

interface CheckoutButtonProps {
  label: string;
  quoteQuery: UseQueryResult;
  onPress: () => unknown;
}

/**
 * Enabled only once the server is known to be reachable. Some networks block WebSockets but not
 * HTTP, so a fetched quote is accepted in place of a connected socket.
 */
export function CheckoutButton({ label, quoteQuery, onPress }: CheckoutButtonProps) {
  const blocker = useActionBlocker('pay');
  const isSocketConnected = useIsSocketConnected();
  const getErrorMessage = useErrorMessage();
  const { error, isFetching, isFetchedAfterMount } = quoteQuery;

  function getDisabledReason(): string | null {
    if (blocker?.reason === 'offline') return blocker.message;
    return error === null ? null : getErrorMessage(error);
  }

  return (
    <Button
      label={label}
      busy={!isSocketConnected && isFetching && !isFetchedAfterMount}
      disabled={blocker !== null}
      disabledReason={getDisabledReason()}
      onPress={onPress}
    />
  );
}
