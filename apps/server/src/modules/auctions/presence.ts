import { HEARTBEAT_INTERVAL_MS } from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';

/** A report outlives one missed renewal. That of a dead process or an empty room just expires. */
const PRESENCE_LIFETIME_MS = 2.5 * HEARTBEAT_INTERVAL_MS;

/** A user who has an auction's room open. */
export interface RoomVisit {
  auctionId: string;
  userId: string;
}

/** Builds the table `visit (auction_id, user_id)`, with two parameters for any number of rows. */
function buildVisitTable(visits: RoomVisit[]) {
  return sql`unnest(
    ${visits.map(({ auctionId }) => auctionId)}::uuid[],
    ${visits.map(({ userId }) => userId)}::uuid[]
  ) as visit (auction_id, user_id)`;
}

function getExpiryCutoff(context: Context): Date {
  return new Date(context.clock.getTime().getTime() - PRESENCE_LIFETIME_MS);
}

/** Writes one row for each room, however many members the reporter serves in it. */
export async function recordPresence(
  context: Context,
  reporterId: string,
  visits: RoomVisit[],
): Promise<void> {
  await sql`
    insert into room_presence (auction_id, reporter_id, user_ids, recorded_at)
    select auction_id, ${reporterId}, array_agg(user_id), ${context.clock.getTime()}
    from ${buildVisitTable(visits)}
    group by auction_id order by auction_id
    on conflict (auction_id, reporter_id) do update
      set user_ids = excluded.user_ids, recorded_at = excluded.recorded_at
  `.execute(context.database);
}

/** A column for a query on `auctions`: the number of members who have the room open. */
export function buildPresentCount(context: Context) {
  return sql<number>`(
    select count(distinct user_id) from room_presence, unnest(user_ids) as user_id
    where auction_id = auctions.id and recorded_at > ${getExpiryCutoff(context)}
  )`.as('presentCount');
}

export function listRoomStatuses(context: Context, auctionIds: string[]) {
  return context.database
    .selectFrom('auctions')
    .select(['id', 'state', 'lastSequence', buildPresentCount(context)])
    .where('id', '=', sql<string>`any(${auctionIds})`)
    .execute();
}

/** Lists the visitors' tickets as present in the minutes. Pass only visits to Live auctions. */
export async function recordAttendance(context: Context, visits: RoomVisit[]): Promise<void> {
  if (visits.length === 0) return;
  await sql`
    insert into auction_attendance (auction_id, ticket_number, user_id)
    select auctions.id, ticket_number, visit.user_id
    from ${buildVisitTable(visits)}
    join auctions on auctions.id = visit.auction_id
    join memberships using (group_id, user_id)
    where removed_at is null
    -- Two processes can report one user, so they insert in the same order to avoid a deadlock.
    order by auctions.id, ticket_number
    on conflict do nothing
  `.execute(context.database);
}

export async function deleteExpiredPresence(context: Context): Promise<void> {
  await context.database
    .deleteFrom('roomPresence')
    .where('recordedAt', '<=', getExpiryCutoff(context))
    .execute();
}
