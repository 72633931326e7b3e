import { PAYER_TYPES, PAYMENT_METHODS, PAYMENT_STATES } from '@chit/domain';
import { Type } from 'typebox';

import { createPageSchema } from '../../http/pagination.ts';
import { createEnumSchema, createNullableSchema, Id, Instant } from '../../http/schemas.ts';
import { REVERSAL_REFUSALS } from './reversal-refusal.ts';

const NullableString = createNullableSchema(Type.String());
const NullableInstant = createNullableSchema(Instant);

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
  userName: NullableString,
  firstMonthNumber: createNullableSchema(Type.Integer()),
  lastMonthNumber: createNullableSchema(Type.Integer()),
  claimedBankReference: NullableString,
  receiptNumber: NullableString,
  createdAt: Instant,
  confirmedAt: NullableInstant,
});

export const PaymentPage = createPageSchema(PaymentSummary);

const QueuedPayment = Type.Object({
  ...PaymentSummary.properties,
  blockedAuctionStartsAt: NullableInstant,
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
  upiMerchantCode: NullableString,
  upiLimitPaise: Type.Integer(),
  accountNumber: Type.String(),
  ifsc: Type.String(),
});

export const PaymentResponse = Type.Object({
  ...QueuedPayment.properties,
  payerType: createEnumSchema(PAYER_TYPES),
  guarantorName: NullableString,
  isTicketHolder: Type.Boolean(),
  quotedPaise: Type.Integer(),
  paidEarlierPaise: Type.Integer(),
  instalments: Type.Array(InstalmentAmounts),
  bankReference: NullableString,
  chequeNumber: NullableString,
  chequeBankName: NullableString,
  failureCause: createNullableSchema(createEnumSchema(['Expired', 'Cancelled', 'Rejected'])),
  reason: NullableString,
  expiresAt: Instant,
  reversedAt: NullableInstant,
  refundedAt: NullableInstant,
  payee: createNullableSchema(Payee),
});

export const OperatorPaymentResponse = Type.Object({
  ...PaymentResponse.properties,
  userId: createNullableSchema(Id),
  phone: NullableString,
  confirmedByName: NullableString,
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
    userName: NullableString,
    phone: NullableString,
    holdPaymentId: createNullableSchema(Id),
    isOverdue: Type.Boolean(),
    outstandingPaise: Type.Integer(),
  }),
);
