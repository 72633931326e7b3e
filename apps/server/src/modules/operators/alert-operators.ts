import { formatPhoneNumber } from '@chit/domain';

import type { Context } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { Caller } from '../../security/caller.ts';
import { createAlerts, type NewAlert } from '../alerts/create-alerts.ts';
import { getUser, listOperators } from '../users/queries.ts';

/** The alert's kind is Account, which no user can mute. */
export async function alertOperators(
  transaction: Transaction,
  alert: Omit<NewAlert, 'userId' | 'kind'>,
): Promise<void> {
  const operators = await listOperators(transaction);
  await createAlerts(
    transaction,
    operators.map(({ id }) => ({ ...alert, userId: id, kind: 'Account' })),
  );
}

/** Falls back to the phone number of an operator who has no profile. */
export async function getOperatorName(context: Context, operator: Caller): Promise<string> {
  const { name, phone } = await getUser(context, operator.userId);
  return name ?? formatPhoneNumber(phone);
}
