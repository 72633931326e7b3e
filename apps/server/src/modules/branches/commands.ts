import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { createNotFoundError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { publishDataChange } from '../realtime/publish-event.ts';
import type { BranchInput } from './schemas.ts';

export function createBranch(context: Context, operator: Caller, input: BranchInput) {
  return runInTransaction(context, async (transaction) => {
    const branch = await transaction.database
      .insertInto('branches')
      .values(input)
      .returning('id')
      .executeTakeFirstOrThrow();
    await recordAuditEntry(transaction, operator, {
      action: 'branchCreated',
      parameters: { name: input.name },
    });
    await publishDataChange(transaction);
    return branch;
  });
}

export function updateBranch(
  context: Context,
  operator: Caller,
  branchId: string,
  input: BranchInput,
) {
  return runInTransaction(context, async (transaction) => {
    const branch = await transaction.database
      .updateTable('branches')
      .set(input)
      .where('id', '=', branchId)
      .returning('id')
      .executeTakeFirst();
    if (branch === undefined) throw createNotFoundError('branch', branchId);
    await recordAuditEntry(transaction, operator, {
      action: 'branchUpdated',
      parameters: { name: input.name },
    });
    await publishDataChange(transaction);
    return branch;
  });
}
