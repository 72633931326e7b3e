import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useErrorMessage, useIsSocketConnected } from '../../../api';
import { useActionBlocker } from '../../../session';
import { Button, Stack, Text } from '../../../ui';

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
  const { t } = useTranslation();
  const blocker = useActionBlocker('pay');
  const isSocketConnected = useIsSocketConnected();
  const getErrorMessage = useErrorMessage();
  const { isFetching, isFetchedAfterMount } = quoteQuery;
  const isAwaitingServer = !isSocketConnected && isFetching && !isFetchedAfterMount;
  // `failureReason` is set after the first timeout, and `error` only after the retry's too.
  const error = isAwaitingServer ? quoteQuery.failureReason : quoteQuery.error;
  const isBusy = isAwaitingServer && error === null;

  function getDisabledReason(): string | null {
    if (blocker?.reason === 'offline') return blocker.message;
    return error === null ? null : getErrorMessage(error);
  }

  return (
    <Stack gap="xs">
      {/* Above the button, which then keeps its position when the text disappears. */}
      {isBusy && (
        <Text variant="caption" color="textMuted" align="center">
          {t('payments.checkout.connecting')}
        </Text>
      )}
      <Button
        label={label}
        busy={isBusy}
        disabled={blocker !== null}
        disabledReason={getDisabledReason()}
        onPress={onPress}
      />
    </Stack>
  );
}
