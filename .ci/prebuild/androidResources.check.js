const assert = require('node:assert/strict');
const fs = require('node:fs');
const { describe, it } = require('node:test');

const camelCase = require('lodash/camelCase');
const difference = require('lodash/difference');
const tsx = require('tsx/cjs/api');

const { readText, readXml } = require('./readProject');

const { DARK_PALETTE, LIGHT_PALETTE } = tsx.require('../../src/theme/palettes.ts', module.filename);

const MODULE_DIRECTORY = 'modules/app-blocker/android/src/main';

function listCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

describe('Android resources', () => {
  const filePaths = fs
    .readdirSync(MODULE_DIRECTORY, { recursive: true })
    .filter((filePath) => /\.(kt|xml)$/.test(filePath))
    .map((filePath) => `${MODULE_DIRECTORY}/${filePath}`);
  const moduleSource = filePaths.map(readText).join('\n');

  it('has well-formed XML files', async () => {
    await Promise.all(filePaths.filter((filePath) => filePath.endsWith('.xml')).map(readXml));
  });

  it('defines every resource that the module refers to', () => {
    const referencedNames = listCaptures(moduleSource, /(?:R\.\w+\.|@\w+\/)(blocker\w+)/gi);
    const definedNames = [
      ...listCaptures(moduleSource, /(?:name="|@\+id\/)(\w+)/g),
      ...listCaptures(filePaths.join('\n'), /(\w+)\.xml/g),
    ];

    assert.deepEqual(difference(referencedNames, definedNames), []);
  });

  it('bundles the assets that the overlay loads', () => {
    const expectedFileNames = listCaptures(moduleSource, /(\w+\.(?:ttf|webp))"/g).sort();

    assert.deepEqual(
      fs.readdirSync('android/app/src/main/assets/blocker-overlay').sort(),
      expectedFileNames,
    );
  });

  it("generates the icon of the schedule watcher's notification", () => {
    assert.ok(fs.existsSync('android/app/src/main/res/drawable-mdpi/notification_icon.png'));
  });

  for (const [directory, palette] of [
    ['values', LIGHT_PALETTE],
    ['values-night', DARK_PALETTE],
  ]) {
    it(`uses the theme's colours in ${directory}`, async () => {
      const { resources } = await readXml(`${MODULE_DIRECTORY}/res/${directory}/colors.xml`);

      for (const { $: attributes, _: color } of resources.color) {
        assert.equal(color, palette[camelCase(attributes.name.replace('blocker_', ''))]);
      }
    });
  }
});
