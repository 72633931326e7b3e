import { setImmediate } from 'node:timers/promises';

const TIME_SLICE_MS = 5;

/** Yields to the event loop between time slices, so that a long loop does not delay bids. */
export async function* iterateCooperatively<Item>(items: Iterable<Item>): AsyncGenerator<Item> {
  let sliceStartMs = performance.now();
  for (const item of items) {
    yield item;
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await setImmediate();
      sliceStartMs = performance.now();
    }
  }
}
