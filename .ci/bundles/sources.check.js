const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { describe, it } = require('node:test');

function listBundledSources(platform) {
  const directory = path.join(process.env.EXPORT_DIRECTORY, '_expo/static/js', platform);
  return fs
    .readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(fs.readFileSync(path.join(directory, fileName))).sources);
}

for (const platform of ['android', 'ios']) {
  describe(`${platform} bundle`, () => {
    const sources = listBundledSources(platform);

    it('contains the device services', () => {
      assert.ok(sources.includes('/src/services/device/index.ts'));
    });

    it('contains the routes', () => {
      assert.ok(sources.includes('/app/_layout.tsx'));
    });

    it('contains nothing from dev, e2e or bench', () => {
      const devSources = sources.filter((source) => /^\/(dev|e2e|bench)\//.test(source));

      assert.deepEqual(devSources, []);
    });
  });
}
