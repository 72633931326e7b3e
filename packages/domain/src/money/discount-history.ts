import type { QuarterHistory } from './dividend-estimate.ts';
import { BASIS_POINTS_PER_WHOLE } from './paise.ts';

/** The sum of the closed auctions of one chit value, in one quarter of their groups' terms. */
export type DiscountTotal = {
  chitValuePaise: number;
  quarterIndex: number;
  auctionCount: number;
  discountPaise: number;
};

function summarizeQuarter(totals: readonly DiscountTotal[], quarterIndex: number): QuarterHistory {
  let auctionCount = 0;
  let basisPointSum = 0;
  for (const total of totals.filter((entry) => entry.quarterIndex === quarterIndex)) {
    auctionCount += total.auctionCount;
    basisPointSum += (total.discountPaise / total.chitValuePaise) * BASIS_POINTS_PER_WHOLE;
  }
  const averageDiscountBasisPoints = Math.round(basisPointSum / auctionCount);
  return { quarterIndex, auctionCount, averageDiscountBasisPoints };
}

/** Averages the auctions from half to double `chitValuePaise`, or all if there are none of those. */
export function summarizeComparableAuctions(
  totals: readonly DiscountTotal[],
  chitValuePaise: number,
): QuarterHistory[] {
  const similarTotals = totals.filter(
    (total) =>
      total.chitValuePaise * 2 >= chitValuePaise && total.chitValuePaise <= chitValuePaise * 2,
  );
  const comparableTotals = similarTotals.length > 0 ? similarTotals : totals;
  const quarterIndexes = new Set(comparableTotals.map(({ quarterIndex }) => quarterIndex));
  return [...quarterIndexes].map((index) => summarizeQuarter(comparableTotals, index));
}
