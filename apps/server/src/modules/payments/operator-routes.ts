import type { Context } from '../../context.ts';
import { readSnapshot } from '../../database/transaction.ts';
import type { App } from '../../http/app.ts';
import { IdempotencyHeaders, runIdempotentCommand } from '../../http/idempotency.ts';
import { IdResponse, MembershipParameters, ReasonInput } from '../../http/schemas.ts';
import { confirmPaymentManually, recordPayment } from './confirm-manually.ts';
import { rejectPayment } from './fail-payment.ts';
import {
  CounterPaymentInput,
  PaymentParameters,
  PaymentQueueQuery,
  ReceivedPaymentInput,
  TicketSearchQuery,
} from './input-schemas.ts';
import { getOperatorPaymentDetail } from './payment-detail.ts';
import { listPaymentQueue } from './payment-queue.ts';
import { reversePayment } from './reverse-payment.ts';
import { OperatorPaymentResponse, PayableTicketPage, PaymentQueuePage } from './schemas.ts';
import { searchPayableTickets } from './search-tickets.ts';

export function registerOperatorPaymentRoutes(app: App, context: Context): void {
  app.get(
    '/operator/payments',
    {
      config: { access: 'operator' },
      schema: { querystring: PaymentQueueQuery, response: { 200: PaymentQueuePage } },
    },
    ({ query }) => listPaymentQueue(context, query),
  );

  app.get(
    '/operator/payments/:paymentId',
    {
      config: { access: 'operator' },
      schema: { params: PaymentParameters, response: { 200: OperatorPaymentResponse } },
    },
    ({ params }) =>
      readSnapshot(context, (snapshot) => getOperatorPaymentDetail(snapshot, params.paymentId)),
  );

  app.post(
    '/operator/payments/:paymentId/confirm',
    {
      config: { access: 'operator' },
      schema: {
        params: PaymentParameters,
        headers: IdempotencyHeaders,
        body: ReceivedPaymentInput,
        response: { 200: IdResponse },
      },
    },
    (request) =>
      runIdempotentCommand(context, request, (transaction) =>
        confirmPaymentManually(transaction, request.caller, request.params.paymentId, request.body),
      ),
  );

  app.post(
    '/operator/payments/:paymentId/reject',
    {
      config: { access: 'operator' },
      schema: { params: PaymentParameters, body: ReasonInput, response: { 200: IdResponse } },
    },
    ({ caller, params, body }) => rejectPayment(context, caller, params.paymentId, body.reason),
  );

  app.post(
    '/operator/payments/:paymentId/reverse',
    {
      config: { access: 'operator' },
      schema: {
        params: PaymentParameters,
        headers: IdempotencyHeaders,
        body: ReasonInput,
        response: { 200: IdResponse },
      },
    },
    (request) =>
      runIdempotentCommand(context, request, (transaction) =>
        reversePayment(transaction, request.caller, request.params.paymentId, request.body.reason),
      ),
  );

  app.get(
    '/operator/payable-tickets',
    {
      config: { access: 'operator' },
      schema: { querystring: TicketSearchQuery, response: { 200: PayableTicketPage } },
    },
    ({ query }) => searchPayableTickets(context, query),
  );

  app.post(
    '/operator/memberships/:membershipId/payments',
    {
      config: { access: 'operator' },
      schema: {
        params: MembershipParameters,
        headers: IdempotencyHeaders,
        body: CounterPaymentInput,
        response: { 200: IdResponse },
      },
    },
    (request) =>
      runIdempotentCommand(context, request, (transaction) =>
        recordPayment(transaction, request.caller, request.params.membershipId, request.body),
      ),
  );
}
