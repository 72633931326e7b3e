import type { Context } from '../../context.ts';
import type { App } from '../../http/app.ts';
import { PageQuery } from '../../http/pagination.ts';
import { EmptyResponse } from '../../http/schemas.ts';
import { listAlerts, markAlertRead, markAllAlertsRead } from './inbox.ts';
import { registerPushToken } from './push-tokens.ts';
import { AlertPage, AlertParameters, PushTokenInput, ReadAllInput } from './schemas.ts';

export function registerAlertRoutes(app: App, context: Context): void {
  app.get(
    '/alerts',
    {
      config: { access: 'signedIn' },
      schema: { querystring: PageQuery, response: { 200: AlertPage } },
    },
    ({ caller, query }) => listAlerts(context, caller, query),
  );

  app.post(
    '/alerts/:alertId/read',
    {
      config: { access: 'owner' },
      schema: { params: AlertParameters, response: { 200: EmptyResponse } },
    },
    async ({ caller, params }) => {
      await markAlertRead(context, caller, params.alertId);
      return {};
    },
  );

  app.post(
    '/alerts/read',
    {
      config: { access: 'signedIn' },
      schema: { body: ReadAllInput, response: { 200: EmptyResponse } },
    },
    async ({ caller, body }) => {
      await markAllAlertsRead(context, caller, body.lastAlertId);
      return {};
    },
  );

  app.put(
    '/me/push-token',
    {
      config: { access: 'signedIn' },
      schema: { body: PushTokenInput, response: { 200: EmptyResponse } },
    },
    async ({ caller, body }) => {
      await registerPushToken(context, caller.sessionId, body.token);
      return {};
    },
  );
}
