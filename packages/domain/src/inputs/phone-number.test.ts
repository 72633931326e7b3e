import { expect, test } from 'vitest';

import { formatPhoneNumber, parsePhoneNumber } from './phone-number.ts';

test.each([
  '9876543210',
  '098765 43210',
  '+91-98765-43210',
  '919876543210',
  '0091 9876543210',
  '(+91) 98765.43210',
  '\u202A+91 98765\u00A043210\u202C',
  '९८७६५४३२१०',
])('normalizes %j', (text) => {
  expect(parsePhoneNumber(text)).toBe('+919876543210');
});

test('keeps a leading 91 that is part of the national number', () => {
  expect(parsePhoneNumber('9198765432')).toBe('+919198765432');
});

test.each([
  '',
  '987654321',
  '98765432101',
  '5876543210',
  '+19876543210',
  '+9198765432',
  '98765abcde',
])('rejects %j', (text) => {
  expect(parsePhoneNumber(text)).toBeNull();
});

test('formats the national number in two groups of five', () => {
  expect(formatPhoneNumber('+919876543210')).toBe('+91 98765 43210');
});
