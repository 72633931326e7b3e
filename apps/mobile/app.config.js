const RELEASE_PROFILES = ['preview', 'production'];

/** Adds the settings that differ between deployments to those in app.json. */
module.exports = function createAppConfig({ config }) {
  // A release build refuses cleartext HTTP, so it would install and then reach no server.
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (RELEASE_PROFILES.includes(process.env.EAS_BUILD_PROFILE) && !apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL (${apiUrl}) must be an https URL in a release build`);
  }

  // The plugin uploads source maps, and fails the build without Sentry credentials.
  const sentryPlugins = process.env.EXPO_PUBLIC_SENTRY_DSN ? ['@sentry/react-native/expo'] : [];

  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_JSON },
    plugins: [...config.plugins, ...sentryPlugins],
  };
};
