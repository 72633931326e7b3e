import { randomUUID } from 'node:crypto';

import { createTestPlan } from '@chit/test/factories/draft-groups.ts';
import {
  buildGroupSheet,
  createImportedGroup,
  createImportedHolder,
  createImportInput,
} from '@chit/test/factories/group-imports.ts';
import { createPhoneNumber, getDefaultOperator } from '@chit/test/factories/users.ts';
import { listErrorCodes } from '@chit/test/server/api-client.ts';
import { findTablesContaining } from '@chit/test/server/find-tables-containing.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

import { verifyLedger } from '../ledger/verify-ledger.ts';
import { importGroup } from './import-group.ts';
import { readGroupImport } from './read-import.ts';

const server = await setUpTestServer();
const operator = await getDefaultOperator(server);
const { api } = operator;

/** Below the minimum chit value of a new plan, which an import accepts. */
const TWO_TICKETS = {
  chitValuePaise: 50_000_00,
  memberCount: 2,
  foremanMonthNumber: null,
  sheet: buildGroupSheet('1,Meena,9000000001,1,5000,Yes,0', '2,Arun,9000000001,,,,25000'),
};

function createInput(options = {}) {
  return createImportInput(server, { ...TWO_TICKETS, ...options });
}

async function requestPreview(options = {}) {
  return api.post('/operator/group-imports/preview', await createInput(options));
}

test('lists every problem of a sheet at once', async () => {
  const sheet = buildGroupSheet('1,Meena,12345,,,,0', '2,Arun,9000000001,3,100,No,0');

  const { data } = await requestPreview({ memberCount: 4, sheet });

  expect(data.problems).toEqual({
    count: 6,
    cells: [
      { rowNumber: 2, column: 'Mobile', value: '12345', code: 'CELL_PHONE_NUMBER_INVALID' },
      { rowNumber: 3, column: 'Discount', value: '100', code: 'CELL_DISCOUNT_OUT_OF_RANGE' },
    ],
    missingTicketNumbers: [3, 4],
    missingMonthNumbers: [1, 2],
  });
});

test('stores nothing for a preview', async () => {
  const sheet = buildGroupSheet('1,PREVIEWED,9000000001,,,,0', '2,,,,,,');

  const { data } = await requestPreview({ code: 'PREVIEWED', planName: 'PREVIEWED', sheet });

  expect(data.group.tickets).toHaveLength(2);
  expect(await findTablesContaining(server, 'PREVIEWED')).toEqual([]);
});

test('refuses to import a sheet with a problem', async () => {
  const { error } = await api.post(
    '/operator/group-imports',
    await createInput({ memberCount: 4 }),
  );

  expect(error.code).toBe('GROUP_IMPORT_SHEET_INVALID');
});

test('stores nothing when a step of the import fails', async () => {
  const sheet = buildGroupSheet('1,ABORTED,9000000001,1,5000,Yes,0', '2,,,,,,');
  const input = await createInput({ code: 'ABORTED', sheet });
  const groupImport = await readGroupImport(server.context, operator, input);
  const unknownOperator = { userId: randomUUID(), role: 'operator' };

  await expect(importGroup(server.context, unknownOperator, groupImport)).rejects.toThrow(
    'payouts_paid_by_fkey',
  );

  expect(await findTablesContaining(server, 'ABORTED')).toEqual([]);
});

test('returns the same group when a request is retried', async () => {
  const input = await createInput();
  const headers = { 'idempotency-key': randomUUID() };
  const firstResponse = await api.post('/operator/group-imports', input, headers);

  const retryResponse = await api.post('/operator/group-imports', input, headers);

  expect(retryResponse.data.id).toBe(firstResponse.data.id);
});

test('imports one of two simultaneous requests with one registration number', async () => {
  const options = { registrationNumber: 'TN/CHN/77/2024' };
  const inputs = [await createInput(options), await createInput(options)];

  const responses = await Promise.all(
    inputs.map((input) => api.post('/operator/group-imports', input)),
  );

  expect(listErrorCodes(responses)).toEqual(['GROUP_IMPORT_REGISTRATION_TAKEN']);
});

test('refuses a start date in the future', async () => {
  const { error } = await requestPreview({ startDate: '2027-01-10' });

  expect(error.code).toBe('GROUP_IMPORT_NOT_STARTED');
});

test('reuses a plan with equal terms', async () => {
  const terms = { chitValuePaise: 10_00_000_00, memberCount: 20, commissionBasisPoints: 400 };
  const plan = await createTestPlan(server, terms);

  const { id } = await createImportedGroup(server, terms);

  expect((await api.get(`/operator/groups/${id}`)).data.planId).toBe(plan.id);
});

test('pays a past prize in full although its ticket is in arrears', async () => {
  const { memberships } = await createImportedGroup(server, TWO_TICKETS);

  const payouts = await server.database
    .selectFrom('payouts')
    .selectAll()
    .where('membershipId', '=', memberships[0].id)
    .execute();

  expect(payouts).toMatchObject([{ payoutPaise: 44_640_00, gstPaise: 360_00, setOffPaise: 0 }]);
});

test('keeps apart family members who share a number', async () => {
  const { memberships } = await createImportedGroup(server, TWO_TICKETS);

  expect(memberships[0].userId).not.toBe(memberships[1].userId);
});

test('creates one holder for the same name and number in two groups', async () => {
  const phone = createPhoneNumber();
  const firstHolder = await createImportedHolder(server, { name: 'R. Meena', phone });

  const secondHolder = await createImportedHolder(server, { name: 'R MEENA', phone });

  expect(secondHolder.userId).toBe(firstHolder.userId);
});

test.each([
  ['no settled month', ['1,Meena,9000000001,,,,25000', '2,,,,,,']],
  ['every month settled', ['1,Meena,9000000001,2,2000,No,48500', '2,Foreman,,1,5000,No,49000']],
])('keeps the ledger valid for a group with %s', async (_description, rows) => {
  await createImportedGroup(server, { ...TWO_TICKETS, sheet: buildGroupSheet(...rows) });

  expect(await verifyLedger(server)).toEqual([]);
});

test('reads its own template, and refuses it while it is unfilled', async () => {
  const template = await api.get(
    '/operator/group-imports/template?memberCount=2&hasForemanTicket=false',
  );

  const { error } = await requestPreview({ sheet: template.data });

  expect(error.code).toBe('GROUP_IMPORT_NO_SUBSCRIBERS');
});
