const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const unionBy = require('lodash/unionBy');

const SERVICE = {
  $: {
    'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
    'android:exported': 'false',
    'android:foregroundServiceType': 'specialUse',
  },
  property: [
    {
      $: {
        'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
        'android:value': 'Turns app blocking on for scheduled tasks and off for breaks.',
      },
    },
  ],
};

/** react-native-background-actions declares neither its service type nor its wake lock. */
function withScheduleWatcherService(config) {
  const configWithPermission = AndroidConfig.Permissions.withPermissions(config, [
    'android.permission.WAKE_LOCK',
  ]);

  return withAndroidManifest(configWithPermission, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.service = unionBy([SERVICE], application.service, ({ $ }) => $['android:name']);
    return modConfig;
  });
}

module.exports = withScheduleWatcherService;
