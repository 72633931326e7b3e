import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';

/**
 * - `available`: responds normally.
 * - `failing`: responds with the protocol's temporary error (HTTP 503, SMTP 421).
 * - `hanging`: accepts connections and never responds.
 * - `disconnecting`: resets every connection.
 */
export type ServiceState = 'available' | 'failing' | 'hanging' | 'disconnecting';

export interface LocalService {
  host: string;
  port: number;
  getState(): ServiceState;
  /** A change of state also closes the open connections, as a restart of the service would. */
  setState(state: ServiceState): void;
  stop(): Promise<void>;
}

const LOOPBACK_ADDRESS = '127.0.0.1';

/** Listens on a free loopback port, which stays bound in every state so that it is not reused. */
export async function startLocalService(
  handleConnection: (socket: Socket) => void,
): Promise<LocalService> {
  let state: ServiceState = 'available';
  const sockets = new Set<Socket>();
  const closeConnections = () => sockets.forEach((socket) => socket.destroy());

  const server = createServer((socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    socket.on('error', () => socket.destroy());

    if (state === 'disconnecting') socket.resetAndDestroy();
    else if (state === 'hanging') socket.resume();
    else handleConnection(socket);
  });
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');

  return {
    host: LOOPBACK_ADDRESS,
    port: (server.address() as AddressInfo).port,
    getState: () => state,
    setState(nextState) {
      if (nextState !== state) closeConnections();
      state = nextState;
    },
    async stop() {
      closeConnections();
      await once(server.close(), 'close');
    },
  };
}
