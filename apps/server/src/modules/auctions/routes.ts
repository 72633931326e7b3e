import type { Context } from '../../context.ts';
import type { App } from '../../http/app.ts';
import { FileResponse, prepareDownload } from '../../http/file-response.ts';
import { EventPage, EventQuery } from './event-schemas.ts';
import { renderMinutes } from './minutes.ts';
import { getRoom, listOwnAuctions, pollEvents } from './queries.ts';
import { AuctionListQuery, AuctionPage, AuctionParameters, AuctionRoom } from './schemas.ts';

export function registerAuctionRoutes(app: App, context: Context): void {
  app.get(
    '/auctions',
    {
      config: { access: 'signedIn' },
      schema: { querystring: AuctionListQuery, response: { 200: AuctionPage } },
    },
    ({ caller, query }) => listOwnAuctions(context, caller, query),
  );

  app.get(
    '/auctions/:auctionId',
    {
      config: { access: 'owner' },
      schema: { params: AuctionParameters, response: { 200: AuctionRoom } },
    },
    ({ caller, params }) => getRoom(context, caller, params.auctionId),
  );

  app.get(
    '/auctions/:auctionId/events',
    {
      config: { access: 'owner' },
      schema: { params: AuctionParameters, querystring: EventQuery, response: { 200: EventPage } },
    },
    ({ caller, params, query }) =>
      pollEvents(context, caller, params.auctionId, query.afterSequence),
  );

  app.get(
    '/auctions/:auctionId/minutes',
    {
      config: { access: 'owner' },
      schema: { params: AuctionParameters, response: { 200: FileResponse } },
    },
    async ({ caller, params }, reply) =>
      prepareDownload(reply, await renderMinutes(context, caller, params.auctionId)),
  );
}
