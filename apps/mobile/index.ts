import './src/device/native/polyfills';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { deleteTemporaryFiles } from './src/device/native/files';
import { createNativeDevice } from './src/device/native/native-device';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL must be set to the server's URL when the app is bundled");
}

const device = createNativeDevice();
deleteTemporaryFiles();

registerRootComponent(() => createElement(App, { device, apiUrl }));
