import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';

import type { Screen } from '../device';

/** Keeps the splash screen visible until `hideSplash`, so call it before the first render. */
export function createScreen(): Screen {
  void SplashScreen.preventAutoHideAsync();

  return {
    keepAwake() {
      const tag = randomUUID();
      // On Android both calls reject once the activity is destroyed, when no screen is left.
      activateKeepAwakeAsync(tag).catch(() => undefined);
      return () => {
        deactivateKeepAwake(tag).catch(() => undefined);
      };
    },
    hideSplash: SplashScreen.hide,
  };
}
