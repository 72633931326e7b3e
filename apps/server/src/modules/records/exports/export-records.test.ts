import { MAXIMUM_EXPORT_ROW_COUNT } from '@chit/domain';
import { createSecondBranch } from '@chit/test/factories/company.ts';
import { createOpenGroup } from '@chit/test/factories/groups.ts';
import { createConfirmedPayment } from '@chit/test/factories/money.ts';
import {
  confirmAsOperator,
  createGroupWithDues,
  createPendingPayment,
  createUnappliedPayment,
} from '@chit/test/factories/payments.ts';
import {
  advanceDays,
  createAcceptedSurety,
  createGroupWithDefaulter,
  createGroupWithWinner,
  createPayout,
  createRefund,
} from '@chit/test/factories/prizes.ts';
import { createSubscriber, getDefaultOperator } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { read, utils } from '@e965/xlsx';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { reversePayment } from '../../payments/reverse-payment.ts';
import { renderQueryAsCsv } from './render-query.ts';

const server = await setUpTestServer();
const operator = await getDefaultOperator(server);

function requestExport(exportType, query) {
  return operator.api.get(`/operator/exports/${exportType}?${new URLSearchParams(query)}`);
}

/** Returns each row as an object of strings, keyed by header. */
function parseCsv(bytes) {
  return utils.sheet_to_json(read(bytes, { raw: true }).Sheets.Sheet1, { defval: '' });
}

async function readExport(exportType, query) {
  const response = await requestExport(exportType, query);
  return parseCsv(response.data);
}

async function createPayoutWithSetOff() {
  const { group, winner } = await createGroupWithWinner(server);
  await createAcceptedSurety(server, winner);
  advanceDays(server, 40);
  await createPayout(server, winner.membershipId);
  return group;
}

describe('register', () => {
  test('lists a holder with her prize and payments', async () => {
    const subscriber = await createSubscriber(server, { name: 'லட்சுமி', phone: '+919444011111' });
    const { group } = await createGroupWithWinner(server, { subscribers: [subscriber] });

    const [row] = await readExport('register', { groupId: group.id });

    expect(row).toMatchObject({
      Name: 'லட்சுமி',
      'Mobile number': '94440 11111',
      Status: 'SB',
      Prize: '425000',
      'Total paid': '10000',
    });
  });

  test('escapes a name that is a formula', async () => {
    const subscriber = await createSubscriber(server, { name: '=1+1' });
    const { group } = await createGroupWithDues(server, { subscribers: [subscriber] });

    const [row] = await readExport('register', { groupId: group.id });

    expect(row.Name).toBe("'=1+1");
  });

  test('lists only the tickets of the chosen branch', async () => {
    const { branchId } = await createSecondBranch(server);
    const group = await createOpenGroup(server, { branchId, memberCount: 2 });
    await createOpenGroup(server);

    const rows = await readExport('register', { branchId });

    expect(rows.map((row) => row.Group)).toEqual([group.code, group.code]);
  });
});

describe('day book', () => {
  test('keeps a set-off apart from the money received and paid', async () => {
    const group = await createPayoutWithSetOff();

    expect(await readExport('day-book', { groupId: group.id })).toMatchObject([
      { Type: 'Prize', Received: '', 'Paid out': '411500' },
      { Type: 'Instalment', Received: '', 'Deducted from prize': '9000' },
    ]);
  });

  test('shows a reversal as a negative receipt on its own date', async () => {
    const { group, member } = await createGroupWithDues(server);
    const payment = await createConfirmedPayment(server, member.membershipId);
    advanceDays(server, 1);
    await reversePayment(server.context, operator, payment.id, 'Wrong ticket');

    expect(await readExport('day-book', { groupId: group.id })).toMatchObject([
      { Date: '2027-01-09', Received: '8500' },
      { Date: '2027-01-10', Received: '-8500', Type: 'Reversed' },
    ]);
  });

  test('names the payer on the refund of a payment that bought no ticket', async () => {
    const payer = await createSubscriber(server);
    const payment = await createUnappliedPayment(server, payer);
    await createRefund(server, payment.id);

    const rows = await readExport('day-book', { groupId: payment.groupId });

    expect(rows.at(-1)).toMatchObject({ Type: 'Refund', Name: payer.name, 'Paid out': '500' });
  });

  test('writes a numeric UTR as text', async () => {
    const { group, member } = await createGroupWithDues(server);
    const payment = await createPendingPayment(server, member);
    await confirmAsOperator(server, payment, { bankReference: '000944182635' });

    const [row] = await readExport('day-book', { groupId: group.id });

    expect(row['UTR or cheque number']).toBe('0009 4418 2635');
  });

  test('ends a day at midnight in India', async () => {
    const { group, member } = await createGroupWithDues(server);
    server.clock.setTime('2027-01-09T18:29:59Z');
    await createConfirmedPayment(server, member.membershipId, { amountPaise: 100_00 });
    server.clock.setTime('2027-01-09T18:30:00Z');
    await createConfirmedPayment(server, member.membershipId, { amountPaise: 200_00 });

    const rows = await readExport('day-book', { groupId: group.id, toDate: '2027-01-09' });

    expect(rows).toMatchObject([{ Received: '100' }]);
  });
});

test('lists only Overdue subscribers in the arrears', async () => {
  const { group, member } = await createGroupWithDefaulter(server, { ageDays: 10 });
  await createConfirmedPayment(server, member.membershipId);

  expect(await readExport('arrears', { groupId: group.id })).toMatchObject([
    { Ticket: '2', Overdue: '8500', 'Days since due': '10' },
  ]);
});

test('lists the commission and GST of a payout', async () => {
  const group = await createPayoutWithSetOff();

  expect(await readExport('gst', { groupId: group.id })).toMatchObject([
    { Date: '2027-02-18', Commission: '25000', GST: '4500' },
  ]);
});

test('audits an export', async () => {
  await requestExport('arrears');

  const { data } = await operator.api.get('/operator/audit-entries');

  expect(data.items[0]).toMatchObject({
    action: 'recordsExported',
    parameters: { fileName: 'arrears_2027-01-09.csv' },
  });
});

test.each([
  ['ends before it starts', { fromDate: '2027-01-09', toDate: '2027-01-08' }],
  ['has 367 days', { fromDate: '2026-01-01', toDate: '2027-01-02' }],
])('refuses a range that %s', async (_description, range) => {
  const response = await requestExport('day-book', range);

  expect(response.error.code).toBe('EXPORT_RANGE_INVALID');
});

describe('renderQueryAsCsv', () => {
  function renderSeries(rowCount) {
    const query = sql`select generate_series(1, ${rowCount}::int) as value`;
    return renderQueryAsCsv(server.context, query, [['Value', (row) => row.value]]);
  }

  test('joins batches under one header', async () => {
    const rows = parseCsv(await renderSeries(250));

    expect(rows).toEqual(Array.from({ length: 250 }, (_, index) => ({ Value: `${index + 1}` })));
  });

  test('refuses more rows than the limit', async () => {
    await expect(renderSeries(MAXIMUM_EXPORT_ROW_COUNT + 1)).rejects.toMatchObject({
      code: 'EXPORT_TOO_LARGE',
    });
  });
});
