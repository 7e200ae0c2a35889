import { listOfflineShows } from './offline-shows';

function createShows(showCount, progress) {
  return Array.from({ length: showCount }, () => ({
    targetType: 'item',
    progress: { watchedCount: 0, nextEpisode: {}, ...progress },
  }));
}

it('selects at most 100 shows, those in progress first', () => {
  const [startedShow] = createShows(1, { airedCount: 10, watchedCount: 3 });

  const shows = listOfflineShows([
    { entries: [...createShows(199, { airedCount: 10 }), startedShow] },
  ]);

  expect(shows).toHaveLength(100);
  expect(shows[0]).toBe(startedShow);
});

it('selects at most 8,000 episodes, of which a long show lists 500', () => {
  expect(listOfflineShows([{ entries: createShows(20, { airedCount: 1000 }) }])).toHaveLength(16);
});
