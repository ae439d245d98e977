import { expect } from 'expect';
import { readFileSync } from 'node:fs';
import { describe, it } from 'mocha';

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

for (const platform of ['ios', 'android']) {
  describe(`the ${platform} bundle`, () => {
    const bundlePath = `dist/${readJson('dist/metadata.json').fileMetadata[platform].bundle}`;
    const sourcePaths = readJson(`${bundlePath}.map`).sources;

    it('contains the app', () => {
      expect(sourcePaths).toContain('/App.js');
    });

    it('contains no module from dev/, tests/ or the server', () => {
      expect(sourcePaths.filter((path) => /^\/(dev|tests|functions\/src)\//.test(path))).toEqual(
        [],
      );
    });
  });
}
