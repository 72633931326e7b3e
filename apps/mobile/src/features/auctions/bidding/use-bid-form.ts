import { parseRupees } from '@chit/domain';
import { useEffect } from 'react';

import { buildAmountRule, buildOptionalRule, useValidatedForm } from '../../../ui';
import type { BidDelivery } from './use-bid-sender';

const RULES = { discountPaise: buildOptionalRule(buildAmountRule()) };

export type BidFormState = ReturnType<typeof useBidForm>;

/** Holds the typed amount, and clears it once `delivery` is accepted. */
export function useBidForm(delivery: BidDelivery) {
  const form = useValidatedForm(RULES, { discountPaise: '' });
  const { getValues, reset } = form;
  const acceptedPaise = delivery.status === 'accepted' ? delivery.bid.discountPaise : null;

  useEffect(() => {
    const typedPaise = parseRupees(getValues('discountPaise')) ?? 0;
    // A higher amount is the next bid, typed while this one was unconfirmed.
    if (acceptedPaise !== null && typedPaise <= acceptedPaise) reset();
  }, [acceptedPaise, getValues, reset]);

  return form;
}
