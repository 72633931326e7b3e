import { PAYMENT_STATES } from '@chit/domain';
import { Type } from 'typebox';

import type { ReviewReason } from '../../database/schema.generated.ts';
import { BusinessDate, createEnumSchema, createNullableSchema, Id } from '../../http/schemas.ts';

const REVIEW_REASONS: ReviewReason[] = [
  'NoMatch',
  'AmountDiffers',
  'SeveralClaims',
  'AlreadyPaid',
  'ReferenceUsed',
  'Duplicate',
  'OwnPayment',
  'Reversed',
  'Assignable',
];

/** The fields that a previewed row and a stored credit share. */
export const CREDIT_PROPERTIES = {
  date: BusinessDate,
  amountPaise: Type.Integer(),
  bankReferences: Type.Array(Type.String()),
  narration: Type.String(),
  reviewReason: createNullableSchema(createEnumSchema(REVIEW_REASONS)),
  payment: createNullableSchema(
    Type.Object({
      id: Id,
      state: createEnumSchema(PAYMENT_STATES),
      userName: createNullableSchema(Type.String()),
      groupCode: Type.String(),
      ticketNumber: Type.Integer(),
    }),
  ),
};
