import {
  LANGUAGES,
  MAXIMUM_REQUEST_DETAILS_LENGTH,
  REQUEST_QUEUE_FILTERS,
  REQUEST_REFUSALS,
  REQUEST_REJECTION_CAUSES,
  SERVICE_REQUEST_STATES,
  SERVICE_REQUEST_TYPES,
  TICKET_REQUEST_TYPES,
} from '@chit/domain';
import { Type, type Static } from 'typebox';

import { createPageSchema } from '../../http/pagination.ts';
import {
  createEnumSchema,
  createNullableSchema,
  createTextSchema,
  Id,
  Instant,
  OneTimeCode,
  TypedIdentifier,
} from '../../http/schemas.ts';
import { QueueQuery } from '../search/schemas.ts';

const Details = createTextSchema(MAXIMUM_REQUEST_DETAILS_LENGTH);
const NullableRefusal = createNullableSchema(createEnumSchema(REQUEST_REFUSALS));

export const RequestParameters = Type.Object({ requestId: Id });
export const TicketOptionQuery = Type.Object({ type: createEnumSchema(TICKET_REQUEST_TYPES) });

export type RequestQueueQuery = Static<typeof RequestQueueQuery>;
export const RequestQueueQuery = Type.Object({
  ...QueueQuery.properties,
  filter: Type.Optional(createEnumSchema(REQUEST_QUEUE_FILTERS)),
});

export type PledgeReleaseInput = Static<typeof PledgeReleaseInput>;
export const PledgeReleaseInput = Type.Object({
  membershipId: Id,
  details: Type.Optional(Details),
});

export type TransferInput = Static<typeof TransferInput>;
export const TransferInput = Type.Object({
  ...PledgeReleaseInput.properties,
  phone: TypedIdentifier,
});

/** `code` is one that POST /auth/codes sent to `phone`. */
export type NumberChangeInput = Static<typeof NumberChangeInput>;
export const NumberChangeInput = Type.Object({ phone: TypedIdentifier, code: OneTimeCode });

/** `details` describes how the operator checked the subscriber's identity. */
export type LostSimInput = Static<typeof LostSimInput>;
export const LostSimInput = Type.Object({ ...NumberChangeInput.properties, details: Details });

const Ticket = Type.Object({
  membershipId: Id,
  planName: Type.String(),
  groupCode: Type.String(),
  ticketNumber: Type.Integer(),
  chitValuePaise: Type.Integer(),
  memberCount: Type.Integer(),
  paidPaise: Type.Integer(),
  /** The most that remains to be paid over the term. Future dividends lower it. */
  remainingPaise: Type.Integer(),
});

export const TicketOptionList = Type.Object({
  items: Type.Array(Type.Object({ ...Ticket.properties, refusal: NullableRefusal })),
});

const RequestSummary = Type.Object({
  id: Id,
  type: createEnumSchema(SERVICE_REQUEST_TYPES),
  state: createEnumSchema(SERVICE_REQUEST_STATES),
  userId: Id,
  userName: createNullableSchema(Type.String()),
  membershipId: createNullableSchema(Id),
  planName: createNullableSchema(Type.String()),
  groupCode: createNullableSchema(Type.String()),
  ticketNumber: createNullableSchema(Type.Integer()),
  targetPhone: createNullableSchema(Type.String()),
  /** Null until the recipient accepts, so that it does not reveal who has registered a number. */
  recipientName: createNullableSchema(Type.String()),
  isStartedByOperator: Type.Boolean(),
  createdAt: Instant,
  acceptedAt: createNullableSchema(Instant),
  reviewStartedAt: createNullableSchema(Instant),
  closedAt: createNullableSchema(Instant),
  rejectionCause: createNullableSchema(createEnumSchema(REQUEST_REJECTION_CAUSES)),
});

export const RequestPage = createPageSchema(RequestSummary);

export const RequestDetail = Type.Object({
  ...RequestSummary.properties,
  details: createNullableSchema(Type.String()),
  rejectionReason: createNullableSchema(Type.String()),
  /** Null once the request is closed: one of its parties then has no right to these figures. */
  ticket: createNullableSchema(Ticket),
});

export const OperatorRequestDetail = Type.Object({
  ...RequestDetail.properties,
  userPhone: Type.String(),
  userLanguage: createEnumSchema(LANGUAGES),
  recipientId: createNullableSchema(Id),
  /** The prized ticket that the pledge secures. */
  securedTicket: createNullableSchema(Ticket),
  isOwn: Type.Boolean(),
  refusal: NullableRefusal,
});
