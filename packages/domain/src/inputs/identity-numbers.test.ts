import { expect, test } from 'vitest';

import { parseGstNumber, parseIdNumber, parsePan } from './identity-numbers.ts';

test.each([
  ['Aadhaar', '9999 4105 7058', '999941057058'],
  ['Aadhaar', 'xxxx xxxx 1234', 'XXXXXXXX1234'],
  ['Aadhaar', '****-****-1234', 'XXXXXXXX1234'],
  ['VoterId', 'abc 1234567', 'ABC1234567'],
  ['Passport', 'k1234567', 'K1234567'],
  ['Passport', 'AB123456', 'AB123456'],
  ['DrivingLicence', 'tn-09 2011 0012345', 'TN0920110012345'],
  ['DrivingLicence', 'RJ14/DLC/12/345678', 'RJ14DLC12345678'],
])('normalizes the %s number %s', (idType, text, expected) => {
  expect(parseIdNumber(idType, text)).toBe(expected);
});

test.each([
  ['a wrong digit', '9999 4105 7059'],
  ['transposed digits', '9999 1405 7058'],
  ['a missing digit', '9999 4105 705'],
])('rejects an Aadhaar number with %s', (_description, text) => {
  expect(parseIdNumber('Aadhaar', text)).toBeNull();
});

test.each([
  ['VoterId', 'AB12345678'],
  ['Passport', '12345678'],
  ['DrivingLicence', 'not a licence'],
])('rejects the %s number %s', (idType, text) => {
  expect(parseIdNumber(idType, text)).toBeNull();
});

test('normalizes a PAN', () => {
  expect(parsePan('abcpe 1234 f')).toBe('ABCPE1234F');
});

test("rejects a company's PAN", () => {
  expect(parsePan('ABCCE1234F')).toBeNull();
});

test('normalizes a GST number', () => {
  expect(parseGstNumber('33 aaacs1234a 1z5')).toBe('33AAACS1234A1Z5');
});

test('rejects a GST number without its state code', () => {
  expect(parseGstNumber('AAACS1234A1Z5')).toBeNull();
});
