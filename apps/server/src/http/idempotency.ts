import { hash } from 'node:crypto';

import { Type, type Static } from 'typebox';

import type { Context } from '../context.ts';
import { runInTransaction, type Transaction } from '../database/transaction.ts';
import { ApiError } from '../errors/api-error.ts';
import type { Caller } from '../security/caller.ts';
import { Id } from './schemas.ts';

export const IdempotencyHeaders = Type.Object({ 'idempotency-key': Id });

interface IdempotentRequest {
  caller: Caller;
  headers: Static<typeof IdempotencyHeaders>;
  url: string;
  body: unknown;
}

/** A result is stored as JSON, so it holds no Date. */
type CommandResult = Record<string, string | number | boolean | null>;

/**
 * Runs `command` at most once for the request's idempotency key; a retry gets the first result.
 * The key commits with the command's writes, so a refused command leaves it unused.
 */
export function runIdempotentCommand<Result extends CommandResult>(
  context: Context,
  request: IdempotentRequest,
  command: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const primaryKey = { userId: request.caller.userId, key: request.headers['idempotency-key'] };
  const requestHash = hash('sha256', JSON.stringify([request.url, request.body]));

  return runInTransaction(context, async (transaction) => {
    // On a conflict this waits for the first request to commit, then returns that request's row.
    const stored = await transaction.database
      .insertInto('idempotencyKeys')
      .values({ ...primaryKey, requestHash, createdAt: context.clock.getTime() })
      .onConflict((conflict) => conflict.columns(['userId', 'key']).doUpdateSet(primaryKey))
      .returning(['requestHash', 'result'])
      .executeTakeFirstOrThrow();
    if (stored.requestHash !== requestHash) {
      throw new ApiError(
        'IDEMPOTENCY_KEY_REUSED',
        `idempotency key ${primaryKey.key} was used with other input`,
      );
    }
    if (stored.result !== null) return stored.result as Result;

    const result = await command(transaction);
    await transaction.database
      .updateTable('idempotencyKeys')
      .set({ result })
      .where((builder) => builder.and(primaryKey))
      .execute();
    return result;
  });
}
