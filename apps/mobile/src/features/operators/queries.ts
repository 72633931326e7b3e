import { useApiQuery, useCommand, type ResponseItem } from '../../api';

export type Operator = ResponseItem<'/operator/operators'>;

export function useOperators() {
  return useApiQuery('/operator/operators');
}

/** The result can also hold imported and deleted users, who do not sign in with `phone`. */
export function useUsersWithPhone(phone: string) {
  return useApiQuery('/operator/subscribers', { query: { search: phone } });
}

export function useAddOperator() {
  return useCommand('post', '/operator/operators');
}

export function useRemoveOperator() {
  return useCommand('delete', '/operator/operators/{userId}');
}
