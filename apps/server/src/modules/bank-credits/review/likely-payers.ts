import { isUnconfirmed } from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../../context.ts';
import { selectPaymentSummaries } from '../../payments/list-payments.ts';
import { findPaymentReferences } from '../../payments/payment-reference.ts';
import { buildTicketHolderCondition, selectPayableTickets } from '../../payments/search-tickets.ts';
import type { BankCredit } from '../get-credit.ts';
import type { Evidence } from '../matching/decide-match.ts';
import { loadSuggestedUsers } from './payer-signals.ts';
import type { LikelyPayer } from './schemas.ts';

const MAXIMUM_LIKELY_PAYER_COUNT = 3;
/** The fewest characters of a note that a bank keeps. Index payments_reference_prefix has it too. */
const REFERENCE_PREFIX_LENGTH = 5;
/** Each signal outweighs all weaker ones together. */
const SIGNAL_WEIGHTS = { Reference: 8, UpiAddress: 4, Name: 2, Amount: 1 };

type Candidate = Omit<LikelyPayer, 'signals'> & { referencePrefix?: string };

/** Everything in one credit that points to a payer. */
interface PayerSearch {
  amountPaise: number;
  claimantIds: string[];
  referencePrefixes: string[];
  userIds: string[];
  byUpiAddress: string[];
  byName: string[];
}

function isReferenced(search: PayerSearch, { paymentId, referencePrefix }: Candidate): boolean {
  return (
    search.claimantIds.some((id) => id === paymentId) ||
    search.referencePrefixes.some((prefix) => prefix === referencePrefix)
  );
}

function listSignals(search: PayerSearch, candidate: Candidate): LikelyPayer['signals'] {
  const signals: LikelyPayer['signals'] = [];
  if (isReferenced(search, candidate)) signals.push('Reference');
  if (search.byUpiAddress.some((id) => id === candidate.userId)) signals.push('UpiAddress');
  if (search.byName.some((id) => id === candidate.userId)) signals.push('Name');
  if (search.amountPaise === candidate.expectedPaise) signals.push('Amount');
  return signals;
}

function calculateScore({ signals }: LikelyPayer): number {
  return signals.reduce((score, signal) => score + SIGNAL_WEIGHTS[signal], 0);
}

/** Keeps the best candidate of each ticket. The sort is stable, so the earlier one wins a tie. */
function rankCandidates(search: PayerSearch, candidates: Candidate[]): LikelyPayer[] {
  const payers = candidates
    .map((candidate) => ({ ...candidate, signals: listSignals(search, candidate) }))
    .toSorted((first, second) => calculateScore(second) - calculateScore(first));
  return [...Map.groupBy(payers, ({ membershipId }) => membershipId).values()]
    .flatMap((ticketPayers) => ticketPayers.slice(0, 1))
    .slice(0, MAXIMUM_LIKELY_PAYER_COUNT);
}

async function listCandidatePayments(context: Context, searches: PayerSearch[]) {
  const payments = await selectPaymentSummaries(context)
    .where('payments.confirmedAt', 'is', null)
    .where(
      sql<boolean>`(
        payments.id = any(${searches.flatMap(({ claimantIds }) => claimantIds)})
        or payments.user_id = any(${searches.flatMap(({ userIds }) => userIds)})
        or left(payments.reference, ${sql.lit(REFERENCE_PREFIX_LENGTH)})
          = any(${searches.flatMap(({ referencePrefixes }) => referencePrefixes)})
      )`,
    )
    .orderBy('payments.createdAt')
    .orderBy('memberships.ticketNumber')
    .execute();
  return payments.map((payment) => ({
    ...payment,
    paymentId: payment.id,
    expectedPaise: payment.amountPaise,
    referencePrefix: payment.reference.slice(0, REFERENCE_PREFIX_LENGTH),
  }));
}

async function listCandidateTickets(context: Context, searches: PayerSearch[]) {
  const tickets = await selectPayableTickets(context)
    .where(buildTicketHolderCondition(searches.flatMap(({ userIds }) => userIds)))
    .execute();
  return tickets.map((ticket) => ({
    ...ticket,
    paymentId: ticket.holdPaymentId,
    expectedPaise: ticket.outstandingPaise,
  }));
}

/** Returns each credit's likely payers by its id, best first, in a fixed number of queries. */
export async function findLikelyPayers(
  context: Context,
  credits: BankCredit[],
  getEvidence: (credit: BankCredit) => Evidence,
): Promise<Map<string, LikelyPayer[]>> {
  const getSuggestedUserIds = await loadSuggestedUsers(context, credits);
  const searches = credits.map((credit) => {
    const { claimants } = getEvidence(credit);
    const { byUpiAddress, byName, byAmountDue } = getSuggestedUserIds(credit);
    const byClaim = claimants.flatMap(({ userId }) => userId ?? []);
    return {
      creditId: credit.id,
      amountPaise: credit.amountPaise,
      claimantIds: claimants.map(({ id }) => id),
      referencePrefixes: findPaymentReferences(credit.narration, REFERENCE_PREFIX_LENGTH),
      userIds: [...byClaim, ...byUpiAddress, ...byName, ...byAmountDue],
      byUpiAddress,
      byName,
    };
  });
  const payments = await listCandidatePayments(context, searches);
  const tickets = await listCandidateTickets(context, searches);

  return new Map(
    searches.map((search) => {
      const userIds = new Set<string | null>(search.userIds);
      const relatedPayments = payments.filter(
        (payment) =>
          isReferenced(search, payment) || (isUnconfirmed(payment) && userIds.has(payment.userId)),
      );
      const relatedTickets = tickets.filter(({ userId }) => userIds.has(userId));
      return [search.creditId, rankCandidates(search, [...relatedPayments, ...relatedTickets])];
    }),
  );
}
