import '@expo/metro-runtime';

import { App } from '@chit/mobile/src/App';
import { registerRootComponent } from 'expo';

import { ignoreListPropWarning } from './ignore-list-prop-warning';
import { createPreviewDevice } from './preview-device';
import { applySimulatedFontScale } from './preview-device/font-scale';
import { registerFallbackFonts } from './register-fallback-fonts';

/** Browser tests share one build, and store their own server's URL under this key. */
const API_URL_STORAGE_KEY = 'preview.apiUrl';
const DEFAULT_API_URL = 'http://localhost:3000';

const apiUrl =
  localStorage.getItem(API_URL_STORAGE_KEY) ?? process.env.EXPO_PUBLIC_API_URL ?? DEFAULT_API_URL;
const device = createPreviewDevice();

function Preview() {
  return <App device={device} apiUrl={apiUrl} />;
}

applySimulatedFontScale();
ignoreListPropWarning();
registerFallbackFonts();
registerRootComponent(Preview);
