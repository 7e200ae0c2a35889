import { createBriefEntry, createBriefPage } from '../../../test/support/factories/brief';
import { addCachedEpisodes } from './cached-episodes';
import { createBriefSections } from './sections';

const EPISODES = [
  { season: 1, number: 1, date: '2027-01-09' },
  { season: 1, number: null, date: '2027-01-12' },
  { season: 1, number: 2, date: '2027-01-16' },
  { season: 1, number: 3, date: '2027-01-23' },
  { season: 1, number: 4, date: '2027-01-23' },
];

const PAGE = createBriefPage('2027-01-08', {
  upcomingReleases: [
    createBriefEntry('Show', '2027-01-09', { type: 'episode', season: 1, episodeNumber: 1 }),
    createBriefEntry('Book', '2027-02-01'),
  ],
});

function createSections(today: string) {
  return createBriefSections([addCachedEpisodes(PAGE, today, () => EPISODES)], today);
}

it('lists the next regular episode in date order once the cached one is out', () => {
  expect(createSections('2027-01-09').upcomingReleases).toMatchObject([
    { title: 'Show', episodeNumber: 2 },
    { title: 'Book' },
  ]);
});

it('lists the latest air day as recent after several have passed', () => {
  expect(createSections('2027-01-24').recentReleases).toMatchObject([
    { episodeNumber: 3, episodeCount: 2 },
  ]);
});
