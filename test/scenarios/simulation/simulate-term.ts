import {
  addDays,
  calculateDueDate,
  listAuctionMonths,
  toBusinessDate,
  toInstant,
} from '@chit/domain';
import { getGroup } from '@chit/server/modules/groups/get-group.ts';
import { closeGroup, startGroup } from '@chit/server/modules/groups/lifecycle.ts';
import { settleDueMonths } from '@chit/server/modules/settlements/settle-due-months.ts';

import { createOpenGroup } from '../../factories/groups.ts';
import { runRandomAuction } from './auction-events.ts';
import {
  collectAllDues,
  collectRandomPayments,
  payPrizes,
  payRefunds,
  reverseRandomPayment,
} from './money-events.ts';
import type { Term } from './term.ts';
import {
  removeRandomDefaulter,
  sellTicket,
  sellVacantTicket,
  transferRandomTicket,
} from './ticket-events.ts';

export async function startRandomTerm(setUp: Omit<Term, 'groupId'>) {
  const { server, random, operator } = setUp;
  const memberCount = random.pickInteger(3, 9);
  const foremanCount = random.pickInteger(0, 1);
  const { id: groupId } = await createOpenGroup(server, {
    memberCount,
    chitValuePaise: memberCount * random.pickInteger(67, 400) * 1_000_00,
    commissionBasisPoints: random.pickItem([0, 333, 425, 500, 500]),
    capBasisPoints: random.pickItem([2500, 3000, 4000]),
    foremanMonthNumber: foremanCount === 1 ? random.pickInteger(1, memberCount) : undefined,
  });
  const term = { ...setUp, groupId };
  for (let soldCount = foremanCount; soldCount < memberCount; soldCount += 1) {
    await sellTicket(term, groupId);
  }
  await startGroup(server.context, operator, groupId);
  return { term, monthCount: memberCount };
}

export async function simulateMonth(term: Term) {
  const { server, random } = term;
  const group = await getGroup(server.context, term.groupId);
  const monthNumber = group.settledMonthCount + 1;
  const scheduledDate = addDays(
    calculateDueDate(group.startDate, monthNumber),
    random.pickItem([0, 7]),
  );
  // An instalment is never due sooner than 3 days after the previous settlement.
  const earliestDate = addDays(toBusinessDate(server.clock.getTime()), 3);
  server.clock.setTime(
    toInstant(scheduledDate > earliestDate ? scheduledDate : earliestDate, '10:00'),
  );

  await collectRandomPayments(term);
  if (random.pickBoolean(35)) await reverseRandomPayment(term);
  if (random.pickBoolean(35)) await transferRandomTicket(term);
  if (random.pickBoolean(45)) await removeRandomDefaulter(term);
  if (random.pickBoolean(50)) await sellVacantTicket(term);

  if (listAuctionMonths(group).includes(monthNumber)) await runRandomAuction(term);
  else await settleDueMonths(server.context);
  await payPrizes(term, 60);
  await payRefunds(term, 50);
}

export async function closeTerm(term: Term) {
  await payPrizes(term, 100);
  await collectAllDues(term);
  await payRefunds(term, 100);
  await closeGroup(term.server.context, term.operator, term.groupId);
}
