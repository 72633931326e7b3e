import type { TestServer } from '../server/test-server.ts';
import { createPayout } from './prizes.ts';
import { createRunningGroup } from './running-groups.ts';

/** A Running group of two tickets that can be closed: every instalment and prize is paid. */
export async function createCompletedGroup(server: TestServer) {
  const pastMonths = [{ discountPaise: 75_000_00 }, {}];
  const group = await createRunningGroup(server, { memberCount: 2, pastMonths });
  for (const { membershipId } of group.members) await createPayout(server, membershipId);
  return group;
}
