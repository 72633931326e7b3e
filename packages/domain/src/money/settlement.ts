import { applyBasisPoints, divideRoundingDown } from './paise.ts';
import {
  calculateCommission,
  calculateGrossInstalment,
  MAXIMUM_CAP_BASIS_POINTS,
  type PlanTerms,
} from './plan-terms.ts';

export type Settlement = {
  commissionPaise: number;
  prizePaise: number;
  /** Credited to every ticket, prized and vacant ones included. */
  dividendPaise: number;
  /** The paise that do not divide among the tickets; they go to the rounding account. */
  remainderPaise: number;
  nextInstalmentPaise: number;
};

export function calculateSettlement(terms: PlanTerms, discountPaise: number): Settlement {
  const commissionPaise = calculateCommission(terms);
  const capPaise = applyBasisPoints(terms.chitValuePaise, MAXIMUM_CAP_BASIS_POINTS);
  if (
    !Number.isInteger(discountPaise) ||
    discountPaise < commissionPaise ||
    discountPaise > capPaise
  ) {
    throw new RangeError(
      `discountPaise (${discountPaise}) must be an integer from commissionPaise (${commissionPaise}) to capPaise (${capPaise})`,
    );
  }

  const distributablePaise = discountPaise - commissionPaise;
  const dividendPaise = divideRoundingDown(distributablePaise, terms.memberCount);
  return {
    commissionPaise,
    prizePaise: terms.chitValuePaise - discountPaise,
    dividendPaise,
    remainderPaise: distributablePaise % terms.memberCount,
    nextInstalmentPaise: calculateGrossInstalment(terms) - dividendPaise,
  };
}

/** The foreman's reserved month has no discount, commission or dividend. */
export function calculateForemanSettlement(terms: PlanTerms): Settlement {
  return {
    commissionPaise: 0,
    prizePaise: terms.chitValuePaise,
    dividendPaise: 0,
    remainderPaise: 0,
    nextInstalmentPaise: calculateGrossInstalment(terms),
  };
}
