import { readdirSync, readFileSync } from 'node:fs';

import { ITEM_DEFS } from '.';

describe.each([
  { directory: 'assets/items/source', extension: '.svg' },
  { directory: 'assets/items', extension: '.webp' },
])('$directory', ({ directory, extension }) => {
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith(extension));

  it(`has exactly one ${extension} file for each item`, () => {
    const expectedFileNames = ITEM_DEFS.map((item) => item.art + extension);

    expect(new Set(fileNames)).toEqual(new Set(expectedFileNames));
  });

  it('has no two files with the same content', () => {
    const contents = fileNames.map((fileName) =>
      readFileSync(`${directory}/${fileName}`, 'base64'),
    );

    expect(new Set(contents).size).toBe(fileNames.length);
  });
});
