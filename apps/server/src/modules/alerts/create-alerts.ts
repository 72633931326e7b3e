import type { AlertKind } from '@chit/domain';
import type { AlertType } from '@chit/locales';
import { sql } from 'kysely';

import type { Transaction } from '../../database/transaction.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { publishDataChange } from '../realtime/publish-event.ts';
import { PUSH_ALERTS_QUEUE } from './queues.ts';

/** With two phones a user, a job still fits in one request to the push service (100 messages). */
const MAXIMUM_ALERTS_PER_JOB = 50;

export interface NewAlert {
  userId: string;
  kind: AlertKind;
  type: AlertType;
  /** Values for the placeholders of the type's message. */
  parameters: Record<string, string | number>;
  /** The app route that a tap opens. */
  path: string;
  /** A user gets at most one alert with this key, so a job that runs twice alerts once. */
  deduplicationKey?: string;
}

/** Stores the alerts, queues their push messages, and makes their users' phones refetch. */
export async function createAlerts(transaction: Transaction, alerts: NewAlert[]): Promise<void> {
  if (alerts.length === 0) return;
  // One JSON parameter carries any number of alerts; a statement has at most 65,535 parameters.
  const { rows } = await sql<{ id: number; userId: string; hasPushToken: boolean }>`
    insert into alerts (user_id, kind, type, parameters, path, deduplication_key, created_at)
    select alert.*, ${transaction.clock.getTime()}
    from jsonb_to_recordset(${JSON.stringify(alerts)}) as alert (
      "userId" uuid, kind alert_kind, type text, parameters jsonb, path text,
      "deduplicationKey" text
    )
    on conflict do nothing
    returning id, user_id, exists (
      select from sessions where sessions.user_id = alerts.user_id and push_token is not null
      offset 0 -- Keeps this an index lookup. The planner would otherwise hash every session.
    ) as has_push_token
  `.execute(transaction.database);

  const pushableIds = rows.filter(({ hasPushToken }) => hasPushToken).map(({ id }) => id);
  while (pushableIds.length > 0) {
    const alertIds = pushableIds.splice(0, MAXIMUM_ALERTS_PER_JOB);
    await enqueueJob(transaction, PUSH_ALERTS_QUEUE, { alertIds, attemptNumber: 1 });
  }
  await publishDataChange(
    transaction,
    rows.map(({ userId }) => userId),
  );
}
