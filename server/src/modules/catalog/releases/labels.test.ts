import { describe, expect, it } from 'vitest';

import { formatReleaseDate, formatReleaseName } from './labels.js';
import { createUndatedRelease } from './release.js';

const today = '2027-01-08';

describe('formatReleaseDate', () => {
  it.each([
    ['2027-01-08', 'day', 'Today'],
    ['2027-01-09', 'day', 'Tomorrow'],
    ['2027-01-15', 'day', 'Fri 15 Jan'],
    ['2028-01-15', 'day', '15 Jan 2028'],
    ['2027-04-30', 'month', 'April 2027'],
    ['2027-09-30', 'quarter', 'Q3 2027'],
    ['2028-12-31', 'year', '2028'],
    [null, null, 'Date TBA'],
  ])('formats %s with precision %s as "%s"', (date, datePrecision, expected) => {
    expect(formatReleaseDate({ date, datePrecision }, { today, region: 'GB' })).toBe(expected);
  });

  it.each([
    ['US', 'Fri, Jan 15'],
    ['BR', 'Fri 15 Jan'],
  ])('uses the field order of region %s', (region, expected) => {
    expect(formatReleaseDate({ date: '2027-01-15', datePrecision: 'day' }, { today, region })).toBe(
      expected,
    );
  });

  it('names the country of a foreign date', () => {
    const release = { date: '2027-02-12', datePrecision: 'day', foreignRegion: 'US' };

    expect(formatReleaseDate(release, { today, region: 'GB' })).toBe('Fri 12 Feb (US)');
  });
});

describe('formatReleaseName', () => {
  it.each([
    ['episode', { season: 2, episodeNumber: 6, episodeCount: 1 }, 'S2 E6'],
    ['episode', { season: 3, episodeNumber: 1, episodeCount: 1 }, 'Season 3 premiere'],
    ['episode', { season: 1, episodeNumber: 1, episodeCount: 8 }, 'Season 1, 8 episodes'],
    ['season', { season: 3 }, 'Season 3'],
    ['theatrical', {}, 'In cinemas'],
  ])('names a release of type %s with %j "%s"', (type, fields, expected) => {
    expect(formatReleaseName({ ...createUndatedRelease(type), ...fields })).toBe(expected);
  });
});
