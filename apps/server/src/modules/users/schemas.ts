import { KYC_STATES, LANGUAGES, ROLES } from '@chit/domain';
import { Type, type Static } from 'typebox';

import {
  BusinessDate,
  createEnumSchema,
  createNullableSchema,
  Id,
  Name,
} from '../../http/schemas.ts';

export const User = Type.Object({
  id: Id,
  phone: Type.String(),
  name: createNullableSchema(Type.String()),
  dateOfBirth: createNullableSchema(Type.String()),
  email: createNullableSchema(Type.String()),
  language: createEnumSchema(LANGUAGES),
  role: createEnumSchema(ROLES),
  kycState: createEnumSchema(KYC_STATES),
  kycReason: createNullableSchema(Type.String()),
  hasBankAccount: Type.Boolean(),
});

export type ProfileInput = Static<typeof ProfileInput>;
export const ProfileInput = Type.Object(
  {
    name: Type.Optional(Name),
    dateOfBirth: Type.Optional(BusinessDate),
    email: Type.Optional(createNullableSchema(Type.String({ format: 'email', maxLength: 254 }))),
    language: Type.Optional(createEnumSchema(LANGUAGES)),
  },
  { minProperties: 1 },
);
