import { readFileSync } from 'node:fs';

import { utils, write, type BookType } from '@e965/xlsx';

export function readFixture(path: string): Buffer {
  return readFileSync(new URL(`../fixtures/${path}`, import.meta.url));
}

export function buildTextFile(...lines: string[]): Buffer {
  return Buffer.from(lines.join('\n'));
}

export function buildWorkbook(
  rowsBySheetName: Record<string, unknown[][]>,
  bookType: BookType = 'xlsx',
): Buffer {
  const workbook = utils.book_new();
  for (const [sheetName, rows] of Object.entries(rowsBySheetName)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), sheetName);
  }
  return Buffer.from(write(workbook, { type: 'buffer', bookType }));
}
