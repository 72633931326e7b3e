import { useApiQuery, useCommand, usePagedQuery, type ResponseBody } from '../../api';

export type OwnKyc = ResponseBody<'get', '/me/kyc'>;
export type KycReview = ResponseBody<'get', '/operator/subscribers/{userId}/kyc'>;

export function useOwnKyc() {
  return useApiQuery('/me/kyc');
}

export function useSubmitKyc() {
  return useCommand('post', '/me/kyc');
}

export function useKycQueue(search: string | undefined) {
  return usePagedQuery('/operator/kyc', { query: { search } }, { keepsPreviousData: true });
}

export function useKycReview(userId: string) {
  return useApiQuery('/operator/subscribers/{userId}/kyc', { path: { userId } });
}

export function useApproveKyc() {
  return useCommand('post', '/operator/kyc/{submissionId}/approve');
}

export function useRejectKyc() {
  return useCommand('post', '/operator/kyc/{submissionId}/reject');
}
