import type { Context } from '../../context.ts';
import { getRolesBySessionId } from '../auth/authenticate-caller.ts';
import { closeUnauthenticatedSocket, type Connection } from './connection.ts';

/** Closes each connection whose session has ended or whose user's role has changed. */
export async function closeRevokedConnections(
  context: Context,
  connections: Connection[],
): Promise<void> {
  if (connections.length === 0) return;
  try {
    const sessionIds = connections.map(({ sessionId }) => sessionId);
    const rolesBySessionId = await getRolesBySessionId(context, sessionIds);
    for (const { sessionId, role, socket } of connections) {
      if (rolesBySessionId.get(sessionId) !== role) closeUnauthenticatedSocket(socket);
    }
  } catch (error) {
    context.logger.warn(error, 'closing connections whose sessions could not be checked');
    for (const { socket } of connections) socket.terminate();
  }
}
