import { ApiError } from '../errors/api-error.ts';

interface QueueLimits {
  maximumRunningCount: number;
  maximumWaitingCount: number;
}

/** Returns a function that runs tasks in arrival order, and refuses them when the queue is full. */
export function createTaskQueue({ maximumRunningCount, maximumWaitingCount }: QueueLimits) {
  const waitingTasks: (() => void)[] = [];
  let runningCount = 0;

  return async function enqueueTask<Result>(runTask: () => Promise<Result>): Promise<Result> {
    if (runningCount < maximumRunningCount) {
      runningCount += 1;
    } else if (waitingTasks.length < maximumWaitingCount) {
      await new Promise<void>((resolve) => waitingTasks.push(resolve));
    } else {
      throw new ApiError(
        'SERVICE_UNAVAILABLE',
        `queue is at maximumWaitingCount (${maximumWaitingCount})`,
      );
    }

    try {
      return await runTask();
    } finally {
      // The next task inherits this slot, so runningCount is unchanged.
      const startNextTask = waitingTasks.shift();
      if (startNextTask) startNextTask();
      else runningCount -= 1;
    }
  };
}
