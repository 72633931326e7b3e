import type { Context } from '../../context.ts';
import {
  listRoomStatuses,
  recordAttendance,
  recordPresence,
  type RoomVisitors,
} from '../auctions/presence.ts';
import { replayMissedEvents } from './room-delivery.ts';
import type { Room, RoomRegistry } from './room-registry.ts';

/** Keeps each step short, so that it delays no bid. */
const ROOMS_PER_BATCH = 25;

function getVisitors({ status, subscriptions }: Room): RoomVisitors {
  const members = [...subscriptions].filter(({ isMember }) => isMember);
  return {
    auctionId: status.auctionId,
    userIds: members.map(({ connection }) => connection.userId),
  };
}

/** Writes only the rooms that someone has entered since the last call. */
async function recordNewAttendees(context: Context, liveRooms: Room[]): Promise<void> {
  const enteredRooms = liveRooms.filter(({ subscriptions }) =>
    [...subscriptions].some(({ isAttendanceRecorded }) => !isAttendanceRecorded),
  );
  const attendees = enteredRooms.flatMap(({ subscriptions }) => [...subscriptions]);
  await recordAttendance(context, enteredRooms.map(getVisitors));
  for (const attendee of attendees) attendee.isAttendanceRecorded = true;
}

async function synchronizeBatch(
  context: Context,
  rooms: RoomRegistry,
  processId: string,
  openRooms: Room[],
): Promise<void> {
  await recordPresence(context, processId, openRooms.map(getVisitors));

  const auctionIds = openRooms.map(({ status }) => status.auctionId);
  const auctions = await listRoomStatuses(context, auctionIds);
  for (const { id, lastSequence, presentCount } of auctions) {
    const room = rooms.findRoom(id);
    if (room === undefined) continue;
    room.status.presentCount = presentCount;
    await replayMissedEvents(context, room, lastSequence);
  }

  const liveAuctions = auctions.filter(({ state }) => state === 'Live');
  await recordNewAttendees(
    context,
    liveAuctions.flatMap(({ id }) => rooms.findRoom(id) ?? []),
  );
}

/**
 * Reports who is in this process's rooms, reads who is in them on all processes, and replays any
 * event whose notification was lost.
 */
export async function synchronizeRooms(
  context: Context,
  rooms: RoomRegistry,
  processId: string,
): Promise<void> {
  const remainingRooms = rooms.listRooms();
  while (remainingRooms.length > 0) {
    await synchronizeBatch(context, rooms, processId, remainingRooms.splice(0, ROOMS_PER_BATCH));
  }
}
