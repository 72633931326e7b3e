import { isDeepStrictEqual } from 'node:util';

import { validateGroupTerms, type PlanTerms } from '@chit/domain';

import type { Context } from '../../context.ts';
import { runInTransaction, type Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { requireOwnUpload } from '../files/queries.ts';
import { publishDataChange } from '../realtime/publish-event.ts';
import { pickPlanTerms, requireValidPlanTerms } from './plan-terms.ts';
import { lockPlan } from './queries.ts';
import type { PlanInput } from './schemas.ts';

const DOCUMENT_FIELDS = ['byeLawsFileId', 'draftAgreementFileId'] as const;

/** A document that `storedPlan` already has may be another operator's upload. */
async function requireOwnDocuments(
  context: Context,
  operator: Caller,
  input: PlanInput,
  storedPlan?: PlanInput,
) {
  for (const field of DOCUMENT_FIELDS) {
    const fileId = input[field];
    if (fileId !== null && fileId !== storedPlan?.[field]) {
      await requireOwnUpload(context, operator, { fileId, purpose: 'PlanDocument' });
    }
  }
}

/** Draft groups follow their plan's terms. Once a group has opened, the terms are frozen. */
async function applyTermsToGroups(transaction: Transaction, planId: string, terms: PlanTerms) {
  const groups = await transaction.database
    .selectFrom('groups')
    .selectAll()
    .where('planId', '=', planId)
    .where('status', '<>', 'Cancelled')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (groups.some(({ status }) => status !== 'Draft')) {
    throw new ApiError('PLAN_TERMS_FROZEN', `plan ${planId} has a group that has opened`);
  }
  const conflictingGroup = groups.find(
    (group) => validateGroupTerms({ ...group, ...terms }) !== null,
  );
  if (conflictingGroup !== undefined) {
    throw new ApiError(
      'PLAN_CONFLICTS_WITH_GROUP',
      `capBasisPoints or foremanMonthNumber of group ${conflictingGroup.id} would be invalid`,
      { groupCode: conflictingGroup.code },
    );
  }
  await transaction.database
    .updateTable('groups')
    .set(terms)
    .where('planId', '=', planId)
    .where('status', '=', 'Draft')
    .execute();
}

export function createPlan(context: Context, operator: Caller, input: PlanInput) {
  return runInTransaction(context, async (transaction) => {
    requireValidPlanTerms(input);
    await requireOwnDocuments(transaction, operator, input);
    const plan = await transaction.database
      .insertInto('plans')
      .values({ ...input, createdAt: transaction.clock.getTime() })
      .returning('id')
      .executeTakeFirstOrThrow();
    await recordAuditEntry(transaction, operator, {
      action: 'planCreated',
      parameters: { planName: input.name },
    });
    await publishDataChange(transaction);
    return plan;
  });
}

export function updatePlan(context: Context, operator: Caller, planId: string, input: PlanInput) {
  return runInTransaction(context, async (transaction) => {
    const plan = await lockPlan(transaction, planId);
    await requireOwnDocuments(transaction, operator, input, plan);
    // Unchanged terms are not validated: an imported plan may be below the minimum chit value.
    const terms = pickPlanTerms(input);
    if (!isDeepStrictEqual(terms, pickPlanTerms(plan))) {
      requireValidPlanTerms(terms);
      await applyTermsToGroups(transaction, planId, terms);
    }
    await transaction.database.updateTable('plans').set(input).where('id', '=', planId).execute();
    await recordAuditEntry(transaction, operator, {
      action: 'planUpdated',
      parameters: { planName: input.name },
    });
    await publishDataChange(transaction);
    return { id: planId };
  });
}
