import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { QueueFullError } from '@/lib/offline/queue-store';

import {
  getSession,
  listDeliveredAlerts,
  listPendingAlerts,
  PROMPT_INSTANT,
  SHOW_TITLE,
} from '../../../test/support/alerts';
import { createAiredSeason } from '../../../test/support/factories/catalog';
import { createDoubleTap, pressButton } from '../../../test/support/interactions';
import { createItemResponses } from '../../../test/support/item-responses';
import { setUpScreens } from '../../../test/support/screen-harness';
import {
  ALERTED_SHOW,
  ANSWER_OPERATION,
  createPromptResponses,
  renderBriefWithAlerts,
  WATCH_PROMPT,
} from '../../../test/support/show-alerts';
import { getLocalInstant } from '../../../test/support/start-time';
import { fillQueue, waitForSync } from '../../../test/support/tracking-screens';

const QUESTION = `Did you watch ${SHOW_TITLE}?`;
const REPEAT_INSTANT = getLocalInstant(4, 8);
const YES_ANSWER = { episodeId: 's3e1', isWatched: true };

const app = setUpScreens();

function filterPrompts(alerts) {
  return alerts.filter(({ kind }) => kind === 'did_you_watch');
}

function pressNotificationButton(actionId) {
  const prompt = filterPrompts(listDeliveredAlerts(app)).at(-1);
  return app.services.pushGateway.fireAction(actionId, prompt);
}

async function receivePrompt({ isOnline, responses }) {
  await renderBriefWithAlerts(app, responses);
  app.setOnline(isOnline);
  await app.setClock(PROMPT_INSTANT);
}

function markPromptEpisode({ itemId, prompt }, isDone = true) {
  return getSession(app).mutationQueue.enqueue({
    kind: 'episode_marks',
    targetId: itemId,
    title: SHOW_TITLE,
    episodeIds: [prompt.episodeId],
    isDone,
  });
}

describe('the notification', () => {
  it('marks the episode on Yes without opening the app', async () => {
    await receivePrompt({ isOnline: true });
    app.terminate();
    await app.launchHeadless();

    await pressNotificationButton('yes');

    expect(app.api.listRequests(ANSWER_OPERATION)).toMatchObject([{ body: YES_ANSWER }]);
  });

  it('stores one answer when an offline Yes is delivered twice, and syncs it later', async () => {
    await receivePrompt({ isOnline: false });
    await Promise.all([pressNotificationButton('yes'), pressNotificationButton('yes')]);

    await app.restart();
    await pressNotificationButton('yes');
    expect(getSession(app).mutationQueue.store.getState().entries).toHaveLength(1);

    app.setOnline(true);
    await app.api.waitForRequest(ANSWER_OPERATION, YES_ANSWER);
  });

  it('leaves the card open when a full queue refuses Yes', async () => {
    await receivePrompt({ isOnline: false });
    await fillQueue(app);

    await expect(pressNotificationButton('yes')).rejects.toThrow(QueueFullError);

    expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
  });

  it('ignores an answer to another account’s prompt', async () => {
    await receivePrompt({ isOnline: false });
    const [prompt] = filterPrompts(listDeliveredAlerts(app));

    await app.services.pushGateway.fireAction('yes', { ...prompt, userId: 'another-user' });

    expect(getSession(app).mutationQueue.store.getState().entries).toEqual([]);
  });

  it('repeats once, 2 days after an offline Not Yet', async () => {
    await receivePrompt({ isOnline: false });

    await pressNotificationButton('not_yet');
    await getSession(app).alertSync.synchronize();
    await app.setClock(REPEAT_INSTANT);
    await pressNotificationButton('not_yet');
    await getSession(app).alertSync.synchronize();
    await app.setClock(getLocalInstant(6, 8));

    const prompts = filterPrompts(listDeliveredAlerts(app));
    expect(prompts.map(({ sendAt }) => Date.parse(sendAt))).toEqual([
      PROMPT_INSTANT,
      REPEAT_INSTANT,
    ]);
  });

  it('is canceled by an offline mark of its episode', async () => {
    await renderBriefWithAlerts(app);
    const [alert] = filterPrompts(listPendingAlerts(app));
    app.setOnline(false);

    await markPromptEpisode(alert);

    await waitFor(() => expect(filterPrompts(listPendingAlerts(app))).toEqual([]));
  });
});

