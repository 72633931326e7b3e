import { useCommand, usePagedQuery, type ResponseItem } from '../../api';

export type Alert = ResponseItem<'/alerts'>;

export function useAlerts() {
  return usePagedQuery('/alerts');
}

export function useMarkAlertRead() {
  return useCommand('post', '/alerts/{alertId}/read');
}

export function useMarkAllAlertsRead() {
  return useCommand('post', '/alerts/read');
}
