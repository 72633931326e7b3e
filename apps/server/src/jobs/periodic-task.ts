import type { App } from '../http/app.ts';

interface PeriodicTask {
  name: string;
  intervalMs: number;
  /** Runs may overlap, so that one that hangs on a dead connection does not stop the others. */
  run: () => Promise<void>;
}

/** Repeats a task in this process until `app` closes. A queued job runs in only one process. */
export function registerPeriodicTask(app: App, { name, intervalMs, run }: PeriodicTask): void {
  const activeRuns = new Set<Promise<void>>();
  const timer = setInterval(() => {
    const activeRun = run()
      .catch((error: unknown) => app.log.warn({ err: error, task: name }, 'periodic task failed'))
      .finally(() => activeRuns.delete(activeRun));
    activeRuns.add(activeRun);
  }, intervalMs);

  app.addHook('preClose', async () => {
    clearInterval(timer);
    await Promise.all(activeRuns);
  });
}
