import { expect } from 'expect';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';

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

describe('the native configuration', () => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json']);
  const { ios, android } = JSON.parse(output)._internal.modResults;

  it('has an iOS usage description only for what Dapple uses', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      // The development client adds this one, and its build phase removes it from a release.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('requests only the Android permissions that Dapple uses', () => {
    const permissionNames = android.manifest.manifest['uses-permission']
      .filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => permission.$['android:name'].replace('android.permission.', ''));

    expect(permissionNames.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });
});
