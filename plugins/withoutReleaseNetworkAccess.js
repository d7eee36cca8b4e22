const withAndroidXmlFile = require('./withAndroidXmlFile');

const NETWORK_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
];

/** `android.blockedPermissions` would also disconnect development builds from Metro. */
function withoutReleaseNetworkAccess(config) {
  const manifest = {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': NETWORK_PERMISSIONS.map((name) => ({
      $: { 'android:name': name, 'tools:node': 'remove' },
    })),
  };
  return withAndroidXmlFile(config, { filePath: 'release/AndroidManifest.xml', xml: { manifest } });
}

module.exports = withoutReleaseNetworkAccess;
