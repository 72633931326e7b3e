/** The messages of the WebSocket at `/socket`. It only delivers; every command goes over HTTP. */
import type { AuctionEvent } from './auctions/events.ts';

export const HEARTBEAT_INTERVAL_MS = 3000;

/** The access token expired or its session changed: refresh the token and reconnect. */
export const UNAUTHENTICATED_CLOSE_CODE = 4401;

export type ClientMessage =
  | { type: 'authenticate'; accessToken: string }
  | { type: 'joinRoom'; auctionId: string; afterSequence: number }
  | { type: 'leaveRoom'; auctionId: string };

export type RoomStatus = {
  auctionId: string;
  lastSequence: number;
  /** Members of the group who have the room open, on any server process. */
  presentCount: number;
};

/** `serverTime` is an ISO 8601 instant. */
export type ServerMessage =
  /** No `invalidate` was due to this user in the last `unchangedMs`. */
  | { type: 'ready'; unchangedMs: number }
  /** `rooms` holds each room that this socket has joined. */
  | { type: 'heartbeat'; serverTime: string; rooms: RoomStatus[] }
  /** Data that this user can see has changed: refetch the active queries. */
  | { type: 'invalidate' }
  /** The events continue from `afterSequence` of `joinRoom`, without a gap or a duplicate. */
  | { type: 'roomEvents'; auctionId: string; events: AuctionEvent[] }
  /** Follows the replay that `joinRoom` asked for: the client's state is now current. */
  | ({ type: 'roomJoined'; serverTime: string } & RoomStatus)
  /** The user may not read the room, or no longer may. */
  | { type: 'roomRefused'; auctionId: string };
