import type { ServiceRequestType } from '@chit/domain';
import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';

import type { Context } from '../../context.ts';
import { readPage } from '../../http/pagination.ts';
import type { QueueFilter } from '../search/schemas.ts';
import { buildQueueSearchCondition } from '../summaries/queue-filter.ts';
import { selectRequests } from './get-request.ts';
import type { RequestQueueQuery } from './schemas.ts';

/** A number change concerns no group, so it is in the queue of every branch. */
function buildBranchCondition(branchId: string | undefined) {
  if (branchId === undefined) return sql`true`;
  return sql`(
    requests.type = 'NumberChange'
    or requests.group_id in (select id from groups where branch_id = ${branchId})
  )`;
}

function buildFilterCondition({ search, branchId }: QueueFilter) {
  return sql<boolean>`${buildBranchCondition(branchId)} and ${buildQueueSearchCondition('requests', search)}`;
}

/** Waiting requests are listed oldest first, and closed ones latest first. */
export function listRequestQueue(context: Context, query: RequestQueueQuery) {
  const { filter = 'Waiting' } = query;
  const requests = selectRequests(context).where(buildFilterCondition(query));
  const orderedRequests =
    filter === 'Waiting'
      ? requests.where('requests.closedAt', 'is', null).orderBy('requests.createdAt')
      : requests.where('requests.state', '=', filter).orderBy('requests.closedAt', 'desc');
  return readPage(orderedRequests.orderBy('requests.id'), query);
}

function buildTypeCount(type: ServiceRequestType) {
  return sql<number>`count(*) filter (where requests.type = ${type})`;
}

export function getRequestQueueSummary(context: Context, filter: QueueFilter = {}) {
  return context.database
    .selectFrom('serviceRequests as requests')
    .where('requests.closedAt', 'is', null)
    .where(buildFilterCondition(filter))
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.min<Date | null>('requests.createdAt').as('oldestAt'),
      jsonBuildObject({
        Transfer: buildTypeCount('Transfer'),
        PledgeRelease: buildTypeCount('PledgeRelease'),
        NumberChange: buildTypeCount('NumberChange'),
      }).as('countsByRequestType'),
    ])
    .executeTakeFirstOrThrow();
}
