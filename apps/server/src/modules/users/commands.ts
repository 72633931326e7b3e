import { isAdult, isIdentityLocked, toBusinessDate, type Language } from '@chit/domain';
import type { Updateable } from 'kysely';

import type { Context } from '../../context.ts';
import type { Users } from '../../database/schema.generated.ts';
import { runInTransaction, type Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { publishDataChange } from '../realtime/publish-event.ts';
import { findUserByPhone, getUser, lockUser } from './queries.ts';
import type { ProfileInput } from './schemas.ts';

/** Returns the id of the user who signs in with `phone`. */
export async function findOrCreateUser(
  context: Context,
  { phone, language }: { phone: string; language?: Language },
): Promise<string> {
  const existingUser = await findUserByPhone(context, phone);
  if (existingUser !== undefined) return existingUser.id;
  const { id } = await context.database
    .insertInto('users')
    .values({ phone, language, createdAt: context.clock.getTime() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Writes `changes`, makes her phone refetch, and returns the updated user. */
export async function updateUser(
  transaction: Transaction,
  userId: string,
  changes: Updateable<Users>,
) {
  await transaction.database.updateTable('users').set(changes).where('id', '=', userId).execute();
  await publishDataChange(transaction, [userId]);
  return getUser(transaction, userId);
}

export function updateProfile(context: Context, { userId }: Caller, input: ProfileInput) {
  return runInTransaction(context, async (transaction) => {
    const user = await lockUser(transaction, userId);
    const name = input.name?.trim() ?? user.name;
    const dateOfBirth = input.dateOfBirth ?? user.dateOfBirth;

    if (dateOfBirth !== null && !isAdult(dateOfBirth, toBusinessDate(context.clock.getTime()))) {
      throw new ApiError('UNDER_AGE', 'dateOfBirth must be at least 18 years ago');
    }
    const isIdentityChanged = name !== user.name || dateOfBirth !== user.dateOfBirth;
    if (isIdentityChanged && isIdentityLocked(user.kycState)) {
      throw new ApiError(
        'IDENTITY_LOCKED',
        `name and dateOfBirth are fixed while kycState is ${user.kycState}`,
      );
    }

    return updateUser(transaction, userId, { ...input, name });
  });
}
