import { SETTLEMENT_METHODS } from '@chit/domain';
import { Type } from 'typebox';

import { createEnumSchema, createNullableSchema, Id, Instant } from '../../http/schemas.ts';

export const MonthResult = Type.Object({
  method: createEnumSchema(SETTLEMENT_METHODS),
  winnerTicketNumber: Type.Integer(),
  discountPaise: Type.Integer(),
  prizePaise: Type.Integer(),
  dividendPaise: Type.Integer(),
});

export const PastResult = Type.Object({
  ...MonthResult.properties,
  monthNumber: Type.Integer(),
  auctionId: createNullableSchema(Id),
  settledAt: Instant,
});
