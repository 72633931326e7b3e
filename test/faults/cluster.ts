import { startTcpProxy } from '../local-services/tcp-proxy.ts';
import { startProductionServices } from '../production/production-services.ts';
import { startServerProcess } from '../production/server-process.ts';
import { createTestServer } from '../server/test-server.ts';

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
export type ClusterNode = Awaited<ReturnType<typeof startNode>>;

/** A production process between two proxies, which keep their ports when it restarts. */
async function startNode(name: string, databaseUrl: string, serviceEnvironment: object) {
  const proxiedUrl = new URL(databaseUrl);
  const targetUrl = `tcp://${proxiedUrl.hostname}:${proxiedUrl.port || 5432}`;
  const databaseProxy = await startTcpProxy(() => targetUrl);
  proxiedUrl.host = `${databaseProxy.host}:${databaseProxy.port}`;
  // Replacing the query also restores synchronous commits, which the test server turns off.
  proxiedUrl.search = `application_name=${name}`;

  const environment = { ...serviceEnvironment, DATABASE_URL: proxiedUrl.href };
  const processes = [await startServerProcess(environment)];
  const apiProxy = await startTcpProxy(() => processes.at(-1).url);

  return {
    name,
    url: `http://${apiProxy.host}:${apiProxy.port}`,
    apiProxy,
    databaseProxy,
    processes,
    kill: () => processes.at(-1).stop('SIGKILL'),
    restart: async () => processes.push(await startServerProcess(environment)),
    stop: () => Promise.all([processes.at(-1).stop(), apiProxy.stop(), databaseProxy.stop()]),
  };
}

/** Two production processes on one database. `server` only sets up and reads data: it never listens. */
export async function startCluster() {
  const server = await createTestServer();
  server.clock.setTime(new Date());
  server.clock.resumeTime();
  const { databaseUrl, secrets } = server.context;
  const services = await startProductionServices(secrets);
  const nodes = await Promise.all(
    ['first', 'second'].map((name) => startNode(name, databaseUrl, services.environment)),
  );

  return {
    server,
    services,
    nodes,
    async stop() {
      await Promise.all(nodes.map((node) => node.stop()));
      await services.stop();
      await server.close();
    },
  };
}
