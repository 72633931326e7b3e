import type { Context } from '../../context.ts';
import type { App } from '../../http/app.ts';
import { FileResponse, prepareDownload } from '../../http/file-response.ts';
import { GroupParameters } from '../../http/schemas.ts';
import { findLatestLedgerCheck } from './check-ledger.ts';
import { exportRecords } from './exports/export-records.ts';
import { getGroupAccount } from './group-account.ts';
import { ExportParameters, ExportQuery, GroupAccount, LedgerCheckResponse } from './schemas.ts';

export function registerRecordRoutes(app: App, context: Context): void {
  app.get(
    '/operator/groups/:groupId/account',
    {
      config: { access: 'operator' },
      schema: { params: GroupParameters, response: { 200: GroupAccount } },
    },
    ({ params }) => getGroupAccount(context, params.groupId),
  );

  app.get(
    '/operator/exports/:exportType',
    {
      config: { access: 'operator' },
      schema: {
        params: ExportParameters,
        querystring: ExportQuery,
        response: { 200: FileResponse },
      },
    },
    async ({ caller, params, query }, reply) =>
      prepareDownload(reply, await exportRecords(context, caller, params.exportType, query)),
  );

  app.get(
    '/operator/ledger-check',
    { config: { access: 'operator' }, schema: { response: { 200: LedgerCheckResponse } } },
    async () => ({ latestCheck: (await findLatestLedgerCheck(context)) ?? null }),
  );
}
