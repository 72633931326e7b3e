import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import JailMonkey from 'jail-monkey';
import { Linking } from 'react-native';

import type { System } from '../device';

function detectRoot(): boolean {
  try {
    return JailMonkey.isJailBroken();
  } catch {
    // jail-monkey throws when its native module is missing, as in a repackaged app.
    return true;
  }
}

export function createSystem(): System {
  let isRooted: boolean | undefined;

  return {
    // The native check is synchronous and screens call this while rendering, so it runs once.
    isRooted: () => (isRooted ??= detectRoot()),
    createUuid: randomUUID,
    getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
    openSettings: () => Linking.openSettings(),
  };
}
