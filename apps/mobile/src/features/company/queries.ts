import { useApiQuery, useCommand, type ResponseBody } from '../../api';

export type CompanySettings = NonNullable<ResponseBody<'get', '/operator/company'>['settings']>;

export function useCompanySettings() {
  return useApiQuery('/operator/company');
}

export function useSaveCompanySettings() {
  return useCommand('put', '/operator/company');
}
