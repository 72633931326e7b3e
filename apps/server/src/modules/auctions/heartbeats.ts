import { CLOSING_HEARTBEAT_WINDOW_MS, DAY_MS } from '@chit/domain';

import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';

/** A closing job later than this finds no heartbeat, and reschedules its auction. */
const RETENTION_MS = 7 * DAY_MS;

/** Records that this process can accept bids now. */
export async function recordHeartbeat(context: Context): Promise<void> {
  // The clock is read after BEGIN, so that time spent waiting for the database is not uptime.
  await runInTransaction(context, ({ clock, database }) =>
    database
      .insertInto('serverHeartbeats')
      .values({ recordedAt: clock.getTime() })
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );
}

export async function hasHeartbeatBefore(context: Context, endsAt: Date): Promise<boolean> {
  const heartbeat = await context.database
    .selectFrom('serverHeartbeats')
    .select('recordedAt')
    .where('recordedAt', '>=', new Date(endsAt.getTime() - CLOSING_HEARTBEAT_WINDOW_MS))
    .where('recordedAt', '<=', endsAt)
    .limit(1)
    .executeTakeFirst();
  return heartbeat !== undefined;
}

export async function deleteExpiredHeartbeats({ clock, database }: Context): Promise<void> {
  const expiredBefore = new Date(clock.getTime().getTime() - RETENTION_MS);
  await database.deleteFrom('serverHeartbeats').where('recordedAt', '<', expiredBefore).execute();
}
