import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useDevice } from '../../../device';

export function useKeepAwake(isEnabled = true): void {
  const { screen } = useDevice();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isEnabled && isFocused) return screen.keepAwake();
  }, [screen, isEnabled, isFocused]);
}
