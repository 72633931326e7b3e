import { useEffect, useState } from 'react';

import { useDevice } from '../../../device';
import type { Auction } from '../queries';

/**
 * Returns the first seed hash that this phone saw before the auction closed: null if it saw none,
 * and undefined while it is being read. A later response never replaces the stored hash.
 */
export function useCommittedSeedHash({ id, seedHash, result }: Auction): string | null | undefined {
  const { cache, crashReporter } = useDevice();
  const [committedSeedHash, setCommittedSeedHash] = useState<string | null>();
  const [initialSeedHash] = useState(result === null ? seedHash : null);

  useEffect(() => {
    async function loadOrStoreSeedHash() {
      const key = `auctions.seedHash.${id}`;
      const storedSeedHash = await cache.getItem(key);
      if (storedSeedHash === null && initialSeedHash !== null) {
        await cache.setItem(key, initialSeedHash);
      }
      return storedSeedHash ?? initialSeedHash;
    }

    loadOrStoreSeedHash().then(setCommittedSeedHash, (error: unknown) => {
      crashReporter.reportError(error);
      setCommittedSeedHash(initialSeedHash);
    });
  }, [cache, crashReporter, id, initialSeedHash]);

  return committedSeedHash;
}
