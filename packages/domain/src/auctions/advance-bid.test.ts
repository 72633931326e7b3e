import { expect, test } from 'vitest';

import { resolveAdvanceBids, validateAdvanceBid } from './advance-bid.ts';

const CAP_PAISE = 80_400_00;
const LIMITS = { commissionPaise: 10_050_00, capPaise: CAP_PAISE };

/** Numbers the tickets from 1, earliest first. */
function createAdvanceBids(...maximumsPaise) {
  return maximumsPaise.map((maximumDiscountPaise, index) => ({
    ticketNumber: index + 1,
    maximumDiscountPaise,
  }));
}

function createBid(ticketNumber, discountPaise) {
  return { ticketNumber, discountPaise };
}

test.each([
  [40_500_00, null],
  [CAP_PAISE, null],
  [40_200_00, 'ADVANCE_BID_NOT_STEP_MULTIPLE'],
  [10_000_00, 'BID_BELOW_COMMISSION'],
  [80_500_00, 'BID_ABOVE_CAP'],
])('validating a maximum of %i paise returns %s', (maximumPaise, expected) => {
  expect(validateAdvanceBid(LIMITS, maximumPaise)).toBe(expected);
});

test('a single advance bid opens at the commission', () => {
  expect(resolveAdvanceBids(LIMITS, [], createAdvanceBids(50_000_00))).toEqual([
    createBid(1, 10_050_00),
  ]);
});

test('outbids a live bid by one step', () => {
  const bids = resolveAdvanceBids(LIMITS, [createBid(9, 30_001_00)], createAdvanceBids(50_000_00));

  expect(bids).toEqual([createBid(1, 30_501_00)]);
});

test('does not outbid its own ticket', () => {
  expect(
    resolveAdvanceBids(LIMITS, [createBid(1, 30_000_00)], createAdvanceBids(50_000_00)),
  ).toEqual([]);
});

test('stops when its maximum is less than a step above the top bid', () => {
  expect(
    resolveAdvanceBids(LIMITS, [createBid(9, 49_600_00)], createAdvanceBids(50_000_00)),
  ).toEqual([]);
});

test('the second highest bids its maximum and the highest one step more', () => {
  const bids = resolveAdvanceBids(LIMITS, [], createAdvanceBids(40_000_00, 60_000_00, 20_000_00));

  expect(bids).toEqual([createBid(1, 40_000_00), createBid(2, 40_500_00)]);
});

test('the earlier of two equal maximums bids that amount', () => {
  const bids = resolveAdvanceBids(LIMITS, [], createAdvanceBids(20_000_00, 50_000_00, 50_000_00));

  expect(bids).toEqual([createBid(2, 50_000_00)]);
});

test('every maximum at the cap bids the cap', () => {
  const bids = resolveAdvanceBids(
    LIMITS,
    [],
    createAdvanceBids(CAP_PAISE, 50_000_00, CAP_PAISE, CAP_PAISE),
  );

  expect(bids).toEqual([createBid(1, CAP_PAISE), createBid(3, CAP_PAISE), createBid(4, CAP_PAISE)]);
});

test('a maximum at the cap ties a live bid at the cap', () => {
  const bids = resolveAdvanceBids(LIMITS, [createBid(9, CAP_PAISE)], createAdvanceBids(CAP_PAISE));

  expect(bids).toEqual([createBid(1, CAP_PAISE)]);
});
