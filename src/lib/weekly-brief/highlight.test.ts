import { findHighlight } from './highlight';

const TODAY = '2027-01-08';
const MOVIE = { type: 'theatrical' };
const EPISODE = { type: 'episode', episodeNumber: 6 };
const SEASON_PREMIERE = { type: 'episode', episodeNumber: 1 };

it.each([MOVIE, SEASON_PREMIERE])('prefers a later $type premiere to an episode', (premiere) => {
  const days = [
    { date: TODAY, releases: [EPISODE] },
    { date: '2027-01-09', releases: [premiere] },
  ];

  expect(findHighlight(days, TODAY)).toBe(premiere);
});

it('returns the next episode when the only premiere has passed', () => {
  const days = [
    { date: '2027-01-07', releases: [MOVIE] },
    { date: TODAY, releases: [EPISODE] },
  ];

  expect(findHighlight(days, TODAY)).toBe(EPISODE);
});

it('skips a muted premiere', () => {
  const days = [{ date: TODAY, releases: [{ ...MOVIE, isMuted: true }, EPISODE] }];

  expect(findHighlight(days, TODAY)).toBe(EPISODE);
});
