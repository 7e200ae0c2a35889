const resolveReactNative = require('@react-native/jest-preset/jest/resolver');

const pathsByRequest = new Map();

/**
 * The preset's resolver with a cache. Jest caches no request that `moduleNameMapper` matches, and
 * that is every import of the app's own modules and of React Native, in every test file.
 */
module.exports = function resolveModule(request, options) {
  const key = [request, options.basedir, options.extensions, options.conditions].join('\0');
  if (!pathsByRequest.has(key)) pathsByRequest.set(key, resolveReactNative(request, options));
  return pathsByRequest.get(key);
};
