import { KYC_STATES, LANGUAGES, OPTIONAL_ALERT_KINDS, ROLES } from '@chit/domain';
import { Type, type Static } from 'typebox';

import { PAGE_PARAMETERS } from '../../http/pagination.ts';
import {
  SearchText,
  BusinessDate,
  createEnumSchema,
  createNullableSchema,
  Id,
  Name,
  OneTimeCode,
  createTextSchema,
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
  upiAddress: createNullableSchema(Type.String()),
  mutedAlertKinds: Type.Array(Type.String()),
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

export const UpiAddressInput = Type.Object({
  upiAddress: createNullableSchema(createTextSchema(100)),
});

export type NotificationSettingInput = Static<typeof NotificationSettingInput>;
export const NotificationSettingInput = Type.Object({
  kind: createEnumSchema(OPTIONAL_ALERT_KINDS),
  isMuted: Type.Boolean(),
});

export type DeletionRefusal = Static<typeof DeletionRefusal>;
const DeletionRefusal = createEnumSchema([
  'DELETION_BY_OPERATOR',
  'DELETION_WITH_OPEN_TICKET',
  'DELETION_WITH_HOLD',
  'DELETION_WITH_UNCONFIRMED_PAYMENT',
  'DELETION_WITH_BALANCE',
]);

export const DeletionPreview = Type.Object({
  refusal: createNullableSchema(DeletionRefusal),
  hasFinancialRecords: Type.Boolean(),
});

export const DeletionInput = Type.Object({ code: OneTimeCode });

export const UserParameters = Type.Object({ userId: Id });

export type UserSearchQuery = Static<typeof UserSearchQuery>;
export const UserSearchQuery = Type.Object({
  search: Type.Optional(SearchText),
  ...PAGE_PARAMETERS,
});
