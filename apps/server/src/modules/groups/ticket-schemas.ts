import { GROUP_STATUSES, INSTALMENT_STATES, MEMBERSHIP_STATUSES } from '@chit/domain';
import { Type } from 'typebox';

import { createEnumSchema, createNullableSchema, Id, Instant } from '../../http/schemas.ts';
import { OperatorCertificate } from '../certificates/schemas.ts';
import { PaymentSummary } from '../payments/schemas.ts';

export const RosterEntry = Type.Object({
  id: Id,
  ticketNumber: Type.Integer(),
  userId: createNullableSchema(Id),
  holderName: createNullableSchema(Type.String()),
  holderPhone: createNullableSchema(Type.String()),
  status: createEnumSchema(MEMBERSHIP_STATUSES),
  isForeman: Type.Boolean(),
  isVacant: Type.Boolean(),
  isPledged: Type.Boolean(),
  removedAt: createNullableSchema(Instant),
  outstandingPaise: Type.Integer(),
  overduePaise: Type.Integer(),
  balancePaise: Type.Integer(),
});

export const TicketDetail = Type.Object({
  ...RosterEntry.properties,
  removalNoticeAt: createNullableSchema(Instant),
  excessPaise: Type.Integer(),
  group: Type.Object({
    id: Id,
    code: Type.String(),
    planName: Type.String(),
    status: createEnumSchema(GROUP_STATUSES),
  }),
  prize: createNullableSchema(
    Type.Object({
      monthNumber: Type.Integer(),
      prizePaise: Type.Integer(),
      paidAt: createNullableSchema(Instant),
    }),
  ),
  instalments: Type.Array(
    Type.Object({
      monthNumber: Type.Integer(),
      dueDate: Type.String(),
      netPaise: Type.Integer(),
      paidPaise: Type.Integer(),
      isCancelled: Type.Boolean(),
      state: createEnumSchema(INSTALMENT_STATES),
    }),
  ),
  payments: Type.Array(PaymentSummary),
  certificates: Type.Array(OperatorCertificate),
});
