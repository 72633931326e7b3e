import { parseBankReference, parseRupees, type BankCreditState } from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../../context.ts';
import type { ReviewReason } from '../../../database/schema.generated.ts';
import { buildContainsPattern } from '../../../database/search-pattern.ts';
import { createNotFoundError } from '../../../errors/api-error.ts';
import { readPage } from '../../../http/pagination.ts';
import { attachPayments } from '../attach-payments.ts';
import { buildBankReferenceCondition, selectCredits, type BankCredit } from '../get-credit.ts';
import { decideMatch, type Evidence } from '../matching/decide-match.ts';
import { loadEvidence } from '../matching/load-evidence.ts';
import { findLikelyPayers } from './likely-payers.ts';
import type { CreditListQuery } from './schemas.ts';

/** Matched credits accumulate for years, so only a search by UTR covers more than the latest. */
const MAXIMUM_SEARCHED_MATCH_COUNT = 5000;

/** The reason is derived on each read, because payments change after a credit is stored. */
function explainCredit(credit: BankCredit, evidence: Evidence) {
  const match = decideMatch(credit, evidence);
  // A credit matches here when the conflict that sent it to review has since been resolved.
  const reviewReason: ReviewReason = match.outcome === 'Review' ? match.reason : 'Assignable';
  const conflictingPayment = [...evidence.referenceHolders, ...evidence.claimants].find(
    ({ state }) => state === 'Confirmed',
  );
  return { reviewReason, paymentId: conflictingPayment?.id ?? null };
}

/** `payment` is the one that a credit has confirmed or, under review, the one it conflicts with. */
async function describeCredits(context: Context, credits: BankCredit[]) {
  const reviewCredits = credits.filter(({ state }) => state === 'Review');
  const getEvidence = await loadEvidence(context, reviewCredits);
  const payersByCreditId = await findLikelyPayers(context, reviewCredits, getEvidence);
  const descriptions = credits.map((credit) => ({
    ...credit,
    reviewReason: null,
    ...(credit.state === 'Review' && explainCredit(credit, getEvidence(credit))),
    likelyPayers: payersByCreditId.get(credit.id) ?? [],
  }));
  return attachPayments(context, descriptions);
}

function buildSearchCondition(search: string, state: BankCreditState) {
  const bankReference = parseBankReference(search);
  // A name of 16 letters also parses as a reference.
  if (bankReference !== null && /\d/.test(bankReference)) {
    return buildBankReferenceCondition(bankReference);
  }
  // "C" folds case several times faster than the default collation, but only that of ASCII letters.
  const collation = /^\p{ASCII}*$/u.test(search) ? sql`"C"` : sql`"default"`;
  const textCondition = sql<boolean>`(
    narration collate ${collation} ilike ${buildContainsPattern(search)}
    or amount_paise = ${parseRupees(search)}
  )`;
  if (state !== 'Matched') return textCondition;
  return sql<boolean>`id = any(array(
    select id from (
      select id, narration, amount_paise from bank_credits where state = 'Matched'
      order by date desc limit ${MAXIMUM_SEARCHED_MATCH_COUNT}
    ) as latest_credits where ${textCondition}
  ))`;
}

/** Credits under review come oldest first, and all others newest first. */
export async function listCredits(context: Context, request: CreditListQuery) {
  const { state = 'Review', search } = request;
  const direction = state === 'Review' ? 'asc' : 'desc';
  let query = selectCredits(context)
    .where('state', '=', state)
    .orderBy('date', direction)
    .orderBy('rowNumber', direction)
    .orderBy('id', direction);
  if (search !== undefined) query = query.where(buildSearchCondition(search, state));
  const page = await readPage(query, request);
  return { ...page, items: await describeCredits(context, page.items) };
}

export async function getCreditDetail(context: Context, creditId: string) {
  const credits = await selectCredits(context).where('id', '=', creditId).execute();
  const [description] = await describeCredits(context, credits);
  if (description === undefined) throw createNotFoundError('bank credit', creditId);
  return description;
}
