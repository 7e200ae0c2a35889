import { describe, expect, it } from 'vitest';

import {
  addDeviceUser,
  answerWatchPrompt,
  collectPushesAt,
  countPushesAround,
  createDeviceUser,
  getPushes,
  listAlerts,
  setAirDate,
} from '../../../test/alerts.js';
import {
  createFollowedItem,
  followTarget,
  markEpisodes,
  undoMutation,
} from '../../../test/factories.js';
import { createHousehold, setWatchGroup } from '../../../test/households.js';

const PROMPT_INSTANT = '2027-02-13T08:00:00Z';
const REPEAT_INSTANT = '2027-02-15T08:00:00Z';

/** Returns a user who follows a show whose 8 episodes all air on 12 February. */
async function createShowFollower() {
  const user = await createDeviceUser();
  const episodes = Array.from({ length: 8 }, () => ({ airDate: '2027-02-12' }));
  const show = await createFollowedItem(user, { category: 'tv', title: 'Night Desk', episodes });
  return { ...user, show };
}

async function createPromptedUser() {
  const user = await createShowFollower();
  await user.server.runJobsAt(PROMPT_INSTANT);
  return user;
}

function answerPrompt(user, fields) {
  return answerWatchPrompt(user, user.show.episodes[0], fields);
}

async function listPrompts(user) {
  return (await user.api.get('/watch-prompts').expect(200)).body.watchPrompts;
}

async function listWatchedNumbers(user) {
  const { episodes } = (await user.api.get(`/items/${user.show.id}`)).body;
  return episodes.filter((episode) => episode.isDone).map((episode) => episode.number);
}

it('asks again after the Undo of an unfollow during which a Not Yet fell due', async () => {
  const user = await createPromptedUser();
  await answerPrompt(user, { isWatched: false }).expect(204);
  user.server.setNow('2027-02-15T07:59:58Z');
  await followTarget(user, user.show, { isFollowed: false, mutationId: 'unfollow' }).expect(204);
  expect(await collectPushesAt(user, REPEAT_INSTANT)).toEqual([]);

  await undoMutation(user, 'unfollow').expect(204);

  expect(await listPrompts(user)).toMatchObject([{ alert: { prompt: { isRepeat: true } } }]);
});

describe('planning', () => {
  it('lists the 5 oldest open prompts and the 5 soonest future ones', async () => {
    const user = await createDeviceUser();
    const episodes = Array.from({ length: 12 }, (_, index) => ({
      airDate: `2027-02-${10 + index}`,
    }));
    await createFollowedItem(user, { category: 'tv', episodes });
    user.server.setNow('2027-02-16T12:00:00Z');

    const prompts = await listPrompts(user);

    expect(prompts.map(({ alert }) => alert.body)).toEqual(
      [1, 2, 3, 4, 5, 7, 8, 9, 10, 11].map((number) => `S1 E${number}`),
    );
  });

  it('prompts at once when a co-viewer takes a shared mark back', async () => {
    const user = await createShowFollower();
    const coViewer = await addDeviceUser(user.server);
    await createHousehold(user, coViewer);
    await setWatchGroup(user, user.show, [user, coViewer]).expect(204);
    await user.server.runJobsAt('2027-02-12T20:00:00Z');
    await markEpisodes(coViewer, user.show.episodes).expect(204);
    expect(await collectPushesAt(user, PROMPT_INSTANT)).toEqual([]);

    await markEpisodes(coViewer, user.show.episodes, { isDone: false }).expect(204);

    expect(await collectPushesAt(user, '2027-02-13T08:01:00Z')).toMatchObject([{ body: 'S1 E1' }]);
  });

  it('sends one release alert and one prompt for 8 episodes on one day', async () => {
    const user = await createShowFollower();

    await user.server.runJobsAt('2027-02-12T08:00:00Z');
    await user.server.runJobsAt(PROMPT_INSTANT);

    expect(getPushes(user)).toMatchObject([
      { kind: 'release', body: 'Out today: Season 1, 8 episodes' },
      { kind: 'did_you_watch', title: 'Did you watch Night Desk?', body: 'S1 E1' },
    ]);
  });

  it('sends a release alert to a user who is planned with one who has only prompts', async () => {
    const user = await createDeviceUser();
    await createFollowedItem(user, { date: '2027-02-12' });
    await addDeviceUser(user.server, { alertKinds: ['did_you_watch'] });

    expect(await collectPushesAt(user, '2027-02-12T08:00:00Z')).toMatchObject([
      { kind: 'release' },
    ]);
  });

  it('names the first unwatched episode', async () => {
    const user = await createShowFollower();
    await user.server.runJobsAt('2027-02-12T20:00:00Z');
    await markEpisodes(user, user.show.episodes.slice(0, 2));

    expect(await collectPushesAt(user, PROMPT_INSTANT)).toMatchObject([{ body: 'S1 E3' }]);
  });

  it('does not prompt when every episode is marked', async () => {
    const user = await createShowFollower();
    await user.server.runJobsAt('2027-02-12T20:00:00Z');
    await markEpisodes(user, user.show.episodes);

    expect(await collectPushesAt(user, PROMPT_INSTANT)).toEqual([]);
  });
});

