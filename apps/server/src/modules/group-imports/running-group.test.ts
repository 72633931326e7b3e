import { createImportInput } from '@chit/test/factories/group-imports.ts';
import { listMemberships } from '@chit/test/factories/groups.ts';
import { getDefaultOperator } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

const server = await setUpTestServer();
const { api } = await getDefaultOperator(server);
const input = await createImportInput(server, { startDate: '2026-07-15' });
const preview = (await api.post('/operator/group-imports/preview', input)).data.group;
const groupId = (await api.post('/operator/group-imports', input)).data.id;

async function getTicket(ticketNumber: number) {
  const memberships = await listMemberships(server, groupId);
  return (await api.get(`/operator/memberships/${memberships[ticketNumber - 1].id}`)).data;
}

test('creates instalment 7 at ₹38,000, after six on their calendar due dates', async () => {
  const { instalments } = await getTicket(2);

  expect(
    instalments.toSorted((first, second) => first.monthNumber - second.monthNumber),
  ).toMatchObject([
    { dueDate: '2026-07-15', netPaise: 50_000_00, state: 'Paid' },
    { dueDate: '2026-08-15', netPaise: 34_500_00, state: 'Paid' },
    { dueDate: '2026-09-15', netPaise: 50_000_00, state: 'Paid' },
    { dueDate: '2026-10-15', netPaise: 35_000_00, state: 'Paid' },
    { dueDate: '2026-11-15', netPaise: 36_000_00, state: 'Paid' },
    { dueDate: '2026-12-15', netPaise: 37_000_00, state: 'Paid' },
    { dueDate: '2027-01-15', netPaise: 38_000_00, state: 'Due' },
  ]);
});

test('leaves ticket 11 in arrears by ₹73,000', async () => {
  expect(await getTicket(11)).toMatchObject({
    overduePaise: 73_000_00,
    outstandingPaise: 1_11_000_00,
  });
});

test('counts the ₹7,500 that ticket 20 paid ahead toward instalment 7', async () => {
  expect((await getTicket(20)).outstandingPaise).toBe(30_500_00);
});

test('leaves ticket 15 SB, with its prize unpaid', async () => {
  expect(await getTicket(15)).toMatchObject({
    status: 'SB',
    prize: { prizePaise: 7_20_000_00, paidAt: null },
  });
});

test('leaves ticket 18 vacant, owing all seven instalments', async () => {
  expect(await getTicket(18)).toMatchObject({ isVacant: true, outstandingPaise: 2_80_500_00 });
});

test('gives the foreman the whole chit value in month 2', async () => {
  expect(await getTicket(1)).toMatchObject({
    isForeman: true,
    status: 'PS',
    prize: { monthNumber: 2, prizePaise: 10_00_000_00 },
  });
});

test('previews each ticket as the import creates it', async () => {
  const { roster } = (await api.get(`/operator/groups/${groupId}`)).data;

  expect(roster).toMatchObject(
    preview.tickets.map(({ holderName, phone, status, isVacant, arrearsPaise, advancePaise }) => ({
      holderName,
      holderPhone: phone,
      status,
      isVacant,
      outstandingPaise: preview.nextInstalment.netPaise + arrearsPaise - advancePaise,
    })),
  );
});

test('sends no alert', async () => {
  expect(await server.database.selectFrom('alerts').selectAll().execute()).toEqual([]);
});

test('takes no number from the receipt sequence of any financial year', async () => {
  expect(await server.database.selectFrom('receiptCounters').selectAll().execute()).toEqual([]);
});
