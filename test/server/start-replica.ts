import { fork } from 'node:child_process';
import { once } from 'node:events';

import type { TestServer } from './test-server.ts';

/** Starts another OS process on the database of `server`. Its clock stands at the current time. */
export async function startReplica(server: TestServer) {
  const { databaseUrl, secrets } = server.context;
  const child = fork(new URL('replica-main.ts', import.meta.url), {
    execArgv: [],
    serialization: 'advanced',
  });
  const exit = once(child, 'exit');
  child.send({ databaseUrl, secrets, startTime: server.clock.getTime() });

  const url = await new Promise<string>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) => reject(new Error(`the replica exited with code ${exitCode}`)));
  });
  return {
    url,
    async stop() {
      child.kill();
      await exit;
    },
  };
}
