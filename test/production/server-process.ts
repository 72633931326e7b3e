import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text as readText } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

import packageJson from '../../package.json' with { type: 'json' };

/** The heap options that `npm start` passes to Node. */
const HEAP_OPTIONS = packageJson.scripts.start.match(/--\S+-space-size=\d+/g) ?? [];

type Environment = Record<string, string>;

/** The process inherits no variable, so it can reach only the services that `environment` names. */
function spawnEntryPoint(fileName: string, environment: Environment, parameters: string[] = []) {
  const path = fileURLToPath(new URL(`../../apps/server/src/${fileName}`, import.meta.url));
  return spawn(process.execPath, [...HEAP_OPTIONS, path, ...parameters], { env: environment });
}

/** Runs an entry point under apps/server/src to its end. */
export async function runEntryPoint(...parameters: Parameters<typeof spawnEntryPoint>) {
  const child = spawnEntryPoint(...parameters);
  const [stdout, stderr] = await Promise.all([
    readText(child.stdout),
    readText(child.stderr),
    once(child, 'close'),
  ]);
  return { exitCode: child.exitCode, stdout, stderr };
}

/** Starts the production entry point, and resolves once it serves requests. */
export async function startServerProcess(environment: Environment) {
  const child = spawnEntryPoint('main.ts', { PORT: '0', METRICS_PORT: '0', ...environment });
  const stderr = readText(child.stderr);
  const exit = once(child, 'close');
  const logLines: string[] = [];

  const started = Promise.withResolvers<{ url: string; metricsUrl: string }>();
  createInterface(child.stdout).on('line', (line) => {
    logLines.push(line);
    if (line.includes('"server started"')) started.resolve(JSON.parse(line));
  });
  void exit.then(async () => started.reject(new Error(`the server exited: ${await stderr}`)));

  const { url, metricsUrl } = await started.promise;
  return {
    url,
    metricsUrl,
    logLines,
    pid: child.pid,
    hasCrashed: () => child.exitCode !== null && !child.killed,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
