const assert = require('node:assert/strict');
const { describe, it } = require('node:test');

// These are the parsers with which @bacons/apple-targets and Expo write the files.
const { XcodeProject } = require('@bacons/xcode');
const { default: plist } = require('@expo/plist');

const { readText } = require('./readProject');

const EXTENSION_DIRECTORY = 'modules/app-blocker/ios/BlockerMonitor';

const { targets } = XcodeProject.open('ios/Goldseam.xcodeproj/project.pbxproj').rootObject.props;
const appTarget = targets.find(({ props }) => props.name === 'Goldseam');
const extensionTarget = targets.find(({ props }) => props.name === 'BlockerMonitor');

function getReleaseSetting(target, settingName) {
  const { buildConfigurations } = target.props.buildConfigurationList.props;
  const configuration = buildConfigurations.find(({ props }) => props.name === 'Release');
  return configuration.props.buildSettings[settingName];
}

function readPlist(filePath) {
  return { ...plist.parse(readText(`ios/${filePath}`)) };
}

describe('iOS entitlements', () => {
  const storeSource = readText(`${EXTENSION_DIRECTORY}/Shared/ScheduleStore.swift`);
  const [, appGroup] = storeSource.match(/appGroup = "(.+)"/);

  for (const target of [appTarget, extensionTarget]) {
    it(`gives ${target.props.name} only Family Controls and the schedule's App Group`, () => {
      assert.deepEqual(readPlist(getReleaseSetting(target, 'CODE_SIGN_ENTITLEMENTS')), {
        'com.apple.developer.family-controls': true,
        'com.apple.security.application-groups': [appGroup],
      });
    });
  }
});

describe('iOS monitor extension', () => {
  it('is embedded in the app', () => {
    const embedPhase = appTarget.props.buildPhases.find(
      ({ props }) => props.name === 'Embed Foundation Extensions',
    );

    assert.ok(embedPhase.getBuildFile(extensionTarget.props.productReference));
  });

  it('compiles its source directory', () => {
    const [sourceGroup] = extensionTarget.props.fileSystemSynchronizedGroups;

    assert.equal(sourceGroup.props.path, 'BlockerMonitor');
  });

  it('is a device activity monitor', () => {
    const { NSExtension } = readPlist(getReleaseSetting(extensionTarget, 'INFOPLIST_FILE'));

    assert.equal(
      NSExtension.NSExtensionPointIdentifier,
      'com.apple.deviceactivity.monitor-extension',
    );
  });

  it("has the app's deployment target", () => {
    assert.equal(
      getReleaseSetting(extensionTarget, 'IPHONEOS_DEPLOYMENT_TARGET'),
      getReleaseSetting(appTarget, 'IPHONEOS_DEPLOYMENT_TARGET'),
    );
  });
});

describe('iOS privacy', () => {
  const infoPlist = readPlist('Goldseam/Info.plist');

  it('explains camera and photo access', () => {
    assert.match(infoPlist.NSCameraUsageDescription, /check-in/);
    assert.match(infoPlist.NSPhotoLibraryUsageDescription, /check-in/);
  });

  it('does not request the microphone', () => {
    assert.equal(infoPlist.NSMicrophoneUsageDescription, undefined);
  });

  it('has no background mode', () => {
    assert.equal(infoPlist.UIBackgroundModes, undefined);
  });

  it('declares no tracking and no collected data', () => {
    const privacyManifest = readPlist('Goldseam/PrivacyInfo.xcprivacy');

    assert.equal(privacyManifest.NSPrivacyTracking, false);
    assert.deepEqual(privacyManifest.NSPrivacyCollectedDataTypes, []);
  });
});
