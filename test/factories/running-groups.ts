import {
  addMonths,
  calculateDueDate,
  FOREMAN_TICKET_NUMBER,
  toBusinessDate,
  toInstant,
} from '@chit/domain';
import { getGroup, type Group } from '@chit/server/modules/groups/get-group.ts';

import type { TestServer } from '../server/test-server.ts';
import { createOpenGroup, listMemberships, type GroupOptions } from './groups.ts';
import { createConfirmedPayment, settleNextMonth } from './money.ts';
import { createSubscriber, type TestUser } from './users.ts';

export type TestMember = TestUser & { membershipId: string; ticketNumber: number };

interface PastMonth {
  /** Defaults to the commission. */
  discountPaise?: number;
  /** Defaults to the highest subscriber's ticket that has not won. */
  winnerTicketNumber?: number;
}

export interface RunningGroupOptions extends GroupOptions {
  /** Holders of the lowest tickets, in order. New subscribers hold the others. */
  subscribers?: TestUser[];
  /** The highest tickets stay vacant. A vacant ticket is also far quicker to set up. */
  vacantCount?: number;
  /** Each month is paid by every holder and settled on its due date. */
  pastMonths?: PastMonth[];
}

/** Sells the group's lowest available ticket to `user`, or to a new subscriber. */
export async function addMember(
  server: TestServer,
  groupId: string,
  user?: TestUser,
): Promise<TestMember> {
  const subscriber = user ?? (await createSubscriber(server));
  const { id: membershipId, ticketNumber } = await server.database
    .selectFrom('availableTickets')
    .select(['id', 'ticketNumber'])
    .where('groupId', '=', groupId)
    .orderBy('ticketNumber')
    .executeTakeFirstOrThrow();
  await createConfirmedPayment(server, membershipId, { joiningUserId: subscriber.userId });
  return { ...subscriber, membershipId, ticketNumber };
}

async function runPastMonth(
  server: TestServer,
  group: Group,
  monthNumber: number,
  month: PastMonth,
) {
  server.clock.setTime(toInstant(calculateDueDate(group.startDate, monthNumber), '10:00'));
  const memberships = await listMemberships(server, group.id);
  // Subscribers paid month 1 when they joined.
  const payers = memberships.filter(({ isVacant, isForeman }) =>
    monthNumber === 1 ? isForeman : !isVacant,
  );
  for (const { id } of payers) await createConfirmedPayment(server, id);

  if (monthNumber === group.foremanMonthNumber) {
    await settleNextMonth(server, group.id, {
      method: 'ForemanMonth',
      winnerTicketNumber: FOREMAN_TICKET_NUMBER,
      discountPaise: 0,
    });
  } else {
    const winner = memberships.findLast(
      ({ status, userId }) => status === 'NPS' && userId !== null,
    );
    await settleNextMonth(server, group.id, { winnerTicketNumber: winner?.ticketNumber, ...month });
  }
}

/**
 * A Running group with its history back-dated, so that by default the current instalment is due
 * today. In month 1 the subscribers have paid it, by joining; in a later month nobody has.
 */
export async function createRunningGroup(server: TestServer, options: RunningGroupOptions = {}) {
  const { subscribers = [], vacantCount = 0, pastMonths = [], ...groupOptions } = options;
  const now = server.clock.getTime();
  const startDate = options.startDate ?? addMonths(toBusinessDate(now), -pastMonths.length);
  server.clock.setTime(toInstant(startDate, '09:00'));

  const group = await createOpenGroup(server, { ...groupOptions, startDate });
  const foremanCount = group.foremanMonthNumber === null ? 0 : 1;
  const members: TestMember[] = [];
  while (members.length < group.memberCount - foremanCount - vacantCount) {
    members.push(await addMember(server, group.id, subscribers[members.length]));
  }
  await server.database
    .updateTable('groups')
    .set({ status: 'Running' })
    .where('id', '=', group.id)
    .execute();
  for (const [index, month] of pastMonths.entries()) {
    await runPastMonth(server, group, index + 1, month);
  }

  server.clock.setTime(now);
  return { ...(await getGroup(server.context, group.id)), members };
}
