import type { ProviderRequestOptions } from '../catalog-provider.js';
import { fetchAllPages } from '../http/fetch-all-pages.js';
import { createHttpClient, type HttpClient, type ProviderConnection } from '../http/http-client.js';
import {
  artistSchema,
  artistSearchSchema,
  releaseGroupMatchesSchema,
  releaseGroupPageSchema,
  releaseGroupSchema,
  releaseGroupSearchSchema,
  releasePageSchema,
  releaseSchema,
  urlLookupSchema,
  type Artist,
  type ReleaseGroup,
  type UrlRelation,
  type UrlTarget,
} from './schemas.js';

const PAGE_SIZE = 100;

/** Lowercasing disables the operators AND, OR and NOT. */
function escapeLuceneText(text: string): string {
  return text.toLowerCase().replace(/[+\-&|!(){}[\]^"~*?:\\/]/g, String.raw`\$&`);
}

export class MusicBrainzClient {
  private readonly http: HttpClient;

  constructor(connection: ProviderConnection) {
    this.http = createHttpClient(connection, {
      limits: { requestsPerInterval: 1, intervalMs: 1100 },
      query: { fmt: 'json' },
    });
  }

  async searchArtists(text: string, options: ProviderRequestOptions): Promise<Artist[]> {
    const query = { query: escapeLuceneText(text), limit: 5 };
    const result = await this.http.fetchJson('artist', artistSearchSchema, options, { query });
    return result.artists;
  }

  /** `text` can name the album, its artist or both. */
  async searchReleaseGroups(
    text: string,
    options: ProviderRequestOptions,
  ): Promise<ReleaseGroup[]> {
    const terms = escapeLuceneText(text);
    const query = {
      query: `+(releasegroup:(${terms}) artist:(${terms})) +primarytype:(album ep)`,
      limit: 10,
    };
    const result = await this.http.fetchJson('release-group', releaseGroupSearchSchema, options, {
      query,
    });
    return result['release-groups'];
  }

  findArtist(id: string, options: ProviderRequestOptions): Promise<Artist | null> {
    return this.http.findJson(`artist/${id}`, artistSchema, options, {
      query: { inc: 'url-rels' },
    });
  }

  findReleaseGroup(id: string, options: ProviderRequestOptions): Promise<ReleaseGroup | null> {
    return this.http.findJson(`release-group/${id}`, releaseGroupSchema, options, {
      query: { inc: 'artist-credits' },
    });
  }

  async findGroupOfRelease(
    releaseId: string,
    options: ProviderRequestOptions,
  ): Promise<ReleaseGroup | null> {
    const query = { inc: 'release-groups artist-credits' };
    const release = await this.http.findJson(`release/${releaseId}`, releaseSchema, options, {
      query,
    });
    return release?.['release-group'] ?? null;
  }

  /** Reads every page, because a new album can be on any of them. */
  listReleaseGroups(artistId: string, options: ProviderRequestOptions): Promise<ReleaseGroup[]> {
    const query = {
      artist: artistId,
      type: 'album|ep',
      'release-group-status': 'website-default',
      inc: 'artist-credits',
    };
    return fetchAllPages(PAGE_SIZE, async (paging) => {
      const page = await this.http.fetchJson('release-group', releaseGroupPageSchema, options, {
        query: { ...query, ...paging },
      });
      return { rows: page['release-groups'], totalCount: page['release-group-count'] };
    });
  }

  /** Returns the albums of `artistIds` from `minYear` on, or null if they exceed one page. */
  async searchRecentReleaseGroups(
    artistIds: string[],
    minYear: number,
    options: ProviderRequestOptions,
  ): Promise<ReleaseGroup[] | null> {
    const query = {
      query: `arid:(${artistIds.join(' OR ')}) AND primarytype:(album OR ep) AND firstreleasedate:[${minYear} TO *]`,
      limit: PAGE_SIZE,
    };
    const result = await this.http.fetchJson('release-group', releaseGroupMatchesSchema, options, {
      query,
    });
    return result.count > PAGE_SIZE ? null : result['release-groups'];
  }

  /** Listening links belong to a group's releases. One page of releases is enough to find them. */
  async listReleaseUrls(groupId: string, options: ProviderRequestOptions): Promise<UrlRelation[]> {
    const query = { 'release-group': groupId, inc: 'url-rels', limit: PAGE_SIZE };
    const page = await this.http.findJson('release', releasePageSchema, options, { query });
    return page?.releases.flatMap((release) => release.relations) ?? [];
  }

  async lookUpUrls(urls: string[], options: ProviderRequestOptions): Promise<UrlTarget[]> {
    if (urls.length === 0) return [];
    const query = { resource: urls, inc: 'artist-rels release-rels' };
    const matches = await this.http.findJson('url', urlLookupSchema, options, { query });
    return matches?.flatMap((match) => match.relations) ?? [];
  }
}
