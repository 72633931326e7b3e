import { broadcastMessage, type Connection } from './connection.ts';

const THROTTLE_INTERVAL_MS = 500;

/**
 * Operators receive every change, and a statement import commits thousands. The returned function
 * sends a connection its first `invalidate` at once, and merges later ones into one per interval.
 */
export function createInvalidationThrottle() {
  const throttledConnections = new Set<Connection>();
  const staleConnections = new Set<Connection>();

  return function sendThrottledInvalidation(connection: Connection): void {
    if (throttledConnections.has(connection)) {
      staleConnections.add(connection);
      return;
    }
    broadcastMessage([connection], { type: 'invalidate' });
    throttledConnections.add(connection);
    setTimeout(() => {
      throttledConnections.delete(connection);
      if (staleConnections.delete(connection)) sendThrottledInvalidation(connection);
    }, THROTTLE_INTERVAL_MS).unref();
  };
}
