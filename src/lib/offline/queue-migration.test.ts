import { createMemoryStorage } from '../../../test/support/simulated-device';
import { createQueueStore, getMutations } from './queue-store';

const TARGET = { targetId: 'show', title: 'Night Desk' };
const SUMMARY = { category: 'tv', lifecycle: 'active' };
const UNFOLLOW = { ...TARGET, kind: 'follow', summary: SUMMARY, isFollowed: false };
const MARK = { ...TARGET, kind: 'episode_marks', episodeIds: ['episode'], isDone: true };
const UNMARK = { ...MARK, isDone: false };
const YES = {
  ...TARGET,
  kind: 'watch_prompt_answer',
  answer: { episodeId: 'episode', isWatched: true },
};
const UNDO_OF_YES = { ...UNMARK, isUndo: true, reopenedPromptKey: 'key', reopenedPrompt: {} };

async function loadVersion1Queue(mutations) {
  const entries = mutations.map((mutation, index) => ({
    mutationId: `id-${index}`,
    mutation,
    status: 'pending',
  }));
  const json = JSON.stringify({ version: 1, state: { entries, refusals: [] } });
  const store = createQueueStore(createMemoryStorage(new Map([['mutation-queue', json]])));
  await store.persist.rehydrate();
  return getMutations(store.getState());
}

it.each([
  ['an unfollow', UNFOLLOW, { ...UNFOLLOW, isFollowed: true, isUndo: true }],
  ['a mark', MARK, { ...UNMARK, isUndo: true }],
  ['a Yes', YES, UNDO_OF_YES],
])('converts the Undo of %s that is still queued', async (_name, mutation, undo) => {
  expect(await loadVersion1Queue([mutation, undo])).toMatchObject([
    { ...TARGET, kind: 'undo', undoneMutationId: 'id-0' },
  ]);
});

it('keeps the Undo of a synced mutation as a plain write', async () => {
  expect(await loadVersion1Queue([UNDO_OF_YES])).toEqual([UNMARK]);
});

it('keeps an opposite write that was not an Undo', async () => {
  expect(await loadVersion1Queue([MARK, UNMARK])).toEqual([MARK, UNMARK]);
});
