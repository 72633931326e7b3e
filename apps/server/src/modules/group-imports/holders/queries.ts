import { sql, type NotNull } from 'kysely';

import type { Context } from '../../../context.ts';
import { readPage } from '../../../http/pagination.ts';
import { buildUserBranchCondition } from '../../branches/user-branch-condition.ts';
import type { BranchFilter, QueueQuery } from '../../search/schemas.ts';
import { listMatchingUserIds } from '../../search/user-search.ts';

const IS_DISMISSED = sql<boolean>`(holders.dismissed_user_id is not distinct from candidates.id)`;
const WAITING_SINCE = sql<Date>`greatest(holders.created_at, kyc_records.reviewed_at)`;

/** Pairs each unmatched imported holder with the user who signs in with her number. */
function selectPairs(context: Context) {
  return context.database
    .selectFrom('users as holders')
    .innerJoin('users as candidates', 'candidates.phone', 'holders.phone')
    .where('holders.isImported', '=', true)
    .where('holders.matchedUserId', 'is', null)
    .where('candidates.isImported', '=', false)
    .where('candidates.deletedAt', 'is', null);
}

function selectWaitingPairs(context: Context, branchId: string | undefined) {
  const pairs = selectPairs(context)
    .leftJoin('kycRecords', 'kycRecords.userId', 'candidates.id')
    .where('candidates.kycState', '=', 'Verified')
    .where(IS_DISMISSED, '=', false);
  return branchId === undefined
    ? pairs
    : pairs.where(buildUserBranchCondition('holders.id', branchId));
}

export function findMatchCandidate(context: Context, holderId: string) {
  return selectPairs(context)
    .select([
      'candidates.id',
      'candidates.name',
      'candidates.kycState',
      IS_DISMISSED.as('isDismissed'),
    ])
    .where('holders.id', '=', holderId)
    .executeTakeFirst();
}

export async function listMatchQueue(context: Context, { search, branchId, ...page }: QueueQuery) {
  let query = selectWaitingPairs(context, branchId)
    .select([
      'holders.id as userId',
      'holders.name',
      'holders.phone',
      'candidates.name as candidateName',
      WAITING_SINCE.as('waitingSince'),
    ])
    .$narrowType<{ name: NotNull; candidateName: NotNull }>();
  if (search !== undefined) {
    const userIds = await listMatchingUserIds(context, search);
    query = query.where(sql<boolean>`array[holders.id, candidates.id] && ${userIds}`);
  }
  return readPage(
    query.orderBy('waitingSince').orderBy('holders.name').orderBy('holders.id'),
    page,
  );
}

export function getMatchQueueSummary(context: Context, { branchId }: BranchFilter) {
  return selectWaitingPairs(context, branchId)
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      sql<Date | null>`min(${WAITING_SINCE})`.as('oldestAt'),
    ])
    .executeTakeFirstOrThrow();
}
