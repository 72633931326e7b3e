import type { Context } from '../../context.ts';
import type { App } from '../../http/app.ts';
import { IdResponse, ReasonInput } from '../../http/schemas.ts';
import { UserParameters } from '../users/schemas.ts';
import { completeRequest } from './complete-request.ts';
import { startLostSimRequest } from './number-changes.ts';
import { getOperatorRequestDetail } from './queries.ts';
import { listRequestQueue } from './request-queue.ts';
import { rejectRequest, startRequestReview } from './review-request.ts';
import {
  LostSimInput,
  OperatorRequestDetail,
  RequestPage,
  RequestParameters,
  RequestQueueQuery,
} from './schemas.ts';

export function registerOperatorRequestRoutes(app: App, context: Context): void {
  app.get(
    '/operator/service-requests',
    {
      config: { access: 'operator' },
      schema: { querystring: RequestQueueQuery, response: { 200: RequestPage } },
    },
    ({ query }) => listRequestQueue(context, query),
  );

  app.get(
    '/operator/service-requests/:requestId',
    {
      config: { access: 'operator' },
      schema: { params: RequestParameters, response: { 200: OperatorRequestDetail } },
    },
    ({ caller, params }) => getOperatorRequestDetail(context, caller, params.requestId),
  );

  app.post(
    '/operator/service-requests/:requestId/review',
    {
      config: { access: 'operator' },
      schema: { params: RequestParameters, response: { 200: IdResponse } },
    },
    ({ caller, params }) => startRequestReview(context, caller, params.requestId),
  );

  app.post(
    '/operator/service-requests/:requestId/complete',
    {
      config: { access: 'operator' },
      schema: { params: RequestParameters, response: { 200: IdResponse } },
    },
    ({ caller, params }) => completeRequest(context, caller, params.requestId),
  );

  app.post(
    '/operator/service-requests/:requestId/reject',
    {
      config: { access: 'operator' },
      schema: { params: RequestParameters, body: ReasonInput, response: { 200: IdResponse } },
    },
    ({ caller, params, body }) => rejectRequest(context, caller, params.requestId, body.reason),
  );

  app.post(
    '/operator/subscribers/:userId/number-changes',
    {
      config: { access: 'operator' },
      schema: { params: UserParameters, body: LostSimInput, response: { 200: IdResponse } },
    },
    ({ caller, params, body }) => startLostSimRequest(context, caller, params.userId, body),
  );
}
