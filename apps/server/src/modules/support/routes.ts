import type { Context } from '../../context.ts';
import type { App } from '../../http/app.ts';
import { findCompanySettings } from '../company/get-company-settings.ts';
import { SupportContact } from './schemas.ts';

export function registerSupportRoutes(app: App, context: Context): void {
  app.get(
    '/support',
    { config: { access: 'signedIn' }, schema: { response: { 200: SupportContact } } },
    async () => ({ company: (await findCompanySettings(context)) ?? null }),
  );
}
