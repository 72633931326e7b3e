import {
  GROUP_STATUSES,
  MEMBERSHIP_STATUSES,
  SERVICE_REQUEST_STATES,
  SERVICE_REQUEST_TYPES,
} from '@chit/domain';
import { Type } from 'typebox';

import { createPageSchema } from '../../http/pagination.ts';
import { createEnumSchema, createNullableSchema, Id, Instant } from '../../http/schemas.ts';
import { BankAccount } from '../bank-accounts/schemas.ts';
import { MatchCandidate } from '../group-imports/holders/schemas.ts';
import { SubmissionSummary } from '../kyc/schemas.ts';
import { PaymentPage } from '../payments/schemas.ts';
import { User } from '../users/schemas.ts';

export const SubscriberPage = createPageSchema(
  Type.Object({
    id: Id,
    name: Type.String(),
    phone: Type.String(),
    kycState: User.properties.kycState,
    isImported: Type.Boolean(),
    deletedAt: createNullableSchema(Instant),
    tickets: Type.Array(Type.Object({ groupCode: Type.String(), ticketNumber: Type.Integer() })),
  }),
);

const SubscriberTicket = Type.Object({
  membershipId: Id,
  ticketNumber: Type.Integer(),
  status: createEnumSchema(MEMBERSHIP_STATUSES),
  removedAt: createNullableSchema(Instant),
  groupCode: Type.String(),
  groupStatus: createEnumSchema(GROUP_STATUSES),
  planName: Type.String(),
  chitValuePaise: Type.Integer(),
  outstandingPaise: Type.Integer(),
  isOverdue: Type.Boolean(),
});

const SubscriberRequest = Type.Object({
  id: Id,
  type: createEnumSchema(SERVICE_REQUEST_TYPES),
  state: createEnumSchema(SERVICE_REQUEST_STATES),
  createdAt: Instant,
});

export const Subscriber = Type.Object({
  ...User.properties,
  isImported: Type.Boolean(),
  createdAt: Instant,
  deletedAt: createNullableSchema(Instant),
  matchCandidate: createNullableSchema(MatchCandidate),
  kycSubmission: createNullableSchema(SubmissionSummary),
  bankAccount: createNullableSchema(BankAccount),
  tickets: Type.Array(SubscriberTicket),
  recentPayments: PaymentPage,
  serviceRequests: Type.Array(SubscriberRequest),
});
