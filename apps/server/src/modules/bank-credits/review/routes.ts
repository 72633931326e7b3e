import type { Context } from '../../../context.ts';
import type { App } from '../../../http/app.ts';
import { IdempotencyHeaders, runIdempotentCommand } from '../../../http/idempotency.ts';
import { IdResponse } from '../../../http/schemas.ts';
import { assignCredit } from './assign-credit.ts';
import { setCreditIgnored } from './ignore-credit.ts';
import { getCreditDetail, listCredits } from './queries.ts';
import {
  AssignmentInput,
  CreditListQuery,
  CreditPage,
  CreditParameters,
  CreditResponse,
} from './schemas.ts';

export function registerCreditReviewRoutes(app: App, context: Context): void {
  app.get(
    '/operator/bank-credits',
    {
      config: { access: 'operator' },
      schema: { querystring: CreditListQuery, response: { 200: CreditPage } },
    },
    ({ query }) => listCredits(context, query),
  );

  app.get(
    '/operator/bank-credits/:creditId',
    {
      config: { access: 'operator' },
      schema: { params: CreditParameters, response: { 200: CreditResponse } },
    },
    ({ params }) => getCreditDetail(context, params.creditId),
  );

  app.post(
    '/operator/bank-credits/:creditId/assign',
    {
      config: { access: 'operator' },
      schema: {
        params: CreditParameters,
        headers: IdempotencyHeaders,
        body: AssignmentInput,
        response: { 200: IdResponse },
      },
    },
    (request) =>
      runIdempotentCommand(context, request, (transaction) =>
        assignCredit(transaction, request.caller, request.params.creditId, request.body),
      ),
  );

  app.post(
    '/operator/bank-credits/:creditId/ignore',
    {
      config: { access: 'operator' },
      schema: { params: CreditParameters, response: { 200: IdResponse } },
    },
    ({ caller, params }) => setCreditIgnored(context, caller, params.creditId, { isIgnored: true }),
  );

  app.post(
    '/operator/bank-credits/:creditId/restore',
    {
      config: { access: 'operator' },
      schema: { params: CreditParameters, response: { 200: IdResponse } },
    },
    ({ caller, params }) =>
      setCreditIgnored(context, caller, params.creditId, { isIgnored: false }),
  );
}
