import type { App } from '../http/app.ts';

interface PeriodicTask {
  name: string;
  intervalMs: number;
  run: () => Promise<void>;
}

/** Repeats a task in this process until `app` closes. A queued job runs in only one process. */
export function registerPeriodicTask(app: App, { name, intervalMs, run }: PeriodicTask): void {
  let currentRun: Promise<void> | null = null;
  const timer = setInterval(() => {
    currentRun ??= run()
      .catch((error: unknown) => app.log.warn({ err: error, task: name }, 'periodic task failed'))
      .finally(() => (currentRun = null));
  }, intervalMs);

  app.addHook('preClose', async () => {
    clearInterval(timer);
    await currentRun;
  });
}
