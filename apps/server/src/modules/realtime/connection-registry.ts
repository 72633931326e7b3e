import type { Connection } from './connection.ts';

/** The authenticated connections of this process, indexed by their recipients. */
export function createConnectionRegistry() {
  const connectionsByUserId = new Map<string, Connection[]>();
  const operatorConnections = new Set<Connection>();

  function listUserConnections(userId: string): Connection[] {
    return connectionsByUserId.get(userId) ?? [];
  }

  return {
    listUserConnections,
    listOperatorConnections: () => [...operatorConnections],
    listAllConnections: () => [...connectionsByUserId.values()].flat(),

    addConnection(connection: Connection): void {
      const { userId } = connection;
      connectionsByUserId.set(userId, [...listUserConnections(userId), connection]);
      if (connection.role === 'operator') operatorConnections.add(connection);
    },

    removeConnection(connection: Connection): void {
      const { userId } = connection;
      const remaining = listUserConnections(userId).filter((other) => other !== connection);
      if (remaining.length > 0) connectionsByUserId.set(userId, remaining);
      else connectionsByUserId.delete(userId);
      operatorConnections.delete(connection);
    },
  };
}
