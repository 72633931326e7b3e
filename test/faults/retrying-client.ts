import { randomUUID } from 'node:crypto';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { WebSocket } from 'ws';

import type { TestUser } from '../factories/users.ts';
import { sendHttpRequest } from '../production/send-http-request.ts';
import { waitUntil } from '../support/wait-until.ts';
import type { Cluster, ClusterNode } from './cluster.ts';

const RETRY_TIMEOUT_MS = 120_000;
const RECONNECT_DELAY_MS = 500;

let requestCount = 0;

/** Posts to the nodes in turn, with one idempotency key, until a status is below 500. */
export async function postWithRetries(
  { nodes }: Cluster,
  user: TestUser | null,
  path: string,
  body: object,
) {
  const idempotencyKey = randomUUID();
  async function tryRequest() {
    requestCount += 1;
    const { url } = nodes[requestCount % nodes.length];
    const request = {
      method: 'POST',
      path,
      body,
      idempotencyKey,
      accessToken: user?.getAccessToken(),
    };
    const response = await sendHttpRequest(url, request).catch(() => undefined);
    return response?.status < 500 && response;
  }

  const response = await waitUntil(tryRequest, RETRY_TIMEOUT_MS);
  if (response === undefined) {
    throw new Error(`POST ${path} had no status below 500 in ${RETRY_TIMEOUT_MS} ms`);
  }
  return { ...response, idempotencyKey };
}

/** Records a room's events exactly as `node` sends them, and rejoins after each disconnection. */
export function watchRoom(
  node: ClusterNode,
  user: TestUser,
  auctionId: string,
  signal: AbortSignal,
) {
  const events = [];

  function receiveUntilClosed() {
    const socket = new WebSocket(`${node.url}/socket`);
    socket.on('open', () => {
      const afterSequence = events.at(-1)?.sequence ?? 0;
      socket.send(JSON.stringify({ type: 'authenticate', accessToken: user.getAccessToken() }));
      socket.send(JSON.stringify({ type: 'joinRoom', auctionId, afterSequence }));
    });
    socket.on('message', (data) => {
      const message = JSON.parse(data.toString());
      if (message.type === 'roomEvents') events.push(...message.events);
      if (isFinished()) socket.close();
    });
    socket.on('error', () => socket.terminate());
    return new Promise((resolve) => socket.on('close', resolve));
  }

  const isFinished = () => signal.aborted || events.at(-1)?.type === 'closed';

  async function receiveUntilFinished() {
    while (!isFinished()) {
      await receiveUntilClosed();
      await waitForTimeout(RECONNECT_DELAY_MS);
    }
  }

  void receiveUntilFinished();
  return { auctionId, events };
}
