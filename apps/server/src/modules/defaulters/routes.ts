import type { Context } from '../../context.ts';
import { readSnapshot } from '../../database/transaction.ts';
import type { App } from '../../http/app.ts';
import { IdempotencyHeaders, runIdempotentCommand } from '../../http/idempotency.ts';
import { IdResponse, MembershipParameters } from '../../http/schemas.ts';
import { BranchFilter } from '../search/schemas.ts';
import { getArrearsTotals, listDefaulters } from './defaulter-queue.ts';
import { getDefaulter } from './get-defaulter.ts';
import { removeSubscriber } from './remove-subscriber.ts';
import {
  ArrearsTotals,
  Defaulter,
  DefaulterPage,
  DefaulterQuery,
  RemovalInput,
} from './schemas.ts';
import { sendRemovalNotice } from './send-removal-notice.ts';

export function registerDefaulterRoutes(app: App, context: Context): void {
  app.get(
    '/operator/defaulters',
    {
      config: { access: 'operator' },
      schema: { querystring: DefaulterQuery, response: { 200: DefaulterPage } },
    },
    ({ query }) => listDefaulters(context, query),
  );

  app.get(
    '/operator/arrears-totals',
    {
      config: { access: 'operator' },
      schema: { querystring: BranchFilter, response: { 200: ArrearsTotals } },
    },
    ({ query }) => getArrearsTotals(context, query),
  );

  app.get(
    '/operator/defaulters/:membershipId',
    {
      config: { access: 'operator' },
      schema: { params: MembershipParameters, response: { 200: Defaulter } },
    },
    ({ params }) =>
      readSnapshot(context, (snapshot) => getDefaulter(snapshot, params.membershipId)),
  );

  app.post(
    '/operator/defaulters/:membershipId/notice',
    {
      config: { access: 'operator' },
      schema: { params: MembershipParameters, response: { 200: IdResponse } },
    },
    ({ caller, params }) => sendRemovalNotice(context, caller, params.membershipId),
  );

  app.post(
    '/operator/defaulters/:membershipId/removal',
    {
      config: { access: 'operator' },
      schema: {
        params: MembershipParameters,
        headers: IdempotencyHeaders,
        body: RemovalInput,
        response: { 200: IdResponse },
      },
    },
    (request) =>
      runIdempotentCommand(context, request, (transaction) =>
        removeSubscriber(transaction, request.caller, request.params.membershipId, request.body),
      ),
  );
}
