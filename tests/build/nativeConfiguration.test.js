import { expect } from 'expect';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { after, describe, it } from 'mocha';
import createConfig from '../../app.config.js';
import { getAppleAssociation } from '../../functions/src/links/appAssociations.js';

const LINK_HOST = new URL(process.env.DAPPLE_WEB_URL).hostname;

const packageManifest = JSON.parse(readFileSync('package.json', 'utf8'));
const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json']);
const { ios, android } = JSON.parse(output)._internal.modResults;
const { manifest } = android.manifest;

/** Gradle merges these into the app's manifest, and `expo config` does not list them. */
function readLibraryPermissions() {
  return Object.keys(packageManifest.dependencies)
    .map((packageName) => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((path) => readFileSync(path, 'utf8').match(/android\.permission\.\w+/g) ?? []);
}

function getMergedPermissions() {
  const permissions = new Set(readLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions].map((name) => name.replace('android.permission.', ''));
}

describe('the iOS configuration', () => {
  it('has only the usage descriptions that docs/release.md explains', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      // The development client adds this one, and its build phase removes it from a release.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('adopts the scene life cycle, without which a build from Xcode 27 does not launch', () => {
    expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest.UISceneConfigurations');
  });

  it('has the version of package.json', () => {
    expect(ios.infoPlist.CFBundleShortVersionString).toBe(packageManifest.version);
  });

  it("includes AsyncStorage, which holds the drafts' records, in backups", () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it('launches with a light status bar', () => {
    expect(ios.infoPlist.UIStatusBarStyle).toBe('UIStatusBarStyleLightContent');
  });

  it('is associated with the link domain', () => {
    expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
      `applinks:${LINK_HOST}`,
    ]);
  });
});

describe('the Android configuration', () => {
  it('has only the permissions that docs/release.md explains', () => {
    expect(getMergedPermissions().sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('opens the same links as iOS', () => {
    const { data } = manifest.application[0].activity[0]['intent-filter'].find(
      (intentFilter) => intentFilter.$?.['android:autoVerify'],
    );
    const { components } = getAppleAssociation({}).applinks.details[0];

    expect(data.map(({ $ }) => `${$['android:host']}${$['android:pathPrefix']}*`)).toEqual(
      components.map((component) => LINK_HOST + component['/']),
    );
  });

  it("raises AsyncStorage's size limit to 200 MB", () => {
    expect(android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '200' }),
    );
  });
});

it("turns off the Reanimated flag that can discard an animation's final values", () => {
  expect(packageManifest.reanimated.staticFeatureFlags).toEqual({
    FORCE_REACT_RENDER_FOR_SETTLED_ANIMATIONS: false,
  });
});

describe('an invalid DAPPLE_WEB_URL', () => {
  const originalValue = process.env.DAPPLE_WEB_URL;
  after(() => (process.env.DAPPLE_WEB_URL = originalValue));

  for (const value of ['', 'dapple.example.com', 'http://dapple.example.com']) {
    it(`is named in the error when its value is "${value}"`, () => {
      process.env.DAPPLE_WEB_URL = value;
      expect(createConfig).toThrow('DAPPLE_WEB_URL');
    });
  }
});
