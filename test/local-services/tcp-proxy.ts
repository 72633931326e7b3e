import { connect } from 'node:net';

import { startLocalService } from './local-service.ts';

/** Relays connections to the address that `getTargetUrl` returns at the time of each. */
export async function startTcpProxy(getTargetUrl: () => string) {
  const controls = { isDroppingResponses: false, droppedResponseCount: 0 };

  const service = await startLocalService((client) => {
    const { hostname, port } = new URL(getTargetUrl());
    const target = connect({ host: hostname, port: Number(port), noDelay: true });
    client.setNoDelay().pipe(target);
    client.on('close', () => target.destroy());
    target.on('close', () => client.destroy()).on('error', () => client.destroy());
    target.on('data', (chunk) => {
      // The server sends a 200 only after its commit.
      if (controls.isDroppingResponses && chunk.toString('latin1').startsWith('HTTP/1.1 200')) {
        controls.droppedResponseCount += 1;
        client.destroy();
      } else {
        client.write(chunk);
      }
    });
  });
  return { ...service, controls };
}
