import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { readPage } from '../../http/pagination.ts';
import { buildUserBranchCondition } from '../branches/user-branch-condition.ts';
import type { QueueQuery } from '../search/schemas.ts';
import { buildMatchingUserIds } from '../search/user-search.ts';

const HAS_UNPAID_PRIZE = sql<boolean>`exists (
  select from memberships
  where memberships.user_id = bank_accounts.user_id and memberships.status <> 'NPS'
    and not exists (select from payouts where payouts.membership_id = memberships.id)
)`;

const QUEUE_ORDER = sql`has_unpaid_prize desc, created_at, id`;

/** Performs no access check. */
export async function findBankAccount(context: Context, userId: string) {
  const bankAccount = await context.database
    .selectFrom('bankAccounts')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  return bankAccount ?? null;
}

export function selectWaitingBankAccounts(context: Context, branchId: string | undefined) {
  const accounts = context.database
    .selectFrom('bankAccounts')
    .where('bankAccounts.verifiedAt', 'is', null)
    .where('bankAccounts.rejectionReason', 'is', null);
  return branchId === undefined
    ? accounts
    : accounts.where(buildUserBranchCondition('bankAccounts.userId', branchId));
}

/** The accounts that wait for verification: those that block a payout first, then the oldest. */
export function listBankAccountQueue(context: Context, { search, branchId, ...page }: QueueQuery) {
  let accounts = selectWaitingBankAccounts(context, undefined)
    .selectAll()
    .select(HAS_UNPAID_PRIZE.as('hasUnpaidPrize'))
    .orderBy(QUEUE_ORDER)
    // Keeps the branch condition above the sort, so that it is evaluated only until the page is full.
    .offset(sql.lit(0));
  if (search !== undefined) {
    accounts = accounts.where(sql<boolean>`user_id = any(${buildMatchingUserIds(search)})`);
  }

  let query = context.database
    .selectFrom(accounts.as('accounts'))
    .selectAll()
    .select(({ selectFrom }) =>
      selectFrom('users')
        .select('name')
        .whereRef('users.id', '=', 'accounts.userId')
        .as('userName'),
    )
    .orderBy(QUEUE_ORDER);
  if (branchId !== undefined) {
    query = query.where(buildUserBranchCondition('accounts.userId', branchId));
  }
  return readPage(query, page);
}
