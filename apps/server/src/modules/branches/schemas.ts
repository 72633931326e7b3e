import { MAXIMUM_BRANCH_HOURS_LENGTH, MAXIMUM_POSTAL_ADDRESS_LENGTH } from '@chit/domain';
import { Type, type Static } from 'typebox';

import { createTextSchema, Id, Name } from '../../http/schemas.ts';

export const BranchParameters = Type.Object({ branchId: Id });

export type BranchInput = Static<typeof BranchInput>;
export const BranchInput = Type.Object({
  name: Name,
  city: Name,
  address: createTextSchema(MAXIMUM_POSTAL_ADDRESS_LENGTH),
  hours: createTextSchema(MAXIMUM_BRANCH_HOURS_LENGTH),
  latitude: Type.Number({ minimum: -90, maximum: 90 }),
  longitude: Type.Number({ minimum: -180, maximum: 180 }),
});

export const BranchList = Type.Object({
  items: Type.Array(Type.Object({ id: Id, ...BranchInput.properties })),
});
