const { default: createCacheKeyFunction } = require('@jest/create-cache-key-function');
const { createTransformer } = require('babel-jest');

const CACHE_KEY_FILES = [
  '../../babel.config.js',
  '@babel/core/package.json',
  'babel-jest/package.json',
  'babel-preset-expo/package.json',
  'react-native-worklets/package.json',
].map((name) => require.resolve(name));

/**
 * babel-jest with a cache key that all checkouts share. Its own key contains absolute paths and the
 * whole Jest configuration, and loads the Babel configuration for every module.
 */
exports.createTransformer = (babelOptions) => ({
  process: createTransformer(babelOptions).process,
  canInstrument: true,
  getCacheKey: createCacheKeyFunction(CACHE_KEY_FILES, [JSON.stringify(babelOptions)]),
});
