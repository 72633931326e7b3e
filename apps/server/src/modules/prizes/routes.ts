import type { Context } from '../../context.ts';
import { readSnapshot } from '../../database/transaction.ts';
import type { App } from '../../http/app.ts';
import { FileResponse, prepareDownload } from '../../http/file-response.ts';
import { IdempotencyHeaders, runIdempotentCommand } from '../../http/idempotency.ts';
import { IdResponse, MembershipParameters } from '../../http/schemas.ts';
import { getPrize } from './get-prize.ts';
import { Prize, SuretyInput } from './schemas.ts';
import { submitSurety } from './submit-surety.ts';
import { renderPrizeVoucher } from './voucher.ts';

export function registerPrizeRoutes(app: App, context: Context): void {
  app.get(
    '/memberships/:membershipId/prize',
    {
      config: { access: 'owner' },
      schema: { params: MembershipParameters, response: { 200: Prize } },
    },
    ({ caller, params }) =>
      readSnapshot(context, (snapshot) => getPrize(snapshot, caller, params.membershipId)),
  );

  app.get(
    '/memberships/:membershipId/prize/voucher',
    {
      config: { access: 'owner' },
      schema: { params: MembershipParameters, response: { 200: FileResponse } },
    },
    async ({ caller, params }, reply) =>
      prepareDownload(reply, await renderPrizeVoucher(context, caller, params.membershipId)),
  );

  app.post(
    '/memberships/:membershipId/sureties',
    {
      config: { access: 'owner' },
      schema: {
        params: MembershipParameters,
        headers: IdempotencyHeaders,
        body: SuretyInput,
        response: { 200: IdResponse },
      },
    },
    (request) =>
      runIdempotentCommand(context, request, (transaction) =>
        submitSurety(transaction, request.caller, request.params.membershipId, request.body),
      ),
  );
}
