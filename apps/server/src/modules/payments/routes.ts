import type { Context } from '../../context.ts';
import { readSnapshot } from '../../database/transaction.ts';
import type { App } from '../../http/app.ts';
import { FileResponse, prepareDownload } from '../../http/file-response.ts';
import { IdempotencyHeaders, runIdempotentCommand } from '../../http/idempotency.ts';
import { GroupParameters, IdResponse, MembershipParameters } from '../../http/schemas.ts';
import { cancelPayment } from './fail-payment.ts';
import {
  AttemptInput,
  BankReferenceInput,
  PaymentInput,
  PaymentListQuery,
  PaymentParameters,
} from './input-schemas.ts';
import { getInstalmentQuote } from './instalment-quote.ts';
import { joinGroup } from './join-group.ts';
import { getJoinQuote } from './join-quote.ts';
import { listPayments } from './list-payments.ts';
import { getVisiblePaymentDetail } from './payment-detail.ts';
import { InstalmentQuote, JoinQuote } from './quote-schemas.ts';
import { renderReceipt } from './receipt.ts';
import { claimBankReference, reportPaymentAttempt } from './report-payment.ts';
import { PaymentPage, PaymentResponse } from './schemas.ts';
import { startPayment } from './start-payment.ts';

/** A guessed UTR would confirm her payment with another person's unmatched bank credit. */
const BANK_REFERENCE_RATE_LIMIT = { max: 30, timeWindow: '1 hour' };

export function registerPaymentRoutes(app: App, context: Context): void {
  app.get(
    '/groups/:groupId/join-quote',
    {
      config: { access: 'signedIn' },
      schema: { params: GroupParameters, response: { 200: JoinQuote } },
    },
    ({ caller, params }) =>
      readSnapshot(context, (snapshot) => getJoinQuote(snapshot, caller, params.groupId)),
  );

  app.post(
    '/groups/:groupId/join',
    {
      config: { access: 'signedIn' },
      schema: {
        params: GroupParameters,
        headers: IdempotencyHeaders,
        body: PaymentInput,
        response: { 200: IdResponse },
      },
    },
    (request) =>
      runIdempotentCommand(context, request, (transaction) =>
        joinGroup(transaction, request.caller, request.params.groupId, request.body),
      ),
  );

  app.get(
    '/memberships/:membershipId/payment-quote',
    {
      config: { access: 'owner' },
      schema: { params: MembershipParameters, response: { 200: InstalmentQuote } },
    },
    ({ caller, params }) =>
      readSnapshot(context, (snapshot) =>
        getInstalmentQuote(snapshot, caller, params.membershipId),
      ),
  );

  app.post(
    '/memberships/:membershipId/payments',
    {
      config: { access: 'owner' },
      schema: {
        params: MembershipParameters,
        headers: IdempotencyHeaders,
        body: PaymentInput,
        response: { 200: IdResponse },
      },
    },
    (request) =>
      runIdempotentCommand(context, request, (transaction) =>
        startPayment(transaction, request.caller, request.params.membershipId, request.body),
      ),
  );

  app.get(
    '/payments',
    {
      config: { access: 'signedIn' },
      schema: { querystring: PaymentListQuery, response: { 200: PaymentPage } },
    },
    ({ caller, query }) => listPayments(context, { ...query, userId: caller.userId }),
  );

  app.get(
    '/payments/:paymentId',
    {
      config: { access: 'owner' },
      schema: { params: PaymentParameters, response: { 200: PaymentResponse } },
    },
    ({ caller, params }) => getVisiblePaymentDetail(context, caller, params.paymentId),
  );

  app.get(
    '/payments/:paymentId/receipt',
    {
      config: { access: 'owner' },
      schema: { params: PaymentParameters, response: { 200: FileResponse } },
    },
    async ({ caller, params }, reply) => {
      const payment = await getVisiblePaymentDetail(context, caller, params.paymentId);
      return prepareDownload(reply, await renderReceipt(context, payment));
    },
  );

  app.post(
    '/payments/:paymentId/attempts',
    {
      config: { access: 'owner' },
      schema: { params: PaymentParameters, body: AttemptInput, response: { 200: IdResponse } },
    },
    ({ caller, params, body }) =>
      reportPaymentAttempt(context, caller, params.paymentId, body.method),
  );

  app.put(
    '/payments/:paymentId/bank-reference',
    {
      config: { access: 'owner', rateLimit: BANK_REFERENCE_RATE_LIMIT },
      schema: {
        params: PaymentParameters,
        body: BankReferenceInput,
        response: { 200: IdResponse },
      },
    },
    ({ caller, params, body }) =>
      claimBankReference(context, caller, params.paymentId, body.bankReference),
  );

  app.post(
    '/payments/:paymentId/cancel',
    {
      config: { access: 'owner' },
      schema: { params: PaymentParameters, response: { 200: IdResponse } },
    },
    ({ caller, params }) => cancelPayment(context, caller, params.paymentId),
  );
}