describe('open prompts', () => {
  it('stay open for 7 days', async () => {
    const user = await createPromptedUser();

    user.server.setNow('2027-02-20T07:59:00Z');
    expect(await listPrompts(user)).toMatchObject([{ item: { title: 'Night Desk' } }]);

    user.server.setNow('2027-02-20T08:00:00Z');
    expect(await listPrompts(user)).toEqual([]);
  });

  it('close when their episode is marked', async () => {
    const user = await createPromptedUser();
    await markEpisodes(user, user.show.episodes.slice(0, 1));

    expect(await listPrompts(user)).toEqual([]);
  });
});

describe('Yes', () => {
  it('marks that episode only and closes the prompt', async () => {
    const user = await createPromptedUser();

    await answerPrompt(user, { isWatched: true }).expect(204);

    expect(await listWatchedNumbers(user)).toEqual([1]);
    expect(await listPrompts(user)).toEqual([]);
  });

  it('prevents the prompt when it arrives before the job exists', async () => {
    const user = await createShowFollower();
    await user.server.runJobsAt('2027-02-12T08:00:00Z');
    user.server.setNow(PROMPT_INSTANT);

    await answerPrompt(user, { isWatched: true }).expect(204);

    expect(await collectPushesAt(user, PROMPT_INSTANT)).toEqual([]);
  });

  it('changes nothing when replayed after an unmark', async () => {
    const user = await createPromptedUser();
    await answerPrompt(user, { isWatched: true, mutationId: 'first' });
    await markEpisodes(user, user.show.episodes.slice(0, 1), { isDone: false });

    await answerPrompt(user, { isWatched: true, mutationId: 'first' }).expect(204);

    expect(await listWatchedNumbers(user)).toEqual([]);
  });

  it('is refused for an episode of another show', async () => {
    const user = await createPromptedUser();
    const otherShow = await createFollowedItem(user, { category: 'tv', episodes: [{}] });

    await answerPrompt(user, { isWatched: true, episodeId: otherShow.episodes[0].id }).expect(404);
  });
});

describe('Undo of Yes', () => {
  async function answerAndUndo(user) {
    const [{ alert }] = await listPrompts(user);
    const answer = { isWatched: true, isRepeat: alert.prompt.isRepeat, mutationId: 'answer' };
    await answerPrompt(user, answer).expect(204);
    await undoMutation(user, 'answer').expect(204);
  }

  it('reopens the prompt', async () => {
    const user = await createPromptedUser();

    await answerAndUndo(user);

    expect(await listPrompts(user)).toMatchObject([{ alert: { body: 'S1 E1' } }]);
  });

  it('reopens a repeat', async () => {
    const user = await createPromptedUser();
    await answerPrompt(user, { isWatched: false });
    await user.server.runJobsAt(REPEAT_INSTANT);

    await answerAndUndo(user);

    expect(await listPrompts(user)).toMatchObject([{ alert: { prompt: { isRepeat: true } } }]);
  });

  it('sends no second push', async () => {
    const user = await createPromptedUser();

    await answerAndUndo(user);

    expect(await collectPushesAt(user, '2027-02-13T08:05:00Z')).toEqual([]);
  });
});

