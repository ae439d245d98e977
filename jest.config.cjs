const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const SUPPORT_DIRECTORY = '<rootDir>/tests/support/jest';
const LOGIC_DIRECTORIES = '{api,imaging,store,uploads,utilities}';

// Packages that ship only ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  '@shopify',
  'image-dimensions',
  'jest-expo',
  'kdbush',
  'standard-navigation',
  'supercluster',
];

const sharedOptions = {
  resolver: `${SUPPORT_DIRECTORY}/resolver.cjs`,
  roots: ['<rootDir>/src', '<rootDir>/tests'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

function createAppProject(displayName, preset, testMatch) {
  const { haste, moduleFileExtensions, setupFiles, testEnvironment, transform } = preset;
  return {
    ...sharedOptions,
    displayName,
    testMatch,
    haste,
    moduleFileExtensions,
    testEnvironment,
    transform,
    setupFiles: [
      `${SUPPORT_DIRECTORY}/saveNodeGlobals.cjs`,
      `${SUPPORT_DIRECTORY}/loadCanvasKit.cjs`,
      ...setupFiles,
    ],
    setupFilesAfterEnv: [`${SUPPORT_DIRECTORY}/setUpApp.js`],
  };
}

module.exports = {
  // With an empty cache, a file's first test also waits for Babel to transform React Native.
  testTimeout: 300_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testMatch: [`<rootDir>/src/${LOGIC_DIRECTORIES}/**/*.test.js`],
      transform: iosPreset.transform,
      setupFiles: [`${SUPPORT_DIRECTORY}/loadCanvasKit.cjs`],
      moduleNameMapper: { '^@shopify/react-native-skia$': `${SUPPORT_DIRECTORY}/headlessSkia.cjs` },
    },
    createAppProject('ui', iosPreset, [
      '<rootDir>/src/**/*.test.js',
      `!**/src/${LOGIC_DIRECTORIES}/**`,
    ]),
    createAppProject('ios', iosPreset, ['<rootDir>/tests/acceptance/*.test.js']),
    createAppProject('android', androidPreset, ['<rootDir>/tests/acceptance/*.test.js']),
  ],
};
