import { formatProgress } from '@/lib/format/progress';

import { getShowProgress, isCaughtUpOfferAvailable } from './episodes';

const TIME = { today: '2027-01-08', now: Date.parse('2027-01-08T12:00:00Z') };

function createEpisodes(episodeCount, fields) {
  return Array.from({ length: episodeCount }, (_, index) => ({
    season: 1,
    number: index + 1,
    date: '2026-05-01',
    startsAt: null,
    isDone: false,
    ...fields,
  }));
}

function formatShowProgress(episodes, lifecycle = 'active') {
  return formatProgress('tv', getShowProgress({ episodes, lifecycle }, TIME));
}

it('counts specials on neither side', () => {
  const episodes = [
    ...createEpisodes(8, { isDone: true }),
    ...createEpisodes(2),
    ...createEpisodes(3, { number: null, isDone: true }),
  ];

  expect(formatShowProgress(episodes)).toBe('Seen 8 of 10');
});

it('offers an episode from its air day but counts it from its air instant', () => {
  const episodes = createEpisodes(1, {
    id: 'tonight',
    date: TIME.today,
    startsAt: '2027-01-08T21:00:00Z',
  });

  expect(getShowProgress({ episodes, lifecycle: 'active' }, TIME)).toMatchObject({
    airedCount: 0,
    nextEpisode: { id: 'tonight' },
  });
});

it('has no label before the first episode', () => {
  expect(formatShowProgress(createEpisodes(2, { date: '2027-02-01' }))).toBeNull();
});

it.each([
  ['active', 'Caught up'],
  ['ended', 'Watched'],
])('labels a fully watched %s show "%s"', (lifecycle, expectedLabel) => {
  expect(formatShowProgress(createEpisodes(2, { isDone: true }), lifecycle)).toBe(expectedLabel);
});

describe('isCaughtUpOfferAvailable', () => {
  const show = { isFollowed: true, coViewers: [], progress: { airedCount: 8, watchedCount: 0 } };

  it('is true for a followed, aired show without marks', () => {
    expect(isCaughtUpOfferAvailable(show)).toBe(true);
  });

  it.each([
    ['co-viewers', { coViewers: [{ id: 'robin' }] }],
    ['no follow', { isFollowed: false }],
    ['a mark', { progress: { airedCount: 8, watchedCount: 1 } }],
    ['no aired episode', { progress: { airedCount: 0, watchedCount: 0 } }],
  ])('is false for a show with %s', (_name, fields) => {
    expect(isCaughtUpOfferAvailable({ ...show, ...fields })).toBe(false);
  });
});
