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

// The operator's commands that bid or move money.
test.each([
  'POST /operator/auctions/{auctionId}/advance-bids',
  'POST /operator/bank-credits/{creditId}/assign',
  'POST /operator/defaulters/{membershipId}/removal',
  'POST /operator/memberships/{membershipId}/payments',
  'POST /operator/payments/{paymentId}/confirm',
  'POST /operator/payments/{paymentId}/reverse',
  'POST /operator/prizes/{membershipId}/payout',
  'POST /operator/refund-sources/{sourceId}/refunds',
])('%s returns the first result to a retry', async (name) => {
  const route = ROUTES.find((candidate) => candidate.name === name);
  const input = buildSampleInput(route, await SET_UPS_BY_ROUTE[name](server));
  const headers = { 'idempotency-key': randomUUID() };
  const { data } = await sendInput(operator, route, input, headers);
  const auditEntries = await listAuditEntries(server, { operatorId: operator.userId });

  const response = await sendInput(operator, route, input, headers);

  expect(response).toMatchObject({ status: 200, data });
  expect(await listAuditEntries(server, { operatorId: operator.userId })).toEqual(auditEntries);
});
