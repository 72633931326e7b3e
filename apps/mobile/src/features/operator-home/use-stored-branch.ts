import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useDevice } from '../../device';

const STORAGE_KEY = 'operatorHomeBranch';

/** Home's branch filter, which the phone remembers: a branch's id, `all`, or undefined if unset. */
export function useStoredBranch() {
  const { cache, crashReporter } = useDevice();
  const [selectedBranch, setSelectedBranch] = useState<string>();
  const { data: storedBranch, isPending: isRestoring } = useQuery({
    queryKey: [STORAGE_KEY],
    queryFn: () => cache.getItem(STORAGE_KEY),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  });

  function selectBranch(branch = 'all') {
    setSelectedBranch(branch);
    cache.setItem(STORAGE_KEY, branch).catch(crashReporter.reportError);
  }

  return { branch: selectedBranch ?? storedBranch ?? undefined, selectBranch, isRestoring };
}
