import { createSession } from '@chit/server/modules/auth/sessions.ts';
import { verifyLedger } from '@chit/server/modules/ledger/verify-ledger.ts';
import { findUserByPhone } from '@chit/server/modules/users/queries.ts';
import { createApiClient } from '@chit/test/server/api-client.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

import { runSimulationStep } from '../simulator/simulate-members.ts';
import { DEMO_SUBSCRIBER } from './demo-users.ts';
import { seedDatabase } from './seed.ts';

const server = await setUpTestServer();
await seedDatabase(server.context, server.clock);
const { id: userId, role } = await findUserByPhone(server.context, DEMO_SUBSCRIBER.phone);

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

test.each([0, 90])('lets her bid against simulated members %i days later', async (dayCount) => {
  server.clock.advanceTime(dayCount * 24 * 3_600_000);
  await server.runDueJobs();
  const { accessToken } = await createSession(server.context, { userId, role });

  await runSimulationStep(server.context, 1);
  server.clock.advanceTime(3000);
  await server.runDueJobs();
  await runSimulationStep(server.context, 1);

  const response = await createApiClient(server.app, () => accessToken).get(
    '/auctions?filter=live',
  );
  expect(response.data.items).toMatchObject([{ bidCount: 1, tickets: [{ ineligibility: null }] }]);
});
