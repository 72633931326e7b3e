import { BANK_CREDIT_STATES } from '@chit/domain';
import { Type, type Static } from 'typebox';

import { createPageSchema, PAGE_PARAMETERS } from '../../../http/pagination.ts';
import { createEnumSchema, createNullableSchema, Id, SearchText } from '../../../http/schemas.ts';
import { CREDIT_PROPERTIES } from '../schemas.ts';

export const CreditParameters = Type.Object({ creditId: Id });

export type CreditListQuery = Static<typeof CreditListQuery>;
export const CreditListQuery = Type.Object({
  ...PAGE_PARAMETERS,
  state: Type.Optional(createEnumSchema(BANK_CREDIT_STATES)),
  search: Type.Optional(SearchText),
});

export type AssignmentInput = Static<typeof AssignmentInput>;
export const AssignmentInput = Type.Object(
  { membershipId: Id, paymentId: Type.Optional(Id) },
  {
    description:
      "Without paymentId, the ticket's unconfirmed payment of the same amount is confirmed, or a new one is recorded.",
  },
);

export type LikelyPayer = Static<typeof LikelyPayer>;
const LikelyPayer = Type.Object({
  membershipId: Id,
  paymentId: createNullableSchema(Id),
  userId: createNullableSchema(Id),
  userName: createNullableSchema(Type.String()),
  groupCode: Type.String(),
  ticketNumber: Type.Integer(),
  expectedPaise: Type.Integer({ description: "The payment's amount, or the ticket's dues." }),
  signals: Type.Array(createEnumSchema(['Reference', 'UpiAddress', 'Name', 'Amount'])),
});

export const CreditResponse = Type.Object({
  ...CREDIT_PROPERTIES,
  id: Id,
  state: createEnumSchema(BANK_CREDIT_STATES),
  likelyPayers: Type.Array(LikelyPayer),
});
export const CreditPage = createPageSchema(CreditResponse);
