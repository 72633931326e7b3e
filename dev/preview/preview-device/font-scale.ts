import { Dimensions } from 'react-native';

import { readSimulation } from './simulation';

/** Scales font sizes and line heights, and nothing else, as the phone's font size setting does. */
export function applySimulatedFontScale(): void {
  const { fontScale = 1 } = readSimulation();
  document.body.style.setProperty('text-size-adjust', `${fontScale * 100}%`);

  // react-native-web always reports a `fontScale` of 1, and its `Dimensions.set` throws.
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', () => {
    Dimensions.get('window').fontScale = fontScale;
  });
}
