/**
 * The wheel's pointer is at the top. Unrotated, segment 0 starts at the pointer and equal
 * segments follow clockwise in ascending ticket order. Angles are clockwise degrees.
 */
import { sortTicketNumbers } from './ticket-number.ts';

const FULL_TURN_DEGREES = 360;
const SPIN_TURN_COUNT = 6;

/** Returns the rotation, full turns included, that centres the winner's segment on the pointer. */
export function calculateWheelAngle(
  ticketNumbers: readonly number[],
  winnerTicketNumber: number,
): number {
  const winnerIndex = sortTicketNumbers(ticketNumbers).indexOf(winnerTicketNumber);
  if (winnerIndex === -1) {
    throw new RangeError(
      `winnerTicketNumber (${winnerTicketNumber}) must be in ticketNumbers (${ticketNumbers.join(',')})`,
    );
  }
  const segmentDegrees = FULL_TURN_DEGREES / ticketNumbers.length;
  return SPIN_TURN_COUNT * FULL_TURN_DEGREES - (winnerIndex + 0.5) * segmentDegrees;
}
