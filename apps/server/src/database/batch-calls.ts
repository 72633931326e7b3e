import DataLoader from 'dataloader';

import type { Context } from '../context.ts';

export type DatabaseContext = Pick<Context, 'database'>;

const MAXIMUM_BATCH_SIZE = 500;
/** Bounds the wait for the previous batch, which may be stuck on a lock or a dead connection. */
const MAXIMUM_DELAY_MS = 25;

async function waitForBatch(batch: Promise<unknown>): Promise<void> {
  const { promise: timeout, resolve } = Promise.withResolvers<undefined>();
  const timer = setTimeout(() => resolve(undefined), MAXIMUM_DELAY_MS);
  await Promise.race([batch, timeout]);
  clearTimeout(timer);
}

/**
 * Returns a function whose concurrent calls share one run of `runBatch`, and so one round trip and
 * one commit. A call starts at once if no batch is running, and otherwise joins the next batch.
 * `runBatch` returns an output for each input, in order. Its failure rejects all of those calls.
 */
export function batchCalls<Input, Output>(
  runBatch: (context: DatabaseContext, inputs: readonly Input[]) => Promise<Output[]>,
) {
  // A transaction is a `database` of its own, so its calls never mix with those outside it.
  const loadersByDatabase = new WeakMap<object, DataLoader<Input, Output>>();

  function createLoader(context: DatabaseContext) {
    let runningBatch: Promise<unknown> | undefined;
    return new DataLoader<Input, Output>(
      (inputs) => {
        const outputs = runBatch(context, inputs);
        runningBatch = Promise.allSettled([outputs]).then(() => (runningBatch = undefined));
        return outputs;
      },
      {
        cache: false,
        maxBatchSize: MAXIMUM_BATCH_SIZE,
        batchScheduleFn(startBatch) {
          const turn = runningBatch === undefined ? Promise.resolve() : waitForBatch(runningBatch);
          // This tick follows all pending promise callbacks, so callers that resume together stay together.
          void turn.then(() => process.nextTick(startBatch));
        },
      },
    );
  }

  return function addCall({ database }: DatabaseContext, input: Input): Promise<Output> {
    const loader = loadersByDatabase.get(database) ?? createLoader({ database });
    loadersByDatabase.set(database, loader);
    return loader.load(input);
  };
}