describe('the card on My Brief', () => {
  it('marks the episode on Yes', async () => {
    await receivePrompt({ isOnline: true });
    await screen.findByText(QUESTION);

    await pressButton('Yes');

    await app.api.waitForRequest(ANSWER_OPERATION, YES_ANSWER);
    expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen();
  });

  it.each([true, false])('returns when Yes is undone (isOnline: %s)', async (isOnline) => {
    await receivePrompt({ isOnline });
    await pressButton('Yes');
    await getSession(app).mutationQueue.drain();
    app.api.setResponsesAfter('POST /mutations/{id}/undo', createPromptResponses([WATCH_PROMPT]));

    fireEvent.press(await screen.findByText('Undo'));

    expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
  });

  it('returns when a synced Yes is undone offline', async () => {
    await receivePrompt({ isOnline: true });
    await pressButton('Yes');
    await waitForSync(app);
    app.setOnline(false);

    await pressButton('Undo');

    expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
  });

  it('returns when the episode of a synced mark is unmarked offline', async () => {
    await receivePrompt({ isOnline: true });
    app.api.setResponses(createPromptResponses([]));
    await markPromptEpisode(WATCH_PROMPT.alert);
    await waitForSync(app);
    expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen();
    app.setOnline(false);

    await markPromptEpisode(WATCH_PROMPT.alert, false);

    expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
  });

  it('stays open when the refetch after an Undo fails', async () => {
    await receivePrompt({ isOnline: true });
    await pressButton('Yes');
    await waitForSync(app);
    app.requests.fail('GET /watch-prompts', { status: 503 });

    await pressButton('Undo');
    await waitForSync(app);

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  it('stays closed when the refetch after a mark of its episode fails', async () => {
    await receivePrompt({ isOnline: true });
    await screen.findByText(QUESTION);
    app.requests.fail('GET /watch-prompts', { status: 503 });

    await markPromptEpisode(filterPrompts(listDeliveredAlerts(app))[0]);
    await waitForSync(app);

    expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen();
  });

  it('returns 2 days after a Not Yet whose refetch fails', async () => {
    await receivePrompt({ isOnline: true });
    app.requests.fail('GET /watch-prompts', { status: 503 });
    await pressButton('Not Yet');
    await waitForSync(app);

    await app.setClock(REPEAT_INSTANT);

    expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
  });

  it('stays open when a full queue refuses Yes', async () => {
    await receivePrompt({ isOnline: false });
    await fillQueue(app);

    await pressButton('Yes');

    await screen.findByText(/Too many changes are waiting/);
    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
    expect(screen.queryByText(/marked as watched/)).not.toBeOnTheScreen();
  });

  it('ignores a second press directly after an answer', async () => {
    await receivePrompt({ isOnline: false });
    const notYetButton = await screen.findByRole('button', { name: 'Not Yet' });
    const yesButton = screen.getByRole('button', { name: 'Yes' });
    const [firstTap, secondTap] = createDoubleTap();

    act(() => {
      fireEvent.press(notYetButton, firstTap);
      fireEvent.press(yesButton, secondTap);
    });

    await screen.findByText('We’ll ask again in 2 days');
    expect(screen.queryByText(/marked as watched/)).not.toBeOnTheScreen();
  });

  it('closes on an offline Not Yet and returns 2 days later', async () => {
    await receivePrompt({ isOnline: false });

    await pressButton('Not Yet');
    expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen();

    await app.setClock(REPEAT_INSTANT);
    expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
  });
});

describe('the offer to mark earlier episodes', () => {
  const OFFER = 'Mark 2 earlier episodes too?';

  beforeEach(async () => {
    const episodes = [...createAiredSeason(2, 2), ...ALERTED_SHOW.episodes];
    await receivePrompt({
      isOnline: true,
      responses: createItemResponses([{ ...ALERTED_SHOW, episodes }]),
    });
  });

  it('marks them', async () => {
    await pressButton('Yes');
    await screen.findByText(OFFER);

    await pressButton('Mark');

    await app.api.waitForRequest(`PUT /items/${ALERTED_SHOW.id}/episode-marks`, {
      episodeIds: ['s2e1', 's2e2'],
      isDone: true,
    });
    expect(screen.queryByText(OFFER)).not.toBeOnTheScreen();
  });

  it('follows a Yes on the notification, and closes on No', async () => {
    await act(() => pressNotificationButton('yes'));
    await screen.findByText(OFFER);

    await pressButton('No');

    expect(screen.queryByText(OFFER)).not.toBeOnTheScreen();
  });
});
