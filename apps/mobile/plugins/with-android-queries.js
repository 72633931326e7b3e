const { withAndroidManifest } = require('expo/config-plugins');

// UPI apps register the host `pay`, and a query without that host would not match them.
const QUERIED_LINKS = [
  { 'android:scheme': 'upi', 'android:host': 'pay' },
  { 'android:scheme': 'whatsapp', 'android:host': 'send' },
  { 'android:scheme': 'tel' },
];

/** From Android 11, `Linking.canOpenURL` sees only apps that match a `<queries>` intent. */
module.exports = function withAndroidQueries(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const intents = QUERIED_LINKS.map((attributes) => ({
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: attributes }],
    }));
    const query = { intent: intents };

    // Prebuild without --clean passes in the manifest of its previous run.
    const otherQueries = manifest.queries.filter(
      (other) => JSON.stringify(other) !== JSON.stringify(query),
    );
    manifest.queries = [...otherQueries, query];
    return manifestConfig;
  });
};
