import { useCommand } from '../../api';

export function useSendSignInCode() {
  return useCommand('post', '/auth/codes');
}

export function useCreateSession() {
  return useCommand('post', '/auth/sessions');
}

export function useSendFreshCode() {
  return useCommand('post', '/me/codes');
}

export function useUpdateProfile() {
  return useCommand('patch', '/me');
}
