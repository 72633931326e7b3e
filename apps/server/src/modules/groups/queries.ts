import { listGroupRequirements, toBusinessDate } from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../errors/api-error.ts';
import { readPage } from '../../http/pagination.ts';
import { listGroupCertificates } from '../certificates/queries.ts';
import { buildOverdueCondition } from '../instalments/queries.ts';
import { buildGroupFilterCondition } from './group-filter.ts';
import { listRoster } from './roster.ts';
import type { GroupListQuery } from './schemas.ts';

/** A group has no tickets until it opens. */
const ZERO_TICKET_COUNTS = { vacantTicketCount: 0, overdueTicketCount: 0 };

/** Groups with the names of their plan and branch. */
export function selectGroups(context: Context) {
  return context.database
    .selectFrom('groups')
    .innerJoin('plans', 'plans.id', 'groups.planId')
    .innerJoin('branches', 'branches.id', 'groups.branchId')
    .selectAll('groups')
    .select(['plans.name as planName', 'branches.name as branchName']);
}

function selectMatchingGroups(context: Context, { status, ...filter }: GroupListQuery) {
  const query = selectGroups(context)
    .where(buildGroupFilterCondition(filter))
    .orderBy('groups.status')
    .orderBy('groups.code');
  return status === undefined ? query : query.where('groups.status', '=', status);
}

function countTickets(context: Context, groupIds: string[]) {
  const isOverdue = buildOverdueCondition(context.clock.getTime());
  return context.database
    .selectFrom('memberships')
    .select(({ fn }) => [
      'groupId',
      fn.countAll<number>().filterWhere('isVacant', '=', true).as('vacantTicketCount'),
      fn
        .countAll<number>()
        .filterWhere('isVacant', '=', false)
        .filterWhere(isOverdue)
        .as('overdueTicketCount'),
    ])
    .where(sql<boolean>`group_id = any(${groupIds})`)
    .groupBy('groupId')
    .execute();
}

export async function listGroups(context: Context, query: GroupListQuery) {
  const page = await readPage(selectMatchingGroups(context, query), query);
  const counts = await countTickets(
    context,
    page.items.map(({ id }) => id),
  );
  const items = page.items.map((group) => ({
    ...group,
    ...(counts.find(({ groupId }) => groupId === group.id) ?? ZERO_TICKET_COUNTS),
  }));
  return { ...page, items };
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
