export const APP_URL_PREFIX = 'morrow://';

const SIGN_IN_PATH_PATTERN = /^sign-in\/?(?:\?(.*))?$/;

export type AppLink = { kind: 'signIn'; token: string } | { kind: 'screen'; path: string };

/** Returns null unless `url` has a path under the app's scheme or under `serverUrl`. */
export function parseAppLink(url: string, serverUrl: string): AppLink | null {
  const prefix = [APP_URL_PREFIX, `${serverUrl}/`].find((candidate) => url.startsWith(candidate));
  const path = prefix && url.slice(prefix.length).replace(/^\/+|#.*$/g, '');
  if (!path) return null;

  const signInMatch = SIGN_IN_PATH_PATTERN.exec(path);
  if (!signInMatch) return { kind: 'screen', path };
  const token = new URLSearchParams(signInMatch[1]).get('token');
  return token ? { kind: 'signIn', token } : null;
}
