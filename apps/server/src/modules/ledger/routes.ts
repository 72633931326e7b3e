import type { Context } from '../../context.ts';
import type { App } from '../../http/app.ts';
import { FileResponse, prepareDownload } from '../../http/file-response.ts';
import { listOwnEntries } from './list-own-entries.ts';
import { renderStatement } from './render-statement.ts';
import { LedgerFilter, LedgerPage, LedgerQuery } from './schemas.ts';

export function registerLedgerRoutes(app: App, context: Context): void {
  app.get(
    '/ledger',
    {
      config: { access: 'signedIn' },
      schema: { querystring: LedgerQuery, response: { 200: LedgerPage } },
    },
    ({ caller, query }) => listOwnEntries(context, caller.userId, query),
  );

  app.get(
    '/ledger/statement',
    {
      config: { access: 'signedIn' },
      schema: { querystring: LedgerFilter, response: { 200: FileResponse } },
    },
    async ({ caller, query }, reply) =>
      prepareDownload(reply, await renderStatement(context, caller.userId, query)),
  );
}
