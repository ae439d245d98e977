const resolveWorklets = require('react-native-worklets/jest/resolver');

// These resolve to their Node builds: Firebase to reach the emulators, the others to load as CommonJS.
const NODE_PACKAGES = /^(@?firebase|@grpc|@reduxjs|immer|lucide-react-native|react-redux|uuid)\b/;

module.exports = function resolveModule(request, options) {
  // This build uses WebChannel, as a phone does. The Node build uses gRPC, whose listen stream the
  // emulator sometimes corrupts; the SDK then waits about a minute before it reconnects.
  if (request === '@firebase/firestore') {
    return options.defaultResolver(request, { ...options, conditions: ['browser', 'require'] });
  }
  if (NODE_PACKAGES.test(request)) {
    return options.defaultResolver(request, {
      ...options,
      conditions: ['node', 'require', 'default'],
    });
  }
  return resolveWorklets(request, {
    ...options,
    // React Native's preset mocks files that the package's "exports" does not list.
    packageFilter: (manifest) =>
      manifest.name === 'react-native' ? { ...manifest, exports: undefined } : manifest,
  });
};
