const { withAndroidManifest } = require('expo/config-plugins');

// UPI apps register the host `pay`, and a query without that host would not match them.
const UPI_QUERY = {
  intent: [
    {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': 'upi', 'android:host': 'pay' } }],
    },
  ],
};

/** From Android 11, `Linking.canOpenURL` sees only apps that match a `<queries>` intent. */
module.exports = function withAndroidQueries(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;

    // Prebuild without --clean passes in the manifest of its previous run.
    const otherQueries = manifest.queries.filter(
      (other) => JSON.stringify(other) !== JSON.stringify(UPI_QUERY),
    );
    manifest.queries = [...otherQueries, UPI_QUERY];
    return manifestConfig;
  });
};
