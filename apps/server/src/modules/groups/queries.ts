import { listGroupRequirements, toBusinessDate } from '@chit/domain';

import type { Context } from '../../context.ts';
import { buildContainsPattern } from '../../database/search-pattern.ts';
import { createNotFoundError } from '../../errors/api-error.ts';
import { readPage } from '../../http/pagination.ts';
import { listGroupCertificates } from '../certificates/queries.ts';
import { buildOverdueCondition } from '../instalments/queries.ts';
import { listRoster } from './roster.ts';
import type { GroupListQuery } from './schemas.ts';

/** Groups with the names of their plan and branch. */
export function selectGroups(context: Context) {
  return context.database
    .selectFrom('groups')
    .innerJoin('plans', 'plans.id', 'groups.planId')
    .innerJoin('branches', 'branches.id', 'groups.branchId')
    .selectAll('groups')
    .select(['plans.name as planName', 'branches.name as branchName']);
}

export function listGroups(
  context: Context,
  { search, status, branchId, ...page }: GroupListQuery,
) {
  let query = selectGroups(context)
    .select((builder) => {
      const ticketCount = builder
        .selectFrom('memberships')
        .select(builder.fn.countAll<number>().as('count'))
        .whereRef('memberships.groupId', '=', 'groups.id');
      const vacantCount = ticketCount.where('isVacant', '=', true);
      const overdueCount = ticketCount
        .where('isVacant', '=', false)
        .where(buildOverdueCondition(context.clock.getTime()));
      return [
        vacantCount.$asScalar().$notNull().as('vacantTicketCount'),
        overdueCount.$asScalar().$notNull().as('overdueTicketCount'),
      ];
    })
    .orderBy('groups.status')
    .orderBy('groups.code');

  if (status !== undefined) query = query.where('groups.status', '=', status);
  if (branchId !== undefined) query = query.where('groups.branchId', '=', branchId);
  if (search !== undefined) {
    const pattern = buildContainsPattern(search);
    query = query.where((builder) =>
      builder.or([
        builder('groups.code', 'ilike', pattern),
        builder('groups.registrationNumber', 'ilike', pattern),
        builder('plans.name', 'ilike', pattern),
      ]),
    );
  }
  return readPage(query, page);
}

export async function getGroupDetail(context: Context, groupId: string) {
  const group = await selectGroups(context)
    .select(['plans.byeLawsFileId', 'plans.draftAgreementFileId'])
    .where('groups.id', '=', groupId)
    .executeTakeFirstOrThrow(() => createNotFoundError('group', groupId));
  const detail = {
    ...group,
    hasPlanDocuments: group.byeLawsFileId !== null && group.draftAgreementFileId !== null,
    certificates: await listGroupCertificates(context, groupId),
    roster: await listRoster(context, groupId),
  };
  const today = toBusinessDate(context.clock.getTime());
  return { ...detail, requirements: listGroupRequirements(detail, today) };
}
