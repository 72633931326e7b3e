import type { AlertKind } from '@chit/domain';
import type { AlertType } from '@chit/locales';
import { sql } from 'kysely';

import type { Transaction } from '../../database/transaction.ts';
import { publishDataChange } from '../realtime/publish-event.ts';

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

/** Stores the alerts, and makes their users' phones refetch. */
export async function createAlerts(transaction: Transaction, alerts: NewAlert[]): Promise<void> {
  if (alerts.length === 0) return;
  // One JSON parameter carries any number of alerts; a statement has at most 65,535 parameters.
  const { rows } = await sql<{ id: number; userId: string }>`
    insert into alerts (user_id, kind, type, parameters, path, deduplication_key, created_at)
    select alert.*, ${transaction.clock.getTime()}
    from jsonb_to_recordset(${JSON.stringify(alerts)}) as alert (
      "userId" uuid, kind alert_kind, type text, parameters jsonb, path text,
      "deduplicationKey" text
    )
    on conflict do nothing
    returning id, user_id
  `.execute(transaction.database);

  await publishDataChange(
    transaction,
    rows.map(({ userId }) => userId),
  );
}
