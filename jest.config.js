import { createJestConfig } from './test/native/create-jest-config.js';

export default createJestConfig('android', ['apps/mobile', 'test/acceptance']);
