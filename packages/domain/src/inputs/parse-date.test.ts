import { expect, test } from 'vitest';

import { parseDate } from './parse-date.ts';

test.each([
  '05/03/1972',
  '5-3-1972',
  '5.3.1972',
  '05 03 1972',
  '05 / 03 / 1972',
  '05031972',
  '०५/०३/१९७२',
])('parses %s day first', (text) => {
  expect(parseDate(text)).toBe('1972-03-05');
});

test.each(['', '29/02/2027', '03/25/1972', '5/3/72', '531972', '1972-03-05'])(
  'rejects %j',
  (text) => {
    expect(parseDate(text)).toBeNull();
  },
);
