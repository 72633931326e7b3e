import { sql, type Expression } from 'kysely';

import type { Context } from '../../context.ts';
import type { DatabaseContext } from '../../database/batch-calls.ts';
import { batchLookups } from '../../database/batch-lookups.ts';
import type { Transaction } from '../../database/transaction.ts';
import { createNotFoundError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { lockGroup } from '../groups/get-group.ts';

export type Auction = Awaited<ReturnType<typeof getAuction>>;

export function selectAuction(context: DatabaseContext, auctionId: string | Expression<string>) {
  return context.database
    .selectFrom('auctions')
    .innerJoin('groups', 'groups.id', 'auctions.groupId')
    .selectAll('auctions')
    .select([
      'groups.code as groupCode',
      'chitValuePaise',
      'commissionBasisPoints',
      'capBasisPoints',
      // PostgreSQL changes `xmin` on every update of the row.
      sql<string>`auctions.xmin`.as('version'),
    ])
    .where('auctions.id', '=', auctionId);
}

/** Performs no access check. */
export function getAuction(context: Context, auctionId: string) {
  return selectAuction(context, auctionId).executeTakeFirstOrThrow(() =>
    createNotFoundError('auction', auctionId),
  );
}

/** Serializes an auction's bids and events. Read the clock and other tables after it. */
export function lockAuction(transaction: Transaction, auctionId: string): Promise<Auction> {
  return selectAuction(transaction, auctionId)
    .forNoKeyUpdate('auctions')
    .executeTakeFirstOrThrow(() => createNotFoundError('auction', auctionId));
}

export async function lockAuctionWithGroup(transaction: Transaction, auctionId: string) {
  const { groupId } = await getAuction(transaction, auctionId);
  const group = await lockGroup(transaction, groupId);
  return { group, auction: await lockAuction(transaction, auctionId) };
}

/** A condition for a query on `auctions`: the user holds a ticket of the auction's group now. */
export function buildMemberCondition(userId: string | Expression<string>) {
  return sql<boolean>`auctions.group_id in (
    select group_id from memberships where user_id = ${userId} and removed_at is null
  )`;
}

const findAuctionForUser = batchLookups(
  { auctionId: 'uuid', userId: 'uuid' },
  (context, { auctionId, userId }) =>
    selectAuction(context, auctionId).select(buildMemberCondition(userId).as('isMember')),
);

/** Only the group's current members and operators may read an auction. */
export async function findVisibleAuction(context: Context, caller: Caller, auctionId: string) {
  const auction = await findAuctionForUser(context, { auctionId, userId: caller.userId });
  return caller.role === 'operator' || auction?.isMember ? auction : undefined;
}

export async function getVisibleAuction(context: Context, caller: Caller, auctionId: string) {
  const auction = await findVisibleAuction(context, caller, auctionId);
  if (auction === undefined) throw createNotFoundError('auction', auctionId);
  return auction;
}
