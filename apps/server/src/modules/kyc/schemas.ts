import { ID_TYPES, KYC_STATES } from '@chit/domain';
import { Type, type Static } from 'typebox';

import { createPageSchema } from '../../http/pagination.ts';
import {
  createEnumSchema,
  createNullableSchema,
  Id,
  Instant,
  TypedIdentifier,
} from '../../http/schemas.ts';
import { User } from '../users/schemas.ts';

export const SubmissionParameters = Type.Object({ submissionId: Id });

export type KycInput = Static<typeof KycInput>;
export const KycInput = Type.Object({
  idType: createEnumSchema(ID_TYPES),
  idNumber: TypedIdentifier,
  pan: TypedIdentifier,
  documentFileId: Id,
  selfieFileId: Id,
  hasConsented: Type.Literal(true),
});

export const SubmissionSummary = Type.Object({
  id: Id,
  idType: createEnumSchema(ID_TYPES),
  idNumberLastFour: Type.String(),
  submittedAt: Instant,
  reviewedAt: createNullableSchema(Instant),
});

export const OwnKyc = Type.Object({
  kycState: createEnumSchema(KYC_STATES),
  kycReason: createNullableSchema(Type.String()),
  submission: createNullableSchema(
    Type.Object({ ...SubmissionSummary.properties, panLastFour: Type.String() }),
  ),
});

export const KycQueuePage = createPageSchema(
  Type.Object({
    ...SubmissionSummary.properties,
    userId: Id,
    name: Type.String(),
    phone: Type.String(),
  }),
);

export const KycReview = Type.Object({
  ...SubmissionSummary.properties,
  pan: Type.String(),
  documentFileId: Id,
  selfieFileId: Id,
  consentedAt: Instant,
  reviewerName: createNullableSchema(Type.String()),
  user: User,
});
