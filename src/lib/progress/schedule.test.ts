import { createRelease } from '../../../test/support/factories/brief';
import { advanceSchedule } from './schedule';

const EPISODES = [
  { season: 1, number: 1, date: '2027-01-09' },
  { season: 1, number: 2, date: '2027-01-16' },
  { season: 1, number: 3, date: '2027-01-23' },
];

const SHOW = {
  latestRelease: null,
  nextRelease: createRelease('2027-01-09', { type: 'episode', season: 1, episodeNumber: 1 }),
};

it('keeps a nextRelease of today', () => {
  expect(advanceSchedule(SHOW, '2027-01-09', EPISODES)).toBe(SHOW);
});

it('advances past every episode that has aired', () => {
  expect(advanceSchedule(SHOW, '2027-01-18', EPISODES)).toMatchObject({
    latestRelease: { episodeNumber: 2 },
    nextRelease: { episodeNumber: 3, date: '2027-01-23' },
  });
});

it('has no nextRelease after the last episode', () => {
  expect(advanceSchedule(SHOW, '2027-01-24', EPISODES).nextRelease).toBeNull();
});
