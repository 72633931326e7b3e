import { calculateMinimumBid, MINIMUM_STEP_PAISE, type BidLimits } from '@chit/domain';

const LARGEST_STEP_PAISE = 5_000_00;
const MIDDLE_STEP_PAISE = 1_000_00;

interface BidRange {
  limits: BidLimits;
  topDiscountPaise: number | null;
}

export interface QuickStep {
  /** Identifies the button, whose amount changes with the top bid. */
  size: 'small' | 'middle' | 'large' | 'cap';
  /** Zero for the auction's lowest first bid. */
  stepPaise: number;
  discountPaise: number;
}

function getBaseDiscount({ limits, topDiscountPaise }: BidRange): number {
  return topDiscountPaise ?? calculateMinimumBid(limits, null);
}

/** Returns the steps that stay below the cap, and then the cap. */
export function listQuickSteps(auction: BidRange): QuickStep[] {
  const basePaise = getBaseDiscount(auction);
  const { capPaise } = auction.limits;

  function buildStep(size: QuickStep['size'], stepPaise: number): QuickStep {
    return { size, stepPaise, discountPaise: basePaise + stepPaise };
  }

  const steps = [
    buildStep('small', auction.topDiscountPaise === null ? 0 : MINIMUM_STEP_PAISE),
    buildStep('middle', MIDDLE_STEP_PAISE),
    buildStep('large', LARGEST_STEP_PAISE),
  ];
  return [
    ...steps.filter(({ discountPaise }) => discountPaise < capPaise),
    buildStep('cap', capPaise - basePaise),
  ];
}

/** True for the cap, and for any amount beyond the largest quick step. */
export function isLargeJump(auction: BidRange, discountPaise: number): boolean {
  return (
    discountPaise === auction.limits.capPaise ||
    discountPaise - getBaseDiscount(auction) > LARGEST_STEP_PAISE
  );
}
