import { expect, test } from 'vitest';

import { calculateTimerReset, hasAuctionEnded } from './timer.ts';

const endsAt = new Date('2027-01-09T13:35:00Z');

test('a bid with 20 s left sets the end to 30 s from the bid', () => {
  const newEndsAt = calculateTimerReset(
    { endsAt, resetCount: 0 },
    new Date('2027-01-09T13:34:40Z'),
  );

  expect(newEndsAt).toEqual(new Date('2027-01-09T13:35:10Z'));
});

test('a bid with exactly 30 s left uses no reset', () => {
  expect(
    calculateTimerReset({ endsAt, resetCount: 0 }, new Date('2027-01-09T13:34:30Z')),
  ).toBeNull();
});

test('the tenth reset is the last', () => {
  const bidAt = new Date('2027-01-09T13:34:59Z');

  expect(calculateTimerReset({ endsAt, resetCount: 9 }, bidAt)).not.toBeNull();
  expect(calculateTimerReset({ endsAt, resetCount: 10 }, bidAt)).toBeNull();
});

test('a late bid does not reopen the auction', () => {
  expect(
    calculateTimerReset({ endsAt, resetCount: 0 }, new Date('2027-01-09T13:35:00.001Z')),
  ).toBeNull();
});

test('the auction ends at exactly endsAt', () => {
  expect(hasAuctionEnded(endsAt, new Date('2027-01-09T13:34:59.999Z'))).toBe(false);
  expect(hasAuctionEnded(endsAt, endsAt)).toBe(true);
});
