import type { Context } from '../../context.ts';
import type { App } from '../../http/app.ts';
import { getOperatorHome } from './get-operator-home.ts';
import { OperatorHome, OperatorHomeQuery } from './schemas.ts';

export function registerOperatorHomeRoutes(app: App, context: Context): void {
  app.get(
    '/operator/home',
    {
      config: { access: 'operator' },
      schema: { querystring: OperatorHomeQuery, response: { 200: OperatorHome } },
    },
    ({ query }) => getOperatorHome(context, query),
  );
}
