import { Type, type Static } from 'typebox';

import { Id, NonNegativePaise } from '../../http/schemas.ts';

export type BidInput = Static<typeof BidInput>;
export const BidInput = Type.Object({ membershipId: Id, discountPaise: NonNegativePaise });

export const BidResponse = Type.Object({ sequence: Type.Integer() });

export type AdvanceBidInput = Static<typeof AdvanceBidInput>;
export const AdvanceBidInput = Type.Object({
  membershipId: Id,
  maximumDiscountPaise: NonNegativePaise,
});

export type AuthorizedAdvanceBidInput = Static<typeof AuthorizedAdvanceBidInput>;
export const AuthorizedAdvanceBidInput = Type.Object({
  ...AdvanceBidInput.properties,
  authorityFileId: Id,
});
