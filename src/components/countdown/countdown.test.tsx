import { screen, waitFor } from '@testing-library/react-native';

import { createFollowMutation } from '@/lib/offline/mutations';

import { getSession } from '../../../test/support/alerts';
import {
  createItemEntry,
  createRelease,
  createWidgetSchedule,
} from '../../../test/support/factories/brief';
import {
  createEpisode,
  createShow,
  createUpcomingMovie,
} from '../../../test/support/factories/catalog';
import { pressButton, pullToRefresh } from '../../../test/support/interactions';
import { createItemResponses } from '../../../test/support/item-responses';
import { setUpScreens } from '../../../test/support/screen-harness';
import { renderItemScreen } from '../../../test/support/screen-states';
import { getLocalInstant } from '../../../test/support/start-time';
import { recordTimers } from '../../../test/support/timers';
import { openItem, waitForSync } from '../../../test/support/tracking-screens';

const MOVIE = createUpcomingMovie('Perihelion', 70);
const SHOW = createShow('Halcyon Station', [createEpisode(2, 6, 0)]);
const AIR_INSTANT = getLocalInstant(0, 21);

const app = setUpScreens();

/** Renders My Brief for an account whose countdown was set on another device. */
async function renderCountdown(item) {
  await app.renderScreen('Brief', {
    responses: { 'GET /countdown': { release: createItemEntry(item) } },
  });
  await screen.findByRole('timer');
}

/** Returns the mock of `getNow`. A change of its value reaches the app only through a timer. */
async function stopClock(instant: number) {
  const getNow = jest.spyOn(app.services.clock, 'getNow').mockReturnValue(instant);
  await app.setClock(instant);
  return getNow;
}

function getWidgetContent() {
  return app.services.widgets.store.getState().entries[0].content;
}

function waitForWidgets(expectedContent) {
  return waitFor(() => expect(getWidgetContent()).toMatchObject(expectedContent));
}

describe('countdown', () => {
  it('pins a release to the Title page, My Brief and the widgets', async () => {
    const countdown = { release: createItemEntry(MOVIE) };
    app.api.setResponsesAfter('PUT /countdown', { 'GET /countdown': countdown }, countdown);
    await app.renderScreen('Brief', { responses: createItemResponses([MOVIE]) });
    await openItem(app, MOVIE);

    await pressButton('Live countdown');

    await app.api.waitForRequest('PUT /countdown', { itemId: MOVIE.id });
    await screen.findByRole('timer');
    await waitForWidgets({ countdown: { title: 'Perihelion', count: { value: '70' } } });
    await pressButton('Back');
    expect(await screen.findByRole('button', { name: /^Perihelion/ })).toBeOnTheScreen();
  });

  it('ticks every second', async () => {
    await renderCountdown(SHOW);
    const fireTimer = recordTimers('setTimeout');
    const getNow = await stopClock(AIR_INSTANT - 57_750);

    getNow.mockReturnValue(AIR_INSTANT - 56_000);
    fireTimer(750);

    expect(screen.getByRole('timer')).toHaveTextContent('0days00hr00min56sec');
  });

  it('ends at the release without a connection', async () => {
    await renderCountdown(SHOW);
    app.setOnline(false);
    const getNow = await stopClock(AIR_INSTANT - 50);
    expect(getWidgetContent().countdown.timer.endsAt).toBe(AIR_INSTANT);

    getNow.mockReturnValue(AIR_INSTANT);

    await waitFor(() => expect(getWidgetContent()).not.toHaveProperty('countdown'));
    await waitFor(() => expect(screen.queryByRole('timer')).not.toBeOnTheScreen());
  });

  it('follows a moved date', async () => {
    await renderCountdown(MOVIE);
    const release = createItemEntry(createUpcomingMovie(MOVIE.title, 84));
    app.api.setResponses({ 'GET /countdown': { release } });

    await app.setClock(getLocalInstant(83, 0) - 30_000);
    await app.services.backgroundTask.runTask();

    expect(await screen.findByRole('timer', { name: /^1 day, 0 hours/ })).toBeOnTheScreen();
  });

  it('is removed from the account', async () => {
    app.api.setResponsesAfter('DELETE /countdown', { 'GET /countdown': { release: null } });
    await renderCountdown(MOVIE);

    await pressButton('Remove countdown');

    await app.api.waitForRequest('DELETE /countdown');
    await waitFor(() => expect(screen.queryByRole('timer')).not.toBeOnTheScreen());
  });

  it('says why a title without an exact date has none', async () => {
    const nextRelease = createRelease('2038-10-01', { datePrecision: 'quarter' });
    await renderItemScreen(app, { ...MOVIE, nextRelease });

    await pressButton('Live countdown');

    expect(await screen.findByText(/needs an exact day.* Q4 2038/)).toBeOnTheScreen();
  });

  it('reports a pin that fails offline', async () => {
    await renderItemScreen(app, MOVIE);
    app.setOnline(false);

    await pressButton('Live countdown');

    await screen.findByText(/Can’t reach Morrow/);
    await screen.findByRole('button', { name: 'Live countdown', selected: false });
    expect(screen.queryByRole('timer')).not.toBeOnTheScreen();
  });
});

describe('widgets', () => {
  it('gain a title that is followed in the app', async () => {
    await renderItemScreen(app, MOVIE);
    await waitForWidgets({ releases: [], notice: { title: 'Nothing coming up' } });
    app.api.setResponsesAfter('PUT /follows/item/perihelion', {
      'GET /widget-schedule': createWidgetSchedule([MOVIE]),
    });

    await pressButton('Follow');

    await waitForWidgets({ releases: [{ title: 'Perihelion', detail: 'In cinemas' }] });
  });

  it('refresh with the brief', async () => {
    await renderCountdown(MOVIE);
    await waitForSync(app);
    app.api.setResponses({ 'GET /widget-schedule': createWidgetSchedule([MOVIE]) });

    pullToRefresh();

    await waitForWidgets({ releases: [{ title: 'Perihelion' }] });
  });

  it('show a follow and an unfollow that are queued offline', async () => {
    await app.renderScreen('Brief', {
      responses: { 'GET /widget-schedule': createWidgetSchedule([MOVIE]) },
    });
    await waitForWidgets({ releases: [{ title: 'Perihelion' }] });
    app.setOnline(false);
    const { mutationQueue } = getSession(app);

    await mutationQueue.enqueue(createFollowMutation(SHOW, true));
    await mutationQueue.enqueue(createFollowMutation(MOVIE, false));

    await waitForWidgets({ releases: [{ title: 'Halcyon Station' }] });
  });

  it('refresh in the background task', async () => {
    await renderCountdown(MOVIE);
    app.terminate();
    app.api.setResponses({ 'GET /widget-schedule': createWidgetSchedule([SHOW]) });

    await app.launchHeadless();
    await app.services.backgroundTask.runTask();

    expect(getWidgetContent().releases).toMatchObject([{ detail: 'S2 E6', dayLabel: 'Today' }]);
  });

  it('are cleared by an offline sign-out', async () => {
    await renderCountdown(MOVIE);
    await waitForWidgets({ countdown: { title: 'Perihelion' } });
    app.setOnline(false);

    await app.runtime.sessionManager.signOut();

    expect(app.services.widgets.store.getState().entries.map((entry) => entry.content)).toEqual([
      { releases: [], notice: expect.objectContaining({ title: 'Sign in to Morrow' }) },
    ]);
  });
});
