import { LEDGER_ENTRY_TYPES } from '@chit/domain';
import { Type, type Static } from 'typebox';

import { createPageSchema, PAGE_PARAMETERS } from '../../http/pagination.ts';
import { createEnumSchema, createNullableSchema, Id, Instant } from '../../http/schemas.ts';

export type LedgerFilter = Static<typeof LedgerFilter>;
export const LedgerFilter = Type.Object({
  membershipId: Type.Optional(Id),
  type: Type.Optional(createEnumSchema(LEDGER_ENTRY_TYPES)),
});

export type LedgerQuery = Static<typeof LedgerQuery>;
export const LedgerQuery = Type.Object({ ...LedgerFilter.properties, ...PAGE_PARAMETERS });

export const LedgerPage = createPageSchema(
  Type.Object({
    id: Type.Integer(),
    type: createEnumSchema(LEDGER_ENTRY_TYPES),
    sourceType: createEnumSchema(['Payment', 'Settlement', 'Payout', 'Removal', 'Refund']),
    amountPaise: Type.Integer(),
    balancePaise: Type.Integer({ description: "The account's balance after this entry." }),
    postedAt: Instant,
    isCorrection: Type.Boolean(),
    isReversed: Type.Boolean({ description: 'A later correction cancels this entry.' }),
    planName: Type.String(),
    groupCode: Type.String(),
    membershipId: createNullableSchema(Id),
    ticketNumber: createNullableSchema(Type.Integer()),
    settledMonthNumber: createNullableSchema(Type.Integer()),
    firstMonthNumber: createNullableSchema(Type.Integer()),
    lastMonthNumber: createNullableSchema(Type.Integer()),
    paymentId: createNullableSchema(Id),
  }),
);
