import { REFUND_CAUSES, REFUND_STATES } from '@chit/domain';
import { Type, type Static } from 'typebox';

import { createPageSchema } from '../../http/pagination.ts';
import {
  createEnumSchema,
  createNullableSchema,
  Id,
  Instant,
  PositivePaise,
  TypedIdentifier,
} from '../../http/schemas.ts';
import { TICKET_IDENTITY_PROPERTIES } from '../memberships/ticket-identity.ts';
import { Payee, TRANSFER_PROPERTIES } from '../payees/schemas.ts';
import { QueueQuery } from '../search/schemas.ts';

export const RefundParameters = Type.Object({ refundId: Id });
/** A refund's source is a payment that belongs to no ticket, or else a membership. */
export const RefundSourceParameters = Type.Object({ sourceId: Id });

export type RefundInput = Static<typeof RefundInput>;
/** The amount and the bank account are those that the operator saw. */
export const RefundInput = Type.Object({
  amountPaise: PositivePaise,
  bankAccountId: Type.Optional(Id),
  bankReference: TypedIdentifier,
});

export type RefundQueueQuery = Static<typeof RefundQueueQuery>;
export const RefundQueueQuery = Type.Object({
  ...QueueQuery.properties,
  state: Type.Optional(createEnumSchema(REFUND_STATES)),
});

const REFUND_PROPERTIES = { cause: createEnumSchema(REFUND_CAUSES), amountPaise: Type.Integer() };

export const RefundPage = createPageSchema(
  Type.Object({
    ...TICKET_IDENTITY_PROPERTIES,
    ...REFUND_PROPERTIES,
    sourceId: Id,
    refundId: createNullableSchema(Id),
    dueAt: createNullableSchema(Instant),
    paidAt: createNullableSchema(Instant),
  }),
);

export const RefundSource = Type.Object({
  ...TICKET_IDENTITY_PROPERTIES,
  sourceId: Id,
  feePaise: Type.Integer(),
  payee: Payee,
  unpaidRefund: createNullableSchema(
    Type.Object({ ...REFUND_PROPERTIES, dueAt: createNullableSchema(Instant) }),
  ),
  paidRefunds: Type.Array(Type.Object({ ...REFUND_PROPERTIES, ...TRANSFER_PROPERTIES, id: Id })),
});
