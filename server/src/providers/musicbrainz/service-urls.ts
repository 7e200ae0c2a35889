import type { ExternalId, ProviderLink } from '../entries.js';
import type { UrlRelation } from './schemas.js';

const LISTENING_SERVICES = [
  { name: 'Spotify', host: /^open\.spotify\.com$/ },
  { name: 'Apple Music', host: /^(?:music|itunes)\.apple\.com$/ },
  { name: 'YouTube Music', host: /^music\.youtube\.com$/ },
  { name: 'Amazon Music', host: /^music\.amazon\.(?:com|(?:com?\.)?[a-z]{2})$/ },
  { name: 'Deezer', host: /(?:^|\.)deezer\.com$/ },
  { name: 'Tidal', host: /(?:^|\.)tidal\.com$/ },
  { name: 'Bandcamp', host: /\.bandcamp\.com$/ },
  { name: 'SoundCloud', host: /(?:^|\.)soundcloud\.com$/ },
];

/** Returns one current link for each known listening service. */
export function mapListeningLinks(relations: UrlRelation[]): ProviderLink[] {
  const urls = relations.flatMap(({ ended, url }) =>
    url.resource && !ended ? [url.resource] : [],
  );
  return LISTENING_SERVICES.flatMap(({ name, host }) => {
    const url = urls.find((candidate) => host.test(new URL(candidate).hostname));
    return url ? [{ kind: 'listen', name, url }] : [];
  });
}

/** Returns the forms in which MusicBrainz can have stored a service's artist or album URL. */
export function getStoredUrls({ source, type, id, storefront = 'us' }: ExternalId): string[] {
  switch (source) {
    case 'spotify':
      return [`https://open.spotify.com/${type}/${id}`];
    case 'deezer':
      return [`https://www.deezer.com/${type}/${id}`];
    case 'applemusic':
      return [...new Set([storefront, 'us', 'gb'])].flatMap((country) => [
        `https://music.apple.com/${country}/${type}/${id}`,
        `https://itunes.apple.com/${country}/${type}/id${id}`,
      ]);
    case 'bandcamp': {
      const [name = '', slug] = id.split('/');
      return [`https://${name}.bandcamp.com/${slug ? `album/${slug}` : ''}`];
    }
    default:
      return [];
  }
}
