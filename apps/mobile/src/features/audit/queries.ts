import type { AuditTopic } from '@chit/locales';

import { usePagedQuery, type ResponseItem } from '../../api';

export type AuditEntry = ResponseItem<'/operator/audit-entries'>;

interface AuditQuery {
  search?: string;
  topic?: AuditTopic;
  operatorId?: string;
  groupId?: string;
  date?: string;
}

export function useAuditEntries(query: AuditQuery) {
  return usePagedQuery('/operator/audit-entries', { query }, { keepsPreviousData: true });
}
