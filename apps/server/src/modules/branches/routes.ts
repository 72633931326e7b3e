import type { Context } from '../../context.ts';
import type { App } from '../../http/app.ts';
import { IdResponse } from '../../http/schemas.ts';
import { createBranch, updateBranch } from './commands.ts';
import { listBranches } from './queries.ts';
import { BranchInput, BranchList, BranchParameters } from './schemas.ts';

export function registerBranchRoutes(app: App, context: Context): void {
  app.get(
    '/branches',
    { config: { access: 'signedIn' }, schema: { response: { 200: BranchList } } },
    async () => ({ items: await listBranches(context) }),
  );

  app.post(
    '/operator/branches',
    {
      config: { access: 'operator' },
      schema: { body: BranchInput, response: { 200: IdResponse } },
    },
    ({ caller, body }) => createBranch(context, caller, body),
  );

  app.put(
    '/operator/branches/:branchId',
    {
      config: { access: 'operator' },
      schema: { params: BranchParameters, body: BranchInput, response: { 200: IdResponse } },
    },
    ({ caller, params, body }) => updateBranch(context, caller, params.branchId, body),
  );
}
