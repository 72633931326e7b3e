import { connect, type Socket } from 'node:net';

import { startLocalService } from '../local-services/local-service.ts';
import type { TestServer } from './test-server.ts';

/** The traffic that is discarded. Its connections stay open, as they do during packet loss. */
type Loss = 'none' | 'all' | 'socket' | 'bidRequests' | 'bidResponses';

/** A TCP proxy in front of `server`, on a free loopback port. */
export async function startLossyProxy(server: TestServer) {
  const serverPort = Number(new URL(await server.listen()).port);
  let loss: Loss = 'none';

  function relayConnection(client: Socket) {
    const upstream = connect(serverPort, '127.0.0.1');
    let requestPath = '';

    function isDropped(bidLoss: Loss) {
      if (loss === 'socket') return requestPath === '/socket';
      return loss === 'all' || (loss === bidLoss && requestPath.endsWith('/bids'));
    }

    client.on('data', (chunk) => {
      requestPath = /^[A-Z]+ (\S+) HTTP/.exec(chunk.toString('latin1'))?.[1] ?? requestPath;
      if (!isDropped('bidRequests')) upstream.write(chunk);
    });
    upstream.on('data', (chunk) => {
      if (!isDropped('bidResponses')) client.write(chunk);
    });
    for (const eventName of ['close', 'error']) {
      client.on(eventName, () => upstream.destroy());
      upstream.on(eventName, () => client.destroy());
    }
  }

  const { host, port, stop } = await startLocalService(relayConnection);

  return {
    url: `http://${host}:${port}`,
    setLoss(newLoss: Loss) {
      loss = newLoss;
    },
    close: stop,
  };
}
