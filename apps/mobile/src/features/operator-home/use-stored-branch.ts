import { useCacheItem } from '../../api';

/** Home's branch filter, which the phone remembers: a branch's id, `all`, or undefined if unset. */
export function useStoredBranch() {
  const { item, isRestoring, setItem } = useCacheItem('operatorHomeBranch');

  function selectBranch(branch = 'all') {
    void setItem(branch);
  }

  return { branch: item ?? undefined, selectBranch, isRestoring };
}
