import type { Context } from '../../context.ts';
import type { App } from '../../http/app.ts';
import { FileResponse, prepareDownload } from '../../http/file-response.ts';
import { IdempotencyHeaders, runIdempotentCommand } from '../../http/idempotency.ts';
import { IdResponse } from '../../http/schemas.ts';
import { importGroup } from './import-group.ts';
import { previewGroupImport } from './preview-import.ts';
import { readGroupImport } from './read-import.ts';
import { GroupImportInput, GroupImportPreview, TemplateQuery } from './schemas.ts';
import { renderTemplate } from './sheet/render-template.ts';

export function registerGroupImportRoutes(app: App, context: Context): void {
  app.get(
    '/operator/group-imports/template',
    {
      config: { access: 'operator' },
      schema: { querystring: TemplateQuery, response: { 200: FileResponse } },
    },
    ({ query }, reply) => prepareDownload(reply, renderTemplate(query)),
  );

  app.post(
    '/operator/group-imports/preview',
    {
      config: { access: 'operator' },
      schema: { body: GroupImportInput, response: { 200: GroupImportPreview } },
    },
    ({ caller, body }) => previewGroupImport(context, caller, body),
  );

  app.post(
    '/operator/group-imports',
    {
      config: { access: 'operator' },
      schema: {
        headers: IdempotencyHeaders,
        body: GroupImportInput,
        response: { 200: IdResponse },
      },
    },
    async (request) => {
      const groupImport = await readGroupImport(context, request.caller, request.body);
      return runIdempotentCommand(context, request, (transaction) =>
        importGroup(transaction, request.caller, groupImport),
      );
    },
  );
}
