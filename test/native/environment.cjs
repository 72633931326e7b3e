const NativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

module.exports = class extends NativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.requireOutsideSandbox = require;
    this.global.process.env.EXPO_OS = config.projectConfig.haste.defaultPlatform;
    // Expo's `fetch` needs its native module. This keeps Node's, which reaches the test server.
    this.global.process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
  }
};
