import { useSearch, type EmptyStateProps } from '../../ui';
import { useBranchFilter } from '../branches/use-branch-filter';

export interface QueueFilter {
  search?: string;
  branchId?: string;
}

/** Pass `filter` to the list's query, and `filterProps` to `QueueScreen`. */
export function useQueueFilter(emptyQueue: EmptyStateProps) {
  const [branchId, onBranchChange] = useBranchFilter();
  const { search, fieldProps, empty } = useSearch(emptyQueue);

  return {
    filter: { search, branchId },
    filterProps: { branchId, onBranchChange, searchFieldProps: fieldProps, empty },
  };
}
