import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { runInTransaction, type Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { requirePhoneNumber } from '../users/phone-number.ts';
import { getUser } from '../users/queries.ts';
import { alertOperators, getOperatorName } from './alert-operators.ts';
import { grantOperatorRole, revokeOperatorRole } from './roles.ts';

/** Alerts every operator, because the new one can change the payee with her own one-time code. */
export async function addOperator(context: Context, operator: Caller, phoneText: string) {
  const phone = requirePhoneNumber(phoneText);
  return runInTransaction(context, async (transaction) => {
    const id = await grantOperatorRole(transaction, operator, phone);
    if (id === null) throw new ApiError('OPERATOR_EXISTS', 'phone belongs to an operator');
    await alertOperators(transaction, {
      type: 'operatorAdded',
      parameters: {
        operatorName: await getOperatorName(transaction, operator),
        phoneLastFour: phone.slice(-4),
      },
      path: '/operator/operators',
    });
    return { id };
  });
}

/** Omits an operator whom another transaction removed while this one waited for the lock. */
function lockOperators(transaction: Transaction) {
  return transaction.database
    .selectFrom('users')
    .select(['id', 'name'])
    .where('role', '=', sql.lit('operator'))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export function removeOperator(context: Context, operator: Caller, userId: string) {
  return runInTransaction(context, async (transaction) => {
    const operators = await lockOperators(transaction);
    if (!operators.some(({ id }) => id === operator.userId)) {
      throw new ApiError('FORBIDDEN', `user ${operator.userId} is not an operator`);
    }
    const { role } = await getUser(transaction, userId);
    if (role !== 'operator') {
      throw new ApiError('ALREADY_HANDLED', `user ${userId} is not an operator`);
    }
    // An operator without a profile has never signed in, and her number may be mistyped.
    if (!operators.some(({ id, name }) => id !== userId && name !== null)) {
      throw new ApiError('OPERATOR_LAST', `user ${userId} is the last operator with a profile`);
    }
    await revokeOperatorRole(transaction, operator, userId);
    return { id: userId };
  });
}
