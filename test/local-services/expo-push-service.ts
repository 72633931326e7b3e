import { randomUUID } from 'node:crypto';

import { createJsonResponse, startHttpService } from './http-service.ts';

const ACCESS_TOKEN = 'localExpoAccessToken';
const MAXIMUM_MESSAGES_PER_REQUEST = 100;
const MAXIMUM_RECEIPTS_PER_REQUEST = 1000;

interface ExpoMessage {
  to: string;
  title: string;
  body: string;
  channelId: string;
  data: Record<string, string>;
}

const createErrorResponse = (status: number, code: string, details?: object) =>
  createJsonResponse(status, { errors: [{ code, message: code, details }] });

const createMessageError = (token: string, error: string) => ({
  status: 'error',
  message: `Cannot deliver to "${token}"`,
  details: { error, expoPushToken: token },
});

/**
 * Serves Expo's push API. expo-server-sdk reads EXPO_BASE_URL when it is imported, so apply
 * `environment` before that import; otherwise the SDK calls Expo's production host.
 */
export async function startExpoPushService() {
  const messages: ExpoMessage[] = [];
  const ticketErrorsByToken = new Map<string, string>();
  const receiptErrorsByToken = new Map<string, string>();
  /** Tokens of another project, for which the access token is not valid. */
  const foreignTokens = new Set<string>();
  const receiptsById = new Map<string, object>();

  function createTicket(message: ExpoMessage) {
    const ticketError = ticketErrorsByToken.get(message.to);
    if (ticketError) return createMessageError(message.to, ticketError);

    const id = randomUUID();
    const receiptError = receiptErrorsByToken.get(message.to);
    const receipt = receiptError ? createMessageError(message.to, receiptError) : { status: 'ok' };
    receiptsById.set(id, receipt);
    messages.push(message);
    return { status: 'ok', id };
  }

  function acceptMessages(batch: ExpoMessage[]) {
    if (batch.length > MAXIMUM_MESSAGES_PER_REQUEST) {
      return createErrorResponse(400, 'PUSH_TOO_MANY_NOTIFICATIONS');
    }
    const tokensByProject = Object.groupBy(
      batch.map(({ to }) => to),
      (token) => (foreignTokens.has(token) ? '@other/app' : '@example/chit'),
    );
    if (Object.keys(tokensByProject).length > 1) {
      return createErrorResponse(400, 'PUSH_TOO_MANY_EXPERIENCE_IDS', tokensByProject);
    }
    if ('@other/app' in tokensByProject) return createErrorResponse(403, 'UNAUTHORIZED');
    return createJsonResponse(200, { data: batch.map(createTicket) });
  }

  function listReceipts({ ids }: { ids: string[] }) {
    if (ids.length > MAXIMUM_RECEIPTS_PER_REQUEST) {
      return createErrorResponse(400, 'PUSH_TOO_MANY_RECEIPTS');
    }
    const data = Object.fromEntries(ids.map((id) => [id, receiptsById.get(id)]));
    return createJsonResponse(200, { data });
  }

  const service = await startHttpService(({ path, headers, body }) => {
    if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) {
      return createErrorResponse(401, 'UNAUTHORIZED');
    }
    if (path === '/--/api/v2/push/send') return acceptMessages(JSON.parse(body.toString()));
    if (path === '/--/api/v2/push/getReceipts') return listReceipts(JSON.parse(body.toString()));
    return { status: 404 };
  });

  return {
    ...service,
    messages,
    ticketErrorsByToken,
    receiptErrorsByToken,
    foreignTokens,
    adapterOptions: { accessToken: ACCESS_TOKEN },
    environment: { EXPO_BASE_URL: service.url, EXPO_ACCESS_TOKEN: ACCESS_TOKEN },
  };
}
