import type { Context } from '../../context.ts';
import { findOrCreateUser } from '../users/commands.ts';
import { requirePhoneNumber } from '../users/phone-number.ts';
import { getUser } from '../users/queries.ts';
import { redeemCode } from './redeem-code.ts';
import type { SignInInput } from './schemas.ts';
import { createSession } from './sessions.ts';

/** Starts a session for the number, and registers it first if it is new. */
export function signIn(context: Context, { code, language, ...input }: SignInInput) {
  const phone = requirePhoneNumber(input.phone);
  return redeemCode(context, { phone, code }, async (transaction) => {
    const userId = await findOrCreateUser(transaction, { phone, language });
    const user = await getUser(transaction, userId);
    return { ...(await createSession(transaction, { userId, role: user.role })), user };
  });
}
