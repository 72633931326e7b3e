import { Type } from 'typebox';

import { createPageSchema } from '../../../http/pagination.ts';
import { Id, Instant, TypedIdentifier } from '../../../http/schemas.ts';
import { User } from '../../users/schemas.ts';

/** Names the user whom the operator compared, as the holder's number can change meanwhile. */
export const MatchInput = Type.Object({ candidateId: Id });

export const HolderPhoneInput = Type.Object({ phone: TypedIdentifier });

export const MatchCandidate = Type.Object({
  id: Id,
  name: User.properties.name,
  kycState: User.properties.kycState,
  isDismissed: Type.Boolean(),
});

export const MatchQueuePage = createPageSchema(
  Type.Object({
    userId: Id,
    name: Type.String(),
    phone: Type.String(),
    candidateName: Type.String(),
    waitingSince: Instant,
  }),
);
