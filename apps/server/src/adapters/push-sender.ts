import type { NotificationChannelId } from '@chit/domain';

export interface PushMessage {
  token: string;
  title: string;
  body: string;
  channelId: NotificationChannelId;
  /** `path` is the app route that a tap opens. */
  data: { alertId: string; path: string };
}

export type PushResult =
  | { status: 'accepted'; receiptId: string }
  | { status: 'unregistered' }
  | { status: 'failed'; reason: string };

export type PushReceipt =
  { status: 'delivered' } | { status: 'unregistered' } | { status: 'failed'; reason: string };

/** Both methods reject when the push service is unreachable, so that the calling job is retried. */
export interface PushSender {
  /** Resolves to one result for each message, in the order of `messages`. */
  sendMessages(messages: PushMessage[]): Promise<PushResult[]>;
  /** Resolves to the receipts by id. A receipt that is not ready is absent. */
  getReceipts(receiptIds: string[]): Promise<Map<string, PushReceipt>>;
}
