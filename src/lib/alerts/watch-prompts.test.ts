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
const MUTE = { kind: 'follow_options', targetId: 'show', options: { isMuted: true } };
const NOT_YET = {
  kind: 'watch_prompt_answer',
  targetId: 'show',
  answer: { episodeId: 'episode', isWatched: false },
  repeat: { ...ALERT, dedupeKey: 'repeat', repeatKey: null, sendAt: '2027-02-20T08:00:00.000Z' },
};

it.each([
  ['mark', MARK, { isDone: false }],
  ['mute', MUTE, { options: { isMuted: false } }],
])('closes a prompt for a %s, and reopens it for the reverse', (_description, mutation, fields) => {
  const closedPrompts = applyToWatchPrompts([PROMPT], [mutation]);

  expect(closedPrompts).toEqual([{ ...PROMPT, closingMutations: [mutation] }]);
  expect(applyToWatchPrompts(closedPrompts, [{ ...mutation, ...fields }])).toEqual([PROMPT]);
});

it('keeps the prompt of a marked episode closed after an unmute', () => {
  const closedPrompts = applyToWatchPrompts([PROMPT], [MUTE, MARK]);

  const [prompt] = applyToWatchPrompts(closedPrompts, [{ ...MUTE, options: { isMuted: false } }]);

  expect(prompt.closingMutations).toHaveLength(3);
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
