type RunSequentially = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each `task` once the previous one has settled. */
export function createSequentialRunner(): RunSequentially {
  let previousRun: Promise<unknown> = Promise.resolve();

  return (task) => {
    const run = previousRun.then(task);
    previousRun = run.catch(() => undefined);
    return run;
  };
}
