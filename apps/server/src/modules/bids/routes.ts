import type { FastifyRequest } from 'fastify';

import type { Context } from '../../context.ts';
import type { App } from '../../http/app.ts';
import { IdempotencyHeaders, runIdempotentCommand } from '../../http/idempotency.ts';
import { EmptyResponse } from '../../http/schemas.ts';
import { AuctionParameters } from '../auctions/schemas.ts';
import { enterAuthorizedAdvanceBid, setAdvanceBid, withdrawAdvanceBid } from './advance-bids.ts';
import { placeBid } from './place-bid.ts';
import { AdvanceBidInput, AuthorizedAdvanceBidInput, BidInput, BidResponse } from './schemas.ts';

/** By session, so that the token of an ended one cannot use up its user's requests. */
const BID_RATE_LIMIT = { keyGenerator: ({ caller }: FastifyRequest) => caller.sessionId };

export function registerBidRoutes(app: App, context: Context): void {
  app.post(
    '/auctions/:auctionId/bids',
    {
      config: { access: 'owner', checksOwnSession: true, rateLimit: BID_RATE_LIMIT },
      schema: {
        params: AuctionParameters,
        headers: IdempotencyHeaders,
        body: BidInput,
        response: { 200: BidResponse },
      },
    },
    ({ caller, params, headers, body }) =>
      placeBid(context, caller, params.auctionId, {
        ...body,
        sessionId: caller.sessionId,
        idempotencyKey: headers['idempotency-key'],
      }),
  );

  app.put(
    '/auctions/:auctionId/advance-bid',
    {
      config: { access: 'owner' },
      schema: {
        params: AuctionParameters,
        headers: IdempotencyHeaders,
        body: AdvanceBidInput,
        response: { 200: EmptyResponse },
      },
    },
    (request) =>
      runIdempotentCommand(context, request, (transaction) =>
        setAdvanceBid(transaction, request.caller, request.params.auctionId, request.body),
      ),
  );

  app.delete(
    '/auctions/:auctionId/advance-bid',
    {
      config: { access: 'owner' },
      schema: { params: AuctionParameters, response: { 200: EmptyResponse } },
    },
    ({ caller, params }) => withdrawAdvanceBid(context, caller, params.auctionId),
  );

  app.post(
    '/operator/auctions/:auctionId/advance-bids',
    {
      config: { access: 'operator' },
      schema: {
        params: AuctionParameters,
        headers: IdempotencyHeaders,
        body: AuthorizedAdvanceBidInput,
        response: { 200: EmptyResponse },
      },
    },
    (request) =>
      runIdempotentCommand(context, request, (transaction) =>
        enterAuthorizedAdvanceBid(
          transaction,
          request.caller,
          request.params.auctionId,
          request.body,
        ),
      ),
  );
}
