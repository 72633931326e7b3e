import type { ErrorCode } from '@chit/locales';
import { ApiError } from '@chit/server/errors/api-error.ts';
import { buildOverdueCondition } from '@chit/server/modules/instalments/queries.ts';

import type { TestUser } from '../../factories/users.ts';
import type { TestServer } from '../../server/test-server.ts';
import type { SeededRandom } from '../../support/seeded-random.ts';

/** One group's simulated term. */
export interface Term {
  server: TestServer;
  random: SeededRandom;
  operator: TestUser;
  subscribers: TestUser[];
  groupId: string;
  /** The name of each event that took place, to show what the simulation covered. */
  eventNames: string[];
}

export type Ticket = Awaited<ReturnType<typeof listTickets>>[number];

/** Returns the current tickets. `member` is set on those that a subscriber holds. */
export async function listTickets({ server, groupId, subscribers }: Term) {
  const memberships = await server.database
    .selectFrom('memberships')
    .selectAll()
    .select(buildOverdueCondition(server.clock.getTime()).as('isOverdue'))
    .where('groupId', '=', groupId)
    .where('removedAt', 'is', null)
    .orderBy('ticketNumber')
    .execute();
  return memberships.map((membership) => {
    const { id: membershipId, ticketNumber } = membership;
    const holder = subscribers.find(({ userId }) => userId === membership.userId);
    return { ...membership, member: holder && { ...holder, membershipId, ticketNumber } };
  });
}

/** Records `eventName` if `command` succeeds. A failure other than `refusalCodes` fails the term. */
export async function attemptCommand(
  term: Term,
  eventName: string,
  command: Promise<unknown>,
  refusalCodes: ErrorCode[] = [],
) {
  try {
    await command;
    term.eventNames.push(eventName);
  } catch (error) {
    if (!(error instanceof ApiError && refusalCodes.includes(error.code))) throw error;
  }
}
