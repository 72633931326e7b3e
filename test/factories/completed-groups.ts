import type { TestServer } from '../server/test-server.ts';
import { createPayout } from './prizes.ts';
import { createRunningGroup } from './running-groups.ts';

/** A Running group of two tickets with both months settled. Ticket 1 won the last, for ₹4,75,000. */
export function createSettledGroup(server: TestServer) {
  const pastMonths = [{ discountPaise: 75_000_00 }, {}];
  return createRunningGroup(server, { memberCount: 2, pastMonths });
}

/** A Running group of two tickets that can be closed: every instalment and prize is paid. */
export async function createCompletedGroup(server: TestServer) {
  const group = await createSettledGroup(server);
  for (const { membershipId } of group.members) await createPayout(server, membershipId);
  return group;
}
