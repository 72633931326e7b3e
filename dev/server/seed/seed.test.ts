import { DAY_MS } from '@chit/domain';
import { createSession } from '@chit/server/modules/auth/sessions.ts';
import { verifyLedger } from '@chit/server/modules/ledger/verify-ledger.ts';
import { findUserByPhone } from '@chit/server/modules/users/queries.ts';
import { createApiClient } from '@chit/test/server/api-client.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

import { runSimulationStep } from '../simulator/simulate-members.ts';
import { DEMO_OPERATOR, DEMO_SUBSCRIBER } from './demo-users.ts';
import { seedDatabase } from './seed.ts';

const server = await setUpTestServer();
await seedDatabase(server.context, server.clock);
const { id: userId } = await findUserByPhone(server.context, DEMO_SUBSCRIBER.phone);

async function signIn({ phone }) {
  const { id, role } = await findUserByPhone(server.context, phone);
  const { accessToken } = await createSession(server.context, { userId: id, role });
  return createApiClient(server.app, () => accessToken);
}

/** Runs the simulation up to its first bid, and returns the demo subscriber's Live auctions. */
async function simulateLiveAuctions() {
  // The simulation opens an auction only while she has an active session.
  const api = await signIn(DEMO_SUBSCRIBER);
  await server.runDueJobs();
  await runSimulationStep(server.context, 1);
  server.clock.advanceTime(3000);
  await server.runDueJobs();
  await runSimulationStep(server.context, 1);

  return (await api.get('/auctions?filter=live')).data.items;
}

test('leaves a ledger whose invariants hold', async () => {
  expect(await verifyLedger(server.context)).toEqual([]);
});

test('gives the demo subscriber an NPS, an SB and a PS ticket', async () => {
  const tickets = await server.database
    .selectFrom('memberships')
    .select('status')
    .where('userId', '=', userId)
    .execute();

  expect(new Set(tickets.map(({ status }) => status))).toEqual(new Set(['NPS', 'SB', 'PS']));
});

test('leaves bank credits and a service request for the demo operator', async () => {
  const api = await signIn(DEMO_OPERATOR);

  const { data } = await api.get('/operator/home');

  expect(data.queues).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ type: 'BankCredits', count: 2 }),
      expect.objectContaining({ type: 'ServiceRequests', count: 1 }),
    ]),
  );
});

test('lets her bid against simulated members, also after 90 days without a server', async () => {
  const expectedAuctions = [{ bidCount: 1, tickets: [{ ineligibility: null }] }];

  expect(await simulateLiveAuctions()).toMatchObject(expectedAuctions);
  server.clock.advanceTime(90 * DAY_MS);
  expect(await simulateLiveAuctions()).toMatchObject(expectedAuctions);
});
