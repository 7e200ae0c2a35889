import { applyToWatchPrompts } from './alert-overlay';

const ALERT = {
  dedupeKey: 'first',
  repeatKey: 'repeat',
  itemId: 'show',
  followedTargetIds: ['show'],
  prompt: { episodeId: 'episode' },
  sendAt: '2027-02-12T08:00:00.000Z',
};
const PROMPT = { alert: ALERT, coViewers: [], closesAt: '2027-02-19T08:00:00.000Z' };
const MARK = { kind: 'episode_marks', targetId: 'show', episodeIds: ['episode'], isDone: true };
const UNDO = { ...MARK, isDone: false, reopenedPrompt: PROMPT };
const NOT_YET = {
  kind: 'watch_prompt_answer',
  targetId: 'show',
  answer: { episodeId: 'episode', isWatched: false },
  repeat: { ...ALERT, dedupeKey: 'repeat', repeatKey: null, sendAt: '2027-02-20T08:00:00.000Z' },
};

it('prefers the server’s copy of a reopened prompt', () => {
  const serverPrompt = { ...PROMPT, coViewers: [{ id: 'friend' }] };

  expect(applyToWatchPrompts([serverPrompt], [UNDO])).toEqual([serverPrompt]);
});

it('removes a reopened prompt whose episode is marked again', () => {
  expect(applyToWatchPrompts([], [UNDO, MARK])).toEqual([]);
});

it('keeps a repeat open for 7 days from its own sendAt', () => {
  const [, repeatPrompt] = applyToWatchPrompts([PROMPT], [NOT_YET]);

  expect(repeatPrompt.closesAt).toBe('2027-02-27T08:00:00.000Z');
});

it('is idempotent', () => {
  const prompts = applyToWatchPrompts([], [UNDO, NOT_YET]);

  expect(prompts).toHaveLength(2);
  expect(applyToWatchPrompts(prompts, [UNDO, NOT_YET])).toEqual(prompts);
});
