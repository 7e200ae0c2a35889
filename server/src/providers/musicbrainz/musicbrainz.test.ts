import { describe, expect, it } from 'vitest';

import {
  ARTIST,
  createMusicBrainzRoutes,
  createReleaseGroup,
} from '../../../test/provider-fixtures.js';
import {
  fetchCreator,
  fetchItem,
  REQUEST_OPTIONS,
  resolveId,
  startProvider,
} from '../../../test/provider-server.js';
import { mapDiscography } from './mapper.js';
import { releaseGroupSchema } from './schemas.js';

describe('MusicBrainz discography', () => {
  it.each([
    [
      'merges a remaster and deluxe editions into the original',
      [
        ['Tides (2027 Remaster)', '2027-02-12'],
        ['Tides', '2009-05-04'],
        ['Tides - Deluxe Edition', '2027-03-05'],
        ['Tides Deluxe', '2027-04-02'],
      ],
      ['Tides 2009-05-04'],
    ],
    [
      'merges an edition that only its disambiguation labels',
      [
        ['Tides', '2009-05-04'],
        ['Tides', '2027-02-12', { disambiguation: 'remastered' }],
      ],
      ['Tides 2009-05-04'],
    ],
    [
      'merges clean and explicit versions',
      [
        ['Static (Clean)', '2027-02-19'],
        ['Static [Explicit]', '2027-02-12'],
      ],
      ['Static 2027-02-12'],
    ],
    [
      'keeps new albums with "Deluxe" in their own title',
      [
        ['Deluxe', '2027-02-12'],
        ['Motel Deluxe', '2027-06-04'],
      ],
      ['Deluxe 2027-02-12', 'Motel Deluxe 2027-06-04'],
    ],
    [
      'keeps a second self-titled album',
      [
        ['Harbor Lights', '2009-05-04'],
        ['Harbor Lights', '2027-02-12'],
      ],
      ['Harbor Lights 2009-05-04', 'Harbor Lights 2027-02-12'],
    ],
    [
      'keeps albums whose titles are symbols apart',
      [
        ['+', '2027-02-12'],
        ['÷', '2027-06-04'],
      ],
      ['+ 2027-02-12', '÷ 2027-06-04'],
    ],
    ['omits a remaster whose original is not listed', [['Tides (Remastered)', '2027-02-12']], []],
    ['omits a compilation', [['Hits', '2027-02-12', { 'secondary-types': ['Compilation'] }]], []],
    ['omits an undated album', [['Early Tapes', '']], []],
  ])('%s', (_description, rows, expected) => {
    const groups = rows.map((row) => releaseGroupSchema.parse(createReleaseGroup(...row)));

    const albums = mapDiscography(groups);

    expect(albums.map(({ title, releases }) => `${title} ${releases[0].date.date}`)).toEqual(
      expected,
    );
  });
});

describe('MusicBrainz', () => {
  it('reads every page of a discography', async () => {
    const groups = Array.from({ length: 101 }, (_, index) =>
      createReleaseGroup(`Album ${index}`, '2028'),
    );
    const { provider } = await startProvider('musicbrainz', createMusicBrainzRoutes(groups));

    const { items } = await fetchCreator(provider, `musicbrainz:artist:${ARTIST.id}`);

    expect(items).toHaveLength(101);
  });

  it('escapes Lucene syntax and identifies the application', async () => {
    const { provider, requests } = await startProvider('musicbrainz', createMusicBrainzRoutes([]));

    await provider.search('AC/DC AND !!!', REQUEST_OPTIONS);

    expect(requests[0].query.query).toBe(String.raw`ac\/dc and \!\!\!`);
    expect(requests[0].headers['user-agent']).toBe('Morrow/1.0 ( morrow@example.com )');
  });

  it('lists one current link for each listening service', async () => {
    const relations = [
      { ended: true, url: { resource: 'https://open.spotify.com/artist/old' } },
      { ended: false, url: { resource: 'https://www.deezer.com/artist/1' } },
      { ended: false, url: { resource: 'https://www.deezer.com/artist/2' } },
    ];
    const { provider } = await startProvider('musicbrainz', {
      '/artist/a': { ...ARTIST, relations },
    });

    const { entry } = await resolveId(provider, 'musicbrainz:artist:a');

    expect(entry.links).toEqual([
      { kind: 'listen', name: 'Deezer', url: 'https://www.deezer.com/artist/1' },
    ]);
  });

  it('collects an album’s listening links from all of its releases', async () => {
    const group = createReleaseGroup('Tides', '2009');
    const urls = [
      'https://harborlights.bandcamp.com/album/tides',
      'https://www.discogs.com/release/1',
      'https://open.spotify.com/album/1',
    ];
    const releases = urls.map((resource) => ({ relations: [{ ended: false, url: { resource } }] }));
    const { provider, requests } = await startProvider('musicbrainz', {
      [`/release-group/${group.id}`]: group,
      '/release': { releases },
    });

    const album = await fetchItem(provider, [`musicbrainz:release-group:${group.id}`]);

    expect(requests.at(-1).query).toMatchObject({ 'release-group': group.id, inc: 'url-rels' });
    expect(album.links).toEqual([
      { kind: 'listen', name: 'Spotify', url: urls[2] },
      { kind: 'listen', name: 'Bandcamp', url: urls[0] },
    ]);
  });

  it('resolves a Spotify album through its release', async () => {
    const { provider } = await startProvider('musicbrainz', {
      '/url': { relations: [{ release: { id: 'r' } }] },
      '/release/r': { 'release-group': createReleaseGroup('Tides', '2009') },
    });

    expect((await resolveId(provider, 'spotify:album:a')).entry.title).toBe('Tides');
  });

  it('looks up an Apple Music artist in several storefronts at once', async () => {
    const { provider, requests } = await startProvider('musicbrainz', {
      '/url': { urls: [{ relations: [{ artist: ARTIST }] }] },
    });
    const externalId = { source: 'applemusic', type: 'artist', id: '1', storefront: 'de' };

    const { entry } = await provider.resolveExternalId(externalId, REQUEST_OPTIONS);

    expect(entry.name).toBe(ARTIST.name);
    expect(requests[0].query.resource).toEqual(
      expect.arrayContaining(
        ['de', 'us', 'gb'].map((country) => `https://music.apple.com/${country}/artist/1`),
      ),
    );
  });
});
