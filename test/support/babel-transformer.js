const { default: createCacheKeyFunction } = require('@jest/create-cache-key-function');
const { createTransformer } = require('babel-jest');
const { existsSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const CACHE_KEY_FILES = [
  './babel-transformer.js',
  '../../babel.config.js',
  '@babel/core/package.json',
  'babel-jest/package.json',
  'babel-preset-expo/package.json',
  'react-native-worklets/package.json',
].map((name) => require.resolve(name));

/** Outside production, the preset uses the platform only to replace this variable. */
const PLATFORM_VARIABLE = 'EXPO_OS';

/** Jest reads `map`. The copy inside `code` is for a debugger, and triples the size of a module. */
function removeInlineSourceMap({ code, map }) {
  return { code: code.replace(/\n\/\/# sourceMappingURL=data:.*$/, ''), map };
}

/** Returns the result that `filePath` holds, or else stores that of `compile` there. */
function compileOnce(filePath, compile) {
  if (existsSync(filePath)) return JSON.parse(readFileSync(filePath, 'utf8'));
  const result = compile();
  // Another worker must never read a partial file.
  writeFileSync(`${filePath}.${process.pid}`, JSON.stringify(result));
  renameSync(`${filePath}.${process.pid}`, filePath);
  return result;
}

/**
 * babel-jest with a cache key that all checkouts share. Its own key contains absolute paths and the
 * whole Jest configuration, and loads the Babel configuration for every module. Jest has a cache for
 * each project, so `compileOnce` passes a module from one platform to the other.
 */
exports.createTransformer = (babelOptions) => {
  const babelTransformer = createTransformer(babelOptions);
  const createKeyFunction = (options) =>
    createCacheKeyFunction(CACHE_KEY_FILES, [JSON.stringify(options)]);
  const caller = { ...babelOptions.caller, platform: undefined };
  const getSharedKey = createKeyFunction({ ...babelOptions, caller });
  return {
    canInstrument: true,
    getCacheKey: createKeyFunction(babelOptions),
    process(source, sourcePath, options) {
      const compile = () => {
        const result = babelTransformer.process(source, sourcePath, options);
        return sourcePath.includes('node_modules') ? removeInlineSourceMap(result) : result;
      };
      if (source.includes(PLATFORM_VARIABLE)) return compile();
      const fileName = `morrow-babel-${getSharedKey(source, sourcePath, options)}.json`;
      return compileOnce(path.join(options.config.cacheDirectory, fileName), compile);
    },
  };
};
