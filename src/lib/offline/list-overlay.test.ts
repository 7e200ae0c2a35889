import { getShowProgress } from '@/lib/progress/episodes';

import { applyToList, applyToListEntry } from './list-overlay';
import { createFollowMutation } from './mutations';

const TIME = { today: '2027-01-08', now: Date.parse('2027-01-08T12:00:00Z') };

function createShow(watchedNumbers) {
  const episodes = [1, 2, 3, 4].map((number) => ({
    id: `episode-${number}`,
    season: 1,
    number,
    date: '2027-01-01',
    isDone: watchedNumbers.includes(number),
  }));
  const show = { id: 'show', category: 'tv', lifecycle: 'active', episodes, omittedSeasons: [] };
  return { ...show, progress: getShowProgress(show, TIME) };
}

function createEntry(watchedNumbers) {
  const item = createShow(watchedNumbers);
  return { targetType: 'item', item, progress: item.progress };
}

function createMark(number, isDone = true) {
  return { kind: 'episode_marks', targetId: 'show', episodeIds: [`episode-${number}`], isDone };
}

it('keeps a row and its progress through an unfollow that is undone', () => {
  const entry = createEntry([1, 2]);
  const pages = [{ entries: [entry] }];
  const follows = [createFollowMutation(entry.item, false), createFollowMutation(entry.item, true)];

  expect(applyToList(pages, 'tv', follows)).toEqual(pages);
});

describe('a row with a mark that the cached show lacks', () => {
  it('keeps that mark when another is queued', () => {
    const entry = applyToListEntry(createEntry([1, 2]), createShow([1]), [createMark(3)], TIME);

    expect(entry.progress).toMatchObject({ watchedCount: 3, nextEpisode: { number: 4 } });
  });

  it('is caught up after a mark on an episode that aired later', () => {
    const progress = { airedCount: 3, watchedCount: 3, nextEpisode: null };

    const entry = applyToListEntry(
      { ...createEntry([]), progress },
      createShow([1, 2]),
      [createMark(4)],
      TIME,
    );

    expect(entry.progress).toMatchObject({ watchedCount: 4, nextEpisode: null });
  });

  it('lets a queued unmark remove that mark', () => {
    const entry = applyToListEntry(
      createEntry([1, 2]),
      createShow([1]),
      [createMark(2, false)],
      TIME,
    );

    expect(entry.progress).toMatchObject({ watchedCount: 1, nextEpisode: { number: 2 } });
  });
});
