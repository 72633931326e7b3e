/** Returns a function that runs `task`. All calls made during a run cause one further run. */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  let isRunning = false;
  let pendingCallCount = 0;

  return async () => {
    pendingCallCount += 1;
    if (isRunning) return;

    isRunning = true;
    try {
      while (pendingCallCount > 0) {
        pendingCallCount = 0;
        await task();
      }
    } finally {
      isRunning = false;
    }
  };
}
