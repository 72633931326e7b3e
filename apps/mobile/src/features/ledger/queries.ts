import type { LedgerEntryType } from '@chit/domain';

import { usePagedQuery, type ResponseItem } from '../../api';

export type LedgerEntry = ResponseItem<'/ledger'>;
export type LedgerFilter = { membershipId?: string; type?: LedgerEntryType };

export function useLedger(filter: LedgerFilter) {
  return usePagedQuery('/ledger', { query: filter });
}

export function buildStatementPath({ membershipId, type }: LedgerFilter): string {
  const parameters = new URLSearchParams({
    ...(membershipId && { membershipId }),
    ...(type && { type }),
  });
  return `/ledger/statement?${parameters.toString()}`;
}
