import { UNAUTHENTICATED_CLOSE_CODE } from '@chit/domain';
import { listAlerts } from '@chit/test/factories/alerts.ts';
import { createImportedUser } from '@chit/test/factories/identity.ts';
import { createOperator, createPhoneNumber, createUser } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { connectSocket } from '@chit/test/server/socket-client.ts';
import { beforeEach, expect, test } from 'vitest';

import { listOperators } from '../users/queries.ts';

const server = await setUpTestServer();
let operator;

beforeEach(async () => {
  await server.database.updateTable('users').set({ role: 'subscriber' }).execute();
  operator = await createOperator(server);
});

function addOperator(phone) {
  return operator.api.post('/operator/operators', { phone });
}

function removeOperator(caller, { userId }) {
  return caller.api.delete(`/operator/operators/${userId}`);
}

test('gives a signed-in user the role at once', async () => {
  const user = await createUser(server);

  await addOperator(user.phone);

  expect((await user.api.get('/operator/operators')).status).toBe(200);
});

test('registers a new number', async () => {
  await addOperator('094440 55555');

  const { data } = await operator.api.get('/operator/operators');
  expect(data.items.at(-1)).toMatchObject({ phone: '+919444055555', name: null });
});

test('does not promote an imported user who has the same number', async () => {
  const phone = createPhoneNumber();
  await createImportedUser(server, { phone });

  await addOperator(phone);

  expect((await listOperators(server.context)).at(-1)).toMatchObject({ phone, name: null });
});

test('alerts operators to a new operator', async () => {
  const otherOperator = await createOperator(server);

  await addOperator(createPhoneNumber());

  expect(await listAlerts(server, otherOperator)).toMatchObject([{ type: 'operatorAdded' }]);
});

test('refuses the number of an operator', async () => {
  const response = await addOperator(operator.phone);

  expect(response.error.code).toBe('OPERATOR_EXISTS');
});

test('refuses the next request of a removed operator', async () => {
  const otherOperator = await createOperator(server);

  await removeOperator(operator, otherOperator);

  expect((await otherOperator.api.get('/operator/operators')).error.code).toBe('FORBIDDEN');
});

test('closes the socket of a removed operator', async () => {
  const otherOperator = await createOperator(server);
  const { closeCode } = await connectSocket(server, otherOperator);

  await removeOperator(operator, otherOperator);

  expect(await closeCode).toBe(UNAUTHENTICATED_CLOSE_CODE);
});

test('reports a second removal as already handled', async () => {
  const otherOperator = await createOperator(server);
  await removeOperator(operator, otherOperator);

  const response = await removeOperator(operator, otherOperator);

  expect(response.error.code).toBe('ALREADY_HANDLED');
});

test('refuses to remove the last operator who has signed in', async () => {
  await addOperator(createPhoneNumber());

  const response = await removeOperator(operator, operator);

  expect(response.error.code).toBe('OPERATOR_LAST');
});

test('keeps one of two operators who remove each other concurrently', async () => {
  const otherOperator = await createOperator(server);

  await Promise.all([
    removeOperator(operator, otherOperator),
    removeOperator(otherOperator, operator),
  ]);

  expect(await listOperators(server.context)).toHaveLength(1);
});

test('keeps one of three operators who remove themselves concurrently', async () => {
  const operators = [operator, await createOperator(server), await createOperator(server)];

  await Promise.all(operators.map((caller) => removeOperator(caller, caller)));

  expect(await listOperators(server.context)).toHaveLength(1);
});
