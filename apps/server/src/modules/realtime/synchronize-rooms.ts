import type { Context } from '../../context.ts';
import { listRoomStatuses, recordAttendance, recordPresence } from '../auctions/presence.ts';
import { replayMissedEvents } from './room-delivery.ts';
import { convertToVisit, type RoomRegistry } from './room-registry.ts';

/**
 * Reports who is in this process's rooms, reads who is in them on all processes, and replays any
 * event whose notification was lost. The number of statements does not grow with the sockets.
 */
export async function synchronizeRooms(
  context: Context,
  rooms: RoomRegistry,
  processId: string,
): Promise<void> {
  const openRooms = rooms.listRooms();
  if (openRooms.length === 0) return;
  const members = openRooms
    .flatMap(({ subscriptions }) => [...subscriptions])
    .filter(({ isMember }) => isMember);
  await recordPresence(context, processId, members.map(convertToVisit));

  const auctionIds = openRooms.map(({ status }) => status.auctionId);
  const auctions = await listRoomStatuses(context, auctionIds);
  for (const { id, lastSequence, presentCount } of auctions) {
    const room = rooms.findRoom(id);
    if (room === undefined) continue;
    room.status.presentCount = presentCount;
    await replayMissedEvents(context, room, lastSequence);
  }

  const liveIds = new Set(auctions.filter(({ state }) => state === 'Live').map(({ id }) => id));
  const newAttendees = members.filter(
    ({ room, isAttendanceRecorded }) => !isAttendanceRecorded && liveIds.has(room.status.auctionId),
  );
  await recordAttendance(context, newAttendees.map(convertToVisit));
  for (const attendee of newAttendees) attendee.isAttendanceRecorded = true;
}
