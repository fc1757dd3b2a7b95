const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);
const { assetExts, blockList, sourceExts } = defaultConfig.resolver;

module.exports = mergeConfig(defaultConfig, {
  // Transformed files contain the value of API_URL.
  cacheVersion: `API_URL=${process.env.API_URL ?? ''}`,
  transformer: {
    babelTransformerPath: require.resolve('react-native-svg-transformer/react-native'),
  },
  resolver: {
    // Keeps Metro from watching the server's packages and the test runs' output.
    blockList: [blockList, /\/server\/\.venv\//, /\/output\/(e2e-\d+|bundles|codegen|screenshots)\//].flat(),
    assetExts: assetExts.filter((extension) => extension !== 'svg'),
    sourceExts: [...sourceExts, 'svg'],
  },
});
