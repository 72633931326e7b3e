import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { buildMemberCondition, findVisibleAuction } from '../auctions/get-auction.ts';
import { buildVisitTable, type RoomVisit } from '../auctions/presence.ts';
import { broadcastMessage, type Connection } from './connection.ts';
import { replayEvents } from './room-delivery.ts';
import { convertToVisit, type Room, type RoomRegistry } from './room-registry.ts';

const MAXIMUM_ROOMS_PER_CONNECTION = 10;

/** Counts a new member at once. Those on other processes are added by `synchronizeRooms`. */
function countLocalMembers({ subscriptions }: Room): number {
  const members = [...subscriptions].filter(({ isMember }) => isMember);
  return new Set(members.map(({ connection }) => connection.userId)).size;
}

export async function joinRoom(
  context: Context,
  rooms: RoomRegistry,
  connection: Connection,
  { auctionId, afterSequence }: { auctionId: string; afterSequence: number },
): Promise<void> {
  rooms.leaveRoom(connection, auctionId);
  const auction = await findVisibleAuction(context, connection, auctionId);
  const isAtLimit = rooms.listSubscriptions(connection).length >= MAXIMUM_ROOMS_PER_CONNECTION;
  if (auction === undefined || isAtLimit) {
    broadcastMessage([connection], { type: 'roomRefused', auctionId });
    return;
  }

  // Subscribed before the replay, so that an event that commits during the replay is not missed.
  const deliveredSequence = Math.min(afterSequence, auction.lastSequence);
  const { isMember } = auction;
  const { room } = rooms.addSubscription(auctionId, { connection, deliveredSequence, isMember });
  await replayEvents(context, room, deliveredSequence);

  room.status.presentCount = Math.max(room.status.presentCount, countLocalMembers(room));
  const serverTime = context.clock.getTime().toISOString();
  broadcastMessage([connection], { type: 'roomJoined', ...room.status, serverTime });
  // Her ticket may have changed between the access check and the subscription.
  await removeFormerMembers(context, rooms, [connection]);
}

async function listFormerMembers(context: Context, visits: RoomVisit[]): Promise<RoomVisit[]> {
  const { rows } = await sql<RoomVisit>`
    select visit.* from ${buildVisitTable(visits)}
    join auctions on auctions.id = visit.auction_id
    where not ${buildMemberCondition(sql.ref<string>('visit.userId'))}
  `.execute(context.database);
  return rows;
}

/** Ends each subscription whose subscriber no longer holds a ticket of the auction's group. */
export async function removeFormerMembers(
  context: Context,
  rooms: RoomRegistry,
  connections: Connection[],
): Promise<void> {
  const subscriptions = connections
    .filter(({ role }) => role !== 'operator')
    .flatMap(rooms.listSubscriptions);
  if (subscriptions.length === 0) return;
  try {
    const formerMembers = await listFormerMembers(context, subscriptions.map(convertToVisit));
    for (const subscription of subscriptions) {
      const { auctionId, userId } = convertToVisit(subscription);
      if (formerMembers.some((visit) => visit.auctionId === auctionId && visit.userId === userId)) {
        rooms.removeSubscription(subscription);
        broadcastMessage([subscription.connection], { type: 'roomRefused', auctionId });
      }
    }
  } catch (error) {
    context.logger.warn(error, 'closing connections whose memberships could not be checked');
    for (const { connection } of subscriptions) connection.socket.terminate();
  }
}
