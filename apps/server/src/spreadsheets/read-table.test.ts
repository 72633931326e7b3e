import { buildTextFile } from '@chit/test/spreadsheets/files.ts';
import { expect, test } from 'vitest';

import { MAXIMUM_SPREADSHEET_BYTES } from './limits.ts';
import { readTable } from './read-table.ts';

const LAYOUT = {
  columnNames: { date: ['Date'], amount: ['Amount'] },
  requiredColumnSets: [['date', 'amount']],
};
const WORKER_LIMITS = { timeoutMs: 50_000, heapMegabytes: 384, bufferMegabytes: 384 };

test.each([
  ['a file of 0 bytes', Buffer.alloc(0), 'SPREADSHEET_EMPTY'],
  ['a file over 10 MB', Buffer.alloc(MAXIMUM_SPREADSHEET_BYTES + 1), 'SPREADSHEET_TOO_LARGE'],
  ['a PDF', Buffer.from('%PDF-1.7\n'), 'SPREADSHEET_IS_PDF'],
])('refuses %s', async (_description, bytes, code) => {
  await expect(readTable(bytes, LAYOUT)).rejects.toMatchObject({ code });
});

test("rethrows the worker's refusal as an ApiError with its details", async () => {
  const result = readTable(buildTextFile('Date,Name'), LAYOUT);

  await expect(result).rejects.toMatchObject({
    name: 'ApiError',
    code: 'SPREADSHEET_COLUMNS_MISSING',
    details: { columnNames: 'Amount' },
  });
});

test.each([
  ['timeoutMs', 1],
  ['heapMegabytes', 32],
  ['bufferMegabytes', 1],
])('refuses a file when the worker exceeds %s', async (limitName, limit) => {
  const bytes = buildTextFile('Date,Amount', `${'1,'.repeat(100)}\n`.repeat(40_000));

  const result = readTable(bytes, LAYOUT, { ...WORKER_LIMITS, [limitName]: limit });

  await expect(result).rejects.toMatchObject({
    code: 'SPREADSHEET_TOO_COMPLEX',
    message: expect.stringContaining(limitName),
  });
});
