import type { Context } from '../../context.ts';
import type { App } from '../../http/app.ts';
import { EmptyResponse } from '../../http/schemas.ts';
import { findCompanySettings } from './get-company-settings.ts';
import { saveCompanySettings } from './save-company-settings.ts';
import { CompanySettingsInput, CompanySettingsResponse } from './schemas.ts';

export function registerCompanyRoutes(app: App, context: Context): void {
  app.get(
    '/operator/company',
    { config: { access: 'operator' }, schema: { response: { 200: CompanySettingsResponse } } },
    async () => ({ settings: (await findCompanySettings(context)) ?? null }),
  );

  app.put(
    '/operator/company',
    {
      config: { access: 'operator' },
      schema: { body: CompanySettingsInput, response: { 200: EmptyResponse } },
    },
    async ({ caller, body }) => {
      await saveCompanySettings(context, caller, body);
      return {};
    },
  );
}
