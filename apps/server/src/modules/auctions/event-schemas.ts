import { SUSPENSION_CAUSES } from '@chit/domain';
import { Type, type TProperties } from 'typebox';

import { createEnumSchema, createNullableSchema, Instant } from '../../http/schemas.ts';

/** Far above the number of bids that fit between the commission and the cap. */
const MAXIMUM_SEQUENCE = 1_000_000;

export const Sequence = Type.Integer({ minimum: 0, maximum: MAXIMUM_SEQUENCE });

export const AuctionResult = Type.Object({
  method: createEnumSchema(['HighestBid', 'TieDraw', 'NoBidDraw', 'VacantTicket']),
  winnerTicketNumber: Type.Integer(),
  candidateTicketNumbers: Type.Array(Type.Integer()),
  seedHex: Type.String(),
  discountPaise: Type.Integer(),
  commissionPaise: Type.Integer(),
  prizePaise: Type.Integer(),
  dividendPaise: Type.Integer(),
  nextInstalmentPaise: Type.Integer(),
});

function createEventSchema<Name extends string, Fields extends TProperties>(
  name: Name,
  fields: Fields,
) {
  return Type.Object({
    type: Type.Literal(name),
    sequence: Type.Integer(),
    createdAt: Type.String(),
    ...fields,
  });
}

const AuctionEvent = Type.Union([
  createEventSchema('bid', {
    ticketNumber: Type.Integer(),
    discountPaise: Type.Integer(),
    isAdvance: Type.Boolean(),
  }),
  createEventSchema('timerReset', { endsAt: Type.String(), resetCount: Type.Integer() }),
  createEventSchema('opened', { endsAt: Type.String() }),
  createEventSchema('rescheduled', {
    startsAt: Type.String(),
    endsAt: Type.String(),
    reason: createNullableSchema(Type.String()),
  }),
  createEventSchema('suspended', { cause: createEnumSchema(SUSPENSION_CAUSES) }),
  createEventSchema('tied', { ticketNumbers: Type.Array(Type.Integer()) }),
  createEventSchema('closed', { result: AuctionResult }),
]);

export const EventQuery = Type.Object({ afterSequence: Sequence });

export const EventPage = Type.Object({
  events: Type.Array(AuctionEvent),
  lastSequence: Type.Integer(),
  presentCount: Type.Integer(),
  serverTime: Instant,
});
