import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../errors/api-error.ts';
import { readLogPage, type PageRequest } from '../../http/pagination.ts';
import type { Caller } from '../../security/caller.ts';

export function listAlerts(context: Context, { userId }: Caller, page: PageRequest) {
  const alerts = context.database.selectFrom('alerts').selectAll().where('userId', '=', userId);
  return readLogPage(alerts, 'id', page);
}

// The two commands publish no data change, which would make every operator's phone refetch.

export async function markAlertRead(context: Context, { userId }: Caller, alertId: number) {
  await context.database
    .updateTable('alerts')
    .set(({ fn, val }) => ({ readAt: fn.coalesce('readAt', val(context.clock.getTime())) }))
    .where('id', '=', alertId)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('alert', alertId));
}

/** An alert newer than `lastAlertId` has not been on her screen, so it stays unread. */
export async function markAllAlertsRead(context: Context, { userId }: Caller, lastAlertId: number) {
  await context.database
    .updateTable('alerts')
    .set({ readAt: context.clock.getTime() })
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .where('id', '<=', lastAlertId)
    .execute();
}
