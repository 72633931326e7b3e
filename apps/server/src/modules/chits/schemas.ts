import { INSTALMENT_STATES, MEMBERSHIP_STATUSES, NEXT_INSTALMENT_STATES } from '@chit/domain';
import { Type, type Static } from 'typebox';

import { createEnumSchema, createNullableSchema, Id, Instant } from '../../http/schemas.ts';
import { AuctionSummary } from '../auctions/schemas.ts';
import { Certificate } from '../certificates/schemas.ts';
import { InstalmentAmounts, PaymentSummary } from '../payments/schemas.ts';
import { PLAN_DOCUMENT_PROPERTIES } from '../plans/schemas.ts';
import { PastResult } from '../settlements/schemas.ts';

export type ChitPhase = Static<typeof ChitPhase>;
const ChitPhase = createEnumSchema(['NotStarted', 'Running', 'Closed', 'Cancelled', 'Removed']);

export const NextInstalment = Type.Object({
  state: createEnumSchema(NEXT_INSTALMENT_STATES),
  firstMonthNumber: Type.Integer(),
  lastMonthNumber: Type.Integer(),
  dueDate: Type.String(),
  amountPaise: Type.Integer(),
});

export const ChitReference = Type.Object({
  membershipId: Id,
  planName: Type.String(),
  groupCode: Type.String(),
  chitValuePaise: Type.Integer(),
  ticketNumber: Type.Integer(),
});

const ChitSummary = Type.Object({
  ...ChitReference.properties,
  phase: ChitPhase,
  status: createEnumSchema(MEMBERSHIP_STATUSES),
  isPledged: Type.Boolean(),
  isAgreementDue: Type.Boolean(),
  removalNoticeAt: createNullableSchema(Instant),
  isNoticePaymentPending: Type.Boolean(),
  startDate: Type.String(),
  endedAt: createNullableSchema(Instant),
  memberCount: Type.Integer(),
  currentMonthNumber: Type.Integer(),
  paidCount: Type.Integer(),
  overdueCount: Type.Integer(),
  pendingCount: Type.Integer(),
  totalPaidPaise: Type.Integer(),
  dividendEarnedPaise: Type.Integer(),
  balancePaise: Type.Integer(),
  excessPaise: Type.Integer(),
  refundedPaise: Type.Integer(),
  unpaidPrizePaise: Type.Integer(),
  nextInstalment: createNullableSchema(NextInstalment),
  unconfirmedPayments: Type.Array(PaymentSummary),
});

const HeldTicket = Type.Object({
  ...PaymentSummary.properties,
  chitValuePaise: Type.Integer(),
  expiresAt: Instant,
});

export const ChitList = Type.Object({
  heldTickets: Type.Array(HeldTicket),
  chits: Type.Array(ChitSummary),
});

export const ChitDetail = Type.Object({
  ...ChitSummary.properties,
  ...PLAN_DOCUMENT_PROPERTIES,
  commissionBasisPoints: Type.Integer(),
  capBasisPoints: Type.Integer(),
  foremanMonthNumber: createNullableSchema(Type.Integer()),
  registrationNumber: createNullableSchema(Type.String()),
  branchName: Type.String(),
  instalments: Type.Array(
    Type.Object({
      ...InstalmentAmounts.properties,
      dueDate: Type.String(),
      paidPaise: Type.Integer(),
      isCancelled: Type.Boolean(),
      state: createEnumSchema(INSTALMENT_STATES),
    }),
  ),
  payments: Type.Array(PaymentSummary),
  monthResults: Type.Array(PastResult),
  certificates: Type.Array(Certificate),
  nextAuction: createNullableSchema(AuctionSummary),
});
