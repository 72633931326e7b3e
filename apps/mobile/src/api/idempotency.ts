import { isFinalRejection } from './api-error';

type RunIdempotently = <Result>(
  input: unknown,
  send: (idempotencyKey: string) => Promise<Result>,
) => Promise<Result>;

/**
 * Keeps a key for as long as the outcome of its request is unknown, so that repeating the same
 * `input` after a lost response returns the first result. Any other call gets a new key.
 */
export function createIdempotentRunner(createUuid: () => string): RunIdempotently {
  let unresolvedAttempt: { serializedInput: string; key: string } | null = null;

  return async (input, send) => {
    const serializedInput = JSON.stringify(input);
    if (unresolvedAttempt?.serializedInput !== serializedInput) {
      unresolvedAttempt = { serializedInput, key: createUuid() };
    }
    const attempt = unresolvedAttempt;

    function resolveAttempt(): void {
      if (unresolvedAttempt === attempt) unresolvedAttempt = null;
    }

    try {
      const result = await send(attempt.key);
      resolveAttempt();
      return result;
    } catch (error) {
      if (isFinalRejection(error)) resolveAttempt();
      throw error;
    }
  };
}
