export const PAISE_PER_RUPEE = 100;
export const BASIS_POINTS_PER_WHOLE = 10_000;

/** Floor division. The remainder is subtracted first, so no intermediate value is fractional. */
export function divideRoundingDown(numerator: number, denominator: number): number {
  if (!Number.isSafeInteger(numerator) || numerator < 0) {
    throw new RangeError(`numerator (${numerator}) must be a non-negative safe integer`);
  }
  return (numerator - (numerator % denominator)) / denominator;
}

/** Returns `basisPoints` of `amountPaise`, rounded down to the paisa. */
export function applyBasisPoints(amountPaise: number, basisPoints: number): number {
  return divideRoundingDown(amountPaise * basisPoints, BASIS_POINTS_PER_WHOLE);
}

export function roundDownToRupee(amountPaise: number): number {
  return divideRoundingDown(amountPaise, PAISE_PER_RUPEE) * PAISE_PER_RUPEE;
}

export function roundUpToRupee(amountPaise: number): number {
  return roundDownToRupee(amountPaise + PAISE_PER_RUPEE - 1);
}

export function sumPaise(amountsPaise: readonly number[]): number {
  return amountsPaise.reduce((totalPaise, amountPaise) => totalPaise + amountPaise, 0);
}
