import { listGroupRequirements, toBusinessDate } from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../errors/api-error.ts';
import { readPage } from '../../http/pagination.ts';
import { listGroupCertificates } from '../certificates/queries.ts';
import { buildOverdueCondition } from '../instalments/queries.ts';
import { DEFAULTER_COUNT, selectArrears } from '../summaries/select-arrears.ts';
import { buildGroupFilterCondition } from './group-filter.ts';
import { listRoster } from './roster.ts';
import type { GroupListQuery } from './schemas.ts';

const VACANT_TICKET_COUNT = sql<number>`(
  select count(*) from memberships where group_id = groups.id and is_vacant
)`;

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

/** The foreman's tickets count too, although he is not among the defaulters. */
function buildOverdueTicketCount(context: Context) {
  const defaulterCount = selectArrears(context)
    .select(DEFAULTER_COUNT.as('count'))
    .where(sql<boolean>`group_id = groups.id`);
  return sql<number>`${defaulterCount} + (
    select count(*) from memberships
    where group_id = groups.id and is_foreman and ${buildOverdueCondition(context.clock.getTime())}
  )`;
}

export function listGroups(context: Context, query: GroupListQuery) {
  const groups = selectMatchingGroups(context, query).select([
    VACANT_TICKET_COUNT.as('vacantTicketCount'),
    buildOverdueTicketCount(context).as('overdueTicketCount'),
  ]);
  return readPage(groups, query);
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
