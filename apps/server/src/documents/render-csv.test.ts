import { expect, test } from 'vitest';

import { renderCsv } from './render-csv.ts';

function renderCell(cell) {
  return renderCsv(['Value'], [[cell]])
    .toString()
    .split('\r\n')[1];
}

test('writes UTF-8 with a byte order mark', () => {
  expect(renderCsv(['Name', 'Ticket'], [['லட்சுமி', 7]]).toString()).toBe(
    '\uFEFFName,Ticket\r\nலட்சுமி,7\r\n',
  );
});

test('writes the header when there are no rows', () => {
  expect(renderCsv(['Name'], []).toString()).toBe('\uFEFFName\r\n');
});

test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)'])('escapes the formula %s', (text) => {
  expect(renderCell(text)).toBe(`'${text}`);
});

test.each(['<b>', '#x'])('writes %s unchanged', (text) => {
  expect(renderCell(text)).toBe(text);
});

test.each(['a,=1+1', 'a\n=1+1', 'a\r=1+1'])('keeps %j in one cell', (text) => {
  expect(renderCell(text)).toBe(`"${text}"`);
});

test('writes a negative amount as a number in rupees', () => {
  expect(renderCell({ amountPaise: -7_983_34 })).toBe('-7983.34');
});
