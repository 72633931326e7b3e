import type { AlertKind, NotificationChannelId } from '@chit/domain';
import { describeAlert, getTranslator } from '@chit/locales';
import { sql, type NotNull } from 'kysely';

import type { PushMessage } from '../../adapters/push-sender.ts';
import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { handlePushFailures, type PushOutcome } from './push-failures.ts';
import { scheduleReceiptCheck } from './push-receipts.ts';
import type { PushPayload } from './queues.ts';

const CHANNEL_IDS_BY_KIND: Record<AlertKind, NotificationChannelId> = {
  Due: 'payments',
  Payment: 'payments',
  Prize: 'payments',
  Auction: 'auctions',
  Enrolment: 'account',
  Agreement: 'account',
  Account: 'account',
};

type Delivery = Awaited<ReturnType<typeof listDeliveries>>[number];

/** One row for each phone of each alert that is not pushed, read or muted. */
function listDeliveries(context: Context, alertIds: number[]) {
  return context.database
    .selectFrom('alerts')
    .innerJoin('users', 'users.id', 'alerts.userId')
    .innerJoin('sessions', 'sessions.userId', 'alerts.userId')
    .select(['alerts.id as alertId', 'kind', 'type', 'parameters', 'path'])
    .select(['users.language', 'sessions.pushToken as token'])
    .where('alerts.id', 'in', alertIds)
    .where('alerts.pushedAt', 'is', null)
    .where('alerts.readAt', 'is', null)
    .where(sql<boolean>`alerts.kind::text <> all (users.muted_alert_kinds)`)
    .where('sessions.pushToken', 'is not', null)
    .orderBy('alerts.id')
    .$narrowType<{ token: NotNull }>()
    .execute();
}

function buildPushMessage(delivery: Delivery): PushMessage {
  return {
    ...describeAlert(getTranslator(delivery.language), delivery),
    token: delivery.token,
    channelId: CHANNEL_IDS_BY_KIND[delivery.kind],
    data: { alertId: String(delivery.alertId), path: delivery.path },
  };
}

async function sendDeliveries(context: Context, deliveries: Delivery[]): Promise<PushOutcome[]> {
  const results = await context.pushSender.sendMessages(deliveries.map(buildPushMessage));
  return deliveries.map(({ alertId, token }, index) => {
    const result = results[index];
    if (result === undefined) throw new Error(`sendMessages returned no result at index ${index}`);
    return { alertId, token, ...result };
  });
}

/** Sends before it records, so a crash between the two repeats a message and never loses one. */
export async function pushAlerts(
  context: Context,
  { alertIds, attemptNumber }: PushPayload,
): Promise<void> {
  const deliveries = await listDeliveries(context, alertIds);
  if (deliveries.length === 0) return;
  const outcomes = await sendDeliveries(context, deliveries);
  const acceptedMessages = outcomes.filter((outcome) => outcome.status === 'accepted');
  const pushedIds = acceptedMessages.map(({ alertId }) => alertId);

  await runInTransaction(context, async (transaction) => {
    await handlePushFailures(transaction, outcomes, attemptNumber);
    if (pushedIds.length === 0) return;
    await transaction.database
      .updateTable('alerts')
      .set({ pushedAt: transaction.clock.getTime() })
      .where('id', 'in', pushedIds)
      .execute();
    await scheduleReceiptCheck(transaction, { messages: acceptedMessages, attemptNumber });
  });
}
