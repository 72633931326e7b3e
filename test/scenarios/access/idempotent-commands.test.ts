import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { listAuditEntries } from '../../factories/audit.ts';
import { GATEWAY_SECRET } from '../../factories/bank-credits.ts';
import { getDefaultOperator } from '../../factories/users.ts';
import { setUpTestServer } from '../../server/set-up-test-server.ts';
import { SET_UPS_BY_ROUTE } from './operator-command-set-ups.ts';
import { ROUTES } from './routes.ts';
import { buildSampleInput, sendInput } from './sample-requests.ts';

const server = await setUpTestServer({ gatewaySecret: GATEWAY_SECRET });
const operator = await getDefaultOperator(server);

// Each of these moves money and changes the state that it requires.
const SINGLE_USE_COMMANDS = [
  'POST /operator/bank-credits/{creditId}/assign',
  'POST /operator/defaulters/{membershipId}/removal',
  'POST /operator/payments/{paymentId}/confirm',
  'POST /operator/payments/{paymentId}/reverse',
  'POST /operator/prizes/{membershipId}/payout',
  'POST /operator/refund-sources/{sourceId}/refunds',
];

async function setUpCommand(name: string) {
  const route = ROUTES.find((candidate) => candidate.name === name);
  return { route, input: buildSampleInput(route, await SET_UPS_BY_ROUTE[name](server)) };
}

test.each([
  ...SINGLE_USE_COMMANDS,
  'POST /operator/auctions/{auctionId}/advance-bids',
  'POST /operator/memberships/{membershipId}/payments',
])('%s returns the first result to a retry', async (name) => {
  const { route, input } = await setUpCommand(name);
  const headers = { 'idempotency-key': randomUUID() };
  const { data } = await sendInput(operator, route, input, headers);
  const auditEntries = await listAuditEntries(server, { operatorId: operator.userId });

  const response = await sendInput(operator, route, input, headers);

  expect(response).toMatchObject({ status: 200, data });
  expect(await listAuditEntries(server, { operatorId: operator.userId })).toEqual(auditEntries);
});

// The app relies on this, and does not store these commands' keys across a restart.
test.each([...SINGLE_USE_COMMANDS, 'POST /operator/statement-imports/{importId}/confirm'])(
  '%s refuses a repetition that has a new key',
  async (name) => {
    const { route, input } = await setUpCommand(name);
    await sendInput(operator, route, input, { 'idempotency-key': randomUUID() });

    const response = await sendInput(operator, route, input, { 'idempotency-key': randomUUID() });

    expect(response.error?.code).toBe('ALREADY_HANDLED');
  },
);
