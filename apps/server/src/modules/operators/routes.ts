import type { Context } from '../../context.ts';
import type { App } from '../../http/app.ts';
import { IdResponse } from '../../http/schemas.ts';
import { listOperators } from '../users/queries.ts';
import { UserParameters } from '../users/schemas.ts';
import { addOperator, removeOperator } from './commands.ts';
import { OperatorInput, OperatorList } from './schemas.ts';

export function registerOperatorRoutes(app: App, context: Context): void {
  app.get(
    '/operator/operators',
    { config: { access: 'operator' }, schema: { response: { 200: OperatorList } } },
    async () => ({ items: await listOperators(context) }),
  );

  app.post(
    '/operator/operators',
    {
      config: { access: 'operator' },
      schema: { body: OperatorInput, response: { 200: IdResponse } },
    },
    ({ caller, body }) => addOperator(context, caller, body.phone),
  );

  app.delete(
    '/operator/operators/:userId',
    {
      config: { access: 'operator' },
      schema: { params: UserParameters, response: { 200: IdResponse } },
    },
    ({ caller, params }) => removeOperator(context, caller, params.userId),
  );
}
