import type { Context } from '../../../context.ts';
import type { App } from '../../../http/app.ts';
import { IdempotencyHeaders, runIdempotentCommand } from '../../../http/idempotency.ts';
import { PageQuery } from '../../../http/pagination.ts';
import { IdResponse } from '../../../http/schemas.ts';
import { previewStatementImport } from './preview-import.ts';
import {
  getStatementImport,
  listPreviewRows,
  listStartedImports,
  listUnreadableRows,
} from './queries.ts';
import { startStatementImport } from './run-import.ts';
import {
  ImportParameters,
  StatementImport,
  StatementImportInput,
  StatementImportPage,
  StatementRowPage,
  StatementRowQuery,
  UnreadableRowPage,
} from './schemas.ts';

export function registerStatementImportRoutes(app: App, context: Context): void {
  app.post(
    '/operator/statement-imports',
    {
      config: { access: 'operator' },
      schema: { body: StatementImportInput, response: { 200: IdResponse } },
    },
    ({ caller, body }) => previewStatementImport(context, caller, body),
  );

  app.get(
    '/operator/statement-imports',
    {
      config: { access: 'operator' },
      schema: { querystring: PageQuery, response: { 200: StatementImportPage } },
    },
    ({ query }) => listStartedImports(context, query),
  );

  app.get(
    '/operator/statement-imports/:importId',
    {
      config: { access: 'operator' },
      schema: { params: ImportParameters, response: { 200: StatementImport } },
    },
    ({ params }) => getStatementImport(context, params.importId),
  );

  app.get(
    '/operator/statement-imports/:importId/rows',
    {
      config: { access: 'operator' },
      schema: {
        params: ImportParameters,
        querystring: StatementRowQuery,
        response: { 200: StatementRowPage },
      },
    },
    ({ params, query }) => listPreviewRows(context, params.importId, query),
  );

  app.get(
    '/operator/statement-imports/:importId/unreadable-rows',
    {
      config: { access: 'operator' },
      schema: {
        params: ImportParameters,
        querystring: PageQuery,
        response: { 200: UnreadableRowPage },
      },
    },
    ({ params, query }) => listUnreadableRows(context, params.importId, query),
  );

  app.post(
    '/operator/statement-imports/:importId/confirm',
    {
      config: { access: 'operator' },
      schema: {
        params: ImportParameters,
        headers: IdempotencyHeaders,
        response: { 200: IdResponse },
      },
    },
    (request) =>
      runIdempotentCommand(context, request, (transaction) =>
        startStatementImport(transaction, request.caller, request.params.importId),
      ),
  );
}
