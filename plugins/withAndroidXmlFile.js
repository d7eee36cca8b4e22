const path = require('node:path');

const { withDangerousMod, XML } = require('expo/config-plugins');

/** Writes `xml`, an xml2js object, to `filePath`, which is relative to android/app/src. */
function withAndroidXmlFile(config, { filePath, xml }) {
  async function writeXmlFile(modConfig) {
    const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
    await XML.writeXMLAsync({ path: path.join(sourceDirectory, filePath), xml });
    return modConfig;
  }

  return withDangerousMod(config, ['android', writeXmlFile]);
}

module.exports = withAndroidXmlFile;
