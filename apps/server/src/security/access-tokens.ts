import { MINUTE_MS, type Role } from '@chit/domain';
import { createSigner, createVerifier } from 'fast-jwt';

import type { Clock } from '../adapters/clock.ts';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

const CACHED_TOKEN_COUNT = 10_000;

export interface AccessToken {
  userId: string;
  sessionId: string;
  role: Role;
  expiresAt: Date;
}

export interface AccessTokenCodec {
  signToken(session: Omit<AccessToken, 'expiresAt'>): string;
  /** Returns null for a token that is malformed, wrongly signed or expired. */
  verifyToken(token: string): AccessToken | null;
}

interface Claims {
  sub: string;
  sid: string;
  role: Role;
  exp: number;
}

export function createAccessTokenCodec(key: Buffer, clock: Clock): AccessTokenCodec {
  const signClaims = createSigner({ key, algorithm: 'HS256', noTimestamp: true });
  const verifySignature = createVerifier({
    key,
    algorithms: ['HS256'],
    // The library would compare `exp` with the system time; it is compared with `clock` below.
    ignoreExpiration: true,
    cache: CACHED_TOKEN_COUNT,
  });

  function readClaims(token: string): Claims | null {
    try {
      return verifySignature(token) as Claims;
    } catch {
      return null;
    }
  }

  return {
    signToken({ userId, sessionId, role }) {
      const exp = Math.floor((clock.getTime().getTime() + ACCESS_TOKEN_LIFETIME_MS) / 1000);
      return signClaims({ sub: userId, sid: sessionId, role, exp } satisfies Claims);
    },
    verifyToken(token) {
      const claims = readClaims(token);
      if (claims === null) return null;
      const expiresAt = new Date(claims.exp * 1000);
      if (expiresAt <= clock.getTime()) return null;
      return { userId: claims.sub, sessionId: claims.sid, role: claims.role, expiresAt };
    },
  };
}
