import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@chit/domain';
import Fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import helmet from 'helmet';

import type { Context } from './context.ts';
import { ApiError } from './errors/api-error.ts';
import { registerAccessControl } from './http/access-control.ts';
import type { App } from './http/app.ts';
import { registerConnectionDraining } from './http/connection-draining.ts';
import { handleError } from './http/error-handler.ts';
import { registerRateLimit } from './http/rate-limit.ts';
import { registerRequestLog } from './http/request-log.ts';
import { compileValidator } from './http/validator.ts';
import { registerAuctionWatchdog } from './modules/auctions/watchdog.ts';
import { registerSocket } from './modules/realtime/register-socket.ts';
import { registerRoutes } from './modules/routes.ts';

const MAXIMUM_JSON_BODY_BYTES = 64 * 1024;
/** Long enough to receive the largest upload over a weak mobile connection. */
const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;

/** Built once. Fastify's helmet plugin would build it again for each request. */
const setSecurityHeaders = helmet();

interface ServerOptions {
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For header is believed. */
  trustedProxies?: string[];
}

/** Builds the HTTP and WebSocket server. The caller listens, and closes `context` afterwards. */
export function buildServer(context: Context, { trustedProxies = [] }: ServerOptions = {}): App {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app: App = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: handleError,
    genReqId: () => randomUUID(),
    bodyLimit: MAXIMUM_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    exposeHeadRoutes: false,
    trustProxy: trustedProxies,
  });

  app.setValidatorCompiler(compileValidator);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request) => {
    throw new ApiError('NOT_FOUND', `no ${request.method} route matches the path`);
  });
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers({ 'x-request-id': request.id, 'cache-control': 'no-store' });
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });

  registerRequestLog(app);
  registerConnectionDraining(app);
  app.register(async (api: App) => {
    registerAccessControl(api, context);
    await registerRateLimit(api);
    await registerSocket(api, context);
    registerRoutes(api, context);
    registerAuctionWatchdog(api, context);
  });
  return app;
}
