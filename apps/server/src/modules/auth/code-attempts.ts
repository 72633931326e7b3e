import { MINUTE_MS } from '@chit/domain';

import type { Context } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import { calculateHmac } from '../../security/hmac.ts';

const MAXIMUM_FAILURE_COUNT = 5;
/** Counted from the latest failure, so it is also the duration of a lockout. */
const FAILURE_LIFETIME_MS = 15 * MINUTE_MS;

export function calculateCodeHmac(context: Context, phone: string, code: string): string {
  return calculateHmac(context.secrets.tokenSecret, `code:${phone}:${code}`);
}

function createLockoutError(lockedUntil: Date): ApiError {
  const details = { lockedUntil: lockedUntil.toISOString() };
  return new ApiError('CODE_LOCKED', `phone is locked until ${details.lockedUntil}`, details);
}

/** Serializes every send and guess for `phone`, across processes. Throws during a lockout. */
export async function lockCodeAttempts(transaction: Transaction, phone: string) {
  const { failureCount, failuresExpireAt } = await transaction.database
    .insertInto('codeAttempts')
    .values({ phone })
    .onConflict((conflict) => conflict.column('phone').doUpdateSet({ phone }))
    .returning(['failureCount', 'failuresExpireAt'])
    .executeTakeFirstOrThrow();
  if (failuresExpireAt === null || failuresExpireAt <= transaction.clock.getTime()) {
    return { failureCount: 0 };
  }
  if (failureCount >= MAXIMUM_FAILURE_COUNT) throw createLockoutError(failuresExpireAt);
  return { failureCount };
}

/** Stores `failureCount`, which includes this failure, and returns the error that reports it. */
export async function recordFailure(
  transaction: Transaction,
  phone: string,
  failureCount: number,
): Promise<ApiError> {
  const failuresExpireAt = new Date(transaction.clock.getTime().getTime() + FAILURE_LIFETIME_MS);
  await transaction.database
    .updateTable('codeAttempts')
    .set({ failureCount, failuresExpireAt })
    .where('phone', '=', phone)
    .execute();

  if (failureCount >= MAXIMUM_FAILURE_COUNT) return createLockoutError(failuresExpireAt);
  return new ApiError('CODE_INCORRECT', 'code is wrong, used or expired', {
    remainingAttemptCount: MAXIMUM_FAILURE_COUNT - failureCount,
  });
}

export async function clearFailures(transaction: Transaction, phone: string): Promise<void> {
  await transaction.database
    .updateTable('codeAttempts')
    .set({ failureCount: 0, failuresExpireAt: null })
    .where('phone', '=', phone)
    .execute();
}
