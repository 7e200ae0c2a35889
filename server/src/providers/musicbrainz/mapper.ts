import type { ProviderCreator, ProviderItem } from '../entries.js';
import {
  createExternalIds,
  getYear,
  joinLabels,
  MUSICBRAINZ_ARTIST,
  type IdNamespace,
} from '../mapping.js';
import { getAlbumTitle, groupEditions, isReissue, type AlbumEditions } from './editions.js';
import type { Artist, ReleaseGroup } from './schemas.js';
import { mapListeningLinks } from './service-urls.js';

export const MUSICBRAINZ_RELEASE_GROUP: IdNamespace = {
  source: 'musicbrainz',
  type: 'release-group',
};

// Compilations, live recordings, remixes and the other secondary types repackage earlier work.
const ORIGINAL_SECONDARY_TYPES = ['Soundtrack', 'Mixtape/Street'];

export function mapArtist(artist: Artist): ProviderCreator {
  const artistType = artist.type === 'Person' ? 'Solo artist' : artist.type;
  return {
    targetType: 'creator',
    kind: 'artist',
    externalIds: createExternalIds(MUSICBRAINZ_ARTIST, artist.id),
    name: artist.name,
    subtitle: joinLabels([
      artist.disambiguation ?? artistType,
      artist.area?.name ?? artist.country,
    ]),
    sourceUrl: `https://musicbrainz.org/artist/${artist.id}`,
    links: artist.relations && mapListeningLinks(artist.relations),
  };
}

export function mapAlbum(editions: AlbumEditions): ProviderItem {
  const [original] = editions;
  const date = original['first-release-date'];
  const creators = original['artist-credit']?.map(({ artist }) => mapArtist(artist));
  return {
    targetType: 'item',
    category: 'music',
    externalIds: createExternalIds(MUSICBRAINZ_RELEASE_GROUP, ...editions.map(({ id }) => id)),
    title: getAlbumTitle(editions),
    subtitle: creators && joinLabels(creators.map(({ name }) => name)),
    coverUrl: `https://coverartarchive.org/release-group/${original.id}/front-500`,
    sourceUrl: `https://musicbrainz.org/release-group/${original.id}`,
    year: getYear(date),
    lifecycle: 'active',
    creators,
    releases: [{ type: 'album', date }],
  };
}

/** An undated group is far more often an obscure old record than an announced one. */
function isOriginalWork([original]: AlbumEditions): boolean {
  return original['first-release-date'] !== null && !isReissue(original);
}

export function mapDiscography(groups: ReleaseGroup[]): ProviderItem[] {
  const studioGroups = groups.filter((group) =>
    group['secondary-types'].every((type) => ORIGINAL_SECONDARY_TYPES.includes(type)),
  );
  return groupEditions(studioGroups).filter(isOriginalWork).map(mapAlbum);
}
