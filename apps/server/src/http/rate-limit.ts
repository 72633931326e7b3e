import rateLimit from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

import type { App } from './app.ts';

/** For each user or address, in each process. Carriers put many phones behind one address. */
const MAXIMUM_REQUESTS_PER_MINUTE = 6000;

function getRateLimitKey(request: FastifyRequest): string {
  return request.routeOptions.config.access === 'public' ? request.ip : request.caller.userId;
}

export async function registerRateLimit(app: App): Promise<void> {
  await app.register(rateLimit, {
    max: MAXIMUM_REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    // The key needs `request.caller`, which access control sets in this phase.
    hook: 'preParsing',
    keyGenerator: getRateLimitKey,
  });
}
