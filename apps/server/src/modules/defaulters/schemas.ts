import { ARREARS_AGE_BANDS, LANGUAGES, MEMBERSHIP_STATUSES, REMOVAL_STAGES } from '@chit/domain';
import { Type, type Static } from 'typebox';

import { createPageSchema } from '../../http/pagination.ts';
import {
  BusinessDate,
  createEnumSchema,
  createNullableSchema,
  Id,
  Instant,
  NonNegativePaise,
} from '../../http/schemas.ts';
import { TICKET_IDENTITY_PROPERTIES } from '../memberships/ticket-identity.ts';
import { Guarantor } from '../prizes/schemas.ts';
import { QueueQuery } from '../search/schemas.ts';

const AgeBand = createEnumSchema(ARREARS_AGE_BANDS);

export type DefaulterQuery = Static<typeof DefaulterQuery>;
export const DefaulterQuery = Type.Object({
  ...QueueQuery.properties,
  ageBand: Type.Optional(AgeBand),
});

export type RemovalInput = Static<typeof RemovalInput>;
/** `feePaise` defaults to its maximum: the commission, or the cash paid if that is less. */
export const RemovalInput = Type.Object({ feePaise: Type.Optional(NonNegativePaise) });

const DEFAULTER_PROPERTIES = {
  ...TICKET_IDENTITY_PROPERTIES,
  userId: Id,
  phone: Type.String(),
  language: createEnumSchema(LANGUAGES),
  status: createEnumSchema(MEMBERSHIP_STATUSES),
  stage: createEnumSchema(REMOVAL_STAGES),
  overduePaise: Type.Integer(),
  removalNoticeAt: createNullableSchema(Instant),
  pendingPaymentId: createNullableSchema(Id),
};

export const DefaulterPage = createPageSchema(
  Type.Object({ ...DEFAULTER_PROPERTIES, ageDays: Type.Integer() }),
);

export const ArrearsTotals = Type.Object({
  bands: Type.Array(
    Type.Object({ ageBand: AgeBand, ticketCount: Type.Integer(), overduePaise: Type.Integer() }),
  ),
});

export const Defaulter = Type.Object({
  ...DEFAULTER_PROPERTIES,
  removedAt: createNullableSchema(Instant),
  cashPaidPaise: Type.Integer(),
  commissionPaise: Type.Integer(),
  overdueInstalments: Type.Array(
    Type.Object({
      monthNumber: Type.Integer(),
      dueDate: BusinessDate,
      outstandingPaise: Type.Integer(),
    }),
  ),
  guarantors: Type.Array(Guarantor),
});
