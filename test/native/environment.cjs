const { runInContext } = require('node:vm');

const NativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/** Built-ins that no mock or polyfill replaces, unlike `Date` and `Promise`. */
const CONSTANT_GLOBAL_NAMES =
  'Array, Boolean, Error, JSON, Map, Math, Number, Object, Reflect, RegExp, Set, String, Symbol, WeakMap';

module.exports = class extends NativeEnvironment {
  constructor(config, context) {
    super(config, context);
    // Each read of a global calls the sandbox's interceptor. A top-level constant is read directly.
    runInContext(`const { ${CONSTANT_GLOBAL_NAMES} } = globalThis;`, this.getVmContext());
    this.global.requireOutsideSandbox = require;
    // In the app's bundle, Metro inlines this value.
    this.global.process.env.EXPO_OS = config.projectConfig.haste.defaultPlatform;
    // Expo's `fetch` needs its native module. This keeps Node's, which reaches the test server.
    this.global.process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
  }
};
