// SWC compiles several times faster than Babel, but only Babel has the plugin for the app's worklets.
const swcJest = require('@swc/jest');
const babelJest = require('babel-jest');

const WORKLET_PATTERN = /worklet|react-native-(gesture-handler|reanimated)/;

function createSwcTransformer(parser) {
  // React Native declares class fields only for their types; they must not become properties.
  const transform = { useDefineForClassFields: false, react: { runtime: 'automatic' } };
  return swcJest.createTransformer({
    jsc: { parser, transform },
    module: { strictMode: false },
    inputSourceMap: false,
    sourceMaps: true,
  });
}

exports.createTransformer = function createTransformer(babelOptions) {
  const babelTransformer = babelJest.createTransformer(babelOptions);
  const typeScriptTransformer = createSwcTransformer({ syntax: 'typescript' });
  const flowTransformer = createSwcTransformer({
    syntax: 'flow',
    components: true,
    enums: true,
    jsx: true,
    patternMatching: true,
  });

  function selectTransformer(source, filePath) {
    if (!filePath.includes('node_modules') && WORKLET_PATTERN.test(source)) return babelTransformer;
    return /\.tsx?$/.test(filePath) ? typeScriptTransformer : flowTransformer;
  }

  return {
    getCacheKey: (source, filePath, options) =>
      selectTransformer(source, filePath).getCacheKey(source, filePath, options),
    process: (source, filePath, options) =>
      selectTransformer(source, filePath).process(source, filePath, options),
  };
};
