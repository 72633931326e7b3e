import { useApiQuery, type ResponseBody } from '../../api';

export type Dashboard = ResponseBody<'get', '/dashboard'>;

export function useDashboard() {
  return useApiQuery('/dashboard');
}
