import {
  calculateBidLimits,
  calculateMinimumBid,
  getBidIneligibility,
  validateAdvanceBid,
} from '@chit/domain';

import type { Context } from '../../context.ts';
import { runInTransaction, type Transaction } from '../../database/transaction.ts';
import { ApiError, createNotFoundError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { createAlerts } from '../alerts/create-alerts.ts';
import { buildAuctionAlert } from '../auctions/alerts.ts';
import { getVisibleAuction, lockAuction, type Auction } from '../auctions/get-auction.ts';
import { selectSubscriberTickets } from '../auctions/tickets.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { requireOwnUpload } from '../files/queries.ts';
import { publishDataChange } from '../realtime/publish-event.ts';
import { createAmountError } from './bidders.ts';
import type { AdvanceBidInput, AuthorizedAdvanceBidInput } from './schemas.ts';

type Ticket = Awaited<ReturnType<typeof getTicket>>;

function getTicket(transaction: Transaction, auction: Auction, membershipId: string) {
  return selectSubscriberTickets(transaction)
    .where('id', '=', membershipId)
    .where('groupId', '=', auction.groupId)
    .executeTakeFirstOrThrow(() => createNotFoundError('membership', membershipId));
}

/** A user has one advance bid in an auction, so that her tickets never outbid each other. */
async function deleteAdvanceBid(transaction: Transaction, auction: Auction, userId: string) {
  if (auction.state !== 'Scheduled') {
    throw new ApiError('ADVANCE_BIDS_CLOSED', `auction ${auction.id} is ${auction.state}`);
  }
  await transaction.database
    .deleteFrom('advanceBids')
    .using('memberships')
    .whereRef('memberships.id', '=', 'advanceBids.membershipId')
    .where('auctionId', '=', auction.id)
    .where('userId', '=', userId)
    .execute();
}

async function replaceAdvanceBid(
  transaction: Transaction,
  auction: Auction,
  ticket: Ticket,
  input: AdvanceBidInput | AuthorizedAdvanceBidInput,
): Promise<void> {
  await deleteAdvanceBid(transaction, auction, ticket.userId);

  // She can still pay before the room opens, which is when her dues are checked.
  const ineligibility = getBidIneligibility({ ...ticket, isOverdue: false });
  if (ineligibility !== null) {
    throw new ApiError(ineligibility, `membership ${ticket.membershipId} is not eligible to bid`);
  }
  const { maximumDiscountPaise } = input;
  const limits = calculateBidLimits(auction);
  const refusal = validateAdvanceBid(limits, maximumDiscountPaise);
  if (refusal !== null) throw createAmountError(refusal, auction, maximumDiscountPaise);
  // A rescheduled auction keeps its bids.
  if (maximumDiscountPaise < calculateMinimumBid(limits, auction.topDiscountPaise)) {
    throw createAmountError('ADVANCE_BID_BELOW_TOP', auction, maximumDiscountPaise);
  }

  await transaction.database
    .insertInto('advanceBids')
    .values({ ...input, auctionId: auction.id, createdAt: transaction.clock.getTime() })
    .execute();
}

export function setAdvanceBid(
  context: Context,
  caller: Caller,
  auctionId: string,
  input: AdvanceBidInput,
) {
  return runInTransaction(context, async (transaction) => {
    const auction = await lockAuction(transaction, auctionId);
    const ticket = await getTicket(transaction, auction, input.membershipId);
    if (ticket.userId !== caller.userId) {
      throw createNotFoundError('membership', input.membershipId);
    }

    await replaceAdvanceBid(transaction, auction, ticket, input);
    await publishDataChange(transaction, [caller.userId]);
    return {};
  });
}

export function withdrawAdvanceBid(context: Context, caller: Caller, auctionId: string) {
  return runInTransaction(context, async (transaction) => {
    await getVisibleAuction(transaction, caller, auctionId);
    await deleteAdvanceBid(transaction, await lockAuction(transaction, auctionId), caller.userId);
    await publishDataChange(transaction, [caller.userId]);
    return {};
  });
}

/** Operators must not read advance bids, so the audit entry omits the maximum and its document. */
export function enterAuthorizedAdvanceBid(
  context: Context,
  operator: Caller,
  auctionId: string,
  input: AuthorizedAdvanceBidInput,
) {
  return runInTransaction(context, async (transaction) => {
    const { isMember } = await getVisibleAuction(transaction, operator, auctionId);
    if (isMember) {
      throw new ApiError('OPERATOR_HOLDS_TICKET', `operator ${operator.userId} is in the group`);
    }
    const { authorityFileId, maximumDiscountPaise } = input;
    await requireOwnUpload(transaction, operator, {
      fileId: authorityFileId,
      purpose: 'BidAuthority',
    });

    const auction = await lockAuction(transaction, auctionId);
    const ticket = await getTicket(transaction, auction, input.membershipId);
    await replaceAdvanceBid(transaction, auction, ticket, input);

    const { userId, ticketNumber } = ticket;
    await recordAuditEntry(transaction, operator, {
      action: 'advanceBidEntered',
      groupId: auction.groupId,
      userId,
      parameters: { groupCode: auction.groupCode, monthNumber: auction.monthNumber, ticketNumber },
    });
    await createAlerts(transaction, [
      buildAuctionAlert(userId, 'advanceBidEntered', auction, {
        ticketNumber,
        maximumDiscountPaise,
      }),
    ]);
    return {};
  });
}

/** The only query whose result shows a maximum to anyone. */
export function listOwnAdvanceBids(context: Context, userId: string, auctionIds: string[]) {
  return context.database
    .selectFrom('advanceBids')
    .innerJoin('memberships', 'memberships.id', 'advanceBids.membershipId')
    .select(['auctionId', 'membershipId', 'ticketNumber', 'maximumDiscountPaise'])
    .select((builder) =>
      builder('authorityFileId', 'is not', null).$castTo<boolean>().as('isEnteredByOperator'),
    )
    .where('userId', '=', userId)
    .where('auctionId', 'in', auctionIds)
    .execute();
}
