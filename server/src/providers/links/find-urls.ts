import { isKnownSite, matchSitePatterns } from './link-patterns.js';

// A URL ends at a space, quotation mark, bracket, emoji or CJK punctuation mark. It includes only
// balanced parentheses, as in `Dune_(novel)`.
const URL_CHARACTER = String.raw`(?:[^\s<>"“”«»()[\]\p{Extended_Pictographic}、。「」『』，！？]|\([^\s()]*\))`;
// Those characters belong to the URL if a slash follows, as in `/Dune™/dp/0441172717`.
const URL_BODY = String.raw`(?:[^\s<>"/:]*/)*${URL_CHARACTER}*`;
const URL_PATTERN = new RegExp(
  String.raw`https?://${URL_BODY}|(?<![\w.@-])(?:[a-z\d-]+\.)+(?!https?:)[a-z]{2,}(?:[/?]${URL_BODY})?`,
  'giu',
);
const SCHEME_PATTERN = /^https?:\/\//i;
const SCHEMELESS_URL_PATTERN = /^www\.|^[^/]+\.(?:com|org|net|be|co|io|it|link|ly|to|tv|uk)\/./i;
const TRAILING_PUNCTUATION_PATTERN = /[.,;:!?'’*}…]+$/;

/** Names such as "will.i.am" and "Amazon.com" have the form of a host name and are not links. */
function parseSchemelessUrl(address: string): URL | null {
  const url = URL.parse(`https://${address}`);
  if (!url || SCHEMELESS_URL_PATTERN.test(address)) return url;

  const isPage = url.pathname !== '/' || matchSitePatterns(url) !== null;
  return isKnownSite(url) && isPage ? url : null;
}

/** Returns the URLs in the query string of `url`, where a redirect service names its target. */
function listEmbeddedUrls(url: URL): URL[] {
  return [...url.searchParams.values()]
    .filter((value) => SCHEME_PATTERN.test(value))
    .flatMap((value) => URL.parse(value) ?? []);
}

/** Returns the URLs in `text`, in order. Their scheme is optional. */
export function findUrls(text: string): URL[] {
  return (text.match(URL_PATTERN) ?? []).flatMap((candidate) => {
    const address = candidate.replace(TRAILING_PUNCTUATION_PATTERN, '');
    const url = SCHEME_PATTERN.test(address) ? URL.parse(address) : parseSchemelessUrl(address);
    return url ? [url, ...listEmbeddedUrls(url)] : [];
  });
}
