import type { Context } from '../../context.ts';
import { readSnapshot } from '../../database/transaction.ts';
import type { App } from '../../http/app.ts';
import { FileResponse, prepareDownload } from '../../http/file-response.ts';
import { IdempotencyHeaders, runIdempotentCommand } from '../../http/idempotency.ts';
import { IdResponse } from '../../http/schemas.ts';
import { getRefundSource } from './get-refund-source.ts';
import { payRefund } from './pay-refund.ts';
import { listRefundQueue } from './refund-queue.ts';
import {
  RefundInput,
  RefundPage,
  RefundParameters,
  RefundQueueQuery,
  RefundSource,
  RefundSourceParameters,
} from './schemas.ts';
import { renderRefundVoucher } from './voucher.ts';

export function registerRefundRoutes(app: App, context: Context): void {
  app.get(
    '/refund-sources/:sourceId',
    {
      config: { access: 'owner' },
      schema: { params: RefundSourceParameters, response: { 200: RefundSource } },
    },
    ({ caller, params }) =>
      readSnapshot(context, (snapshot) => getRefundSource(snapshot, caller, params.sourceId)),
  );

  app.get(
    '/refunds/:refundId/voucher',
    {
      config: { access: 'owner' },
      schema: { params: RefundParameters, response: { 200: FileResponse } },
    },
    async ({ caller, params }, reply) =>
      prepareDownload(reply, await renderRefundVoucher(context, caller, params.refundId)),
  );

  app.get(
    '/operator/refunds',
    {
      config: { access: 'operator' },
      schema: { querystring: RefundQueueQuery, response: { 200: RefundPage } },
    },
    ({ query }) => listRefundQueue(context, query),
  );

  app.post(
    '/operator/refund-sources/:sourceId/refunds',
    {
      config: { access: 'operator' },
      schema: {
        params: RefundSourceParameters,
        headers: IdempotencyHeaders,
        body: RefundInput,
        response: { 200: IdResponse },
      },
    },
    (request) =>
      runIdempotentCommand(context, request, (transaction) =>
        payRefund(transaction, request.caller, request.params.sourceId, request.body),
      ),
  );
}
