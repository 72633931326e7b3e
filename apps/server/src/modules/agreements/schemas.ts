import {
  LANGUAGES,
  MAXIMUM_NOMINEE_NAME_LENGTH,
  MAXIMUM_NOMINEE_RELATIONSHIP_LENGTH,
  MAXIMUM_POSTAL_ADDRESS_LENGTH,
} from '@chit/domain';
import { Type, type Static } from 'typebox';

import {
  createEnumSchema,
  createNullableSchema,
  createTextSchema,
  Instant,
  OneTimeCode,
} from '../../http/schemas.ts';
import { ChitReference } from '../chits/schemas.ts';
import { PLAN_DOCUMENT_PROPERTIES } from '../plans/schemas.ts';

const Language = createEnumSchema(LANGUAGES);
const TextHash = Type.String({ pattern: '^[0-9a-f]{64}$' });

export const AgreementQuery = Type.Object({ language: Type.Optional(Language) });

export type SignerDetails = Static<typeof SignerDetails>;
const SignerDetails = Type.Object({
  address: createTextSchema(MAXIMUM_POSTAL_ADDRESS_LENGTH),
  nomineeName: createTextSchema(MAXIMUM_NOMINEE_NAME_LENGTH),
  nomineeRelationship: createTextSchema(MAXIMUM_NOMINEE_RELATIONSHIP_LENGTH),
});

export const Agreement = Type.Object({
  ...ChitReference.properties,
  ...PLAN_DOCUMENT_PROPERTIES,
  memberCount: Type.Integer(),
  isAgreementDue: Type.Boolean(),
  signedAt: createNullableSchema(Instant),
  language: Language,
  clauses: Type.Array(Type.Object({ heading: Type.String(), body: Type.String() })),
  textHash: TextHash,
  previousDetails: createNullableSchema(SignerDetails),
});

export type SignatureInput = Static<typeof SignatureInput>;
export const SignatureInput = Type.Object({
  ...SignerDetails.properties,
  language: Language,
  textHash: TextHash,
  code: OneTimeCode,
});
