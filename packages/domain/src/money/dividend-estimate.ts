import { applyBasisPoints, divideRoundingDown, roundDownToRupee } from './paise.ts';
import { MAXIMUM_CAP_BASIS_POINTS, type PlanTerms } from './plan-terms.ts';
import { calculateSettlement } from './settlement.ts';

const QUARTER_COUNT = 4;

/** Closed auctions of comparable groups, aggregated over one quarter of their terms. */
export type QuarterHistory = {
  /** 0 to 3, from `getQuarterIndex`. */
  quarterIndex: number;
  averageDiscountBasisPoints: number;
  auctionCount: number;
};

export type DividendEstimate = {
  /** For one ticket over the whole term. */
  totalDividendPaise: number;
  monthlyDividendPaise: number;
  auctionCount: number;
};

type EstimateTerms = PlanTerms & { capBasisPoints?: number; foremanMonthNumber?: number | null };

export function getQuarterIndex(monthNumber: number, memberCount: number): number {
  return divideRoundingDown((monthNumber - 1) * QUARTER_COUNT, memberCount);
}

function estimateMonthDividend(terms: EstimateTerms, quarter: QuarterHistory): number {
  const discountBasisPoints = Math.min(
    Math.max(quarter.averageDiscountBasisPoints, terms.commissionBasisPoints),
    terms.capBasisPoints ?? MAXIMUM_CAP_BASIS_POINTS,
  );
  const discountPaise = applyBasisPoints(terms.chitValuePaise, discountBasisPoints);
  return calculateSettlement(terms, discountPaise).dividendPaise;
}

/**
 * Estimates by quarter of the term, because early discounts are far larger than late ones.
 * Returns null when `history` is empty.
 */
export function estimateDividend(
  terms: EstimateTerms,
  history: readonly QuarterHistory[],
): DividendEstimate | null {
  if (history.length === 0) return null;

  let totalDividendPaise = 0;
  // The last month and the foreman's month have no auction, so they add no dividend.
  for (let monthNumber = 1; monthNumber < terms.memberCount; monthNumber += 1) {
    const quarterIndex = getQuarterIndex(monthNumber, terms.memberCount);
    const quarter = history.find((entry) => entry.quarterIndex === quarterIndex);
    if (quarter && monthNumber !== terms.foremanMonthNumber) {
      totalDividendPaise += estimateMonthDividend(terms, quarter);
    }
  }

  // Paise would imply a precision that an estimate does not have.
  return {
    totalDividendPaise: roundDownToRupee(totalDividendPaise),
    monthlyDividendPaise: roundDownToRupee(
      divideRoundingDown(totalDividendPaise, terms.memberCount),
    ),
    auctionCount: history.reduce((count, quarter) => count + quarter.auctionCount, 0),
  };
}
