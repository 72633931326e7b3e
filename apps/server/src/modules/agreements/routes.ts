import type { Context } from '../../context.ts';
import type { App } from '../../http/app.ts';
import { EmptyResponse, MembershipParameters } from '../../http/schemas.ts';
import { getAgreement } from './queries.ts';
import { Agreement, AgreementQuery, SignatureInput } from './schemas.ts';
import { signAgreement } from './sign-agreement.ts';

export function registerAgreementRoutes(app: App, context: Context): void {
  app.get(
    '/chits/:membershipId/agreement',
    {
      config: { access: 'owner' },
      schema: {
        params: MembershipParameters,
        querystring: AgreementQuery,
        response: { 200: Agreement },
      },
    },
    ({ caller, params, query }) =>
      getAgreement(context, caller.userId, params.membershipId, query.language),
  );

  app.post(
    '/chits/:membershipId/agreement',
    {
      config: { access: 'owner' },
      schema: {
        params: MembershipParameters,
        body: SignatureInput,
        response: { 200: EmptyResponse },
      },
    },
    ({ caller, params, body }) => signAgreement(context, caller, params.membershipId, body),
  );
}
