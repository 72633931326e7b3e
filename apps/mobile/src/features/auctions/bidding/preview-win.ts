import { calculateGrossInstalment, calculatePayout, calculateSettlement } from '@chit/domain';

import type { Auction } from '../queries';

/** Returns what a win pays and leaves to pay. `discountPaise` must be within `auction.limits`. */
export function previewWin(auction: Auction, discountPaise: number, overduePaise = 0) {
  const payout = calculatePayout({
    ...calculateSettlement(auction, discountPaise),
    gstBasisPoints: auction.gstBasisPoints,
    overduePaise,
  });
  const laterInstalmentCount = auction.memberCount - auction.monthNumber;
  const laterInstalmentsPaise = laterInstalmentCount * calculateGrossInstalment(auction);
  return { ...payout, laterInstalmentCount, laterInstalmentsPaise };
}
