import type { Context } from '../../context.ts';
import { findSession } from '../auth/authenticate-caller.ts';
import { closeUnauthenticatedSocket, type Connection } from './connection.ts';

/** Closes each connection whose session has ended or whose user's role has changed. */
export async function closeRevokedConnections(
  context: Context,
  connections: Connection[],
): Promise<void> {
  try {
    await Promise.all(
      connections.map(async ({ sessionId, role, socket }) => {
        const session = await findSession(context, { sessionId });
        if (session?.role !== role) closeUnauthenticatedSocket(socket);
      }),
    );
  } catch (error) {
    context.logger.warn(error, 'closing connections whose sessions could not be checked');
    for (const { socket } of connections) socket.terminate();
  }
}
