import { LANGUAGES } from '@chit/domain';
import { Type, type Static } from 'typebox';

import { createEnumSchema, OneTimeCode, TypedIdentifier } from '../../http/schemas.ts';
import { User } from '../users/schemas.ts';

export const CodeInput = Type.Object({ phone: TypedIdentifier });

export const CodeResponse = Type.Object({ resendAfterSeconds: Type.Integer() });

export type SignInInput = Static<typeof SignInInput>;
export const SignInInput = Type.Object({
  phone: TypedIdentifier,
  code: OneTimeCode,
  /** Stored only for a new user. */
  language: createEnumSchema(LANGUAGES),
});

export const RefreshInput = Type.Object({ refreshToken: Type.String({ maxLength: 200 }) });

export const Tokens = Type.Object({ accessToken: Type.String(), refreshToken: Type.String() });

export const SignInResponse = Type.Object({ ...Tokens.properties, user: User });
