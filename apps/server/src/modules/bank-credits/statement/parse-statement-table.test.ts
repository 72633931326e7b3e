import { buildTextFile } from '@chit/test/spreadsheets/files.ts';
import { parseStatementFile } from '@chit/test/spreadsheets/parse-without-worker.ts';
import { describe, expect, test } from 'vitest';

const HEADER = 'Date,Narration,Debit,Credit,Balance';
const REPORT_HEADER = 'Date,Amount,UTR,Status';
const CREDIT_LINE = '04/01/2027,CASH,,100,1100';

function parseLines(...lines: string[]) {
  return parseStatementFile(buildTextFile(...lines));
}

describe('unreadable rows', () => {
  test.each([
    ['an impossible date', HEADER, '31/02/2027,CASH,,100,1100', 'Date', 'CELL_DATE_INVALID'],
    ['a missing date', HEADER, ',CASH,,100,1100', 'Date', 'CELL_EMPTY'],
    ['a missing amount', HEADER, '04/01/2027,CASH,,,1100', 'Credit', 'CELL_EMPTY'],
    ['n/a as the only amount', HEADER, '04/01/2027,CASH,,n/a,1100', 'Credit', 'CELL_EMPTY'],
    [
      'three decimal digits',
      HEADER,
      '04/01/2027,CASH,,1.234,1100',
      'Credit',
      'CELL_AMOUNT_INVALID',
    ],
    ['a negative credit', HEADER, '04/01/2027,CASH,,-100,900', 'Credit', 'CELL_DIRECTION_UNKNOWN'],
    [
      'both a debit and a credit',
      HEADER,
      '04/01/2027,CASH,50,100,1050',
      'Credit',
      'CELL_DIRECTION_UNKNOWN',
    ],
    [
      'a debit shifted into the credit column',
      HEADER,
      '04/01/2027,RENT,,100,,900',
      'Date',
      'CELL_OUTSIDE_TABLE',
    ],
    [
      'an unquoted grouped amount',
      HEADER,
      '04/01/2027,CASH,,8,500,9500',
      'Date',
      'CELL_OUTSIDE_TABLE',
    ],
    ['a row with another separator', HEADER, '04/01/2027;CASH;;100;1100', 'Credit', 'CELL_EMPTY'],
    [
      'an overlong narration',
      HEADER,
      `04/01/2027,${'A'.repeat(1_001)},,100,1100`,
      'Narration',
      'CELL_TOO_LONG',
    ],
    [
      'an unknown direction',
      'Date,Details,Amount,Dr/Cr',
      '04/01/2027,CASH,100,X',
      'Dr/Cr',
      'CELL_DIRECTION_UNKNOWN',
    ],
    [
      'an amount without a direction',
      'Date,Narration,Amount',
      '04/01/2027,CASH,100',
      'Amount',
      'CELL_DIRECTION_UNKNOWN',
    ],
    [
      'an unknown status',
      REPORT_HEADER,
      '04/01/2027,100,700411112222,On hold',
      'Status',
      'CELL_STATUS_UNKNOWN',
    ],
    [
      'a UTR in scientific notation',
      REPORT_HEADER,
      '04/01/2027,100,7.00411E+11,Success',
      'UTR',
      'CELL_DIGITS_LOST',
    ],
    [
      'a UTR without its leading zeros',
      REPORT_HEADER,
      '04/01/2027,100,6516300001,Success',
      'UTR',
      'CELL_DIGITS_LOST',
    ],
  ])('reports %s', async (_description, header, line, column, code) => {
    const statement = await parseLines(header, line);

    expect(statement).toMatchObject({
      credits: [],
      unreadableRows: [{ rowNumber: 2, column, code }],
    });
  });

  test('reports a credit above the header', async () => {
    const { unreadableRows } = await parseLines(CREDIT_LINE, HEADER, CREDIT_LINE);

    expect(unreadableRows).toMatchObject([{ rowNumber: 1, code: 'CELL_ABOVE_HEADER' }]);
  });

  test('reports a last row that ends before its balance', async () => {
    const { unreadableRows } = await parseLines(HEADER, CREDIT_LINE, '05/01/2027,CASH,,79');

    expect(unreadableRows).toMatchObject([{ rowNumber: 3, column: 'Balance', code: 'CELL_EMPTY' }]);
  });

  test('accepts a damaged reference cell when the narration has the reference', async () => {
    const { credits } = await parseLines(
      'Date,Narration,Ref No,Credit',
      '04/01/2027,UPI/700411112222,7.00411E+11,100',
    );

    expect(credits).toMatchObject([{ bankReferences: ['700411112222'] }]);
  });
});

