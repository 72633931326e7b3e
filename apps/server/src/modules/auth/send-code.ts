import { randomInt } from 'node:crypto';

import { DAY_MS } from '@chit/domain';

import type { CodeMessage } from '../../adapters/code-sender.ts';
import type { Context } from '../../context.ts';
import { runInTransaction, type Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import { calculateCodeHmac, lockCodeAttempts } from './code-attempts.ts';

export const CODE_COUNT_WINDOW_MS = DAY_MS;
const MAXIMUM_CODES_PER_WINDOW = 10;
const RESEND_INTERVAL_MS = 30_000;

async function storeCode(transaction: Transaction, phone: string, code: string) {
  await lockCodeAttempts(transaction, phone);
  const now = transaction.clock.getTime();
  const recentCodes = await transaction.database
    .selectFrom('oneTimeCodes')
    .select(['createdAt', 'isSent', 'usedAt'])
    .where('phone', '=', phone)
    .where('createdAt', '>', new Date(now.getTime() - CODE_COUNT_WINDOW_MS))
    .orderBy('createdAt', 'desc')
    .execute();

  const unusedCode = recentCodes.find(({ isSent, usedAt }) => isSent && usedAt === null);
  if (unusedCode !== undefined) {
    const resendAfterMs = unusedCode.createdAt.getTime() + RESEND_INTERVAL_MS - now.getTime();
    if (resendAfterMs > 0) return { codeId: null, resendAfterMs };
  }
  if (recentCodes.length >= MAXIMUM_CODES_PER_WINDOW) {
    throw new ApiError(
      'RATE_LIMITED',
      `phone received ${recentCodes.length} codes within 24 hours`,
    );
  }

  const { id } = await transaction.database
    .insertInto('oneTimeCodes')
    .values({ phone, codeHmac: calculateCodeHmac(transaction, phone, code), createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { codeId: id, resendAfterMs: RESEND_INTERVAL_MS };
}

async function deliverCode(context: Context, codeId: string, message: CodeMessage): Promise<void> {
  try {
    await context.codeSender.sendCode(message);
  } catch (error) {
    context.logger.error(error, 'the SMS gateway did not accept a code');
    await context.database.deleteFrom('oneTimeCodes').where('id', '=', codeId).execute();
    throw new ApiError('SERVICE_UNAVAILABLE', 'the SMS gateway did not accept the code');
  }
  await context.database
    .updateTable('oneTimeCodes')
    .set({ isSent: true })
    .where('id', '=', codeId)
    .execute();
}

/** Sends a new code, unless an unused one was sent within the resend interval. */
export async function sendCode(context: Context, phone: string) {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const { codeId, resendAfterMs } = await runInTransaction(context, (transaction) =>
    storeCode(transaction, phone, code),
  );

  // Sent after the commit, so that a slow gateway holds no database connection.
  if (codeId !== null) await deliverCode(context, codeId, { phone, code });
  return { resendAfterSeconds: Math.ceil(resendAfterMs / 1000) };
}
