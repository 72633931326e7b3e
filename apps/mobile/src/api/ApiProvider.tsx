import { createContext, use, useSyncExternalStore, type PropsWithChildren } from 'react';

import type { ApiClient } from './api-client';
import type { ServerClock } from './server-clock';
import type { Socket } from './socket';

export interface ApiServices {
  api: ApiClient;
  socket: Socket;
  serverClock: ServerClock;
}

const ApiContext = createContext<ApiServices | null>(null);

export function ApiProvider({ services, children }: PropsWithChildren<{ services: ApiServices }>) {
  return <ApiContext value={services}>{children}</ApiContext>;
}

function useApiServices(): ApiServices {
  const services = use(ApiContext);
  if (services === null) throw new Error('API hooks must be called inside ApiProvider');
  return services;
}

export function useApi(): ApiClient {
  return useApiServices().api;
}

export function useServerClock(): ServerClock {
  return useApiServices().serverClock;
}

export function useSocket(): Socket {
  return useApiServices().socket;
}

export function useIsSocketConnected(): boolean {
  const socket = useSocket();
  return useSyncExternalStore(socket.subscribeToConnection, socket.isConnected);
}
