import { useApiQuery, useCommand, type ResponseItem } from '../../api';

export type Branch = ResponseItem<'/branches'>;

export function useBranches() {
  return useApiQuery('/branches');
}

export function useCreateBranch() {
  return useCommand('post', '/operator/branches');
}

export function useUpdateBranch() {
  return useCommand('put', '/operator/branches/{branchId}');
}
