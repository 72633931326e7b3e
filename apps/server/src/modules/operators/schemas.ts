import { Type } from 'typebox';

import { createNullableSchema, Id, TypedIdentifier } from '../../http/schemas.ts';

export const OperatorInput = Type.Object({ phone: TypedIdentifier });

export const OperatorList = Type.Object({
  items: Type.Array(
    Type.Object({
      id: Id,
      name: createNullableSchema(Type.String()),
      phone: Type.String(),
      email: createNullableSchema(Type.String()),
    }),
  ),
});
