import { cancelGroup } from '@chit/server/modules/groups/cancel-group.ts';

import type { TestServer } from '../server/test-server.ts';
import { createOpenGroup, type GroupOptions } from './groups.ts';
import { createGroupWithDues } from './payments.ts';
import { addMember } from './running-groups.ts';
import { getDefaultOperator, type TestUser } from './users.ts';

/** A ₹5 lakh, 50-month group in month 3, with nets of ₹10,000, ₹9,000 and ₹9,200. */
export function createThirdMonthGroup(server: TestServer) {
  return createGroupWithDues(server, {
    vacantCount: 47,
    pastMonths: [{ discountPaise: 75_000_00 }, { discountPaise: 65_000_00 }],
  });
}

/** A member who paid the first instalment of a group that was then cancelled. */
export async function createCancelledChit(
  server: TestServer,
  user?: TestUser,
  options?: GroupOptions,
) {
  const group = await createOpenGroup(server, options);
  const member = await addMember(server, group.id, user);
  const operator = await getDefaultOperator(server);
  await cancelGroup(server.context, operator, group.id, { reason: 'Too few members joined' });
  return member;
}
