import { useApiQuery, useCommand } from '../../api';

export function useSaveUpiAddress() {
  return useCommand('put', '/me/upi-address');
}

export function useSaveNotificationSetting() {
  return useCommand('patch', '/me/notification-settings');
}

export function useDeletionPreview() {
  return useApiQuery('/me/deletion', {}, { isPersisted: false });
}

export function useDeleteAccount() {
  return useCommand('post', '/me/deletion');
}
