const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// `defer` runs after Expo's app delegate subscribers. A debug build leaves the start to its launcher.
const START_HOST_SOURCE = `#if !DEBUG
    defer {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default())
    }
#endif`;

/**
 * Starts JavaScript at every iOS launch. Expo starts it only when a scene connects, which a launch
 * for a background task or a notification button never does. A later scene reuses the same host.
 */
module.exports = function withBackgroundLaunch(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: START_HOST_SOURCE,
      anchor: /reactNativeFactory = factory/,
      offset: 1,
      tag: 'morrow-background-launch',
      comment: '//',
    }).contents;
    return modConfig;
  });
};
