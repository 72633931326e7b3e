import { Type } from 'typebox';

import { createNullableSchema } from '../../http/schemas.ts';

/** `company` is null until an operator has saved the company settings. */
export const SupportContact = Type.Object({
  company: createNullableSchema(
    Type.Object({
      name: Type.String(),
      tollFreeNumber: Type.String(),
      whatsappPhone: Type.String(),
    }),
  ),
});