test('refuses a file that has no column in which a reference could be', async () => {
  const result = parseLines('Date,Debit,Credit', '04/01/2027,,100');

  await expect(result).rejects.toMatchObject({
    code: 'SPREADSHEET_COLUMNS_MISSING',
    details: { columnNames: 'Description' },
  });
});

test("ignores a notes column that was added to a bank's statement", async () => {
  const statement = await parseLines(`${HEADER},Notes`, `${CREDIT_LINE},checked`);

  expect(statement).toEqual(await parseLines(HEADER, CREDIT_LINE));
});

describe('date order', () => {
  test('refuses a file in which any transaction is dated month first', async () => {
    const result = parseLines(HEADER, '01/04/2027,CASH,,100,1100', '01/13/2027,RENT,100,,1000');

    await expect(result).rejects.toMatchObject({
      code: 'SPREADSHEET_DATES_MONTH_FIRST',
      details: { rowNumber: 3, value: '01/13/2027' },
    });
  });

  test('reports only the row when another date proves the file day first', async () => {
    const statement = await parseLines(
      HEADER,
      '01/13/2027,CASH,,100,1100',
      '14/01/2027,CASH,,100,1200',
    );

    expect(statement).toMatchObject({
      credits: [{ date: '2027-01-14' }],
      unreadableRows: [{ rowNumber: 2, code: 'CELL_DATE_INVALID' }],
    });
  });
});

describe('one amount column', () => {
  test.each([
    ['minus signs', '100', '-50'],
    ['suffixes', '100 Cr', '50 Dr'],
  ])('tells credits from debits by %s', async (_description, credit, debit) => {
    const statement = await parseLines(
      'Date,Details,Amount',
      `04/01/2027,CASH,${credit}`,
      `05/01/2027,RENT,${debit}`,
    );

    expect(statement).toMatchObject({ credits: [{ amountPaise: 100_00 }], unreadableRows: [] });
  });
});

describe('summaries', () => {
  test('omits summary figures whose opening balance is a valid date serial number', async () => {
    const statement = await parseLines(
      HEADER,
      CREDIT_LINE,
      'Opening Balance,,Debits,Credits,Closing Bal',
      '46391,,0,100,46491',
    );

    expect(statement).toMatchObject({ credits: [{ rowNumber: 2 }], unreadableRows: [] });
  });

  test.each([
    'Total for the period,,0,100,',
    ',No. of transactions,0,1,',
    'Generated On:,09-Jan-2027,Generated By:,123456,',
  ])('omits the footer %s', async (line) => {
    const statement = await parseLines(HEADER, CREDIT_LINE, line);

    expect(statement).toMatchObject({ credits: [{ rowNumber: 2 }], unreadableRows: [] });
  });

  test('reads the transactions after a page total', async () => {
    const statement = await parseLines(HEADER, CREDIT_LINE, 'Page Total,,0,100,', CREDIT_LINE);

    expect(statement).toMatchObject({
      credits: [{ rowNumber: 2 }, { rowNumber: 4 }],
      unreadableRows: [],
    });
  });

  test.each(['TOTAL GAS AGENCY', 'Total', 'BF 700411112222'])(
    'keeps a dated credit with the narration "%s"',
    async (narration) => {
      const { credits } = await parseLines(HEADER, `04/01/2027,${narration},,100,1100`);

      expect(credits).toMatchObject([{ narration }]);
    },
  );
});

describe('wrapped narrations', () => {
  test.each([
    ['between words', 'NEFT FROM', 'PAYER B', 'NEFT FROM PAYER B'],
    ['inside a reference', 'UPI/70041', '1112222/A', 'UPI/700411112222/A'],
    ['after a reference', 'UPI/700411112222', 'K7M2', 'UPI/700411112222 K7M2'],
    ['inside a UPI address', 'UPI/91900', '0000001@ybl', 'UPI/919000000001@ybl'],
  ])('joins a line that was wrapped %s', async (_description, start, end, narration) => {
    const { credits } = await parseLines(HEADER, `04/01/2027,${start},,100,1100`, `,${end},,,`);

    expect(credits).toMatchObject([{ narration }]);
  });

  test("does not join a debit's second line to the credit before it", async () => {
    const { credits } = await parseLines(
      HEADER,
      CREDIT_LINE,
      '05/01/2027,UPI/,50,,1050',
      ',700556560000,,,',
    );

    expect(credits).toMatchObject([{ narration: 'CASH' }]);
  });

  test('does not join a footer to the last credit', async () => {
    const { credits } = await parseLines(HEADER, CREDIT_LINE, ',End of statement,,,');

    expect(credits).toMatchObject([{ narration: 'CASH' }]);
  });
});
