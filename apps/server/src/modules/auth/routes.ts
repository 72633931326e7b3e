import type { Context } from '../../context.ts';
import type { App } from '../../http/app.ts';
import { EmptyResponse } from '../../http/schemas.ts';
import { requirePhoneNumber } from '../users/phone-number.ts';
import { getUser } from '../users/queries.ts';
import { refreshSession } from './refresh-session.ts';
import {
  CodeInput,
  CodeResponse,
  RefreshInput,
  SignInInput,
  SignInResponse,
  Tokens,
} from './schemas.ts';
import { sendCode } from './send-code.ts';
import { revokeSessions } from './sessions.ts';
import { signIn } from './sign-in.ts';

/** Each request can cost an SMS, so one address gets far fewer of these than of other requests. */
const CODE_RATE_LIMIT = { max: 300, timeWindow: '10 minutes' };

export function registerAuthRoutes(app: App, context: Context): void {
  app.post(
    '/auth/codes',
    {
      config: { access: 'public', rateLimit: CODE_RATE_LIMIT },
      schema: { body: CodeInput, response: { 200: CodeResponse } },
    },
    ({ body }) => sendCode(context, requirePhoneNumber(body.phone)),
  );

  app.post(
    '/auth/sessions',
    {
      config: { access: 'public' },
      schema: { body: SignInInput, response: { 200: SignInResponse } },
    },
    ({ body }) => signIn(context, body),
  );

  app.post(
    '/auth/refresh',
    { config: { access: 'public' }, schema: { body: RefreshInput, response: { 200: Tokens } } },
    ({ body }) => refreshSession(context, body.refreshToken),
  );

  app.delete(
    '/auth/session',
    { config: { access: 'signedIn' }, schema: { response: { 200: EmptyResponse } } },
    async ({ caller }) => {
      await revokeSessions(context, caller);
      return {};
    },
  );

  app.post(
    '/me/codes',
    { config: { access: 'signedIn' }, schema: { response: { 200: CodeResponse } } },
    async ({ caller }) => {
      const { phone } = await getUser(context, caller.userId);
      return sendCode(context, phone);
    },
  );
}
