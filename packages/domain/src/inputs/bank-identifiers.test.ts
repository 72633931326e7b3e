import { expect, test } from 'vitest';

import {
  parseAccountNumber,
  parseBankReference,
  parseIfsc,
  parseUpiAddress,
} from './bank-identifiers.ts';

test.each([
  ['hdfc 0001234', 'HDFC0001234'],
  ['BARB0TNAGAR', 'BARB0TNAGAR'],
  ['HDFC1001234', null],
])('parseIfsc(%j) returns %s', (text, expected) => {
  expect(parseIfsc(text)).toBe(expected);
});

test.each([
  ['0012 3456-7890', '001234567890'],
  ['12345678', null],
  ['1'.repeat(19), null],
])('parseAccountNumber(%j) returns %s', (text, expected) => {
  expect(parseAccountNumber(text)).toBe(expected);
});

test.each([
  ['0009 4418 2635', '000944182635'],
  ['sbin427009123456', 'SBIN427009123456'],
  ['HDFCR52027010912345678', 'HDFCR52027010912345678'],
  ['70094418263', null],
  ['ABCD44182635', null],
])('parseBankReference(%j) returns %s', (text, expected) => {
  expect(parseBankReference(text)).toBe(expected);
});

test.each([
  [' Lakshmi.R-1@OkSBI ', 'lakshmi.r-1@oksbi'],
  ['lakshmi', null],
  ['lakshmi@ybl&am=1', null],
])('parseUpiAddress(%j) returns %s', (text, expected) => {
  expect(parseUpiAddress(text)).toBe(expected);
});
