import type { Context } from '../../context.ts';
import type { App } from '../../http/app.ts';
import { FileResponse, prepareDownload } from '../../http/file-response.ts';
import { EmptyResponse, GroupParameters, MembershipParameters } from '../../http/schemas.ts';
import { issueGroupCertificate, issueMembershipCertificate } from './commands.ts';
import { downloadCertificate } from './queries.ts';
import {
  CertificateParameters,
  GroupCertificateInput,
  MembershipCertificateInput,
} from './schemas.ts';

export function registerCertificateRoutes(app: App, context: Context): void {
  app.get(
    '/memberships/:membershipId/certificates/:type',
    {
      config: { access: 'owner' },
      schema: { params: CertificateParameters, response: { 200: FileResponse } },
    },
    async ({ caller, params }, reply) =>
      prepareDownload(reply, await downloadCertificate(context, caller, params)),
  );

  app.post(
    '/operator/groups/:groupId/certificates',
    {
      config: { access: 'operator' },
      schema: {
        params: GroupParameters,
        body: GroupCertificateInput,
        response: { 200: EmptyResponse },
      },
    },
    ({ caller, params, body }) => issueGroupCertificate(context, caller, params.groupId, body),
  );

  app.post(
    '/operator/memberships/:membershipId/certificates',
    {
      config: { access: 'operator' },
      schema: {
        params: MembershipParameters,
        body: MembershipCertificateInput,
        response: { 200: EmptyResponse },
      },
    },
    ({ caller, params, body }) =>
      issueMembershipCertificate(context, caller, params.membershipId, body),
  );
}
