import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useApi, useIsSocketConnected } from '../../api';
import { useDevice } from '../../device';
import { useNotificationPermission } from './use-notification-permission';

const MAXIMUM_RETRY_COUNT = 2;

/** Registers this phone's push token. Each new connection retries a failure or finds a new token. */
export function usePushRegistration(): void {
  const api = useApi();
  const { notifications } = useDevice();
  const { permission } = useNotificationPermission();
  const isConnected = useIsSocketConnected();
  const registeredToken = useRef<string | null>(null);

  const { mutate: registerToken } = useMutation({
    retry: MAXIMUM_RETRY_COUNT,
    async mutationFn() {
      const token = await notifications.getPushToken();
      if (token === null || token === registeredToken.current) return;
      await api.sendRequest('put', '/me/push-token', { body: { token } });
      registeredToken.current = token;
    },
  });

  useEffect(() => {
    if (permission === 'granted' && isConnected) registerToken();
  }, [permission, isConnected, registerToken]);
}
