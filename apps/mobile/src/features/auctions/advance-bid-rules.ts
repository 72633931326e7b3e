import { calculateMinimumBid, validateAdvanceBid } from '@chit/domain';

import { buildAmountRule, buildChoiceRule, refineRule } from '../../ui';
import type { Auction } from './queries';

/** The form rules of an advance bid, whether a subscriber or an operator enters it. */
export function buildAdvanceBidRules({ limits, topDiscountPaise }: Auction) {
  const { capPaise } = limits;
  const minimumBidPaise = calculateMinimumBid(limits, topDiscountPaise);
  return {
    membershipId: buildChoiceRule(),
    maximumDiscountPaise: refineRule(
      buildAmountRule({ minPaise: minimumBidPaise, maxPaise: capPaise }),
      (amountPaise) => validateAdvanceBid(limits, amountPaise) === null,
      (t) => t('errors.ADVANCE_BID_NOT_STEP_MULTIPLE', { capPaise }),
    ),
  };
}
