import { createRelease } from '../../../test/support/factories/brief';
import { createDateContext } from './dates';
import {
  formatReleaseDate,
  formatReleaseDateTime,
  formatReleaseDetail,
  formatShortReleaseName,
} from './releases';

const context = createDateContext('2027-01-08', 'GB', true);

it.each([
  ['12 Feb', createRelease('2027-02-12')],
  ['12 Feb (US)', createRelease('2027-02-12', { foreignRegion: 'US' })],
])('formatReleaseDate returns %s', (expected, release) => {
  expect(formatReleaseDate(release, context)).toBe(expected);
});

it('appends the time of a release', () => {
  const release = createRelease('2027-01-09', { time: '21:00' });
  expect(formatReleaseDateTime(release, context)).toBe('Sat 9 Jan, 21:00');
});

it.each([
  ['S3 E1', createRelease(null, { type: 'episode', season: 3, episodeNumber: 1, episodeCount: 1 })],
  [
    '8 episodes',
    createRelease(null, { type: 'episode', season: 2, episodeNumber: 1, episodeCount: 8 }),
  ],
  ['Season 4', createRelease(null, { type: 'season', season: 4 })],
  ['Cinemas', createRelease(null, { type: 'theatrical' })],
])('formatShortReleaseName returns %s', (expected, release) => {
  expect(formatShortReleaseName(release)).toBe(expected);
});

it.each([
  ['Juniper Vale', { type: 'album' }, 'Juniper Vale'],
  ['Awaiting next season', { type: 'season' }, null],
  ['Album', { type: 'album' }, null],
  ['Switch', { type: 'game', platforms: ['Switch'] }, 'PC, Switch'],
  ['Early access · PC', { type: 'early_access', platforms: ['PC'] }, 'PC, Switch'],
])('formatReleaseDetail returns %s', (expected, fields, subtitle) => {
  expect(formatReleaseDetail(createRelease(null, fields), subtitle)).toBe(expected);
});
