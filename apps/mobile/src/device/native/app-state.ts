import { AppState as NativeAppState } from 'react-native';

import type { AppState } from '../device';
import { createObservable } from '../observable';

/** iOS reports `inactive` behind a permission prompt. The app still runs, so that is foreground. */
export function createAppState(): AppState {
  const foreground = createObservable(NativeAppState.currentState !== 'background');
  NativeAppState.addEventListener('change', (state) => foreground.setValue(state !== 'background'));
  return { isForeground: foreground.getValue, subscribe: foreground.subscribe };
}
