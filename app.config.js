// The paths that the server's universal-link file claims.
const LINK_PATH_PREFIXES = ['/sign-in', '/invite', '/titles/', '/creators/'];

/** Extends app.json so that the https links of EXPO_PUBLIC_SERVER_URL open the app. */
module.exports = ({ config }) => {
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
};
