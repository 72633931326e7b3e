import { sql } from 'kysely';
import { Type } from 'typebox';

import type { Context } from '../../context.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { App } from '../../http/app.ts';

const ROUTE_OPTIONS = {
  config: { access: 'public' },
  logLevel: 'warn',
  schema: { response: { 200: Type.Object({ status: Type.String() }) } },
} as const;

export function registerHealthRoutes(app: App, context: Context): void {
  app.get('/health', ROUTE_OPTIONS, () => ({ status: 'ok' }));

  app.get('/ready', ROUTE_OPTIONS, async () => {
    try {
      await sql`select 1`.execute(context.database);
    } catch {
      throw new ApiError('SERVICE_UNAVAILABLE', 'the database is unreachable');
    }
    return { status: 'ok' };
  });
}
