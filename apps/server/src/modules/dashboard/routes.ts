import type { Context } from '../../context.ts';
import { readSnapshot } from '../../database/transaction.ts';
import type { App } from '../../http/app.ts';
import { getDashboard } from './get-dashboard.ts';
import { Dashboard } from './schemas.ts';

export function registerDashboardRoutes(app: App, context: Context): void {
  app.get(
    '/dashboard',
    { config: { access: 'signedIn' }, schema: { response: { 200: Dashboard } } },
    ({ caller }) => readSnapshot(context, (snapshot) => getDashboard(snapshot, caller.userId)),
  );
}
