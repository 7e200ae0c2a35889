import { createRevision, getRevisionYear, runBatchQuery } from '../batch-query.js';
import type {
  CatalogProvider,
  ProviderCredit,
  ProviderRequestOptions,
} from '../catalog-provider.js';
import type { ExternalId, ProviderEntry } from '../entries.js';
import { requireRecord, type ProviderConnection } from '../http/http-client.js';
import { createResolution, getIds, MUSICBRAINZ_ARTIST } from '../mapping.js';
import { cacheSearch, combineSearches, limitConcurrentSearches } from '../search-wrappers.js';
import { MusicBrainzClient } from './client.js';
import { compareEditions, groupEditions } from './editions.js';
import { mapAlbum, mapArtist, mapDiscography, MUSICBRAINZ_RELEASE_GROUP } from './mapper.js';
import { getStoredUrls, mapListeningLinks } from './service-urls.js';

/** Their two requests each, 1.1 s apart, fit the 7 s that a search waits for a provider. */
const MAX_RUNNING_SEARCH_COUNT = 3;

const CREDITS: ProviderCredit[] = [
  {
    name: 'MusicBrainz',
    url: 'https://musicbrainz.org',
    notice: 'Artist and album data from MusicBrainz.',
  },
  {
    name: 'Cover Art Archive',
    url: 'https://coverartarchive.org',
    notice: 'Album covers from the Cover Art Archive. They belong to their copyright holders.',
  },
];

function createSearch(search: CatalogProvider['search']): CatalogProvider['search'] {
  return cacheSearch(limitConcurrentSearches(search, MAX_RUNNING_SEARCH_COUNT));
}

export function createMusicBrainzProvider(connection: ProviderConnection): CatalogProvider {
  const client = new MusicBrainzClient(connection);

  const searchArtists = createSearch(async (query, options) =>
    (await client.searchArtists(query, options)).map(mapArtist),
  );
  const searchAlbums = createSearch(async (query, options) =>
    groupEditions(await client.searchReleaseGroups(query, options)).map(mapAlbum),
  );

  async function findAlbumOfRelease(
    releaseId: string,
    options: ProviderRequestOptions,
  ): Promise<ProviderEntry | null> {
    const group = await client.findGroupOfRelease(releaseId, options);
    return group && mapAlbum([group]);
  }

  async function findByServiceId(
    externalId: ExternalId,
    options: ProviderRequestOptions,
  ): Promise<ProviderEntry | null> {
    for (const { artist, release } of await client.lookUpUrls(getStoredUrls(externalId), options)) {
      if (externalId.type === 'artist' && artist) return mapArtist(artist);
      if (externalId.type === 'album' && release) return findAlbumOfRelease(release.id, options);
    }
    return null;
  }

  async function findEntry(
    externalId: ExternalId,
    options: ProviderRequestOptions,
  ): Promise<ProviderEntry | null> {
    switch (`${externalId.source}:${externalId.type}`) {
      case 'musicbrainz:artist': {
        const artist = await client.findArtist(externalId.id, options);
        return artist && mapArtist(artist);
      }
      case 'musicbrainz:release-group': {
        const group = await client.findReleaseGroup(externalId.id, options);
        return group && mapAlbum([group]);
      }
      case 'musicbrainz:release':
        return findAlbumOfRelease(externalId.id, options);
      default:
        return findByServiceId(externalId, options);
    }
  }

  return {
    name: connection.name,
    categories: ['music'],
    refreshPolicy: { kinds: ['music', 'artist', 'performer'], batchSize: 50 },
    credits: CREDITS,

    search: combineSearches([searchArtists, searchAlbums]),

    async resolveExternalId(externalId, options) {
      return createResolution(await findEntry(externalId, options));
    },

    async fetchItem(item, options) {
      const ids = getIds(item, MUSICBRAINZ_RELEASE_GROUP);
      if (ids.length === 0) return null;

      const groups = await Promise.all(ids.map((id) => client.findReleaseGroup(id, options)));
      const [first, ...editions] = groups.filter((group) => group !== null).sort(compareEditions);
      const original = requireRecord(first, ids.join(', '));
      const links = mapListeningLinks(await client.listReleaseUrls(original.id, options));
      return { ...mapAlbum([original, ...editions]), links };
    },

    /** Only the whole discography tells a new album from an edition, so a check has no details. */
    checkCreators: (creators, options) =>
      runBatchQuery(creators, {
        namespace: MUSICBRAINZ_ARTIST,
        fetchRows: (ids) =>
          client.searchRecentReleaseGroups(ids, getRevisionYear(connection.clock), options),
        getRowIds: (group) => group['artist-credit']?.map(({ artist }) => artist.id) ?? [],
        createAnswer: (groups) => ({ revision: createRevision(groups) }),
      }),

    async fetchCreator(creator, options) {
      const [id] = getIds(creator, MUSICBRAINZ_ARTIST);
      if (!id) return null;

      // A merged id redirects, so `artist.id` can differ from `id`.
      const artist = requireRecord(await client.findArtist(id, options), id);
      const groups = await client.listReleaseGroups(artist.id, options);
      return { creator: mapArtist(artist), items: mapDiscography(groups) };
    },
  };
}
