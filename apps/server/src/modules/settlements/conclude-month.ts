import type { AlertType } from '@chit/locales';

import type { Transaction } from '../../database/transaction.ts';
import { createAlerts, type NewAlert } from '../alerts/create-alerts.ts';
import { enqueueCurrentAuction } from '../auctions/queues.ts';
import { recordDiscount } from '../explore/discount-totals.ts';
import type { Group } from '../groups/get-group.ts';
import { writeSettlement, type MonthOutcome, type SettledMonth } from './settle-month.ts';

function getMemberAlertType(group: Group, { method, monthNumber }: SettledMonth): AlertType {
  if (monthNumber === group.memberCount) return 'lastMonthSettled';
  return method === 'ForemanMonth' ? 'foremanMonthSettled' : 'auctionSettled';
}

/** Builds one alert for each subscriber, however many tickets she holds. */
function buildResultAlerts(group: Group, month: SettledMonth): NewAlert[] {
  const { auctionId, monthNumber, prizePaise, dividendPaise, nextInstalmentPaise } = month;
  const parameters = {
    groupCode: group.code,
    monthNumber,
    ticketNumber: month.winnerTicketNumber,
    prizePaise,
    dividendPaise,
    nextInstalmentPaise,
  };
  const winner = month.tickets.find(({ id }) => id === month.winnerMembershipId);
  const membershipIdsByUserId = new Map(month.tickets.map(({ userId, id }) => [userId, id]));

  return [...membershipIdsByUserId].flatMap(([userId, membershipId]): NewAlert[] => {
    if (userId === null) return [];
    if (userId === winner?.userId) {
      const type = month.method === 'LastMonth' ? 'lastMonthWon' : 'auctionWon';
      return [{ userId, kind: 'Prize', type, parameters, path: `/chits/${winner.id}` }];
    }
    const path = auctionId === null ? `/chits/${membershipId}` : `/auctions/${auctionId}`;
    return [{ userId, kind: 'Auction', type: getMemberAlertType(group, month), parameters, path }];
  });
}

/** Settles the group's next month, announces the result, and queues the following auction. */
export async function concludeMonth(transaction: Transaction, group: Group, outcome: MonthOutcome) {
  const month = await writeSettlement(transaction, group, outcome);
  await createAlerts(transaction, buildResultAlerts(group, month));
  await enqueueCurrentAuction(transaction, group.id);
  // Last, because groups of one chit value share the row, which stays locked until the commit.
  await recordDiscount(transaction, group, month);
  return month;
}
