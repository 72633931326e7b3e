import { buildTextFile, readFixture } from '@chit/test/spreadsheets/files.ts';
import { parseStatementFile } from '@chit/test/spreadsheets/parse-without-worker.ts';
import { expect, test } from 'vitest';

import { parseBankStatement, readBankStatement } from './parse-bank-statement.ts';

const EXPECTED_CREDITS = JSON.parse(readFixture('statements/expected.json').toString());
const FILE_WITH_INVALID_AMOUNT = buildTextFile(
  'Date,Narration,Credit',
  '04/01/2027,CASH,100',
  '05/01/2027,CASH,1OO',
);

test.each(Object.keys(EXPECTED_CREDITS))('reads exactly the credits of %s', async (fileName) => {
  const statement = await parseStatementFile(readFixture(`statements/${fileName}`));

  expect(statement).toMatchObject({ credits: EXPECTED_CREDITS[fileName], unreadableRows: [] });
});

test.each([
  ['semicolons', (text) => text.replaceAll('\t', ';')],
  ['pipes', (text) => text.replaceAll('\t', '|')],
  ['lower case', (text) => text.toLowerCase()],
  ['upper case', (text) => text.toUpperCase()],
  ['numeric dates', (text) => text.replaceAll(' Jan 2027', '.01.27')],
  ['blank rows', (text) => text.replaceAll('\n', '\n\n')],
  ['30 more title rows', (text) => 'Sample Chits, Market Road, Salem\n'.repeat(30) + text],
])('reads the same credits from a file with %s', async (_description, transformText) => {
  const text = transformText(readFixture('statements/sbi-tab-separated.xls').toString());

  const statement = await parseStatementFile(Buffer.from(text));

  expect(statement).toMatchObject({
    credits: EXPECTED_CREDITS['sbi-tab-separated.xls'],
    unreadableRows: [],
  });
});

test('parseBankStatement resolves to credits with every field', async () => {
  const bytes = new Uint8Array(readFixture('statements/icici-single-amount.xlsx'));

  const credits = await parseBankStatement(bytes);

  expect(credits).toEqual([
    {
      rowNumber: 5,
      date: '2027-01-05',
      amountPaise: 6_500_00,
      bankReferences: ['700534340000'],
      chequeNumber: null,
      narration: 'UPI/700534340000/P4W8N2RT/payerh@okaxis/Axis Bank',
      payerUpiAddress: 'payerh@okaxis',
      balancePaise: 1_06_500_00,
    },
  ]);
});

test('parseBankStatement rejects a file that has an unreadable row', async () => {
  await expect(parseBankStatement(FILE_WITH_INVALID_AMOUNT)).rejects.toMatchObject({
    code: 'CELL_AMOUNT_INVALID',
    details: { rowNumber: 3, column: 'Credit', value: '1OO' },
  });
});

test('readBankStatement returns unreadable rows together with the credits', async () => {
  const statement = await readBankStatement(FILE_WITH_INVALID_AMOUNT);

  expect(statement).toMatchObject({
    credits: [{ rowNumber: 2 }],
    unreadableRows: [{ rowNumber: 3 }],
  });
});
