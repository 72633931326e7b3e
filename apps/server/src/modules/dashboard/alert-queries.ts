import { DAY_MS } from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';

const ENROLMENT_ALERT_LIFETIME_MS = 7 * DAY_MS;
const MAXIMUM_ENROLMENT_ALERT_COUNT = 3;

export async function countUnreadAlerts(context: Context, userId: string): Promise<number> {
  const { alertCount } = await context.database
    .selectFrom('alerts')
    .select(({ fn }) => fn.countAll<number>().as('alertCount'))
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
  return alertCount;
}

/** Recent unread alerts, newest first. A ticket's latest alert supersedes its earlier ones. */
export function listEnrolmentAlerts(context: Context, userId: string) {
  const ticketKey = sql`(parameters ->> 'planName', parameters ->> 'ticketNumber')`;
  const earliestTime = new Date(context.clock.getTime().getTime() - ENROLMENT_ALERT_LIFETIME_MS);
  const latestAlerts = context.database
    .selectFrom('alerts')
    .distinctOn(ticketKey)
    .selectAll()
    .where('userId', '=', userId)
    // The money of a released ticket may be found later, and is then refunded.
    .where((builder) => builder.or({ kind: 'Enrolment', type: 'paymentRefundable' }))
    .where('createdAt', '>', earliestTime)
    .orderBy(ticketKey)
    .orderBy('id', 'desc');

  return context.database
    .selectFrom(latestAlerts.as('latestAlerts'))
    .selectAll()
    .where('readAt', 'is', null)
    .orderBy('id', 'desc')
    .limit(MAXIMUM_ENROLMENT_ALERT_COUNT)
    .execute();
}
