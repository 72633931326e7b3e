import { DAY_MS } from '@chit/domain';

import type { ApiPath, CommandMethod, RequestInput } from './api-types';
import { useServerClock } from './ApiProvider';
import type { Attempt } from './idempotency';
import { useCacheItem } from './use-cache-item';
import { useCommand } from './use-command';

/** The server deletes an idempotency key after 30 days, and would then execute a retry. */
const MAXIMUM_ATTEMPT_AGE_MS = 28 * DAY_MS;

function parseAttempt(json: string | null, nowMs: number): Attempt | null {
  if (json === null) return null;
  const attempt = JSON.parse(json) as Attempt & { sentAtMs: number };
  return nowMs - attempt.sentAtMs < MAXIMUM_ATTEMPT_AGE_MS ? attempt : null;
}

/**
 * `useCommand` for a request that is valid twice, so that only its idempotency key identifies a
 * retry. The key and the input are stored under `cacheKey` before sending, until the server answers.
 * `cacheKey` must not change while the hook is mounted. Do not send while `isRestoring`.
 */
export function useDurableCommand<Method extends CommandMethod, Path extends ApiPath<Method>>(
  method: Method,
  path: Path,
  cacheKey: string,
) {
  const { getTimeMs } = useServerClock();
  const { item, isRestoring, getItem, setItem } = useCacheItem(cacheKey);
  const command = useCommand(method, path, {
    attemptStore: {
      getAttempt: () => parseAttempt(getItem(), getTimeMs()),
      setAttempt: (attempt) =>
        setItem(attempt && JSON.stringify({ ...attempt, sentAtMs: getTimeMs() })),
    },
  });
  const attempt = parseAttempt(item, getTimeMs());
  const request =
    attempt && (JSON.parse(attempt.serializedInput) as { input: RequestInput<Method, Path> });

  return {
    ...command,
    isRestoring,
    /** Pass it to `mutate` to get the outcome of the request that has had no response. */
    unresolvedInput: request?.input,
    discardAttempt: () => setItem(null),
  };
}
