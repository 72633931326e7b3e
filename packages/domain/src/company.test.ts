import { expect, test } from 'vitest';

import { formatHelplineNumber, parseHelplineNumber } from './company.ts';

test.each([
  ['1800-425-1234', '18004251234'],
  ['1800 1234', '18001234'],
  ['(044) 2434 5678', '04424345678'],
  ['+91 98765 43210', '+919876543210'],
  ['2434 5678', null],
])('parses the helpline number %s as %s', (text, expectedNumber) => {
  expect(parseHelplineNumber(text)).toBe(expectedNumber);
});

test.each([
  ['18004251234', '1800 425 1234'],
  ['04424345678', '04424345678'],
])('formats the helpline number %s as %s', (digits, expectedText) => {
  expect(formatHelplineNumber(digits)).toBe(expectedText);
});
