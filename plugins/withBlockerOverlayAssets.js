const fs = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

const OUTPUT_DIRECTORY = 'app/src/main/assets/blocker-overlay';
const SOURCE_PATHS = [
  require.resolve('../assets/brand/bowl.webp'),
  require.resolve('@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf'),
  require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
];

async function copyAssets(modConfig) {
  const directory = path.join(modConfig.modRequest.platformProjectRoot, OUTPUT_DIRECTORY);
  for (const sourcePath of SOURCE_PATHS) {
    await fs.cp(sourcePath, path.join(directory, path.basename(sourcePath)));
  }
  return modConfig;
}

/** The Android overlay appears without JavaScript, so it cannot load assets through Metro. */
function withBlockerOverlayAssets(config) {
  return withDangerousMod(config, ['android', copyAssets]);
}

module.exports = withBlockerOverlayAssets;
