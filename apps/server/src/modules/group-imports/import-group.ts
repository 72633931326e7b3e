import { sumPaise, type PlanTag, type PlanTerms } from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { runInTransaction, type Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { rethrowDuplicateCode } from '../groups/save-group.ts';
import { pickPlanTerms } from '../plans/plan-terms.ts';
import { publishDataChange } from '../realtime/publish-event.ts';
import { postHistory } from './post-history.ts';
import { refuseExistingGroup, selectReusablePlan } from './queries.ts';
import type { GroupImport } from './read-import.ts';

/** A plan needs a tag, and this one is true of every chit. The operator can edit it. */
const NEW_PLAN_TAGS: PlanTag[] = ['Dividend'];

/** Runs imports one at a time, so that two never create the same plan, holder or group. */
async function lockImports(transaction: Transaction): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('group-imports'))`.execute(transaction.database);
}

async function findOrCreatePlan(
  transaction: Transaction,
  name: string,
  terms: PlanTerms,
): Promise<string> {
  const existingPlan = await selectReusablePlan(transaction, name, terms)
    .forShare()
    .executeTakeFirst();
  if (existingPlan !== undefined) return existingPlan.id;
  const { id } = await transaction.database
    .insertInto('plans')
    .values({ ...terms, name, tags: NEW_PLAN_TAGS, createdAt: transaction.clock.getTime() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Creates a Running group with its holders and its history, in one transaction. */
export function importGroup(context: Context, operator: Caller, groupImport: GroupImport) {
  const { terms, tickets, problems } = groupImport;
  const { planName, ...groupTerms } = terms;

  return runInTransaction(context, async (transaction) => {
    if (problems !== null) {
      throw new ApiError('GROUP_IMPORT_SHEET_INVALID', `the sheet has ${problems.count} problems`);
    }
    await lockImports(transaction);
    await refuseExistingGroup(transaction, terms);
    const group = await transaction.database
      .insertInto('groups')
      .values({
        ...groupTerms,
        planId: await findOrCreatePlan(transaction, planName, pickPlanTerms(terms)),
        status: 'Running',
        createdAt: transaction.clock.getTime(),
      })
      .returning('id')
      .executeTakeFirstOrThrow()
      .catch(rethrowDuplicateCode);
    await postHistory(transaction, operator, group.id, groupImport);

    await recordAuditEntry(transaction, operator, {
      action: 'groupImported',
      groupId: group.id,
      parameters: {
        groupCode: terms.code,
        amountPaise: sumPaise(tickets.map(({ totalPaidPaise }) => totalPaidPaise)),
      },
    });
    await publishDataChange(transaction);
    return group;
  });
}
