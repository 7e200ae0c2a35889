import { createBriefEntry } from '../../../test/support/factories/brief';
import { groupReleasesByDate, listWeeks, shiftMonth } from './month';

it.each([
  ['2027-01', 1, '2026-12-28', 5],
  ['2027-01', 0, '2026-12-27', 6],
  ['2027-01', 6, '2026-12-26', 6],
  ['2027-02', 1, '2027-02-01', 4],
])('starts %s with weekday %i on %s, in %i weeks', (month, weekStart, firstDate, weekCount) => {
  const weeks = listWeeks(month, weekStart);

  expect(weeks[0][0]).toBe(firstDate);
  expect(weeks).toHaveLength(weekCount);
});

it('shifts a month across the end of a year', () => {
  expect([shiftMonth('2027-01', -1), shiftMonth('2027-12', 1)]).toEqual(['2026-12', '2028-01']);
});

it('puts a routine episode after the other releases of its day', () => {
  const episode = createBriefEntry('Ashby Wharf', '2027-01-15', { episodeNumber: 7 });
  const album = createBriefEntry('Slow Weather', '2027-01-15');

  expect(groupReleasesByDate([episode, album]).get('2027-01-15')).toEqual([album, episode]);
});
