import type { ReviewReason } from '../../../database/schema.generated.ts';
import type { Payment } from '../../payments/get-payment.ts';
import type { Transfer } from '../get-credit.ts';
import { isWithinPostingDelay } from '../transfer-identity.ts';

interface UnmatchedCredit extends Transfer {
  importedBy: string | null;
  wasReversed: boolean;
}

export type RelatedPayment = Pick<Payment, 'id' | 'userId' | 'state' | 'amountPaise'> & {
  creditId: string | null;
};

export interface Evidence {
  /** Payments whose own reference, or whose payer's UTR, is in the credit. */
  claimants: RelatedPayment[];
  /** Confirmed payments that were recorded with the credit's bank reference or cheque number. */
  referenceHolders: RelatedPayment[];
  /** Credits with the same bank reference that have confirmed a payment. */
  postedCredits: Transfer[];
}

export type Match =
  /** The credit confirms the payment. */
  | { outcome: 'Matched'; paymentId: string }
  /** An operator has already confirmed the payment for this money. */
  | { outcome: 'Known'; paymentId: string }
  | { outcome: 'Review'; reason: ReviewReason };

function requestReview(reason: ReviewReason): Match {
  return { outcome: 'Review', reason };
}

/** Both have the same bank reference. Different running balances prove two separate credits. */
function isDuplicate(credit: Transfer, postedCredit: Transfer): boolean {
  const hasBothBalances = credit.balancePaise !== null && postedCredit.balancePaise !== null;
  if (hasBothBalances && credit.balancePaise !== postedCredit.balancePaise) return false;
  return (
    credit.amountPaise === postedCredit.amountPaise &&
    isWithinPostingDelay(credit.date, postedCredit.date)
  );
}

function matchUsedReference(credit: Transfer, evidence: Evidence): Match {
  const manualPayments = evidence.referenceHolders.filter(({ creditId }) => creditId === null);
  const payment = manualPayments.find(({ amountPaise }) => amountPaise === credit.amountPaise);
  if (payment !== undefined) return { outcome: 'Known', paymentId: payment.id };

  const isPosted =
    manualPayments.length > 0 ||
    evidence.postedCredits.some((postedCredit) => isDuplicate(credit, postedCredit));
  return requestReview(isPosted ? 'Duplicate' : 'ReferenceUsed');
}

/** The matching rule for statement rows, gateway callbacks and a UTR that a payer adds later. */
export function decideMatch(credit: UnmatchedCredit, evidence: Evidence): Match {
  const { claimants, referenceHolders, postedCredits } = evidence;
  if (referenceHolders.length > 0 || postedCredits.length > 0) {
    return matchUsedReference(credit, evidence);
  }
  if (credit.wasReversed) return requestReview('Reversed');
  if (claimants.length === 0) return requestReview('NoMatch');

  const [payment, ...otherPayments] = claimants.filter(({ state }) => state !== 'Reversed');
  if (payment === undefined) return requestReview('Reversed');
  if (otherPayments.length > 0) return requestReview('SeveralClaims');
  if (payment.state === 'Confirmed') return requestReview('AlreadyPaid');
  if (payment.amountPaise !== credit.amountPaise) return requestReview('AmountDiffers');
  if (credit.importedBy !== null && credit.importedBy === payment.userId) {
    return requestReview('OwnPayment');
  }
  return { outcome: 'Matched', paymentId: payment.id };
}
