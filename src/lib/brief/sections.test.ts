import { createBriefEntry, createBriefPage } from '../../../test/support/factories/brief';
import { countUnloadedEntries, createBriefSections } from './sections';

const FETCH_DATE = '2027-01-08';

describe('createBriefSections', () => {
  it('moves the entries of a cached page to the sections of a later day', () => {
    const expiredEntry = createBriefEntry('Expired', '2027-01-02');
    const recentEntry = createBriefEntry('Recent', '2027-01-07');
    const releasedEntry = createBriefEntry('Released', '2027-01-09');
    const approachingEntry = createBriefEntry('Approaching', '2027-04-09');
    const page = createBriefPage(FETCH_DATE, {
      recentReleases: [recentEntry, expiredEntry],
      upcomingReleases: [releasedEntry],
      laterReleases: [approachingEntry],
    });

    expect(createBriefSections([page], '2027-01-10')).toEqual({
      recentReleases: [releasedEntry, recentEntry],
      upcomingReleases: [approachingEntry],
      laterReleases: [],
    });
  });

  it('keeps only the newest recent release of an item', () => {
    const nextEpisode = createBriefEntry('Show', '2027-01-09');
    const page = createBriefPage(FETCH_DATE, {
      recentReleases: [createBriefEntry('Show', '2027-01-07')],
      upcomingReleases: [nextEpisode],
    });

    expect(createBriefSections([page], '2027-01-09').recentReleases).toEqual([nextEpisode]);
  });

  it('lists an entry once when two pages contain it', () => {
    const page = createBriefPage(FETCH_DATE, { laterReleases: [createBriefEntry('Book', null)] });

    expect(createBriefSections([page, page], FETCH_DATE).laterReleases).toHaveLength(1);
  });
});

it('counts unloaded entries only for a section that extends past nextOffset', () => {
  const totalCounts = { recentReleases: 0, upcomingReleases: 50, laterReleases: 51 };
  const pages = [createBriefPage(FETCH_DATE, { nextOffset: 50, totalCounts })];

  expect(countUnloadedEntries(pages, 'upcomingReleases')).toBe(0);
  expect(countUnloadedEntries(pages, 'laterReleases')).toBe(1);
});
