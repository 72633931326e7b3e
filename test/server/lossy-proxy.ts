import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import type { TestServer } from './test-server.ts';

/** The traffic that is discarded. Its connections stay open, as they do when a signal fades. */
type Loss = 'none' | 'all' | 'socket' | 'bidRequests' | 'bidResponses';

/** A TCP proxy in front of `server`, on a free loopback port. */
export async function startLossyProxy(server: TestServer) {
  const serverPort = Number(new URL(await server.listen()).port);
  const clients = new Set<Socket>();
  let loss: Loss = 'none';

  function relayConnection(client: Socket) {
    const upstream = connect(serverPort, '127.0.0.1');
    let requestPath = '';
    clients.add(client);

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

  const proxy = createServer(relayConnection).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    setLoss(newLoss: Loss) {
      loss = newLoss;
    },
    close() {
      proxy.close();
      for (const client of clients) client.destroy();
    },
  };
}
