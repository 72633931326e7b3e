import { estimateDividend, summarizeComparableAuctions, type DiscountTotal } from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../errors/api-error.ts';
import { readPage, type PageRequest } from '../../http/pagination.ts';
import type { Group } from '../groups/get-group.ts';
import { listDiscountTotals } from './discount-totals.ts';
import type { OfferListQuery } from './schemas.ts';
import { selectOffers, selectOffersWithActivity } from './select-offers.ts';

function addEstimate<Offer extends Group>(offer: Offer, totals: DiscountTotal[]) {
  const history = summarizeComparableAuctions(totals, offer.chitValuePaise);
  return { ...offer, estimate: estimateDividend(offer, history) };
}

function selectGroupsWithVacancy(context: Context) {
  return context.database
    .selectFrom('storedRunningGroups')
    .where('availableTicketCount', '>', sql.lit(0));
}

export async function listOpenOffers(
  context: Context,
  { tag, minimumValuePaise, maximumValuePaise, ...pageRequest }: OfferListQuery,
) {
  let query = selectOffers(context).where('groups.status', '=', 'Open');
  if (tag !== undefined) query = query.where(sql<boolean>`${tag} = any(plans.tags)`);
  if (minimumValuePaise !== undefined) {
    query = query.where('groups.chitValuePaise', '>=', minimumValuePaise);
  }
  if (maximumValuePaise !== undefined) {
    query = query.where('groups.chitValuePaise', '<=', maximumValuePaise);
  }
  const page = await readPage(query, pageRequest);
  const totals = await listDiscountTotals(context);
  return { ...page, items: page.items.map((offer) => addEstimate(offer, totals)) };
}

export async function getOffer(context: Context, groupId: string) {
  const offer = await selectOffersWithActivity(context)
    .select(['plans.byeLawsFileId', 'plans.draftAgreementFileId', 'branches.city as branchCity'])
    .where('groups.id', '=', groupId)
    .where('groups.status', 'not in', ['Draft', 'Cancelled'])
    .executeTakeFirstOrThrow(() => createNotFoundError('group', groupId));
  return addEstimate(offer, await listDiscountTotals(context));
}

/** A group with every month settled is never listed: a vacant ticket that wins is the foreman's. */
export function listVacancies(context: Context, pageRequest: PageRequest) {
  const groupIds = selectGroupsWithVacancy(context).select('groupId');
  return readPage(
    selectOffersWithActivity(context)
      .where('groups.status', '=', sql.lit('Running'))
      .where('groups.id', 'in', groupIds),
    pageRequest,
  );
}

export function countVacantTickets(context: Context) {
  return selectGroupsWithVacancy(context)
    .select(sql<number>`coalesce(sum(available_ticket_count), 0)`.as('ticketCount'))
    .executeTakeFirstOrThrow();
}
