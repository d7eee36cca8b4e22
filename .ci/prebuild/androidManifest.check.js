const assert = require('node:assert/strict');
const fs = require('node:fs');
const { describe, it } = require('node:test');

const { readXml, runAutolinking } = require('./readProject');

const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const MODULE_MANIFEST = 'modules/app-blocker/android/src/main/AndroidManifest.xml';

function getName(element) {
  return element.$['android:name'];
}

async function readApplication(manifestPath) {
  return (await readXml(manifestPath)).manifest.application[0];
}

/** Omits libraries from Maven, whose manifests only Gradle can fetch. */
function listLibraryManifests() {
  const { modules } = runAutolinking('resolve', 'android');
  const { dependencies } = runAutolinking('react-native-config', 'android');
  return [
    ...modules.flatMap(({ projects = [] }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => `${sourceDir}/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => fs.existsSync(manifestPath));
}

describe('Android permissions', () => {
  const libraryManifests = listLibraryManifests();

  async function listMergedPermissions(buildType) {
    const variantManifest = `android/app/src/${buildType}/AndroidManifest.xml`;
    const files = await Promise.all(
      [variantManifest, MAIN_MANIFEST, ...libraryManifests].map(readXml),
    );
    const elements = files.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
    const removedNames = elements.filter(({ $ }) => $['tools:node'] === 'remove').map(getName);
    return [...new Set(elements.map(getName))]
      .filter((name) => !removedNames.includes(name))
      .sort();
  }

  it('gives a release build only the permissions that it uses', async () => {
    assert.deepEqual(await listMergedPermissions('release'), [
      'android.permission.CAMERA',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
      'android.permission.PACKAGE_USAGE_STATS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
    ]);
  });

  it('lets a debug build reach Metro', async () => {
    assert.ok((await listMergedPermissions('debug')).includes('android.permission.INTERNET'));
  });
});

describe('Android backup', () => {
  it('disables cloud backup', async () => {
    assert.equal((await readApplication(MAIN_MANIFEST)).$['android:allowBackup'], 'false');
  });

  it('excludes every storage domain from device transfer', async () => {
    const resourceName = (await readApplication(MAIN_MANIFEST)).$['android:dataExtractionRules'];
    const rules = await readXml(`android/app/src/main/res/${resourceName.replace('@', '')}.xml`);
    const [{ exclude }] = rules['data-extraction-rules']['device-transfer'];

    assert.deepEqual(
      exclude.map(({ $ }) => $.domain),
      ['root', 'file', 'database', 'sharedpref', 'external'],
    );
  });
});

describe('Android components', () => {
  for (const [manifestPath, serviceName] of [
    [MODULE_MANIFEST, 'app.goldseam.blocker.BlockerService'],
    [MAIN_MANIFEST, 'com.asterinet.react.bgactions.RNBackgroundActionsTask'],
  ]) {
    it(`declares ${serviceName} as a special-use service`, async () => {
      const application = await readApplication(manifestPath);
      const service = application.service.find((element) => getName(element) === serviceName);

      assert.equal(service.$['android:foregroundServiceType'], 'specialUse');
      assert.equal(getName(service.property[0]), 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE');
    });
  }

  it('reconciles after each system event that invalidates an alarm', async () => {
    const [receiver] = (await readApplication(MODULE_MANIFEST)).receiver;

    assert.deepEqual(receiver['intent-filter'][0].action.map(getName), [
      'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
      'android.intent.action.BOOT_COMPLETED',
      'android.intent.action.MY_PACKAGE_REPLACED',
      'android.intent.action.TIME_SET',
      'android.intent.action.TIMEZONE_CHANGED',
    ]);
  });
});
