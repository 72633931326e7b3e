import { expect, test } from 'vitest';

import { MAXIMUM_MEMBER_COUNT } from '../money/plan-terms.ts';
import { calculateWheelAngle } from './wheel.ts';

/** Reads a wheel of tickets 1 to `ticketCount` that has turned clockwise by `angleDegrees`. */
function getTicketAtPointer(ticketCount, angleDegrees) {
  const pointerDegrees = 360 - (angleDegrees % 360);
  return Math.floor(pointerDegrees / (360 / ticketCount)) + 1;
}

test("stops at the centre of the winner's segment", () => {
  // Ticket 11 is the second of four, so its centre starts 135° clockwise from the pointer.
  expect(calculateWheelAngle([27, 3, 18, 11], 11) % 360).toBe(360 - 135);
});

test('points at the winner for every ticket count and every winner', () => {
  for (let ticketCount = 1; ticketCount <= MAXIMUM_MEMBER_COUNT; ticketCount += 1) {
    const ticketNumbers = Array.from({ length: ticketCount }, (_, index) => ticketCount - index);

    const ticketsAtPointer = ticketNumbers.map((winner) =>
      getTicketAtPointer(ticketCount, calculateWheelAngle(ticketNumbers, winner)),
    );

    expect(ticketsAtPointer).toEqual(ticketNumbers);
  }
});

test('rejects a winner that is not on the wheel', () => {
  expect(() => calculateWheelAngle([3, 11], 4)).toThrow('winnerTicketNumber (4)');
});
