import { buildGroupSheet } from '@chit/test/factories/group-imports.ts';
import { parseGroupFile } from '@chit/test/spreadsheets/parse-without-worker.ts';
import { expect, test } from 'vitest';

import { checkTicket } from './check-ticket.ts';

const RULES = {
  chitValuePaise: 10_00_000_00,
  memberCount: 20,
  commissionBasisPoints: 400,
  capBasisPoints: 3000,
  foremanMonthNumber: 2,
  dueMonthCount: 6,
};

async function listProblems(row: string, overrides = {}) {
  const { problems } = await parseGroupFile(buildGroupSheet(row), (ticket, reportProblem) =>
    checkTicket({ ...RULES, ...overrides }, ticket, reportProblem),
  );
  return problems.map(({ column, code }) => `${column}: ${code}`);
}

test.each([
  ['a discount equal to the commission', '2,Meena,9000000002,1,40000,Yes,0'],
  ['a discount equal to the cap', '2,Meena,9000000002,1,300000,Yes,0'],
  ["the foreman's ticket before his month", '1,Foreman,,,,,50000'],
  ["the foreman's month with a blank discount", '1,Foreman,,2,,Yes,50000'],
  ['a ticket that the foreman got when it won while vacant', '5,Foreman,,3,40000,Yes,0'],
])('accepts %s', async (_description, row) => {
  expect(await listProblems(row)).toEqual([]);
});

// prettier-ignore
test.each([
  ['a ticket number above the member count', '21,Meena,9000000002,,,,0', 'Ticket No: CELL_ABOVE_MEMBER_COUNT'],
  ['a month after the last', '2,Meena,9000000002,21,40000,No,0', 'Prized Month: CELL_ABOVE_MEMBER_COUNT'],
  ['a month that is not due yet', '2,Meena,9000000002,7,40000,No,0', 'Prized Month: CELL_MONTH_IN_FUTURE'],
  ['a discount below the commission', '2,Meena,9000000002,1,39999,No,0', 'Discount: CELL_DISCOUNT_OUT_OF_RANGE'],
  ["a discount above the group's cap", '2,Meena,9000000002,1,300001,No,0', 'Discount: CELL_DISCOUNT_OUT_OF_RANGE'],
  ['payments above the chit value', '2,Meena,9000000002,,,,1000001', 'Total Paid: CELL_ABOVE_CHIT_VALUE'],
  ['a vacant ticket with payments', '2,Vacant,,,,,50000', 'Name: CELL_HOLDER_MISSING'],
  ['a prize without a holder', '2,,,1,40000,Yes,', 'Name: CELL_EMPTY'],
  ['a subscriber on the reserved ticket', '1,Meena,9000000002,,,,0', 'Name: CELL_FOREMAN_EXPECTED'],
  ['the foreman on an unreserved ticket', '2,Foreman,,,,,0', 'Name: CELL_FOREMAN_UNEXPECTED'],
  ["a subscriber in the foreman's month", '2,Meena,9000000002,2,40000,No,0', 'Prized Month: CELL_FOREMAN_MONTH_MISMATCH'],
  ['the reserved ticket in another month', '1,Foreman,,1,0,Yes,0', 'Prized Month: CELL_FOREMAN_MONTH_MISMATCH'],
  ["a discount in the foreman's month", '1,Foreman,,2,40000,Yes,0', 'Discount: CELL_FOREMAN_DISCOUNT'],
])('reports %s', async (_description, row, expectedProblem) => {
  expect(await listProblems(row)).toEqual([expectedProblem]);
});

test("reports a foreman's month that the terms lack", async () => {
  const problems = await listProblems('1,Foreman,,2,0,Yes,0', { foremanMonthNumber: null });

  expect(problems).toEqual(['Discount: CELL_FOREMAN_MONTH_UNDECLARED']);
});

test('reports a last month with a dividend', async () => {
  const problems = await listProblems('2,Meena,9000000002,20,50000,No,0', { dueMonthCount: 20 });

  expect(problems).toEqual(['Discount: CELL_LAST_MONTH_DISCOUNT']);
});

test('checks a row against the terms although another of its cells is unreadable', async () => {
  expect(await listProblems('2,Meena,12345,1,100,Yes,0')).toEqual([
    'Mobile: CELL_PHONE_NUMBER_INVALID',
    'Discount: CELL_DISCOUNT_OUT_OF_RANGE',
  ]);
});
