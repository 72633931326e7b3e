import { validateGroupTerms, type PlanTerms } from '@chit/domain';

import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { isUniqueViolation } from '../../database/unique-violation.ts';
import { ApiError, createNotFoundError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { pickPlanTerms, requireValidPlanTerms } from '../plans/plan-terms.ts';
import { lockPlan } from '../plans/queries.ts';
import { publishDataChange } from '../realtime/publish-event.ts';
import { lockGroup, type Group } from './get-group.ts';
import type { GroupInput, NewGroupInput } from './schemas.ts';

const FROZEN_FIELDS = ['startDate', 'capBasisPoints', 'foremanMonthNumber'] as const;

/** Validates `input` against the plan's terms, and returns it as it is stored. */
export async function parseGroupInput(context: Context, planTerms: PlanTerms, input: GroupInput) {
  const refusal = validateGroupTerms({ ...planTerms, ...input });
  if (refusal !== null) {
    throw new ApiError(
      refusal,
      `capBasisPoints (${input.capBasisPoints}) or foremanMonthNumber (${input.foremanMonthNumber}) is out of range`,
    );
  }
  await context.database
    .selectFrom('branches')
    .select('id')
    .where('id', '=', input.branchId)
    .executeTakeFirstOrThrow(() => createNotFoundError('branch', input.branchId));
  return { ...input, code: input.code.trim().toUpperCase() };
}

function refuseFrozenChange(group: Group, input: GroupInput): void {
  const changedField = FROZEN_FIELDS.find((field) => input[field] !== group[field]);
  if (changedField !== undefined) {
    throw new ApiError('GROUP_TERMS_FROZEN', `${changedField} is frozen in status ${group.status}`);
  }
  if (input.registrationNumber === null) {
    throw new ApiError(
      'GROUP_REGISTRATION_MISSING',
      `registrationNumber is required in status ${group.status}`,
    );
  }
}

export function rethrowDuplicateCode(error: unknown): never {
  if (!isUniqueViolation(error, 'groups_code_key')) throw error;
  throw new ApiError('GROUP_CODE_TAKEN', 'code belongs to another group');
}

/** Creates a Draft group with a copy of its plan's terms. */
export function createGroup(
  context: Context,
  operator: Caller,
  { planId, ...input }: NewGroupInput,
) {
  return runInTransaction(context, async (transaction) => {
    const planTerms = pickPlanTerms(await lockPlan(transaction, planId));
    // An imported plan can be below the minimum chit value of a new group.
    requireValidPlanTerms(planTerms);
    const values = await parseGroupInput(transaction, planTerms, input);
    const group = await transaction.database
      .insertInto('groups')
      .values({ ...values, ...planTerms, planId, createdAt: transaction.clock.getTime() })
      .returning('id')
      .executeTakeFirstOrThrow()
      .catch(rethrowDuplicateCode);
    await recordAuditEntry(transaction, operator, {
      action: 'groupCreated',
      groupId: group.id,
      parameters: { groupCode: values.code },
    });
    await publishDataChange(transaction);
    return group;
  });
}

export function updateGroup(
  context: Context,
  operator: Caller,
  groupId: string,
  input: GroupInput,
) {
  return runInTransaction(context, async (transaction) => {
    const group = await lockGroup(transaction, groupId);
    if (group.status !== 'Draft') refuseFrozenChange(group, input);
    const values = await parseGroupInput(transaction, group, input);
    await transaction.database
      .updateTable('groups')
      .set(values)
      .where('id', '=', groupId)
      .execute()
      .catch(rethrowDuplicateCode);
    await recordAuditEntry(transaction, operator, {
      action: 'groupUpdated',
      groupId,
      parameters: { groupCode: values.code },
    });
    await publishDataChange(transaction);
    return { id: groupId };
  });
}
