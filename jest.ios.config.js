import { createJestConfig } from './test/native/create-jest-config.js';

// Screens share their code between platforms, so only these directories also run on iOS.
export default createJestConfig('ios', ['apps/mobile/src/device', 'test/acceptance']);
