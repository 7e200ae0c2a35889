import { createRelease } from '../../../test/support/factories/brief';
import { createDateContext } from './dates';
import { formatItemStatus } from './item-status';

const context = createDateContext('2027-01-08', 'GB', true);

function createEpisode(date, season, episodeNumber, episodeCount = 1) {
  return createRelease(date, { type: 'episode', season, episodeNumber, episodeCount });
}

describe('formatItemStatus', () => {
  const airedEpisode = createEpisode('2026-05-02', 2, 8);

  it.each([
    ['Premieres 31 Jan', { latestRelease: null, nextRelease: createEpisode('2027-01-31', 1, 1) }],
    ['Date TBA', { latestRelease: null }],
    ['New episode tomorrow', { nextRelease: createEpisode('2027-01-09', 2, 9) }],
    [
      'New episode today',
      {
        latestRelease: createEpisode('2027-01-08', 2, 6),
        nextRelease: createEpisode('2027-01-15', 2, 7),
      },
    ],
    ['Season 3 starts 4 Mar', { nextRelease: createEpisode('2027-03-04', 3, 1) }],
    ['Season 3: Date TBA', { nextRelease: createRelease(null, { type: 'season', season: 3 }) }],
    ['Last aired 2 May 2026', {}],
    ['Last aired 5 Jan', { nextRelease: createEpisode('2027-01-05', 2, 9) }],
    ['Ended 2026', { lifecycle: 'ended' }],
    ['Ended 2026', { lifecycle: 'canceled' }],
    ['Cancelled', { lifecycle: 'canceled', latestRelease: null }],
  ])('describes a show as %s', (expected, fields) => {
    const show = {
      category: 'tv',
      lifecycle: 'active',
      latestRelease: airedEpisode,
      nextRelease: null,
    };
    expect(formatItemStatus({ ...show, ...fields }, context)).toBe(expected);
  });

  it.each([
    ['Out 9 Feb', { nextRelease: createRelease('2027-02-09') }],
    ['Out today', { latestRelease: createRelease('2027-01-08') }],
    ['In cinemas today', { latestRelease: createRelease('2027-01-08', { type: 'theatrical' }) }],
    ['March 2027', { nextRelease: createRelease('2027-03-31', { datePrecision: 'month' }) }],
    [
      'Streaming 16 Jul',
      {
        latestRelease: createRelease('2027-01-01'),
        nextRelease: createRelease('2027-07-16', { type: 'streaming' }),
      },
    ],
    ['Released 5 Jan', { nextRelease: createRelease('2027-01-05') }],
    ['Released 3 Mar 2019', { latestRelease: createRelease('2019-03-03') }],
    [
      'Streaming since 9 Nov 2026',
      { latestRelease: createRelease('2026-11-09', { type: 'streaming' }) },
    ],
    ['Date TBA', { nextRelease: createRelease(null) }],
    ['Cancelled', { lifecycle: 'canceled' }],
    ['No longer listed', { lifecycle: 'unlisted' }],
  ])('describes a movie as %s', (expected, fields) => {
    const movie = {
      category: 'movie',
      lifecycle: 'active',
      latestRelease: null,
      nextRelease: null,
    };
    expect(formatItemStatus({ ...movie, ...fields }, context)).toBe(expected);
  });
});
