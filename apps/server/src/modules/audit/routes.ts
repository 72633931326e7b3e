import type { Context } from '../../context.ts';
import type { App } from '../../http/app.ts';
import { listAuditEntries } from './queries.ts';
import { AuditPage, AuditQuery } from './schemas.ts';

export function registerAuditRoutes(app: App, context: Context): void {
  app.get(
    '/operator/audit-entries',
    {
      config: { access: 'operator' },
      schema: { querystring: AuditQuery, response: { 200: AuditPage } },
    },
    ({ query }) => listAuditEntries(context, query),
  );
}
