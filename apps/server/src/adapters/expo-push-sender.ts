import {
  Expo,
  type ExpoPushErrorReceipt,
  type ExpoPushMessage,
  type ExpoPushReceipt,
  type ExpoPushTicket,
} from 'expo-server-sdk';
import { Agent } from 'undici';

import { callService } from './call-service.ts';
import type { PushMessage, PushReceipt, PushResult, PushSender } from './push-sender.ts';

export interface ExpoPushOptions {
  /** Required when the Expo project has enhanced push security enabled. */
  accessToken?: string;
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 15_000;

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
        const tickets = await callService('Expo push request', () =>
          expo.sendPushNotificationsAsync(chunk),
        );
        results.push(...tickets.map(convertTicket));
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
