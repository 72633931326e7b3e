import type { RoomStatus } from '@chit/domain';

import type { Connection } from './connection.ts';

/** One connection's subscription to one auction. */
export interface Subscription {
  connection: Connection;
  room: Room;
  /** The client has, or has been sent, every event up to this sequence number. */
  deliveredSequence: number;
  /** False for an operator who only watches, and does not count as present. */
  isMember: boolean;
  isAttendanceRecorded: boolean;
}

export interface Room {
  status: RoomStatus;
  subscriptions: Set<Subscription>;
  /** When a heartbeat last accompanied one of the room's events. */
  heartbeatSentAtMs: number;
}

export type RoomRegistry = ReturnType<typeof createRoomRegistry>;

/** The rooms that the connections of this process have joined. */
export function createRoomRegistry() {
  const roomsByAuctionId = new Map<string, Room>();
  const subscriptionsByConnection = new WeakMap<Connection, Subscription[]>();

  function listSubscriptions(connection: Connection): Subscription[] {
    return subscriptionsByConnection.get(connection) ?? [];
  }

  function removeSubscription(subscription: Subscription): void {
    const { connection, room } = subscription;
    if (!room.subscriptions.delete(subscription)) return;
    if (room.subscriptions.size === 0) roomsByAuctionId.delete(room.status.auctionId);
    const remaining = listSubscriptions(connection).filter((other) => other !== subscription);
    subscriptionsByConnection.set(connection, remaining);
  }

  return {
    listSubscriptions,
    removeSubscription,
    findRoom: (auctionId: string) => roomsByAuctionId.get(auctionId),
    listRooms: () => [...roomsByAuctionId.values()],

    addSubscription(
      auctionId: string,
      {
        connection,
        deliveredSequence,
        isMember,
      }: Pick<Subscription, 'connection' | 'deliveredSequence' | 'isMember'>,
    ): Subscription {
      const room = roomsByAuctionId.get(auctionId) ?? {
        status: { auctionId, lastSequence: deliveredSequence, presentCount: 0 },
        subscriptions: new Set(),
        heartbeatSentAtMs: 0,
      };
      const subscription = {
        connection,
        room,
        deliveredSequence,
        isMember,
        isAttendanceRecorded: false,
      };
      roomsByAuctionId.set(auctionId, room);
      room.subscriptions.add(subscription);
      subscriptionsByConnection.set(connection, [...listSubscriptions(connection), subscription]);
      return subscription;
    },

    leaveRoom(connection: Connection, auctionId: string): void {
      listSubscriptions(connection)
        .filter(({ room }) => room.status.auctionId === auctionId)
        .forEach(removeSubscription);
    },
  };
}
