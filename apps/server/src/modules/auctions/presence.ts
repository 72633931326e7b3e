import { HEARTBEAT_INTERVAL_MS } from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';

/** A report outlives one missed renewal. That of a dead process or an empty room just expires. */
const PRESENCE_LIFETIME_MS = 2.5 * HEARTBEAT_INTERVAL_MS;

/** The members who have an auction's room open. */
export interface RoomVisitors {
  auctionId: string;
  userIds: string[];
}

/** Builds the table `room (auction_id, user_ids)`, with one parameter for any number of rooms. */
function buildRoomTable(rooms: RoomVisitors[]) {
  return sql`(
    select * from json_to_recordset(${JSON.stringify(rooms)}) as ("auctionId" uuid, "userIds" uuid[])
  ) as room (auction_id, user_ids)`;
}

function getExpiryCutoff(context: Context): Date {
  return new Date(context.clock.getTime().getTime() - PRESENCE_LIFETIME_MS);
}

/** Writes one row for each room, however many members the reporter serves in it. */
export async function recordPresence(
  context: Context,
  reporterId: string,
  rooms: RoomVisitors[],
): Promise<void> {
  await sql`
    insert into room_presence (auction_id, reporter_id, user_ids, recorded_at)
    select auction_id, ${reporterId}, user_ids, ${context.clock.getTime()}
    from ${buildRoomTable(rooms)}
    order by auction_id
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

/** Lists the visitors' tickets as present in the minutes. Pass only Live auctions. */
export async function recordAttendance(context: Context, rooms: RoomVisitors[]): Promise<void> {
  if (rooms.length === 0) return;
  await sql`
    insert into auction_attendance (auction_id, ticket_number, user_id)
    select auctions.id, ticket_number, user_id
    from ${buildRoomTable(rooms)}
    join auctions on auctions.id = room.auction_id
    join memberships using (group_id)
    where user_id = any(room.user_ids) and removed_at is null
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
