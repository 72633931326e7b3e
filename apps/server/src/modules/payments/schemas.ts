import { LANGUAGES, PAYER_TYPES, PAYMENT_METHODS, PAYMENT_STATES } from '@chit/domain';
import { Type } from 'typebox';

import { createPageSchema } from '../../http/pagination.ts';
import { createEnumSchema, createNullableSchema, Id, Instant } from '../../http/schemas.ts';
import { REVERSAL_REFUSALS } from './reversal-refusal.ts';

export const PaymentSummary = Type.Object({
  id: Id,
  reference: Type.String(),
  state: createEnumSchema(PAYMENT_STATES),
  method: createEnumSchema(PAYMENT_METHODS),
  amountPaise: Type.Integer(),
  isJoining: Type.Boolean(),
  isRefundable: Type.Boolean(),
  groupId: Id,
  groupCode: Type.String(),
  planName: Type.String(),
  membershipId: Id,
  ticketNumber: Type.Integer(),
  userName: createNullableSchema(Type.String()),
  firstMonthNumber: createNullableSchema(Type.Integer()),
  lastMonthNumber: createNullableSchema(Type.Integer()),
  claimedBankReference: createNullableSchema(Type.String()),
  receiptNumber: createNullableSchema(Type.String()),
  createdAt: Instant,
  confirmedAt: createNullableSchema(Instant),
});

export const PaymentPage = createPageSchema(PaymentSummary);

const QueuedPayment = Type.Object({
  ...PaymentSummary.properties,
  blockedAuctionStartsAt: createNullableSchema(Instant),
  failureCause: createNullableSchema(createEnumSchema(['Expired', 'Cancelled', 'Rejected'])),
});
export const PaymentQueuePage = createPageSchema(QueuedPayment);

export const InstalmentAmounts = Type.Object({
  monthNumber: Type.Integer(),
  grossPaise: Type.Integer(),
  dividendPaise: Type.Integer(),
  netPaise: Type.Integer(),
});

const Payee = Type.Object({
  payeeName: Type.String(),
  upiAddress: Type.String(),
  upiMerchantCode: createNullableSchema(Type.String()),
  upiLimitPaise: Type.Integer(),
  accountNumber: Type.String(),
  ifsc: Type.String(),
});

export const PaymentResponse = Type.Object({
  ...QueuedPayment.properties,
  payerType: createEnumSchema(PAYER_TYPES),
  guarantorName: createNullableSchema(Type.String()),
  isTicketHolder: Type.Boolean(),
  quotedPaise: Type.Integer(),
  paidEarlierPaise: Type.Integer(),
  instalments: Type.Array(InstalmentAmounts),
  bankReference: createNullableSchema(Type.String()),
  chequeNumber: createNullableSchema(Type.String()),
  chequeBankName: createNullableSchema(Type.String()),
  reason: createNullableSchema(Type.String()),
  expiresAt: Instant,
  reversedAt: createNullableSchema(Instant),
  refundedAt: createNullableSchema(Instant),
  payee: createNullableSchema(Payee),
});

export const OperatorPaymentResponse = Type.Object({
  ...PaymentResponse.properties,
  userId: createNullableSchema(Id),
  phone: createNullableSchema(Type.String()),
  language: createNullableSchema(createEnumSchema(LANGUAGES)),
  confirmedByName: createNullableSchema(Type.String()),
  willBeRefundable: Type.Boolean(),
  conflictingPayment: createNullableSchema(PaymentSummary),
  reversalRefusal: createNullableSchema(createEnumSchema(REVERSAL_REFUSALS)),
});

export const PayableTicketPage = createPageSchema(
  Type.Object({
    membershipId: Id,
    ticketNumber: Type.Integer(),
    groupCode: Type.String(),
    planName: Type.String(),
    userId: createNullableSchema(Id),
    userName: createNullableSchema(Type.String()),
    phone: createNullableSchema(Type.String()),
    holdPaymentId: createNullableSchema(Id),
    isOverdue: Type.Boolean(),
    outstandingPaise: Type.Integer(),
  }),
);
