import { getDefaultOperator } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

import { recordAuditEntry } from './record-audit-entry.ts';

const server = await setUpTestServer();
const operator = await getDefaultOperator(server);

test("pages through a topic's interleaved actions, newest first", async () => {
  const actions = [
    'paymentReversed',
    'paymentRejected',
    'holderMatched',
    'paymentReversed',
    'paymentReversed',
    'paymentReversed',
  ];
  for (const [index, action] of actions.entries()) {
    await recordAuditEntry(server.context, operator, { action, parameters: { index } });
  }
  const path = '/operator/audit-entries?topic=Payments&limit=2';

  const { data: firstPage } = await operator.api.get(path);
  const { data: secondPage } = await operator.api.get(`${path}&cursor=${firstPage.nextCursor}`);
  const { data: thirdPage } = await operator.api.get(`${path}&cursor=${secondPage.nextCursor}`);

  const indexesByPage = [firstPage, secondPage, thirdPage].map(({ items }) =>
    items.map(({ parameters }) => parameters.index),
  );
  expect(indexesByPage).toEqual([[5, 4], [3, 1], [0]]);
});
