// The paths that the server's universal-link file claims.
const LINK_PATH_PREFIXES = ['/sign-in', '/invite', '/titles/', '/creators/'];

/** Makes the https links of EXPO_PUBLIC_SERVER_URL open the app. */
function addAppLinks(config) {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl?.startsWith('https://')) return config;

  const { hostname } = new URL(serverUrl);
  const intentFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host: hostname, pathPrefix })),
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: { ...config.android, intentFilters: [intentFilter] },
  };
}

/** The plugin uploads source maps during the build, which fails without a Sentry organization. */
function addSentryUpload(config) {
  if (!process.env.SENTRY_ORG) return config;
  return { ...config, plugins: [...config.plugins, '@sentry/react-native/expo'] };
}

module.exports = ({ config }) => addSentryUpload(addAppLinks(config));
