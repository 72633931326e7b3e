import { getDues } from '@chit/server/modules/instalments/queries.ts';
import { getBalance } from '@chit/server/modules/ledger/balances.ts';

import type { TestServer } from '../server/test-server.ts';

export function getMembershipBalance(server: TestServer, membershipId: string) {
  return getBalance(server.context, { accountType: 'Membership', ownerId: membershipId });
}

/** Returns the user's money that belongs to no ticket. */
export function getUserBalance(server: TestServer, userId: string) {
  return getBalance(server.context, { accountType: 'User', ownerId: userId });
}

export async function getOutstandingPaise(server: TestServer, membershipId: string) {
  return (await getDues(server.context, membershipId)).outstandingPaise;
}
