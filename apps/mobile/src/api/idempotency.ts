import { isFinalRejection } from './api-error';

/** A request that was sent, and whose outcome is unknown. */
export interface Attempt {
  idempotencyKey: string;
  serializedInput: string;
}

export interface AttemptStore {
  getAttempt: () => Attempt | null;
  /** `getAttempt` returns `attempt` at once, before a returned promise resolves. */
  setAttempt: (attempt: Attempt | null) => Promise<void> | void;
}

type RunIdempotently = <Result>(
  input: unknown,
  send: (idempotencyKey: string) => Promise<Result>,
) => Promise<Result>;

function createMemoryStore(): AttemptStore {
  let storedAttempt: Attempt | null = null;
  return {
    getAttempt: () => storedAttempt,
    setAttempt(attempt) {
      storedAttempt = attempt;
    },
  };
}

/**
 * Keeps a key for as long as the outcome of its request is unknown, so that repeating the same
 * `input` after a lost response returns the first result. Any other call gets a new key.
 */
export function createIdempotentRunner(
  createUuid: () => string,
  store = createMemoryStore(),
): RunIdempotently {
  async function resolveAttempt({ idempotencyKey }: Attempt): Promise<void> {
    if (store.getAttempt()?.idempotencyKey === idempotencyKey) await store.setAttempt(null);
  }

  return async (input, send) => {
    const serializedInput = JSON.stringify(input);
    let attempt = store.getAttempt();
    if (attempt?.serializedInput !== serializedInput) {
      attempt = { serializedInput, idempotencyKey: createUuid() };
      await store.setAttempt(attempt);
    }

    try {
      const result = await send(attempt.idempotencyKey);
      await resolveAttempt(attempt);
      return result;
    } catch (error) {
      if (isFinalRejection(error)) await resolveAttempt(attempt);
      throw error;
    }
  };
}
