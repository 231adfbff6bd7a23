const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const IOS_SCHEMES = ['comgooglemaps', 'waze'];
const ANDROID_SCHEMES = ['google.navigation', 'waze'];

function createViewIntent(scheme) {
  return {
    action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
    data: [{ $: { 'android:scheme': scheme } }],
  };
}

/** Lets `Linking.canOpenURL` see whether Google Maps and Waze are installed. */
module.exports = function withNavigationAppQueries(config) {
  const iosConfig = withInfoPlist(config, (modConfig) => {
    modConfig.modResults.LSApplicationQueriesSchemes = IOS_SCHEMES;
    return modConfig;
  });
  return withAndroidManifest(iosConfig, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const queries = manifest.queries ?? [];
    const declaredSchemes = queries
      .flatMap((query) => query.intent ?? [])
      .map((intent) => intent.data?.[0].$['android:scheme']);
    const missingSchemes = ANDROID_SCHEMES.filter((scheme) => !declaredSchemes.includes(scheme));
    if (missingSchemes.length > 0) {
      manifest.queries = [...queries, { intent: missingSchemes.map(createViewIntent) }];
    }
    return modConfig;
  });
};
