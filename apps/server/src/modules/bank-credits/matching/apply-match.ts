import type { Context } from '../../../context.ts';
import { runInTransaction, type Transaction } from '../../../database/transaction.ts';
import type { Group } from '../../groups/get-group.ts';
import { confirmPayment } from '../../payments/confirm-payment.ts';
import { lockPayment, type Payment } from '../../payments/get-payment.ts';
import { lockCredit, type BankCredit } from '../get-credit.ts';
import { decideMatch, type Evidence } from './decide-match.ts';
import { loadCreditEvidence, loadEvidence } from './load-evidence.ts';

interface CreditConfirmation {
  group: Group;
  payment: Payment;
  credit: BankCredit;
  evidence: Evidence;
  confirmedBy: string | null;
}

/** Null if another payment has the reference, or if nothing tells which of several numbers it is. */
function selectBankReference({ payment, credit, evidence }: CreditConfirmation): string | null {
  if (evidence.referenceHolders.length > 0) return null;
  const isUnambiguous = credit.bankReferences.length === 1;
  const bankReference = credit.bankReferences.find(
    (reference) => isUnambiguous || reference === payment.claimedBankReference,
  );
  return bankReference ?? null;
}

export async function linkCredit(transaction: Transaction, creditId: string, paymentId: string) {
  await transaction.database
    .updateTable('bankCredits')
    .set({ state: 'Matched', paymentId })
    .where('id', '=', creditId)
    .execute();
}

/** The caller has locked the payment, and then the credit. */
export async function confirmWithCredit(transaction: Transaction, input: CreditConfirmation) {
  const { group, payment, credit, confirmedBy } = input;
  await linkCredit(transaction, credit.id, payment.id);
  return confirmPayment(transaction, group, payment, {
    amountPaise: credit.amountPaise,
    bankReference: selectBankReference(input),
    confirmedBy,
  });
}

/** Decides again under the locks, and does nothing unless the credit still matches `paymentId`. */
export function applyMatch(context: Context, creditId: string, paymentId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { group, payment } = await lockPayment(transaction, paymentId);
    const credit = await lockCredit(transaction, creditId);
    if (credit.state !== 'Review') return;
    const evidence = await loadCreditEvidence(transaction, credit);
    const match = decideMatch(credit, evidence);
    if (match.outcome === 'Review' || match.paymentId !== paymentId) return;

    if (match.outcome === 'Known') {
      await linkCredit(transaction, creditId, paymentId);
    } else {
      await confirmWithCredit(transaction, { group, payment, credit, evidence, confirmedBy: null });
    }
  });
}

/** Matches stored credits. Each payment has its own transaction, so no lock is held for long. */
export async function matchCredits(context: Context, credits: BankCredit[]): Promise<void> {
  const unmatchedCredits = credits.filter(({ state }) => state === 'Review');
  const getEvidence = await loadEvidence(context, unmatchedCredits);
  for (const credit of unmatchedCredits) {
    const match = decideMatch(credit, getEvidence(credit));
    if (match.outcome !== 'Review') await applyMatch(context, credit.id, match.paymentId);
  }
}
