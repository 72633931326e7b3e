import { signAgreement } from '../../factories/agreements.ts';
import { createGroupWithDues, createPendingPayment } from '../../factories/payments.ts';
import { createSubscriber } from '../../factories/users.ts';
import type { TestServer } from '../../server/test-server.ts';

const SUVARNA_DISCOUNTS_THOUSANDS = [
  175, 168, 171, 156, 150, 141, 144, 132, 125, 118, 121, 108, 100,
];
const VYAPAR_DISCOUNTS_THOUSANDS = [310, 300, 290, 280, 270];

function buildPastMonths(discountsThousands: number[], lastWinnerTicketNumber: number) {
  return discountsThousands.map((thousands, index) => ({
    discountPaise: thousands * 1_000_00,
    winnerTicketNumber: lastWinnerTicketNumber + discountsThousands.length - 1 - index,
  }));
}

/** One subscriber with a chit in month 14 that is due today, and one that she has just won. */
export async function createPortfolio(server: TestServer) {
  const subscribers = [await createSubscriber(server, { name: 'Lakshmi Raman' })];
  const { group, member: saver } = await createGroupWithDues(server, {
    code: 'SV-12',
    subscribers,
    vacantCount: 49,
    pastMonths: buildPastMonths(SUVARNA_DISCOUNTS_THOUSANDS, 20),
  });
  const { member: winner } = await createGroupWithDues(server, {
    planName: 'Vyapar',
    code: 'VY-04',
    chitValuePaise: 10_00_000_00,
    memberCount: 40,
    subscribers,
    vacantCount: 39,
    pastMonths: buildPastMonths(VYAPAR_DISCOUNTS_THOUSANDS, 1),
  });
  await createPendingPayment(server, winner);
  await signAgreement(server, saver);
  return { group, saver, winner };
}
