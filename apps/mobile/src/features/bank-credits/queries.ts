import type { BankCreditState, StatementRowOutcome } from '@chit/domain';

import {
  useApiQuery,
  useCommand,
  useIsSocketConnected,
  usePagedQuery,
  type ResponseItem,
} from '../../api';

const PROGRESS_POLLING_INTERVAL_MS = 3000;

export type StatementImport = ResponseItem<'/operator/statement-imports'>;
export type StatementRow = ResponseItem<'/operator/statement-imports/{importId}/rows'>;
export type UnreadableRow = ResponseItem<'/operator/statement-imports/{importId}/unreadable-rows'>;
export type BankCredit = ResponseItem<'/operator/bank-credits'>;
export type LikelyPayer = BankCredit['likelyPayers'][number];
export type RowCategory = StatementRowOutcome | 'Unreadable';

export function useStatementImports() {
  return usePagedQuery('/operator/statement-imports');
}

/** The socket reports each processed batch. Without it, this polls. */
export function useStatementImport(importId: string) {
  const refetchInterval = useIsSocketConnected() ? false : PROGRESS_POLLING_INTERVAL_MS;
  return useApiQuery(
    '/operator/statement-imports/{importId}',
    { path: { importId } },
    { refetchInterval },
  );
}

export function useUnreadableRows(importId: string, options?: { enabled: boolean }) {
  return usePagedQuery(
    '/operator/statement-imports/{importId}/unreadable-rows',
    { path: { importId } },
    options,
  );
}

export function usePreviewRows(importId: string, category: RowCategory) {
  const isUnreadable = category === 'Unreadable';
  const unreadableRows = useUnreadableRows(importId, { enabled: isUnreadable });
  const creditRows = usePagedQuery(
    '/operator/statement-imports/{importId}/rows',
    { path: { importId }, query: { outcome: isUnreadable ? 'Matched' : category } },
    { enabled: !isUnreadable },
  );
  return isUnreadable ? unreadableRows : creditRows;
}

export function usePreviewStatement() {
  return useCommand('post', '/operator/statement-imports');
}

export function useConfirmImport() {
  return useCommand('post', '/operator/statement-imports/{importId}/confirm');
}

export function useCredits(query: { state: BankCreditState; search?: string }) {
  return usePagedQuery('/operator/bank-credits', { query }, { keepsPreviousData: true });
}

export function useCredit(creditId: string) {
  return useApiQuery('/operator/bank-credits/{creditId}', { path: { creditId } });
}

export function useAssignCredit() {
  return useCommand('post', '/operator/bank-credits/{creditId}/assign');
}

export function useIgnoreCredit() {
  return useCommand('post', '/operator/bank-credits/{creditId}/ignore');
}

export function useRestoreCredit() {
  return useCommand('post', '/operator/bank-credits/{creditId}/restore');
}
