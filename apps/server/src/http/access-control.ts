import type { Context } from '../context.ts';
import { ApiError } from '../errors/api-error.ts';
import { requireAccessToken, requireSession } from '../modules/auth/authenticate-caller.ts';
import type { Caller } from '../security/caller.ts';
import type { App } from './app.ts';

/**
 * - `public`: no session is needed.
 * - `signedIn`: any user. The route serves the catalogue, or the caller's own data.
 * - `owner`: the request names someone's resource. The command or query checks whose it is, and
 *   returns NOT_FOUND to any other subscriber.
 * - `operator`: a user who has the operator role now.
 */
type AccessRule = 'public' | 'signedIn' | 'owner' | 'operator';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessRule;
    /** The command reads the session in a statement of its own, and must not use `caller.role`. */
    checksOwnSession?: boolean;
  }
  interface FastifyRequest {
    /** Set on every route whose access rule is not `public`. */
    caller: Caller & { sessionId: string };
  }
}

export function registerAccessControl(app: App, context: Context): void {
  app.decorateRequest('caller');

  app.addHook('onRoute', ({ method, url, config }) => {
    if (config?.access === undefined) {
      throw new Error(`route ${String(method)} ${url} must declare config.access`);
    }
  });

  // After every `onRequest` hook, so that a refusal has their headers, and before the body is read.
  app.addHook('preParsing', async (request) => {
    const { access, checksOwnSession } = request.routeOptions.config;
    if (access === 'public') return;
    const accessToken = request.headers.authorization?.replace(/^Bearer /, '') ?? '';
    const token = requireAccessToken(context, accessToken);
    // Read on every request, so that sign-out and a role change take effect at once.
    const { role } = checksOwnSession ? token : await requireSession(context, token.sessionId);
    request.caller = { userId: token.userId, sessionId: token.sessionId, role };
    if (access === 'operator' && request.caller.role !== 'operator') {
      throw new ApiError('FORBIDDEN', `user ${request.caller.userId} is not an operator`);
    }
  });
}
