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
const NOT_YET = {
  kind: 'watch_prompt_answer',
  targetId: 'show',
  answer: { episodeId: 'episode', isWatched: false },
  repeat: { ...ALERT, dedupeKey: 'repeat', repeatKey: null, sendAt: '2027-02-20T08:00:00.000Z' },
};

it('removes a prompt whose episode is marked', () => {
  expect(applyToWatchPrompts([PROMPT], [MARK])).toEqual([]);
});

it('keeps a repeat open for 7 days from its own sendAt', () => {
  const [, repeatPrompt] = applyToWatchPrompts([PROMPT], [NOT_YET]);

  expect(repeatPrompt.closesAt).toBe('2027-02-27T08:00:00.000Z');
});

it('is idempotent', () => {
  const prompts = applyToWatchPrompts([PROMPT], [NOT_YET]);

  expect(prompts).toHaveLength(2);
  expect(applyToWatchPrompts(prompts, [NOT_YET])).toEqual(prompts);
});
