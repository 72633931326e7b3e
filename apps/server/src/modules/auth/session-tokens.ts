import type { Role } from '@chit/domain';

import type { Context } from '../../context.ts';
import { calculateHmac, isValidHmac } from '../../security/hmac.ts';

interface SessionState {
  sessionId: string;
  userId: string;
  role: Role;
  refreshSerial: number;
}

/** A refresh token is `<sessionId>.<serial>.<hmac>`. The database stores only the serial. */
export function issueTokens(context: Context, session: SessionState) {
  const subject = `${session.sessionId}.${session.refreshSerial}`;
  return {
    accessToken: context.accessTokens.signToken(session),
    refreshToken: `${subject}.${calculateHmac(context.secrets.tokenSecret, `refresh:${subject}`)}`,
  };
}

/** Returns null unless this server issued `refreshToken`. */
export function parseRefreshToken(context: Context, refreshToken: string) {
  const [sessionId = '', serial = '', hmac = ''] = refreshToken.split('.');
  const isValid = isValidHmac(context.secrets.tokenSecret, `refresh:${sessionId}.${serial}`, hmac);
  return isValid ? { sessionId, serial: Number(serial) } : null;
}
