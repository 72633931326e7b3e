import {
  useApiQuery,
  useCommand,
  usePagedQuery,
  type RequestBody,
  type ResponseBody,
  type ResponseItem,
} from '../../api';
import type { QueueFilter } from '../queues/use-queue-filter';

export type BankAccount = NonNullable<ResponseBody<'get', '/me/bank-account'>['bankAccount']>;
export type BankAccountInput = RequestBody<'post', '/me/bank-account'>;
export type QueuedBankAccount = ResponseItem<'/operator/bank-accounts'>;

export function useOwnBankAccount() {
  return useApiQuery('/me/bank-account');
}

export function useAddBankAccount() {
  return useCommand('post', '/me/bank-account');
}

export function useChangeBankAccount() {
  return useCommand('put', '/me/bank-account');
}

export function useBankAccountQueue(filter: QueueFilter) {
  return usePagedQuery('/operator/bank-accounts', { query: filter }, { keepsPreviousData: true });
}

export function useRevealAccountNumber() {
  return useCommand('post', '/operator/bank-accounts/{bankAccountId}/reveal');
}

export function useVerifyBankAccount() {
  return useCommand('post', '/operator/bank-accounts/{bankAccountId}/verify');
}

export function useRejectBankAccount() {
  return useCommand('post', '/operator/bank-accounts/{bankAccountId}/reject');
}

export function useEnterBankAccount() {
  return useCommand('put', '/operator/subscribers/{userId}/bank-account');
}
