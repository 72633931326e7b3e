import type { Context } from '../../context.ts';
import { findVisibleAuction } from '../auctions/get-auction.ts';
import { broadcastMessage, type Connection } from './connection.ts';
import { replayMissedEvents } from './room-delivery.ts';
import type { Room, RoomRegistry, Subscription } from './room-registry.ts';

const MAXIMUM_ROOMS_PER_CONNECTION = 10;

/** Counts a new member at once. Those on other processes are added by `synchronizeRooms`. */
function countLocalMembers({ subscriptions }: Room): number {
  const members = [...subscriptions].filter(({ isMember }) => isMember);
  return new Set(members.map(({ connection }) => connection.userId)).size;
}

/** Returns the auction if the subscriber may still read it, and otherwise ends the subscription. */
async function recheckAccess(context: Context, rooms: RoomRegistry, subscription: Subscription) {
  const { connection, room } = subscription;
  const { auctionId } = room.status;
  const auction = await findVisibleAuction(context, connection, auctionId);
  if (auction === undefined) {
    rooms.removeSubscription(subscription);
    broadcastMessage([connection], { type: 'roomRefused', auctionId });
  }
  return auction;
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

  const subscription = rooms.addSubscription(auctionId, {
    connection,
    deliveredSequence: Math.min(afterSequence, auction.lastSequence),
    isMember: auction.isMember,
  });
  // An event, or a change of her ticket, may have committed before the subscription existed.
  const currentAuction = await recheckAccess(context, rooms, subscription);
  if (currentAuction === undefined) return;
  const { room } = subscription;
  await replayMissedEvents(context, room, currentAuction.lastSequence);

  room.status.presentCount = Math.max(room.status.presentCount, countLocalMembers(room));
  const serverTime = context.clock.getTime().toISOString();
  broadcastMessage([connection], { type: 'roomJoined', ...room.status, serverTime });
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
  try {
    await Promise.all(
      subscriptions.map((subscription) => recheckAccess(context, rooms, subscription)),
    );
  } catch (error) {
    context.logger.warn(error, 'closing connections whose memberships could not be checked');
    for (const { connection } of subscriptions) connection.socket.terminate();
  }
}
