import { setTimeout as waitForTimeout } from 'node:timers/promises';

import pg from 'pg';

import type { Context } from '../../context.ts';
import { CONNECTION_TIMEOUT_MS } from '../../database/connect-database.ts';
import { EVENT_CHANNEL, type ServerEvent } from './publish-event.ts';

export const LISTENER_APPLICATION_NAME = 'chit-event-listener';
const PROBE_INTERVAL_MS = 1000;
const PROBE_TIMEOUT_MS = 4000;

interface EventHandlers {
  onEvent: (event: ServerEvent) => void;
  /** Called after each LISTEN. Events published before it were lost, and must be read again. */
  onListening: () => Promise<void>;
}

interface EventListener {
  isListening(): boolean;
  stop(): Promise<void>;
}

/** Receives the events of all processes on a connection of its own, and replaces it when lost. */
export async function startEventListener(
  context: Context,
  handlers: EventHandlers,
): Promise<EventListener> {
  const abortController = new AbortController();
  const { signal } = abortController;
  const firstAttempt = Promise.withResolvers<undefined>();
  let isListening = false;

  async function waitForNextProbe(): Promise<void> {
    await waitForTimeout(PROBE_INTERVAL_MS, undefined, { signal }).catch(() => undefined);
  }

  async function listenUntilDisconnected(client: pg.Client): Promise<void> {
    client.on('error', () => (isListening = false));
    client.on('notification', ({ payload = '' }) => {
      handlers.onEvent(JSON.parse(payload) as ServerEvent);
    });
    await client.connect();
    await client.query(`listen ${EVENT_CHANNEL}`);
    await handlers.onListening();
    isListening = true;
    firstAttempt.resolve(undefined);
    // A connection that drops packets raises no error until a query times out on it.
    while (!signal.aborted) {
      await client.query('select 1');
      await waitForNextProbe();
    }
  }

  async function listenUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      const client = new pg.Client({
        connectionString: context.databaseUrl,
        application_name: LISTENER_APPLICATION_NAME,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        query_timeout: PROBE_TIMEOUT_MS,
      });
      await listenUntilDisconnected(client).catch((error: unknown) => {
        context.logger.warn(error, 'event listener disconnected');
      });
      isListening = false;
      firstAttempt.resolve(undefined);
      await client.end();
      await waitForNextProbe();
    }
  }

  const listening = listenUntilStopped();
  await firstAttempt.promise;
  return {
    isListening: () => isListening,
    async stop() {
      abortController.abort();
      await listening;
    },
  };
}
