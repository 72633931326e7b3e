import { createOpenGroup } from '@chit/test/factories/groups.ts';
import { createOperator, createUser } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

import { recordAuditEntry } from './record-audit-entry.ts';

const server = await setUpTestServer();
const operator = await createOperator(server, { name: 'Nirmala Rao' });
const { userId } = await createUser(server, { name: 'Zubair Khan' });
const { id: groupId } = await createOpenGroup(server);
await recordAuditEntry(server.context, operator, { action: 'kycApproved', userId });
server.clock.setTime('2027-01-09T18:30:00Z');
await recordAuditEntry(server.context, operator, { action: 'groupStarted', groupId });

async function readAuditLog(query) {
  const { data } = await operator.api.get(`/operator/audit-entries?${new URLSearchParams(query)}`);
  return data;
}

test('names the operator and the person concerned', async () => {
  const { items } = await readAuditLog();

  expect(items[1]).toMatchObject({ operatorName: 'Nirmala Rao', userName: 'Zubair Khan' });
});

test.each([
  ['operator', { operatorId: operator.userId }, ['groupStarted', 'kycApproved']],
  ['group', { groupId }, ['groupStarted']],
  ['topic', { topic: 'Company' }, ['branchCreated']],
  ['business date', { date: '2027-01-10' }, ['groupStarted']],
  ["the subscriber's name", { search: 'zubair' }, ['kycApproved']],
  ["the operator's name", { search: 'nirmala' }, ['groupStarted', 'kycApproved']],
])('filters by %s', async (_description, query, expectedActions) => {
  const { items } = await readAuditLog(query);

  expect(items.map(({ action }) => action)).toEqual(expectedActions);
});

test('continues with older entries after the cursor', async () => {
  const { nextCursor } = await readAuditLog({ limit: 2 });

  const { items } = await readAuditLog({ cursor: nextCursor });

  expect(items).toMatchObject([{ action: 'branchCreated' }]);
});
