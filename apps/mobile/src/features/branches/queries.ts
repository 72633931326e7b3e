import { useApiQuery } from '../../api';

export function useBranches() {
  return useApiQuery('/branches');
}
