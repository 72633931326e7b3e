import { useApiQuery, type ResponseBody } from '../../api';

export type OperatorHome = ResponseBody<'get', '/operator/home'>;

/** `branch` is a branch's id, `all`, or undefined for the server's default branch. */
export function useOperatorHome(branch: string | undefined, { enabled }: { enabled: boolean }) {
  return useApiQuery('/operator/home', { query: { branch } }, { enabled });
}
