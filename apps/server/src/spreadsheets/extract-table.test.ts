import { buildTextFile, buildWorkbook, readFixture } from '@chit/test/spreadsheets/files.ts';
import { CFB } from '@e965/xlsx';
import { describe, expect, test } from 'vitest';

import { extractTable } from './extract-table.ts';
import { MAXIMUM_ROW_COUNT } from './limits.ts';

const LAYOUT = {
  columnNames: { date: ['Transaction Date', 'Value Date'], name: ['Name'], amount: ['Amount'] },
  requiredColumnSets: [['name', 'amount']],
};
const HEADER = ['Name', 'Amount'];

function extractCells(bytes: Buffer) {
  return extractTable(bytes, LAYOUT).rows.map((row) => row.cells);
}

function expectRefusal(bytes: Buffer, code: string, details = {}) {
  expect(() => extractTable(bytes, LAYOUT)).toThrow(expect.objectContaining({ code, details }));
}

describe('reading', () => {
  test('numbers rows as a spreadsheet program does', () => {
    const bytes = buildWorkbook({
      Sheet1: [[], ['Title'], HEADER, [], ['Asha', 1], HEADER, ['Ravi', 2]],
    });

    const { rows } = extractTable(bytes, LAYOUT);

    expect(rows.map((row) => row.rowNumber)).toEqual([5, 7]);
  });

  test.each(['\t', ';', '|'])('splits on %j although commas are more frequent', (separator) => {
    const bytes = buildTextFile(
      '12, First Street, Market Road, Salem',
      HEADER.join(separator),
      `Asha${separator}1,42,750`,
    );

    expect(extractCells(bytes)).toEqual([{ name: 'Asha', amount: '1,42,750' }]);
  });

  test.each([
    ['UTF-8', '', 'utf8'],
    ['UTF-8 after a blank line', '\n', 'utf8'],
    ['UTF-8 with a byte order mark', '\uFEFF', 'utf8'],
    ['UTF-16', '\uFEFF', 'utf16le'],
  ])('reads Tamil text in %s', (_description, prefix, encoding) => {
    const bytes = Buffer.from(`${prefix}Name,Amount\nலட்சுமி,1`, encoding);

    expect(extractCells(bytes)).toEqual([{ name: 'லட்சுமி', amount: '1' }]);
  });

  test.each(['xlsx', 'biff8', 'xlml', 'html', 'ods'])('reads the %s format', (bookType) => {
    const bytes = buildWorkbook({ Sheet1: [HEADER, ['Asha', 19.99]] }, bookType);

    expect(extractCells(bytes)).toEqual([{ name: 'Asha', amount: '19.99' }]);
  });

  test.each([
    ['a date cell', { t: 'n', v: 46391.99, z: 'm/d/yy' }, '2027-01-04'],
    ['floating-point error', 0.1 + 0.2, '0.3'],
    ['an error cell', { t: 'e', v: 0x17 }, '#ERROR!'],
    ['a formula wrapper', '="006516300001"', '006516300001'],
    ['a leading apostrophe', "'006516300001", '006516300001'],
  ])('converts %s to text', (_description, cell, expectedText) => {
    const bytes = buildWorkbook({ Sheet1: [HEADER, ['Asha', cell]] });

    expect(extractCells(bytes)[0].amount).toBe(expectedText);
  });

  test("selects a column by the layout's order of names, not by position", () => {
    const bytes = buildTextFile('Value Dt,TXN_DATE,Name,Amt. (INR)', 'value,transaction,Asha,1');

    expect(extractCells(bytes)[0].date).toBe('transaction');
  });

  test('follows the column order of a repeated header', () => {
    const bytes = buildTextFile('Name,Amount', 'Asha,1', 'Amount,Name', '2,Ravi');

    expect(extractCells(bytes)[1]).toEqual({ name: 'Ravi', amount: '2' });
  });

  test('reads a quoted cell that spans lines', () => {
    const bytes = buildTextFile('Name,Amount', '"Asha, Salem', 'Tamil Nadu, India",1');

    expect(extractCells(bytes)).toEqual([{ name: 'Asha, Salem Tamil Nadu, India', amount: '1' }]);
  });

  test('selects the sheet that has the header', () => {
    const bytes = buildWorkbook({ Notes: [['Legend']], Data: [HEADER, ['Asha', 1]] });

    expect(extractCells(bytes)).toEqual([{ name: 'Asha', amount: '1' }]);
  });

  test('accepts exactly the maximum row count', () => {
    const bytes = buildTextFile('Name,Amount', '1\n'.repeat(MAXIMUM_ROW_COUNT));

    expect(extractCells(bytes)).toHaveLength(MAXIMUM_ROW_COUNT);
  });
});

