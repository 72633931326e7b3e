import {
  Expo,
  type ExpoPushErrorReceipt,
  type ExpoPushMessage,
  type ExpoPushReceipt,
  type ExpoPushTicket,
} from 'expo-server-sdk';
import { Type } from 'typebox';
import Value from 'typebox/value';
import { Agent } from 'undici';

import { callService } from './call-service.ts';
import type { PushMessage, PushReceipt, PushResult, PushSender } from './push-sender.ts';

export interface ExpoPushOptions {
  /** Required when the Expo project has enhanced push security enabled. */
  accessToken?: string;
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 15_000;

/** Expo's refusal of a request with tokens of several projects. `details` lists them by project. */
const MixedProjectsError = Type.Object({
  code: Type.Literal('PUSH_TOO_MANY_EXPERIENCE_IDS'),
  details: Type.Record(Type.String(), Type.Array(Type.String())),
});

export function createExpoPushSender(options: ExpoPushOptions): PushSender {
  const { accessToken, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const expo = new Expo({
    accessToken,
    // The SDK has no timeout option of its own.
    httpAgent: new Agent({
      connect: { timeout: timeoutMs },
      headersTimeout: timeoutMs,
      bodyTimeout: timeoutMs,
    }),
  });

  return {
    async sendMessages(messages) {
      const results: PushResult[] = [];
      for (const chunk of expo.chunkPushNotifications(messages.map(buildExpoMessage))) {
        results.push(...(await callService('Expo push request', () => sendChunk(expo, chunk))));
      }
      return results;
    },

    async getReceipts(receiptIds) {
      const receiptsById = new Map<string, PushReceipt>();
      for (const chunk of expo.chunkPushNotificationReceiptIds(receiptIds)) {
        const receipts = await callService('Expo receipt request', () =>
          expo.getPushNotificationReceiptsAsync(chunk),
        );
        for (const [receiptId, receipt] of Object.entries(receipts)) {
          receiptsById.set(receiptId, convertReceipt(receipt));
        }
      }
      return receiptsById;
    },
  };
}

/** Any user can register a token of another Expo project, which must not block others' messages. */
async function sendChunk(expo: Expo, messages: ExpoPushMessage[]): Promise<PushResult[]> {
  try {
    return (await expo.sendPushNotificationsAsync(messages)).map(convertTicket);
  } catch (error) {
    if (!Value.Check(MixedProjectsError, error)) throw error;
    return sendByProject(expo, messages, error.details);
  }
}

/** A failed request fails only its own messages: a rejection would repeat the accepted ones. */
async function sendByProject(
  expo: Expo,
  messages: ExpoPushMessage[],
  tokensByProject: Record<string, string[]>,
): Promise<PushResult[]> {
  const batches = Map.groupBy(messages, ({ to }) =>
    Object.values(tokensByProject).findIndex((tokens) => tokens.includes(String(to))),
  );
  const ticketsByMessage = new Map<ExpoPushMessage, ExpoPushTicket | undefined>();
  for (const batch of batches.values()) {
    const tickets = await expo.sendPushNotificationsAsync(batch).catch(() => []);
    batch.forEach((message, index) => ticketsByMessage.set(message, tickets[index]));
  }
  return messages.map((message) => {
    const ticket = ticketsByMessage.get(message);
    return ticket ? convertTicket(ticket) : { status: 'failed', reason: 'ProjectRequestFailed' };
  });
}

function buildExpoMessage({ token, title, body, channelId, data }: PushMessage): ExpoPushMessage {
  // Android defers normal-priority messages in Doze mode, possibly beyond the end of an auction.
  return { to: token, title, body, channelId, data, priority: 'high', sound: 'default' };
}

function convertTicket(ticket: ExpoPushTicket): PushResult {
  return ticket.status === 'ok'
    ? { status: 'accepted', receiptId: ticket.id }
    : convertError(ticket);
}

function convertReceipt(receipt: ExpoPushReceipt): PushReceipt {
  return receipt.status === 'ok' ? { status: 'delivered' } : convertError(receipt);
}

/** Uses the error code only, because Expo's `message` quotes the push token. */
function convertError({ details }: ExpoPushErrorReceipt): PushResult & PushReceipt {
  if (details?.error === 'DeviceNotRegistered') return { status: 'unregistered' };
  return { status: 'failed', reason: details?.error ?? 'UnknownError' };
}
