const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const SUPPORT_DIRECTORY = '<rootDir>/tests/support/jest';
const LOGIC_DIRECTORIES = '{api,imaging,store,uploads,utilities}';
const SOURCE_PATTERN = '\\.[jt]sx?$';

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

function createTransform(preset) {
  const [, { caller }] = preset.transform[SOURCE_PATTERN];
  const babelOptions = { caller: { ...caller, engine: 'hermes' } };
  return {
    ...preset.transform,
    [SOURCE_PATTERN]: [`${SUPPORT_DIRECTORY}/transformer.cjs`, babelOptions],
  };
}

const sharedOptions = {
  resolver: `${SUPPORT_DIRECTORY}/resolver.cjs`,
  roots: ['<rootDir>/src', '<rootDir>/tests'],
  // Reading a global is slow in Jest's sandbox, and React and the pixel loops read these the most.
  sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/lib/commonjs/.+\\.js$',
  ],
};

function createAppProject(displayName, preset, testMatch) {
  const { haste, moduleFileExtensions, setupFiles, testEnvironment } = preset;
  return {
    ...sharedOptions,
    displayName,
    testMatch,
    haste,
    moduleFileExtensions,
    testEnvironment,
    transform: createTransform(preset),
    globals: { testPlatform: haste.defaultPlatform },
    setupFiles: [
      `${SUPPORT_DIRECTORY}/setExpoPlatform.cjs`,
      `${SUPPORT_DIRECTORY}/saveNodeGlobals.cjs`,
      `${SUPPORT_DIRECTORY}/loadCanvasKit.cjs`,
      ...setupFiles,
    ],
    setupFilesAfterEnv: [
      `${SUPPORT_DIRECTORY}/setUpApp.js`,
      `${SUPPORT_DIRECTORY}/setUpEmulatorRequests.js`,
    ],
  };
}

module.exports = {
  // The default leaves one core idle.
  maxWorkers: '100%',
  // With an empty cache, a file's first test also waits for its modules to be compiled.
  testTimeout: 300_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testMatch: [`<rootDir>/src/${LOGIC_DIRECTORIES}/**/*.test.js`],
      transform: createTransform(iosPreset),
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
