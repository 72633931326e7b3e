import type { PlanTerms } from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { ApiError } from '../../errors/api-error.ts';
import { pickPlanTerms } from '../plans/plan-terms.ts';
import type { ImportTerms } from './schemas.ts';

/** Selects the plan with equal terms: of several, the one called `name`, or else the oldest. */
export function selectReusablePlan(context: Context, name: string, terms: PlanTerms) {
  return context.database
    .selectFrom('plans')
    .select(['id', 'name'])
    .where((builder) => builder.and(pickPlanTerms(terms)))
    .orderBy(sql`lower(name) = lower(${name})`, 'desc')
    .orderBy('createdAt')
    .orderBy('id')
    .limit(1);
}

/** An import cannot be undone, so the same group is also refused under another code. */
export async function refuseExistingGroup(context: Context, terms: ImportTerms): Promise<void> {
  const groups = context.database.selectFrom('groups').select('code');
  if ((await groups.where('code', '=', terms.code).executeTakeFirst()) !== undefined) {
    throw new ApiError('GROUP_CODE_TAKEN', `code ${terms.code} belongs to another group`);
  }
  const registeredGroup = await groups
    .where('branchId', '=', terms.branchId)
    .where(sql<boolean>`lower(registration_number) = lower(${terms.registrationNumber})`)
    .where('status', '<>', 'Cancelled')
    .executeTakeFirst();
  if (registeredGroup !== undefined) {
    throw new ApiError(
      'GROUP_IMPORT_REGISTRATION_TAKEN',
      `registrationNumber belongs to group ${registeredGroup.code} of the same branch`,
      { groupCode: registeredGroup.code },
    );
  }
}
