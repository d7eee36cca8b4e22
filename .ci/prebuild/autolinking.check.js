const assert = require('node:assert/strict');
const { describe, it } = require('node:test');

const { readText, runAutolinking } = require('./readProject');

function findBlockerModule({ modules }) {
  return modules.find(({ packageName }) => packageName === 'app-blocker');
}

describe('autolinking', () => {
  const androidResolution = runAutolinking('resolve', 'android');

  it('links the blocker module on Android', () => {
    const [project] = findBlockerModule(androidResolution).projects;

    assert.equal(project.modules[0].classifier, 'app.goldseam.blocker.AppBlockerModule');
  });

  it('links the blocker module on iOS', () => {
    const { modules, pods } = findBlockerModule(runAutolinking('resolve', 'apple'));

    assert.equal(pods[0].podName, 'AppBlocker');
    assert.equal(modules[0].class, 'AppBlockerModule');
  });

  for (const platform of ['android', 'ios']) {
    it(`links react-native-background-actions on ${platform}`, () => {
      const { dependencies } = runAutolinking('react-native-config', platform);

      assert.ok(dependencies['react-native-background-actions'].platforms[platform]);
    });
  }

  it('builds expo-camera without its barcode scanner on Android', () => {
    assert.match(readText('android/gradle.properties'), /barcode-scanner-enabled=false/);
    // The prebuilt library contains the scanner regardless of that property.
    assert.ok(androidResolution.configuration.buildFromSource.includes('expo-camera'));
  });

  it('builds expo-camera without its barcode scanner on iOS', () => {
    const properties = JSON.parse(readText('ios/Podfile.properties.json'));

    assert.equal(properties['expo.camera.barcode-scanner-enabled'], 'false');
  });
});
