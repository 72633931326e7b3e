import { Type, type Static } from 'typebox';

import { createPageSchema } from '../../http/pagination.ts';
import {
  createNullableSchema,
  Id,
  Instant,
  Name,
  OneTimeCode,
  TypedIdentifier,
} from '../../http/schemas.ts';

export const BankAccountParameters = Type.Object({ bankAccountId: Id });

export type BankAccountInput = Static<typeof BankAccountInput>;
export const BankAccountInput = Type.Object({
  holderName: Name,
  accountNumber: TypedIdentifier,
  ifsc: TypedIdentifier,
});

export type BankAccountChangeInput = Static<typeof BankAccountChangeInput>;
export const BankAccountChangeInput = Type.Object({
  ...BankAccountInput.properties,
  code: OneTimeCode,
});

export const BankAccount = Type.Object({
  id: Id,
  holderName: Type.String(),
  accountNumberLastFour: Type.String(),
  ifsc: Type.String(),
  createdAt: Instant,
  verifiedAt: createNullableSchema(Instant),
  rejectionReason: createNullableSchema(Type.String()),
});

export const OwnBankAccount = Type.Object({ bankAccount: createNullableSchema(BankAccount) });

export const BankAccountQueuePage = createPageSchema(
  Type.Object({
    ...BankAccount.properties,
    userId: Id,
    userName: createNullableSchema(Type.String()),
    hasUnpaidPrize: Type.Boolean(),
  }),
);

export const RevealedAccountNumber = Type.Object({ accountNumber: Type.String() });
