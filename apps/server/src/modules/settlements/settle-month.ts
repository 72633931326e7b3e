import {
  calculateForemanSettlement,
  calculateNextDueDate,
  calculateSettlement,
  toBusinessDate,
  type SettlementMethod,
} from '@chit/domain';

import type { Transaction } from '../../database/transaction.ts';
import { recordDiscount } from '../explore/discount-totals.ts';
import type { Group } from '../groups/get-group.ts';
import { createInstalments } from '../instalments/create-instalments.ts';
import { postLedgerTransaction, type LedgerEntry } from '../ledger/post-ledger-transaction.ts';
import { releaseGroupPledges } from '../prizes/pledges.ts';

export interface MonthOutcome {
  method: SettlementMethod;
  winnerTicketNumber: number;
  /** Zero in the foreman's month. */
  discountPaise: number;
  auctionId?: string;
}

export type SettledMonth = Awaited<ReturnType<typeof writeSettlement>>;
type Ticket = Awaited<ReturnType<typeof listTickets>>[number];

function listTickets(transaction: Transaction, groupId: string) {
  return transaction.database
    .selectFrom('memberships')
    .select(['id', 'ticketNumber', 'userId'])
    .where('groupId', '=', groupId)
    .where('removedAt', 'is', null)
    .execute();
}

/** A ticket without a subscriber is, or now becomes, the foreman's, and needs no surety. */
async function markWinner(transaction: Transaction, winner: Ticket): Promise<void> {
  await transaction.database
    .updateTable('memberships')
    .set(winner.userId === null ? { status: 'PS', isForeman: true } : { status: 'SB' })
    .set({ removalNoticeAt: null })
    .where('id', '=', winner.id)
    .execute();
}

/** After the last month no instalment is left to secure, so surety and pledges end. */
async function releaseSureties(transaction: Transaction, groupId: string): Promise<void> {
  await transaction.database
    .updateTable('memberships')
    .set({ status: 'PS', isPledged: false })
    .where('groupId', '=', groupId)
    .where('status', '=', 'SB')
    .execute();
  await releaseGroupPledges(transaction, groupId);
}

/**
 * Settles the group's next month: records the winner, posts the discount and the dividends, and
 * creates the next instalments. The caller holds the group's lock, and calls `recordDiscount`.
 */
export async function writeSettlement(
  transaction: Transaction,
  group: Group,
  outcome: MonthOutcome,
) {
  const { method, winnerTicketNumber, discountPaise, auctionId } = outcome;
  const monthNumber = group.settledMonthCount + 1;
  const settledAt = transaction.clock.getTime();
  const tickets = await listTickets(transaction, group.id);
  const winner = tickets.find(({ ticketNumber }) => ticketNumber === winnerTicketNumber);
  if (winner === undefined) {
    throw new RangeError(`group ${group.id} has no winnerTicketNumber ${winnerTicketNumber}`);
  }

  const { nextInstalmentPaise, ...amounts } =
    method === 'ForemanMonth'
      ? calculateForemanSettlement(group)
      : calculateSettlement(group, discountPaise);
  const { commissionPaise, dividendPaise, remainderPaise } = amounts;
  const settlement = await transaction.database
    .insertInto('settlements')
    .values({
      ...amounts,
      groupId: group.id,
      monthNumber,
      method,
      auctionId,
      winnerMembershipId: winner.id,
      discountPaise,
      settledAt,
    })
    .returningAll()
    .executeTakeFirstOrThrow();

  const dividendEntries = tickets.map(({ id }): LedgerEntry => ({
    accountType: 'Membership',
    ownerId: id,
    type: 'Dividend',
    amountPaise: dividendPaise,
  }));
  await postLedgerTransaction(transaction, {
    groupId: group.id,
    sourceType: 'Settlement',
    sourceId: settlement.id,
    entries: [
      {
        accountType: 'Membership',
        ownerId: winner.id,
        type: 'Discount',
        amountPaise: -discountPaise,
      },
      ...dividendEntries,
      { accountType: 'Commission', ownerId: group.id, type: 'Fee', amountPaise: commissionPaise },
      { accountType: 'Rounding', ownerId: group.id, type: 'Dividend', amountPaise: remainderPaise },
    ],
  });

  await markWinner(transaction, winner);
  await transaction.database
    .updateTable('groups')
    .set({ settledMonthCount: monthNumber })
    .where('id', '=', group.id)
    .execute();

  if (monthNumber === group.memberCount) {
    await releaseSureties(transaction, group.id);
  } else {
    const nextMonth = { startDate: group.startDate, monthNumber: monthNumber + 1 };
    const dueDate = calculateNextDueDate({ ...nextMonth, settledDate: toBusinessDate(settledAt) });
    await createInstalments(transaction, group, { ...nextMonth, dueDate, dividendPaise });
  }
  return { ...settlement, winnerTicketNumber, nextInstalmentPaise, tickets };
}

/** Settles the group's next month without announcing it. The caller holds the group's lock. */
export async function settleMonth(transaction: Transaction, group: Group, outcome: MonthOutcome) {
  const month = await writeSettlement(transaction, group, outcome);
  await recordDiscount(transaction, group, month);
  return month;
}
