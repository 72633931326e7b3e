import { Type } from 'typebox';

import { createNullableSchema, Instant } from '../../http/schemas.ts';
import { BankAccount } from '../bank-accounts/schemas.ts';

/** Where a prize or a refund is sent. `companyAccount` is set for the foreman only. */
export const Payee = Type.Object({
  bankAccount: createNullableSchema(BankAccount),
  companyAccount: createNullableSchema(
    Type.Object({ payeeName: Type.String(), accountNumber: Type.String(), ifsc: Type.String() }),
  ),
  isDeleted: Type.Boolean(),
});

export const TRANSFER_PROPERTIES = {
  paidAt: Instant,
  bankReference: createNullableSchema(Type.String()),
  accountNumberLastFour: createNullableSchema(Type.String()),
  ifsc: createNullableSchema(Type.String()),
};
