import type { Context } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import { calculateHmac } from '../../security/hmac.ts';

export function calculateCodeHmac(context: Context, phone: string, code: string): string {
  return calculateHmac(context.secrets.tokenSecret, `code:${phone}:${code}`);
}

export function createLockoutError(lockedUntil: Date): ApiError {
  const details = { lockedUntil: lockedUntil.toISOString() };
  return new ApiError('CODE_LOCKED', `phone is locked until ${details.lockedUntil}`, details);
}

/** Serializes every send and guess for `phone`, across processes. Throws during a lockout. */
export async function lockCodeAttempts(transaction: Transaction, phone: string) {
  const { failureCount, lockedUntil } = await transaction.database
    .insertInto('codeAttempts')
    .values({ phone })
    .onConflict((conflict) => conflict.column('phone').doUpdateSet({ phone }))
    .returning(['failureCount', 'lockedUntil'])
    .executeTakeFirstOrThrow();
  if (lockedUntil !== null && lockedUntil > transaction.clock.getTime()) {
    throw createLockoutError(lockedUntil);
  }
  return { failureCount };
}
