export const APP_URL_PREFIX = 'morrow://';

const TOKEN_PATH_PATTERN = /^(sign-in|invite)\/?(?:\?(.*))?$/;

type AppLink =
  /** `returnTo` is the path of the website page on which the link was requested. */
  | { kind: 'signIn'; token: string; returnTo?: string }
  | { kind: 'invite'; token: string }
  | { kind: 'screen'; path: string };

/** Returns null unless `url` has a path under the app's scheme or under `serverUrl`. */
export function parseAppLink(url: string, serverUrl: string): AppLink | null {
  const prefix = [APP_URL_PREFIX, `${serverUrl}/`].find((candidate) => url.startsWith(candidate));
  const path = prefix && url.slice(prefix.length).replace(/^\/+|#.*$/g, '');
  if (!path) return null;

  const tokenMatch = TOKEN_PATH_PATTERN.exec(path);
  if (!tokenMatch) return { kind: 'screen', path };
  const [, pathname, query] = tokenMatch;
  const parameters = new URLSearchParams(query);
  const token = parameters.get('token');
  if (!token) return null;
  if (pathname === 'invite') return { kind: 'invite', token };
  return { kind: 'signIn', token, returnTo: parameters.get('returnTo') ?? undefined };
}
