import type { WebSocket } from '@fastify/websocket';

/** A socket that has not responded to one ping by the time of the next is dead. */
export const PING_INTERVAL_MS = 15_000;

/** Returns a function that stops the pings. */
export function startPings(socket: WebSocket): () => void {
  let isAwaitingPong = false;
  socket.on('pong', () => (isAwaitingPong = false));
  const timer = setInterval(() => {
    if (isAwaitingPong) socket.terminate();
    else socket.ping();
    isAwaitingPong = true;
  }, PING_INTERVAL_MS);
  return () => clearInterval(timer);
}
