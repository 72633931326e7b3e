import { useApiQuery, useCommand, usePagedQuery, type ResponseItem } from '../../api';

export type Plan = ResponseItem<'/operator/plans'>;

export function usePlans(search: string | undefined) {
  return usePagedQuery('/operator/plans', { query: { search } }, { keepsPreviousData: true });
}

export function usePlan(planId: string) {
  return useApiQuery('/operator/plans/{planId}', { path: { planId } });
}

export function useCreatePlan() {
  return useCommand('post', '/operator/plans');
}

export function useUpdatePlan() {
  return useCommand('put', '/operator/plans/{planId}');
}
