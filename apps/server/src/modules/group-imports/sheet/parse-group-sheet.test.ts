import { buildTextFile, buildWorkbook, readFixture } from '@chit/test/spreadsheets/files.ts';
import { parseGroupFile } from '@chit/test/spreadsheets/parse-without-worker.ts';
import { beforeAll, describe, expect, test } from 'vitest';

import { parseGroupSheet, type GroupSheet } from './parse-group-sheet.ts';

const HEADER = 'Ticket No,Name,Mobile,Prized Month,Discount,Prize Paid,Total Paid';
const PRIZED_LINE = '1,Asha,9000000001,1,30000,Yes,9000';

function parseRows(...lines: string[]) {
  return parseGroupFile(buildTextFile(HEADER, ...lines));
}

describe('running-group.csv', () => {
  let sheet: GroupSheet;

  beforeAll(async () => {
    sheet = await parseGroupSheet(readFixture('running-group.csv'));
  });

  test('has 20 tickets and no problem', () => {
    expect(sheet.tickets).toHaveLength(20);
    expect(sheet.problems).toEqual([]);
  });

  test('reads every field of a prized subscriber', () => {
    expect(sheet.tickets[3]).toEqual({
      rowNumber: 8,
      ticketNumber: 4,
      holder: { kind: 'subscriber', name: 'Subscriber 4', phone: '+919000000004' },
      prizedMonthNumber: 1,
      discountPaise: 3_50_000_00,
      isPrizePaid: true,
      totalPaidPaise: 2_42_500_00,
    });
  });

  test.each([
    [
      "the foreman's ticket",
      1,
      { holder: { kind: 'foreman' }, prizedMonthNumber: 2, discountPaise: 0 },
    ],
    [
      'a non-prized ticket',
      2,
      { prizedMonthNumber: null, discountPaise: null, isPrizePaid: false },
    ],
    ['a Tamil name', 3, { holder: { name: 'சந்தாதாரர் 3' } }],
    ['an unpaid prize', 15, { prizedMonthNumber: 6, isPrizePaid: false }],
    ['a vacant ticket', 18, { holder: { kind: 'vacant' }, totalPaidPaise: 0 }],
  ])('reads %s', (_description, ticketNumber, expectedFields) => {
    expect(sheet.tickets[ticketNumber - 1]).toMatchObject(expectedFields);
  });

  test.each([
    [
      'semicolons',
      (text) => text.replace(/"[^"]*"|,/g, (match) => (match === ',' ? ';' : match.slice(1, -1))),
    ],
    ['an upper-case header', (text) => text.replace(HEADER, HEADER.toUpperCase())],
    ['a total row and a note', (text) => `${text}\n,Total,,,,,"45,42,000"\nPrepared by the branch`],
  ])('gives the same result with %s', async (_description, transformText) => {
    const text = transformText(readFixture('running-group.csv').toString());

    expect(await parseGroupFile(Buffer.from(text))).toEqual(sheet);
  });
});

test('reads the number and boolean cells of a workbook as it reads text', async () => {
  const bytes = buildWorkbook({
    Group: [HEADER.split(','), [1, 'Asha', 9000000001, 1, 30000, true, 9000]],
  });

  expect(await parseGroupFile(bytes)).toEqual(await parseRows(PRIZED_LINE));
});

test.each([
  [',Ravi,9000000002,,,,9000', 'Ticket No', '', 'CELL_EMPTY'],
  ['2A,Ravi,9000000002,,,,9000', 'Ticket No', '2A', 'CELL_INTEGER_INVALID'],
  ['1,Ravi,9000000002,,,,9000', 'Ticket No', '1', 'CELL_DUPLICATE'],
  ['2,,9000000002,,,,9000', 'Name', '', 'CELL_EMPTY'],
  ['2,???? K,9000000002,,,,9000', 'Name', '???? K', 'CELL_NAME_INVALID'],
  ['2,Ravi,,,,,9000', 'Mobile', '', 'CELL_EMPTY'],
  ['2,Ravi,900000002,,,,9000', 'Mobile', '900000002', 'CELL_PHONE_NUMBER_INVALID'],
  ['2,Ravi,9.19E+11,,,,9000', 'Mobile', '9.19E+11', 'CELL_DIGITS_LOST'],
  ['2,Ravi,9000000002,March,20000,Yes,9000', 'Prized Month', 'March', 'CELL_INTEGER_INVALID'],
  ['2,Ravi,9000000002,1,20000,Yes,9000', 'Prized Month', '1', 'CELL_DUPLICATE'],
  ['2,Ravi,9000000002,,20000,,9000', 'Prized Month', '', 'CELL_EMPTY'],
  ['2,Ravi,9000000002,2,,Yes,9000', 'Discount', '', 'CELL_EMPTY'],
  ['2,Ravi,9000000002,2,20%,Yes,9000', 'Discount', '20%', 'CELL_AMOUNT_INVALID'],
  ['2,Ravi,9000000002,2,20000,,9000', 'Prize Paid', '', 'CELL_EMPTY'],
  ['2,Ravi,9000000002,2,20000,Partly,9000', 'Prize Paid', 'Partly', 'CELL_BOOLEAN_INVALID'],
  ['2,Ravi,9000000002,,,,', 'Total Paid', '', 'CELL_EMPTY'],
  ['2,Ravi,9000000002,,,,-9000', 'Total Paid', '-9000', 'CELL_AMOUNT_INVALID'],
  ['2,Ravi,9000000002,,,,9,500', 'Total Paid', '500', 'CELL_OUTSIDE_TABLE'],
])('reports the row %s at the column %s', async (line, column, value, code) => {
  const sheet = await parseRows(PRIZED_LINE, line);

  expect(sheet).toMatchObject({
    tickets: [{ rowNumber: 2 }],
    problems: [{ rowNumber: 3, column, value, code }],
  });
});

test('reports every invalid cell of a row', async () => {
  const { problems } = await parseRows('x,Ravi,123,,,,abc');

  expect(problems.map((problem) => problem.column)).toEqual(['Ticket No', 'Mobile', 'Total Paid']);
});

test('accepts one subscriber on two tickets', async () => {
  const { tickets } = await parseRows(PRIZED_LINE, '2,Asha,9000000001,,,,9000');

  expect(tickets).toHaveLength(2);
});

test('refuses a sheet that lacks columns, and names them', async () => {
  const result = parseGroupFile(buildTextFile('Ticket No,Name,Prized Month,Discount,Prize Paid'));

  await expect(result).rejects.toMatchObject({
    code: 'SPREADSHEET_COLUMNS_MISSING',
    details: { columnNames: 'Mobile, Total Paid' },
  });
});

test('refuses a sheet that has only its header', async () => {
  await expect(parseRows()).rejects.toMatchObject({ code: 'SPREADSHEET_EMPTY' });
});
