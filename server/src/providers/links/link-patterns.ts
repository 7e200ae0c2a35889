import {
  buildAmazonLink,
  buildAppleMusicLink,
  buildBandcampLink,
  buildId,
  buildSearch,
  buildSearchWithoutYear,
  buildSteamLink,
  buildWikipediaLink,
  type ParsedLink,
  type LinkBuilder,
} from './link-builders.js';

interface SitePatterns {
  host: RegExp;
  /** Each pattern is matched against the path and query string, in order. */
  paths: [RegExp, LinkBuilder][];
}

/** Matches `domain` and its subdomains. A trailing `.*` stands for `.com` or any country suffix. */
function matchDomain(domain: string): RegExp {
  const source = domain
    .replaceAll('.', String.raw`\.`)
    .replace('*', String.raw`(?:com|(?:com?\.)?[a-z]{2})`);
  return new RegExp(String.raw`(?:^|\.)${source}$`);
}

const SITE_PATTERNS: SitePatterns[] = [
  {
    host: matchDomain('imdb.com'),
    paths: [
      [/^(?:\/[a-z-]+)?\/title\/(?<id>tt\d+)/, buildId('imdb', 'title')],
      [/^(?:\/[a-z-]+)?\/name\/(?<id>nm\d+)/, buildId('imdb', 'name')],
    ],
  },
  {
    host: matchDomain('themoviedb.org'),
    paths: [[/^\/(?<type>movie|tv|person|collection)\/(?<id>\d+)/, buildId('tmdb')]],
  },
  {
    host: matchDomain('tvmaze.com'),
    paths: [
      [/^\/(?<type>show|episode)s\/(?<id>\d+)/, buildId('tvmaze')],
      [/^\/people\/(?<id>\d+)/, buildId('tvmaze', 'person')],
    ],
  },
  {
    host: matchDomain('thetvdb.com'),
    paths: [
      [/^\/dereferrer\/series\/(?<id>\d+)/, buildId('tvdb', 'series')],
      [/\?(?=.*\btab=series\b).*\bid=(?<id>\d+)/, buildId('tvdb', 'series')],
      [/^\/series\/(?<slug>[^/?]+)/, buildSearchWithoutYear('tv')],
      [/^\/movies\/(?<slug>[^/?]+)/, buildSearchWithoutYear('movie')],
    ],
  },
  {
    host: matchDomain('trakt.tv'),
    paths: [
      [/^\/shows\/(?<slug>[^/?]+)/, buildSearchWithoutYear('tv')],
      [/^\/movies\/(?<slug>[^/?]+)/, buildSearchWithoutYear('movie')],
    ],
  },
  {
    host: matchDomain('letterboxd.com'),
    paths: [
      [/\/film\/(?<slug>[^/?]+)/, buildSearchWithoutYear('movie')],
      [/^\/(?:actor|director|writer)\/(?<slug>[^/?]+?)(?:-\d+)?(?:[/?]|$)/, buildSearch('movie')],
    ],
  },
  {
    host: matchDomain('justwatch.com'),
    paths: [
      [
        /^\/\w+\/(?:tv-show|tv-series|serie|serie-tv)\/(?<slug>[^/?]+)/i,
        buildSearchWithoutYear('tv'),
      ],
      [/^\/\w+\/(?:movie|filme?|pelicula)\/(?<slug>[^/?]+)/i, buildSearchWithoutYear('movie')],
    ],
  },
  {
    host: matchDomain('rottentomatoes.com'),
    paths: [
      [/^\/m\/(?:\d{7,}[-_])?(?<slug>[^/?]+)/, buildSearchWithoutYear('movie')],
      [/^\/tv\/(?<slug>[^/?]+)/, buildSearchWithoutYear('tv')],
    ],
  },
  {
    host: matchDomain('goodreads.com'),
    paths: [[/\/(?:book|author)\/show\/\d+[-.](?<slug>[^/?]+)/, buildSearch('book')]],
  },
  {
    host: matchDomain('openlibrary.org'),
    paths: [
      [/^\/(?<type>work|author)s\/(?<id>OL\d+[WA])/, buildId('openlibrary')],
      [/^\/books\/(?<id>OL\d+M)/, buildId('openlibrary', 'edition')],
    ],
  },
  {
    host: matchDomain('google.*'),
    paths: [
      [/^\/books\/edition\/[^/]+\/(?<id>[\w-]{12})/, buildId('googlebooks', 'volume')],
      [/^(?:\/store)?\/books\b.*[?&]id=(?<id>[\w-]{12})/, buildId('googlebooks', 'volume')],
    ],
  },
  {
    host: matchDomain('amazon.*'),
    paths: [
      [
        /^(?:\/-\/\w+)?(?:\/(?<slug>[^/]+))?\/(?:dp|gp\/product|gp\/aw\/d)\/(?<id>\w{10})/,
        buildAmazonLink,
      ],
    ],
  },
  {
    host: matchDomain('spotify.com'),
    paths: [
      [/^(?:\/intl-[\w-]+|\/embed)?\/(?<type>artist|album)\/(?<id>\w{22})/, buildId('spotify')],
    ],
  },
  {
    host: /(?:^|\.)(?:music|itunes)\.apple\.com$/,
    paths: [
      [
        /^(?:\/(?<storefront>[a-z]{2}))?\/(?<type>artist|album)(?:\/(?<slug>[^/?]+))?\/(?:id)?(?<id>\d+)(?![\w-])/,
        buildAppleMusicLink,
      ],
    ],
  },
  {
    host: matchDomain('deezer.com'),
    paths: [[/^(?:\/[a-z-]+)?\/(?<type>artist|album)\/(?<id>\d+)/, buildId('deezer')]],
  },
  {
    host: matchDomain('musicbrainz.org'),
    paths: [
      [
        /^\/(?<type>artist|release-group|release)\/(?<id>[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})/,
        buildId('musicbrainz'),
      ],
    ],
  },
  {
    host: /^(?!www\.|daily\.)(?<name>[a-z\d-]+)\.bandcamp\.com$/,
    paths: [[/^\/(?:album\/(?<slug>[\w-]+))?/, buildBandcampLink]],
  },
  {
    host: /(?:^|\.)steam(?:powered|community)\.com$/,
    paths: [[/^(?:\/agecheck)?\/app\/(?<id>\d+)(?:\/(?<slug>[^/?]+))?/, buildSteamLink]],
  },
  {
    host: matchDomain('s.team'),
    paths: [[/^\/a\/(?<id>\d+)/, buildSteamLink]],
  },
  {
    host: matchDomain('igdb.com'),
    paths: [
      [/^\/games\/(?<id>[\w-]+)/, buildId('igdb', 'slug')],
      [/^\/companies\/(?<id>[\w-]+)/, buildId('igdb', 'company-slug')],
      [/^\/collections\/(?<id>[\w-]+)/, buildId('igdb', 'collection-slug')],
    ],
  },
  {
    // Only a link without a slug has an id that the API accepts.
    host: matchDomain('ticketmaster.*'),
    paths: [
      [/^\/(?:artist|event)\/(?<slug>[^/]+?)(?:-tickets)?\/\d/, buildSearch('event')],
      [/^\/event\/(?<id>[\w-]+)/, buildId('ticketmaster', 'event')],
      [
        /^\/(?<slug>[^/]+?)(?:-tickets)?(?:-\d\d-\d\d-\d{4})?\/(?:artist|event)\//,
        buildSearch('event'),
      ],
    ],
  },
  {
    host: matchDomain('wikipedia.org'),
    paths: [[/^\/wiki\/(?<slug>[^?]+)/, buildWikipediaLink]],
  },
];

export function isKnownSite({ hostname }: URL): boolean {
  return SITE_PATTERNS.some(({ host }) => host.test(hostname));
}

export function matchSitePatterns(url: URL): ParsedLink | null {
  for (const { host, paths } of SITE_PATTERNS) {
    const hostMatch = host.exec(url.hostname);
    if (!hostMatch) continue;
    for (const [pattern, buildLink] of paths) {
      const pathMatch = pattern.exec(url.pathname + url.search);
      if (pathMatch) return buildLink({ ...hostMatch.groups, ...pathMatch.groups });
    }
  }
  return null;
}
