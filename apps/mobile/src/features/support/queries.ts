import { useApiQuery, type ResponseBody } from '../../api';

export type Company = NonNullable<ResponseBody<'get', '/support'>['company']>;

export function useSupportContact() {
  return useApiQuery('/support');
}
