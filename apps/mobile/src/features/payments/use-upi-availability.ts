import { useEffect, useState } from 'react';

import { useDevice, type UpiAvailability } from '../../device';

/** Assumes the system's chooser until `findUpiApps` resolves. */
export function useUpiAvailability(): UpiAvailability {
  const { links } = useDevice();
  const [availability, setAvailability] = useState<UpiAvailability>({ status: 'systemChooser' });
  useEffect(() => {
    void links.findUpiApps().then(setAvailability);
  }, [links]);
  return availability;
}