describe('Not Yet', () => {
  it('asks again 2 days later', async () => {
    const user = await createPromptedUser();

    await answerPrompt(user, { isWatched: false }).expect(204);

    expect(await countPushesAround(user, REPEAT_INSTANT)).toEqual([0, 1, 0]);
  });

  it('gives the repeat the key that the first prompt announced', async () => {
    const user = await createPromptedUser();
    const [{ alert }] = await listPrompts(user);

    await answerPrompt(user, { isWatched: false });

    expect((await listAlerts(user)).at(-1)).toMatchObject({
      dedupeKey: alert.repeatKey,
      repeatKey: null,
    });
  });

  it('does not ask a third time', async () => {
    const user = await createPromptedUser();
    await answerPrompt(user, { isWatched: false });
    await user.server.runJobsAt(REPEAT_INSTANT);

    await answerPrompt(user, { isWatched: false, isRepeat: true }).expect(204);

    expect(await listPrompts(user)).toEqual([]);
    expect(await collectPushesAt(user, '2027-02-17T08:00:00Z')).toEqual([]);
  });

  it('keeps the repeat open for 7 days when the answer arrives after it', async () => {
    const user = await createPromptedUser();
    user.server.setNow('2027-02-16T12:00:00Z');
    await answerPrompt(user, { isWatched: false, updatedAt: PROMPT_INSTANT }).expect(204);

    await user.server.runJobsAt('2027-02-22T07:59:00Z');
    expect(await listPrompts(user)).toMatchObject([{ alert: { prompt: { isRepeat: true } } }]);

    await user.server.runJobsAt('2027-02-22T08:00:00Z');
    expect(await listPrompts(user)).toEqual([]);
  });

  it('moves the repeat to a changed alert hour', async () => {
    const user = await createPromptedUser();
    await answerPrompt(user, { isWatched: false });

    await user.api.patch('/me').send({ alertHour: 18 });

    expect((await listAlerts(user)).at(-1).localHour).toBe(18);
    expect(await countPushesAround(user, '2027-02-15T18:00:00Z')).toEqual([0, 1, 0]);
  });

  it.each([
    ['a mark', (user) => markEpisodes(user, user.show.episodes.slice(0, 1))],
    ['an unfollow', (user) => followTarget(user, user.show, { isFollowed: false })],
  ])('cancels the repeat after %s', async (_name, sendRequest) => {
    const user = await createPromptedUser();
    await answerPrompt(user, { isWatched: false });

    await sendRequest(user);

    expect(await collectPushesAt(user, REPEAT_INSTANT)).toEqual([]);
  });
});

describe('an air date that is corrected by a day', () => {
  async function correctAirDate(user, airDate) {
    for (const episode of user.show.episodes) await setAirDate(user.server, episode, airDate);
  }

  it.each(['2027-02-11', '2027-02-13'])(
    'to %s does not ask after two Not Yets',
    async (airDate) => {
      const user = await createPromptedUser();
      await answerPrompt(user, { isWatched: false });
      await user.server.runJobsAt(REPEAT_INSTANT);
      await answerPrompt(user, { isWatched: false, isRepeat: true });

      await correctAirDate(user, airDate);

      expect(await listPrompts(user)).toEqual([]);
    },
  );

  it('does not ask about the next episode of that day after Yes', async () => {
    const user = await createPromptedUser();
    await answerPrompt(user, { isWatched: true });

    await correctAirDate(user, '2027-02-13');

    expect(await listPrompts(user)).toEqual([]);
  });

  it('keeps an unanswered prompt open and sends no second one', async () => {
    const user = await createPromptedUser();
    const expectedPrompts = await listPrompts(user);

    await correctAirDate(user, '2027-02-13');
    await user.server.runJobsAt('2027-02-14T08:00:00Z');

    expect(getPushes(user).filter(({ kind }) => kind === 'did_you_watch')).toHaveLength(1);
    expect(await listPrompts(user)).toEqual(expectedPrompts);
  });
});
