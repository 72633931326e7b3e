import type { Context } from '../context.ts';
import { ApiError } from '../errors/api-error.ts';
import { authenticateCaller } from '../modules/auth/authenticate-caller.ts';
import type { Caller } from '../security/caller.ts';
import type { App } from './app.ts';

/**
 * - `public`: no session is needed.
 * - `signedIn`: any user. The route serves the catalogue, or the caller's own data.
 * - `owner`: the request names someone's resource. The command or query checks whose it is, and
 *   answers NOT_FOUND to any other subscriber.
 * - `operator`: a user who has the operator role now.
 */
type AccessRule = 'public' | 'signedIn' | 'owner' | 'operator';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessRule;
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
    const { access } = request.routeOptions.config;
    if (access === 'public') return;
    const accessToken = request.headers.authorization?.replace(/^Bearer /, '') ?? '';
    request.caller = await authenticateCaller(context, accessToken);
    if (access === 'operator' && request.caller.role !== 'operator') {
      throw new ApiError('FORBIDDEN', `user ${request.caller.userId} is not an operator`);
    }
  });
}
