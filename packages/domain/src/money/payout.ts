import { applyBasisPoints, PAISE_PER_RUPEE, roundDownToRupee } from './paise.ts';

export const DEFAULT_GST_BASIS_POINTS = 1800;

export type Payout = {
  gstPaise: number;
  /** The prize less GST. The ledger posts it in full. */
  payoutPaise: number;
  /** The part of the payout that settles the ticket's Overdue instalments. */
  setOffPaise: number;
  /** The amount sent to the bank account. */
  transferPaise: number;
};

/** Rounds half up to the rupee. */
export function calculateGst(commissionPaise: number, gstBasisPoints: number): number {
  return roundDownToRupee(applyBasisPoints(commissionPaise, gstBasisPoints) + PAISE_PER_RUPEE / 2);
}

export function calculatePayout(prize: {
  prizePaise: number;
  commissionPaise: number;
  gstBasisPoints: number;
  overduePaise: number;
}): Payout {
  const gstPaise = calculateGst(prize.commissionPaise, prize.gstBasisPoints);
  const payoutPaise = prize.prizePaise - gstPaise;
  const setOffPaise = Math.min(prize.overduePaise, payoutPaise);
  return { gstPaise, payoutPaise, setOffPaise, transferPaise: payoutPaise - setOffPaise };
}
