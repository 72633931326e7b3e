import { expect, test } from 'vitest';

import { isAdult } from './age.ts';

test('a user is an adult from the eighteenth birthday', () => {
  expect(isAdult('2009-01-09', '2027-01-08')).toBe(false);
  expect(isAdult('2009-01-09', '2027-01-09')).toBe(true);
});

test('a user born on a leap day is an adult from 1 March', () => {
  expect(isAdult('2008-02-29', '2026-02-28')).toBe(false);
  expect(isAdult('2008-02-29', '2026-03-01')).toBe(true);
});
