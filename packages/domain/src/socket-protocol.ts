/** The messages of the WebSocket at `/socket`. It only delivers; every command goes over HTTP. */

export const HEARTBEAT_INTERVAL_MS = 3000;

/** The access token expired or its session changed: refresh the token and reconnect. */
export const UNAUTHENTICATED_CLOSE_CODE = 4401;

export type ClientMessage =
  | { type: 'authenticate'; accessToken: string }
  | { type: 'joinRoom'; auctionId: string; afterSequence: number }
  | { type: 'leaveRoom'; auctionId: string };

export type ServerMessage =
  | { type: 'ready' }
  /** `serverTime` is an ISO 8601 instant. */
  | { type: 'heartbeat'; serverTime: string }
  /** Data that this user can see has changed: refetch the active queries. */
  | { type: 'invalidate' };
