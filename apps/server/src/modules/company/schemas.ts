import {
  MAXIMUM_GST_BASIS_POINTS,
  MAXIMUM_PAYEE_NAME_LENGTH,
  MAXIMUM_PAYOUT_PERIOD_DAYS,
  MAXIMUM_UPI_LIMIT_PAISE,
  MINIMUM_UPI_LIMIT_PAISE,
} from '@chit/domain';
import { Type, type Static } from 'typebox';

import {
  createNullableSchema,
  createTextSchema,
  Name,
  OneTimeCode,
  TypedIdentifier,
} from '../../http/schemas.ts';

export type CompanySettings = Static<typeof CompanySettings>;
const CompanySettings = Type.Object({
  name: Name,
  gstNumber: TypedIdentifier,
  gstBasisPoints: Type.Integer({ minimum: 0, maximum: MAXIMUM_GST_BASIS_POINTS }),
  upiAddress: createTextSchema(100),
  upiMerchantCode: createNullableSchema(TypedIdentifier),
  upiLimitPaise: Type.Integer({
    minimum: MINIMUM_UPI_LIMIT_PAISE,
    maximum: MAXIMUM_UPI_LIMIT_PAISE,
  }),
  payeeName: createTextSchema(MAXIMUM_PAYEE_NAME_LENGTH),
  accountNumber: TypedIdentifier,
  ifsc: TypedIdentifier,
  payoutPeriodDays: Type.Integer({ minimum: 1, maximum: MAXIMUM_PAYOUT_PERIOD_DAYS }),
  tollFreeNumber: TypedIdentifier,
  whatsappPhone: TypedIdentifier,
});

export type CompanySettingsInput = Static<typeof CompanySettingsInput>;
export const CompanySettingsInput = Type.Object({
  ...CompanySettings.properties,
  code: Type.Optional(OneTimeCode),
});

export const CompanySettingsResponse = Type.Object({
  settings: createNullableSchema(CompanySettings),
});
