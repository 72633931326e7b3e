import {
  addDays,
  addMonths,
  calculateDueDate,
  MAXIMUM_CAP_BASIS_POINTS,
  toInstant,
} from '@chit/domain';
import { removeSubscriber } from '@chit/server/modules/defaulters/remove-subscriber.ts';
import { sendRemovalNotice } from '@chit/server/modules/defaulters/send-removal-notice.ts';
import { getGroup, type Group } from '@chit/server/modules/groups/get-group.ts';
import { closeGroup, startGroup } from '@chit/server/modules/groups/lifecycle.ts';
import { settleDueMonths } from '@chit/server/modules/settlements/settle-due-months.ts';

import { collectDues, enterSurety, openNewGroup, payWinner, sellTickets } from './branch-work.ts';
import { DEMO_REGISTRATION_PREFIX, type DemoGroup } from './demo-catalogue.ts';
import { seedAuction } from './seed-auction.ts';
import type { Seeder, SeedStep } from './seeder.ts';

const DEMO_TICKET_INDEX = 8;
/** The last month that each of `Seeder.defaulterIds` pays. */
const DEFAULTER_LAST_MONTHS = [2, 4];
/** A prize won more recently than this still waits for the operator. */
const RECENT_PRIZE_DAY_COUNT = 20;

type SeededGroup = Group & Pick<DemoGroup, 'soldCount' | 'demoTicket' | 'hasDefaulters'>;

function selectHeldTickets({ context }: Seeder, group: Group) {
  return context.database
    .selectFrom('memberships')
    .select(['memberships.id', 'userId'])
    .where('memberships.groupId', '=', group.id)
    .where('isVacant', '=', false)
    .where('removedAt', 'is', null);
}

async function enrolMembers(seeder: Seeder, group: SeededGroup): Promise<void> {
  const { context, operator, members, demoSubscriber } = seeder;
  const buyers = group.demoTicket
    ? members.toSpliced(DEMO_TICKET_INDEX, 0, demoSubscriber)
    : members;
  const ticketCount = group.memberCount - (group.foremanMonthNumber === null ? 0 : 1);
  await sellTickets(context, operator, group.id, buyers.slice(0, group.soldCount ?? ticketCount));
  if (group.soldCount === undefined) await startGroup(context, operator, group.id);
}

async function collectMonth(seeder: Seeder, group: SeededGroup, monthNumber: number) {
  const isDueToday = calculateDueDate(group.startDate, monthNumber) >= addDays(seeder.today, -3);
  for (const { id, userId } of await selectHeldTickets(seeder, group).execute()) {
    const lastPaidMonth = DEFAULTER_LAST_MONTHS[seeder.defaulterIds.indexOf(userId ?? '')];
    const hasStoppedPaying = group.hasDefaulters && monthNumber > (lastPaidMonth ?? Infinity);
    const isLeftForDemo = isDueToday && userId === seeder.demoSubscriber.userId;
    if (!hasStoppedPaying && !isLeftForDemo) await collectDues(seeder.context, seeder.operator, id);
  }
}

async function settleSeededMonth(seeder: Seeder, group: SeededGroup, monthNumber: number) {
  if (monthNumber === group.foremanMonthNumber || monthNumber === group.memberCount) {
    await settleDueMonths(seeder.context);
  } else {
    const isDemoWin = monthNumber === group.demoTicket?.prizedMonthNumber;
    await seedAuction(seeder, await getGroup(seeder.context, group.id), isDemoWin);
  }
}

async function processPrize(seeder: Seeder, group: SeededGroup, monthNumber: number) {
  const { context, operator, today, demoSubscriber } = seeder;
  const winner = await selectHeldTickets(seeder, group)
    .innerJoin('settlements', 'settlements.winnerMembershipId', 'memberships.id')
    .where('monthNumber', '=', monthNumber)
    .executeTakeFirstOrThrow();
  const wonDate = calculateDueDate(group.startDate, monthNumber);
  if (wonDate < addDays(today, -RECENT_PRIZE_DAY_COUNT)) {
    await payWinner(context, operator, winner.id);
  } else if (winner.userId !== demoSubscriber.userId) {
    await enterSurety(context, operator, winner.id);
  }
}

function buildStep(group: Group, monthNumber: number, dayOffset: number, run: SeedStep['run']) {
  const date = addDays(calculateDueDate(group.startDate, monthNumber), dayOffset);
  return { time: toInstant(date, '18:00'), run };
}

function listRemovalSteps(seeder: Seeder, group: Group): SeedStep[] {
  const { context, operator, defaulterIds } = seeder;
  const ticketQuery = selectHeldTickets(seeder, group).where(
    'userId',
    'in',
    defaulterIds.slice(0, 1),
  );
  const getTicketId = async () => (await ticketQuery.executeTakeFirstOrThrow()).id;
  return [
    buildStep(group, 4, 10, async () => sendRemovalNotice(context, operator, await getTicketId())),
    buildStep(group, 4, 20, async () =>
      removeSubscriber(context, operator, await getTicketId(), {}),
    ),
  ];
}

/** Opens the group, and returns the steps of its whole term. The seed runs those in the past. */
export async function prepareGroup(
  seeder: Seeder,
  demoGroup: DemoGroup,
  ids: { planId: string; branchId: string },
): Promise<SeedStep[]> {
  const { context, operator, today } = seeder;
  const { code, ageMonths, ageDays = 0, foremanMonthNumber = null } = demoGroup;
  const startDate = addDays(addMonths(today, -ageMonths), -ageDays);
  const groupId = await openNewGroup(context, operator, {
    ...ids,
    code,
    startDate,
    foremanMonthNumber,
    registrationNumber: `${DEMO_REGISTRATION_PREFIX}${code}/${startDate.slice(0, 4)}`,
    capBasisPoints: MAXIMUM_CAP_BASIS_POINTS,
  });
  const group = { ...demoGroup, ...(await getGroup(context, groupId)) };
  const runEnrolment = () => enrolMembers(seeder, group);
  if (startDate > today) {
    return [{ time: toInstant(addDays(today, -6), '11:00'), run: runEnrolment }];
  }

  const monthNumbers = Array.from({ length: group.memberCount }, (_, index) => index + 1);
  return [
    buildStep(group, 1, -5, runEnrolment),
    ...monthNumbers.flatMap((monthNumber) => [
      buildStep(group, monthNumber, -2, () => collectMonth(seeder, group, monthNumber)),
      buildStep(group, monthNumber, 0, () => settleSeededMonth(seeder, group, monthNumber)),
      buildStep(group, monthNumber, 4, () => processPrize(seeder, group, monthNumber)),
    ]),
    ...(group.hasDefaulters ? listRemovalSteps(seeder, group) : []),
    buildStep(group, group.memberCount, 5, () => closeGroup(context, operator, groupId)),
  ];
}
