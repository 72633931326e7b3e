import {
  HEARTBEAT_INTERVAL_MS,
  UNAUTHENTICATED_CLOSE_CODE,
  type ClientMessage,
  type ServerMessage,
} from '@chit/domain';
import ReconnectingWebSocket from 'partysocket/ws';

import type { Unsubscribe } from '../device';
import { createObservable } from '../device/observable';
import type { Authenticator } from './authenticator';

/** Two missed heartbeats, and a margin for latency. */
const IDLE_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS + 2000;
const CONNECTION_TIMEOUT_MS = 10_000;
const MINIMUM_RECONNECT_DELAY_MS = 500;
/** Spreads the reconnections of all phones after a server restart. */
const RECONNECT_JITTER_MS = 2000;
const MAXIMUM_BACKOFF_FACTOR = 4;

export interface Socket {
  /** Connects, and keeps reconnecting until the returned function is called. */
  connect: () => Unsubscribe;
  /** True from the server's `ready` message until the connection is lost. */
  isConnected: () => boolean;
  subscribeToConnection: (listener: (isConnected: boolean) => void) => Unsubscribe;
  subscribeToMessages: (listener: (message: ServerMessage) => void) => Unsubscribe;
  /** Drops `message` while disconnected. A room must be joined again after each `ready`. */
  sendMessage: (message: ClientMessage) => void;
}

export function createSocket(apiUrl: string, authenticator: Authenticator): Socket {
  const connectionState = createObservable(false);
  const messageListeners = new Set<(message: ServerMessage) => void>();
  const reconnectDelayMs = MINIMUM_RECONNECT_DELAY_MS + Math.random() * RECONNECT_JITTER_MS;
  const webSocket = new ReconnectingWebSocket(`${apiUrl.replace(/^http/, 'ws')}/socket`, null, {
    startClosed: true,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    minReconnectionDelay: reconnectDelayMs,
    maxReconnectionDelay: reconnectDelayMs * MAXIMUM_BACKOFF_FACTOR,
    maxEnqueuedMessages: 0,
  });
  let sentAccessToken: string | null = null;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  /** A connection whose packets are dropped emits no `close` event. */
  function restartIdleTimer(): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => webSocket.reconnect(), IDLE_TIMEOUT_MS);
  }

  function markDisconnected(): void {
    clearTimeout(idleTimer);
    connectionState.setValue(false);
  }

  function writeMessage(message: ClientMessage): void {
    webSocket.send(JSON.stringify(message));
  }

  webSocket.onopen = () => {
    restartIdleTimer();
    sentAccessToken = authenticator.getAccessToken();
    if (sentAccessToken !== null) {
      writeMessage({ type: 'authenticate', accessToken: sentAccessToken });
    }
  };

  webSocket.onmessage = (event) => {
    restartIdleTimer();
    const message = JSON.parse(String(event.data)) as ServerMessage;
    if (message.type === 'ready') connectionState.setValue(true);
    for (const listener of messageListeners) listener(message);
  };

  webSocket.onclose = ({ code }) => {
    markDisconnected();
    if (code === UNAUTHENTICATED_CLOSE_CODE && sentAccessToken !== null) {
      // After a failed refresh the next connection is rejected too, which retries the refresh.
      authenticator.refreshTokens(sentAccessToken).catch(() => undefined);
    }
  };

  return {
    connect() {
      webSocket.reconnect();
      return () => {
        webSocket.close();
        markDisconnected();
      };
    },
    isConnected: connectionState.getValue,
    subscribeToConnection: connectionState.subscribe,
    subscribeToMessages(listener) {
      messageListeners.add(listener);
      return () => void messageListeners.delete(listener);
    },
    sendMessage(message) {
      if (connectionState.getValue()) writeMessage(message);
    },
  };
}
