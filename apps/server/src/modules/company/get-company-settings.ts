import type { Context } from '../../context.ts';
import { ApiError } from '../../errors/api-error.ts';

export function findCompanySettings(context: Context) {
  return context.database.selectFrom('companySettings').selectAll().executeTakeFirst();
}

export async function getCompanySettings(context: Context) {
  const settings = await findCompanySettings(context);
  if (settings === undefined) {
    throw new ApiError('COMPANY_NOT_CONFIGURED', 'no operator has saved the company settings');
  }
  return settings;
}
