import type { Context } from '../../context.ts';
import type { App } from '../../http/app.ts';
import { IdempotencyHeaders, runIdempotentCommand } from '../../http/idempotency.ts';
import { IdResponse, MembershipParameters, ReasonInput } from '../../http/schemas.ts';
import { payPrize } from './pay-prize.ts';
import { listPrizeQueue } from './prize-queue.ts';
import { releasePledgeWithoutRequest } from './release-pledge.ts';
import { acceptSurety, rejectSurety } from './review-surety.ts';
import { PayoutInput, PrizePage, PrizeQueueQuery, SuretyParameters } from './schemas.ts';

export function registerOperatorPrizeRoutes(app: App, context: Context): void {
  app.get(
    '/operator/prizes',
    {
      config: { access: 'operator' },
      schema: { querystring: PrizeQueueQuery, response: { 200: PrizePage } },
    },
    ({ query }) => listPrizeQueue(context, query),
  );

  app.post(
    '/operator/sureties/:suretyId/accept',
    {
      config: { access: 'operator' },
      schema: { params: SuretyParameters, response: { 200: IdResponse } },
    },
    ({ caller, params }) => acceptSurety(context, caller, params.suretyId),
  );

  app.post(
    '/operator/sureties/:suretyId/reject',
    {
      config: { access: 'operator' },
      schema: {
        params: SuretyParameters,
        body: ReasonInput,
        response: { 200: IdResponse },
      },
    },
    ({ caller, params, body }) => rejectSurety(context, caller, params.suretyId, body.reason),
  );

  app.post(
    '/operator/memberships/:membershipId/release-pledge',
    {
      config: { access: 'operator' },
      schema: { params: MembershipParameters, response: { 200: IdResponse } },
    },
    ({ caller, params }) => releasePledgeWithoutRequest(context, caller, params.membershipId),
  );

  app.post(
    '/operator/prizes/:membershipId/payout',
    {
      config: { access: 'operator' },
      schema: {
        params: MembershipParameters,
        headers: IdempotencyHeaders,
        body: PayoutInput,
        response: { 200: IdResponse },
      },
    },
    (request) =>
      runIdempotentCommand(context, request, (transaction) =>
        payPrize(transaction, request.caller, request.params.membershipId, request.body),
      ),
  );
}
