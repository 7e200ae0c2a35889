/** TMDB names the services that offer a title, but links only to its own page of offers. */
interface ServiceSite {
  /** The domains of the service's title pages. */
  domains: string[];
  /** `{query}` stands for the encoded title. */
  searchUrl: string;
}

/** In these regions Prime Video is part of Amazon's store. */
const PRIME_VIDEO_STORE_DOMAINS: Partial<Record<string, string>> = {
  AT: 'amazon.de',
  DE: 'amazon.de',
  GB: 'amazon.co.uk',
  JP: 'amazon.co.jp',
  US: 'amazon.com',
};

const PRIME_VIDEO_IDS = [9, 119, 613, 2100];
const APPLE_TV_ID = 350;
const ROKU_CHANNEL_ID = 207;
const HULU_ID = 15;

const SITES: [providerIds: number[], domain: string, searchUrl: string][] = [
  [[8, 175, 1796], 'netflix.com', 'https://www.netflix.com/search?q={query}'],
  [[1899, 384], 'hbomax.com', 'https://play.hbomax.com/search/result?q={query}'],
  [[HULU_ID], 'hulu.com', 'https://www.hulu.com/search?q={query}'],
  [[386, 387], 'peacocktv.com', 'https://www.peacocktv.com/watch/search?q={query}'],
  // These two search pages can ignore the query and open empty.
  [[337], 'disneyplus.com', 'https://www.disneyplus.com/browse/search?q={query}'],
  [[531, 2303, 2304, 2616], 'paramountplus.com', 'https://www.paramountplus.com/search/?q={query}'],
  [[11], 'mubi.com', 'https://mubi.com/en/search/films?query={query}'],
  [[283], 'crunchyroll.com', 'https://www.crunchyroll.com/search?q={query}'],
  [[526], 'amcplus.com', 'https://www.amcplus.com/search?q={query}'],
  [[258], 'criterionchannel.com', 'https://www.criterionchannel.com/search?q={query}'],
  [[73], 'tubitv.com', 'https://tubitv.com/search/{query}'],
  [[191], 'kanopy.com', 'https://www.kanopy.com/s?query={query}'],
  [[344], 'viki.com', 'https://www.viki.com/search?q={query}'],
  [[38], 'bbc.co.uk', 'https://www.bbc.co.uk/iplayer/search?q={query}'],
  [[41, 2300], 'itv.com', 'https://www.itv.com/watch/search?q={query}'],
  [[103, 2311], 'channel4.com', 'https://www.channel4.com/search/?q={query}'],
  [[230], 'crave.ca', 'https://www.crave.ca/search?q={query}'],
  [[21], 'stan.com.au', 'https://play.stan.com.au/search?q={query}'],
];

function getPrimeVideoSite(region: string): ServiceSite {
  const storeDomain = PRIME_VIDEO_STORE_DOMAINS[region];
  return storeDomain
    ? {
        domains: [storeDomain, 'primevideo.com'],
        searchUrl: `https://www.${storeDomain}/s?k={query}&i=instant-video`,
      }
    : {
        domains: ['primevideo.com'],
        searchUrl: 'https://www.primevideo.com/search?phrase={query}',
      };
}

/**
 * Returns the site on which a service plays in `region`. A channel, such as "MUBI Amazon Channel",
 * plays on its reseller's site. There are hundreds, and only their names identify the reseller.
 */
export function findServiceSite(
  { id, name }: { id: number; name: string },
  region: string,
): ServiceSite | undefined {
  if (PRIME_VIDEO_IDS.includes(id) || / amazon channel$/i.test(name)) {
    return getPrimeVideoSite(region);
  }
  if (id === APPLE_TV_ID || / apple tv channel$/i.test(name)) {
    const searchUrl = `https://tv.apple.com/${region.toLowerCase()}/search?term={query}`;
    return { domains: ['tv.apple.com'], searchUrl };
  }
  if (id === ROKU_CHANNEL_ID || / roku premium channel$/i.test(name)) {
    const searchUrl = 'https://therokuchannel.roku.com/search/{query}';
    return { domains: ['therokuchannel.roku.com'], searchUrl };
  }
  // Hulu in Japan is a separate service under the same id.
  if (id === HULU_ID && region === 'JP') {
    return { domains: ['hulu.jp'], searchUrl: 'https://www.hulu.jp/search?q={query}' };
  }
  const site = SITES.find(([providerIds]) => providerIds.includes(id));
  if (!site) return undefined;
  const [, domain, searchUrl] = site;
  return { domains: [domain], searchUrl };
}

/** Keeps other subdomains, such as a service's press site. */
export function getDomain(url: string): string {
  return new URL(url).hostname.replace(/^(?:www|play)\./, '');
}

export function isOffersPageUrl(url: string): boolean {
  return getDomain(url) === 'themoviedb.org';
}

/** A home page, such as "bbc.co.uk/iplayer" or "netflix.com/gb", has at most one path segment. */
export function isTitlePageUrl(url: string, { domains }: ServiceSite): boolean {
  const segmentCount = new URL(url).pathname.split('/').filter(Boolean).length;
  return segmentCount > 1 && domains.includes(getDomain(url));
}

export function getSearchUrl({ searchUrl }: ServiceSite, title: string): string {
  return searchUrl.replace('{query}', encodeURIComponent(title));
}
