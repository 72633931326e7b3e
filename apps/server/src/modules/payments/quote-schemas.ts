import { Type } from 'typebox';

import { BusinessDate, createEnumSchema, createNullableSchema, Id } from '../../http/schemas.ts';
import { InstalmentAmounts, PaymentSummary } from './schemas.ts';

const JOIN_REFUSALS = [
  'JOIN_NO_TICKET_LEFT',
  'JOIN_KYC_REQUIRED',
  'JOIN_BANK_ACCOUNT_REQUIRED',
  'JOIN_HOLD_LIMIT_REACHED',
] as const;
export type JoinRefusal = (typeof JOIN_REFUSALS)[number];

const QUOTE_PROPERTIES = {
  planName: Type.String(),
  groupCode: Type.String(),
  chitValuePaise: Type.Integer(),
  memberCount: Type.Integer(),
  upiLimitPaise: Type.Integer(),
  payablePaise: Type.Integer(),
  instalments: Type.Array(
    Type.Object({
      ...InstalmentAmounts.properties,
      dueDate: BusinessDate,
      paidPaise: Type.Integer(),
    }),
  ),
};

export const JoinQuote = Type.Object({
  ...QUOTE_PROPERTIES,
  holds: Type.Array(PaymentSummary),
  refusal: createNullableSchema(createEnumSchema(JOIN_REFUSALS)),
});

export const InstalmentQuote = Type.Object({
  ...QUOTE_PROPERTIES,
  ticketNumber: Type.Integer(),
  holder: createNullableSchema(
    Type.Object({ id: Id, name: createNullableSchema(Type.String()), phone: Type.String() }),
  ),
  isPayable: Type.Boolean(),
  outstandingPaise: Type.Integer(),
  overduePaise: Type.Integer(),
  unconfirmedPaise: Type.Integer(),
  unconfirmedPayments: Type.Array(PaymentSummary),
});
