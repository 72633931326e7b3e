import {
  LANGUAGES,
  MAXIMUM_GUARANTOR_COUNT,
  MAXIMUM_SURETY_DESCRIPTION_LENGTH,
  MAXIMUM_SURETY_DOCUMENT_COUNT,
  PRIZE_STAGES,
  SURETY_TYPES,
} from '@chit/domain';
import { Type, type Static } from 'typebox';

import { createPageSchema } from '../../http/pagination.ts';
import {
  createEnumSchema,
  createNullableSchema,
  createTextSchema,
  Id,
  Instant,
  Name,
  NonNegativePaise,
  TypedIdentifier,
} from '../../http/schemas.ts';
import { TICKET_IDENTITY_PROPERTIES } from '../memberships/ticket-identity.ts';
import { Payee, TRANSFER_PROPERTIES } from '../payees/schemas.ts';
import { QueueQuery } from '../search/schemas.ts';

export const SuretyParameters = Type.Object({ suretyId: Id });

export type SuretyInput = Static<typeof SuretyInput>;
export const SuretyInput = Type.Object({
  type: createEnumSchema(SURETY_TYPES),
  documentFileIds: Type.Array(Id, { maxItems: MAXIMUM_SURETY_DOCUMENT_COUNT, uniqueItems: true }),
  description: Type.Optional(createTextSchema(MAXIMUM_SURETY_DESCRIPTION_LENGTH)),
  guarantors: Type.Optional(
    Type.Array(Type.Object({ name: Name, phone: TypedIdentifier }), {
      minItems: 1,
      maxItems: MAXIMUM_GUARANTOR_COUNT,
    }),
  ),
  pledgedMembershipId: Type.Optional(Id),
});

export type PayoutInput = Static<typeof PayoutInput>;
/** The amounts and the bank account are those that the operator saw. */
export const PayoutInput = Type.Object({
  transferPaise: NonNegativePaise,
  setOffPaise: NonNegativePaise,
  bankAccountId: Type.Optional(Id),
  bankReference: Type.Optional(TypedIdentifier),
});

export type PrizeQueueQuery = Static<typeof PrizeQueueQuery>;
/** Without `stage`, the queue has every unpaid prize. */
export const PrizeQueueQuery = Type.Object({
  ...QueueQuery.properties,
  stage: Type.Optional(createEnumSchema(PRIZE_STAGES)),
});

export const Guarantor = Type.Object({ name: Type.String(), phone: Type.String() });

const PledgeTicket = Type.Object({
  membershipId: Id,
  ticketNumber: Type.Integer(),
  groupCode: Type.String(),
  chitValuePaise: Type.Integer(),
  paidPaise: Type.Integer(),
  isOverdue: Type.Boolean(),
});

const Surety = Type.Object({
  id: Id,
  type: createEnumSchema(SURETY_TYPES),
  state: createEnumSchema(['Submitted', 'Accepted', 'Rejected']),
  description: createNullableSchema(Type.String()),
  submittedAt: Instant,
  reviewedAt: createNullableSchema(Instant),
  rejectionReason: createNullableSchema(Type.String()),
  guarantors: Type.Array(Guarantor),
  documents: Type.Array(Type.Object({ fileId: Id, contentType: Type.String() })),
  pledgedTicket: createNullableSchema(PledgeTicket),
});

const PrizeSummary = Type.Object({
  ...TICKET_IDENTITY_PROPERTIES,
  monthNumber: Type.Integer(),
  prizePaise: Type.Integer(),
  wonAt: Instant,
  stage: createEnumSchema(PRIZE_STAGES),
  stageStartedAt: Instant,
  isLate: Type.Boolean(),
});

export const PrizePage = createPageSchema(PrizeSummary);

/** Until the prize is paid, its GST, set-off and transfer are those of a payout made now. */
export const Prize = Type.Object({
  ...PrizeSummary.properties,
  chitValuePaise: Type.Integer(),
  discountPaise: Type.Integer(),
  gstPaise: Type.Integer(),
  setOffPaise: Type.Integer(),
  transferPaise: Type.Integer(),
  remainingLiabilityPaise: Type.Integer(),
  payoutPeriodDays: Type.Integer(),
  language: createNullableSchema(createEnumSchema(LANGUAGES)),
  payee: Payee,
  surety: createNullableSchema(Surety),
  pledgeableTickets: Type.Array(PledgeTicket),
  payout: createNullableSchema(Type.Object(TRANSFER_PROPERTIES)),
});
