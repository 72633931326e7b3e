import { getTranslator } from '@chit/locales';

import type { Context } from '../../context.ts';
import { renderPdf } from '../../documents/render-pdf.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { DownloadFile } from '../../http/file-response.ts';
import type { Caller } from '../../security/caller.ts';
import { getDocumentIssuer } from '../company/get-document-issuer.ts';
import { getGroup } from '../groups/get-group.ts';
import { getUser } from '../users/queries.ts';
import { findResult, listEvents } from './event-log.ts';
import { getVisibleAuction } from './get-auction.ts';
import { buildMinutesBlocks, type TicketHolder } from './minutes-blocks.ts';

/** A ticket was present if its holder had the room open, or bid in person. */
function listPresentTickets({ database }: Context, auctionId: string): Promise<TicketHolder[]> {
  const attendees = database
    .selectFrom('auctionAttendance')
    .select(['ticketNumber', 'userId'])
    .where('auctionId', '=', auctionId);
  const liveBidders = database
    .selectFrom('bids')
    .select(['ticketNumber', 'userId'])
    .where('auctionId', '=', auctionId)
    .where('idempotencyKey', 'is not', null);
  return database
    .selectFrom(attendees.union(liveBidders).as('present'))
    .innerJoin('users', 'users.id', 'present.userId')
    .select(['ticketNumber', 'users.name'])
    .orderBy('ticketNumber')
    .execute();
}

function getWinner({ database }: Context, auctionId: string): Promise<TicketHolder> {
  return database
    .selectFrom('settlements')
    .innerJoin('memberships', 'memberships.id', 'settlements.winnerMembershipId')
    .leftJoin('users', 'users.id', 'memberships.userId')
    .select(['ticketNumber', 'users.name'])
    .where('auctionId', '=', auctionId)
    .executeTakeFirstOrThrow();
}

/** Renders the minutes that s.17 requires. Only an operator's copy names the tickets' holders. */
export async function renderMinutes(
  context: Context,
  caller: Caller,
  auctionId: string,
): Promise<DownloadFile> {
  const auction = await getVisibleAuction(context, caller, auctionId);
  const result = await findResult(context, auction);
  if (result === null) {
    throw new ApiError('MINUTES_NOT_READY', `auction ${auctionId} is ${auction.state}, not Closed`);
  }
  const [{ language }, group, events, presentTickets, winner] = await Promise.all([
    getUser(context, caller.userId),
    getGroup(context, auction.groupId),
    listEvents(context, auctionId, { limit: null }),
    listPresentTickets(context, auctionId),
    getWinner(context, auctionId),
  ]);

  const isOperatorCopy = caller.role === 'operator';
  const redactHolder = (holder: TicketHolder) =>
    isOperatorCopy ? holder : { ...holder, name: null };
  const t = getTranslator(language);
  const { groupCode, monthNumber } = auction;
  const bytes = await renderPdf({
    language,
    issuer: await getDocumentIssuer(context, t, group.id),
    title: t('settlements.minutes.title'),
    subtitle: t('settlements.minutes.subtitle', { groupCode, monthNumber }),
    footer: t(isOperatorCopy ? 'settlements.minutes.officeCopy' : 'settlements.minutes.memberCopy'),
    blocks: buildMinutesBlocks(t, {
      auction,
      group,
      events,
      result,
      presentTickets: presentTickets.map(redactHolder),
      winner: redactHolder(winner),
    }),
  });
  const fileName = `minutes-${groupCode}-month-${monthNumber}.pdf`;
  return { fileName, contentType: 'application/pdf', bytes };
}
