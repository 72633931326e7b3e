import { parseUpiAddress } from '@chit/domain';

import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { updateUser } from './commands.ts';
import { lockUser } from './queries.ts';
import type { NotificationSettingInput } from './schemas.ts';

/** A null `text` removes the address. */
export function setUpiAddress(context: Context, { userId }: Caller, text: string | null) {
  return runInTransaction(context, (transaction) => {
    const upiAddress = text === null ? null : parseUpiAddress(text);
    if (text !== null && upiAddress === null) {
      throw new ApiError('WALLET_ADDRESS_INVALID', 'upiAddress must have the form name@handle');
    }
    return updateUser(transaction, userId, { upiAddress });
  });
}

/** Changes one kind, so that concurrent changes of different kinds do not overwrite each other. */
export function setNotificationSetting(
  context: Context,
  { userId }: Caller,
  { kind, isMuted }: NotificationSettingInput,
) {
  return runInTransaction(context, async (transaction) => {
    const user = await lockUser(transaction, userId);
    const otherKinds = user.mutedAlertKinds.filter((mutedKind) => mutedKind !== kind);
    const mutedAlertKinds = isMuted ? [...otherKinds, kind] : otherKinds;
    return updateUser(transaction, userId, { mutedAlertKinds });
  });
}