describe('refusals', () => {
  test.each([MAXIMUM_ROW_COUNT + 1, 1_000_000])('refuses %i rows', (rowCount) => {
    const bytes = buildTextFile('Name,Amount', '1\n'.repeat(rowCount));

    expectRefusal(bytes, 'SPREADSHEET_TOO_MANY_ROWS', { maximumRowCount: 50_000 });
  });

  test('refuses a file of blank rows', () => {
    expectRefusal(buildTextFile(',,', ' ', ''), 'SPREADSHEET_EMPTY');
  });

  test('refuses two sheets that both match, and names them', () => {
    const bytes = buildWorkbook({
      January: [HEADER, ['Asha', 1]],
      February: [HEADER, ['Ravi', 2]],
    });

    expectRefusal(bytes, 'SPREADSHEET_SHEET_AMBIGUOUS', { sheetNames: 'January, February' });
  });

  test('refuses a table that continues on a sheet without a header', () => {
    const bytes = buildWorkbook({ Page1: [HEADER, ['Asha', 1]], Page2: [['Ravi', 2]] });

    expectRefusal(bytes, 'SPREADSHEET_SHEET_AMBIGUOUS', { sheetNames: 'Page1, Page2' });
  });

  test('refuses a repeated column', () => {
    expectRefusal(buildTextFile('Name,Amount,AMOUNT', 'Asha,1,2'), 'SPREADSHEET_COLUMN_REPEATED', {
      column: 'AMOUNT',
    });
  });

  test.each([
    ['is never closed', ['"Asha,1', 'Ravi,2']],
    ['is closed in a later row', ['"Asha,1', 'Ravi",2']],
    ['is closed by the next cell', ['"Asha,"1,000"', 'Ravi,2']],
  ])('refuses a quote that %s', (_description, lines) => {
    expectRefusal(buildTextFile('Name,Amount', ...lines), 'SPREADSHEET_ROW_MALFORMED', {
      rowNumber: 2,
    });
  });

  test('refuses a truncated .xlsx file', () => {
    expectRefusal(
      readFixture('statements/icici-single-amount.xlsx').subarray(0, 2_000),
      'SPREADSHEET_CORRUPT',
    );
  });

  test('refuses a JPEG image', () => {
    expectRefusal(
      Buffer.from('ffd8ffe000104a46494600010100000100010000', 'hex'),
      'SPREADSHEET_CORRUPT',
    );
  });

  test('refuses a compound file that holds an encrypted .xlsx package', () => {
    const container = CFB.utils.cfb_new();
    CFB.utils.cfb_add(container, '/EncryptionInfo', Buffer.from('0400040040000000', 'hex'));
    CFB.utils.cfb_add(container, '/EncryptedPackage', Buffer.alloc(64, 0xab));

    expectRefusal(CFB.write(container, { type: 'buffer' }), 'SPREADSHEET_PASSWORD_PROTECTED');
  });

  test('refuses an .xls file that has a FilePass record', () => {
    const beginningOfFileRecord = `0908100000060500${'00'.repeat(12)}`;
    const filePassRecord = `2f003600010001000100${'ab'.repeat(48)}`;
    const container = CFB.utils.cfb_new();
    CFB.utils.cfb_add(
      container,
      '/Workbook',
      Buffer.from(`${beginningOfFileRecord}${filePassRecord}0a000000`, 'hex'),
    );

    expectRefusal(CFB.write(container, { type: 'buffer' }), 'SPREADSHEET_PASSWORD_PROTECTED');
  });
});
