import { getTranslator } from '@chit/locales';
import { expect, test } from 'vitest';

import { listAuditEntries } from '../../factories/audit.ts';
import { GATEWAY_SECRET } from '../../factories/bank-credits.ts';
import { getDefaultOperator } from '../../factories/users.ts';
import { setUpTestServer } from '../../server/set-up-test-server.ts';
import { SET_UPS_BY_ROUTE } from './operator-command-set-ups.ts';
import { listRouteCases } from './routes.ts';
import { sendSample } from './sample-requests.ts';

/** These change no record; the command that confirms each of them is audited. */
const PREVIEW_ROUTES = ['POST /operator/statement-imports', 'POST /operator/group-imports/preview'];
const COMMAND_ROUTES = listRouteCases(
  ({ access, method, name }) =>
    access === 'operator' && method !== 'GET' && !PREVIEW_ROUTES.includes(name),
);

const server = await setUpTestServer({ gatewaySecret: GATEWAY_SECRET });
const operator = await getDefaultOperator(server);

async function listAuditTexts() {
  const entries = await listAuditEntries(server, { operatorId: operator.userId });
  return entries.map(({ action, parameters }) =>
    getTranslator('en')(`auditMessages.${action}`, parameters),
  );
}

test('has a set-up for every operator command', () => {
  expect(Object.keys(SET_UPS_BY_ROUTE).toSorted()).toEqual(
    COMMAND_ROUTES.map(([name]) => name).toSorted(),
  );
});

test.each(COMMAND_ROUTES)('%s leaves a readable audit entry', async (name, route) => {
  const values = await SET_UPS_BY_ROUTE[name](server);
  const initialCount = (await listAuditTexts()).length;

  const response = await sendSample(operator, route, values);

  expect(response.error).toBeUndefined();
  const newTexts = (await listAuditTexts()).slice(initialCount);
  expect(newTexts).not.toEqual([]);
  expect(newTexts.join()).not.toMatch(/\{\{|undefined|NaN|auditMessages/);
});
