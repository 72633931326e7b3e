import { sql } from 'kysely';

import { buildContainsPattern } from '../../database/search-pattern.ts';
import type { Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Payment } from '../payments/get-payment.ts';
import { buildBankReferenceCondition, lockBankCredits, selectCredits } from './get-credit.ts';
import { applyMatch, linkCredit } from './matching/apply-match.ts';
import { decideMatch } from './matching/decide-match.ts';
import { loadCreditEvidence } from './matching/load-evidence.ts';

function selectUnmatchedCredits(transaction: Transaction, { amountPaise }: Payment) {
  return selectCredits(transaction)
    .where('state', 'in', ['Review', 'Ignored'])
    .where('amountPaise', '=', amountPaise)
    .orderBy('date');
}

/** Confirms `payment` if the UTR that its payer has just added matches a stored credit. */
export async function matchClaimedCredit(
  transaction: Transaction,
  payment: Payment,
  claimedBankReference: string,
): Promise<void> {
  await lockBankCredits(transaction);
  const credits = await selectUnmatchedCredits(transaction, payment)
    .where(buildBankReferenceCondition(claimedBankReference))
    .execute();
  for (const credit of credits) await applyMatch(transaction, credit.id, payment.id);
}

/**
 * Precedes a manual confirmation. The unique index on payments is not enough: a credit with several
 * possible references confirms its payment without recording any of them.
 */
export async function reserveBankReference(
  transaction: Transaction,
  bankReference: string | null,
): Promise<void> {
  await lockBankCredits(transaction);
  if (bankReference === null) return;
  const credits = await selectCredits(transaction)
    .where(buildBankReferenceCondition(bankReference))
    .execute();
  if (credits.some(({ state }) => state === 'Matched')) {
    throw new ApiError(
      'BANK_REFERENCE_USED',
      'bankReference is in a credit that is already posted',
    );
  }
}

/**
 * Links a payment that an operator has just confirmed to its credit, if that is stored. The caller
 * has called `reserveBankReference` before the confirmation.
 */
export async function linkReceivedCredit(transaction: Transaction, payment: Payment) {
  const { bankReference, chequeNumber } = payment;
  const condition =
    chequeNumber === null
      ? buildBankReferenceCondition(bankReference)
      : sql<boolean>`coalesce(cheque_number, narration) like ${buildContainsPattern(chequeNumber)}`;
  const credits = await selectUnmatchedCredits(transaction, payment).where(condition).execute();
  for (const credit of credits) {
    const match = decideMatch(credit, await loadCreditEvidence(transaction, credit));
    if (match.outcome === 'Known') await linkCredit(transaction, credit.id, match.paymentId);
  }
}

/** Returns the credit of a payment that is being reversed to the review list. */
export async function releaseCredit(transaction: Transaction, paymentId: string): Promise<void> {
  await lockBankCredits(transaction);
  await transaction.database
    .updateTable('bankCredits')
    .set({ state: 'Review', paymentId: null, wasReversed: true })
    .where('paymentId', '=', paymentId)
    .execute();
}
