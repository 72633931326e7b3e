import type { Context } from '../../context.ts';
import type { App } from '../../http/app.ts';
import { IdResponse, ReasonInput } from '../../http/schemas.ts';
import { UserParameters, UserSearchQuery } from '../users/schemas.ts';
import { getKycReview, getOwnKyc, listKycQueue } from './queries.ts';
import { approveKyc, rejectKyc } from './review-kyc.ts';
import { KycInput, KycQueuePage, KycReview, OwnKyc, SubmissionParameters } from './schemas.ts';
import { submitKyc } from './submit-kyc.ts';

export function registerKycRoutes(app: App, context: Context): void {
  app.get(
    '/me/kyc',
    { config: { access: 'signedIn' }, schema: { response: { 200: OwnKyc } } },
    ({ caller }) => getOwnKyc(context, caller),
  );

  app.post(
    '/me/kyc',
    { config: { access: 'signedIn' }, schema: { body: KycInput, response: { 200: IdResponse } } },
    ({ caller, body }) => submitKyc(context, caller, body),
  );

  app.get(
    '/operator/kyc',
    {
      config: { access: 'operator' },
      schema: { querystring: UserSearchQuery, response: { 200: KycQueuePage } },
    },
    ({ query }) => listKycQueue(context, query),
  );

  app.get(
    '/operator/subscribers/:userId/kyc',
    {
      config: { access: 'operator' },
      schema: { params: UserParameters, response: { 200: KycReview } },
    },
    ({ params }) => getKycReview(context, params.userId),
  );

  app.post(
    '/operator/kyc/:submissionId/approve',
    {
      config: { access: 'operator' },
      schema: { params: SubmissionParameters, response: { 200: IdResponse } },
    },
    ({ caller, params }) => approveKyc(context, caller, params.submissionId),
  );

  app.post(
    '/operator/kyc/:submissionId/reject',
    {
      config: { access: 'operator' },
      schema: {
        params: SubmissionParameters,
        body: ReasonInput,
        response: { 200: IdResponse },
      },
    },
    ({ caller, params, body }) => rejectKyc(context, caller, params.submissionId, body.reason),
  );
}
