import { act, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { refreshGroups } from '@/hooks/queries/use-group-mutation';

import { TEST_LOCALE } from '../../../test/support/accounts';
import {
  getSession,
  listDeliveredAlerts,
  listPendingAlerts,
  RELEASE_INSTANT,
  SHOW_TITLE,
} from '../../../test/support/alerts';
import { returnToForeground } from '../../../test/support/device';
import { createUser } from '../../../test/support/factories/accounts';
import { createAlert } from '../../../test/support/factories/alerts';
import { createUpcomingMovie } from '../../../test/support/factories/catalog';
import { findHeading, pressButton, pressControl } from '../../../test/support/interactions';
import { UNAUTHENTICATED } from '../../../test/support/request-interceptor';
import { setUpScreens } from '../../../test/support/screen-harness';
import { renderItemScreen } from '../../../test/support/screen-states';
import {
  ALERTED_SHOW,
  RELEASE_ALERT,
  renderBriefWithAlerts,
} from '../../../test/support/show-alerts';
import { getLocalInstant } from '../../../test/support/start-time';
import { findItemHeading, openItem } from '../../../test/support/tracking-screens';

const app = setUpScreens();

function getNextSendAt() {
  return Math.min(...listPendingAlerts(app).map((alert) => Date.parse(alert.sendAt)));
}

describe('release day', () => {
  it('does not repeat an alert that was shown while the app was closed', async () => {
    await renderBriefWithAlerts(app);
    app.terminate();
    await app.setClock(RELEASE_INSTANT);

    await app.launch();
    await getSession(app).alertSync.synchronize();

    expect(listDeliveredAlerts(app)).toHaveLength(1);
  });

  it('opens the title from a cold start when the alert is tapped', async () => {
    await renderBriefWithAlerts(app);
    app.terminate();
    await app.setClock(RELEASE_INSTANT);

    await app.services.pushGateway.fireAction('open', listDeliveredAlerts(app)[0]);
    await app.launch();

    expect(await findItemHeading(SHOW_TITLE)).toBeOnTheScreen();
  });

  it('shows four releases as one notification, which opens My Brief', async () => {
    const alerts = ['Oak', 'Ash', 'Yew', 'Elm'].map((title) =>
      createAlert('release', createUpcomingMovie(title, 1), 1),
    );
    await renderBriefWithAlerts(app, { 'GET /alerts': { alerts } });
    await openItem(app, ALERTED_SHOW);

    await app.setClock(RELEASE_INSTANT);
    await getSession(app).alertSync.synchronize();
    await act(() => app.services.pushGateway.fireAction('open', listDeliveredAlerts(app)[0]));

    expect(listDeliveredAlerts(app)).toMatchObject([
      { title: '4 new releases', body: 'Ash, Elm, Oak and Yew' },
    ]);
    expect(await findHeading('My Brief')).toBeOnTheScreen();
  });

  it('reports unchanged alerts in the background task, so that the device stays active', async () => {
    await renderBriefWithAlerts(app);
    const operation = `PUT /devices/${await app.services.pushGateway.register()}`;
    const reportCount = app.api.listRequests(operation).length;

    await app.services.backgroundTask.runTask();

    expect(app.api.listRequests(operation)).toHaveLength(reportCount + 1);
  });

  it('repeats a report whose connection failed', async () => {
    await renderBriefWithAlerts(app);
    const receiveReport = jest
      .fn()
      .mockRejectedValueOnce(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
    app.api.setResponses({ 'PUT /devices/{pushToken}': receiveReport });

    await app.services.backgroundTask.runTask();

    expect(receiveReport).toHaveBeenCalledTimes(2);
  });

  it('schedules a follow made elsewhere in the background task', async () => {
    await renderBriefWithAlerts(app);
    const alert = createAlert('release', createUpcomingMovie('Perihelion', 14), 14);
    app.api.setResponses({ 'GET /alerts': { alerts: [RELEASE_ALERT, alert] } });

    await app.services.backgroundTask.runTask();

    expect(listPendingAlerts(app).map(({ itemId }) => itemId)).toContain('perihelion');
  });

  it('removes every notification at sign-out', async () => {
    await renderBriefWithAlerts(app);

    await app.runtime.sessionManager.signOut();

    expect(listPendingAlerts(app)).toEqual([]);
  });

  it('removes every notification after the account was deleted on another device', async () => {
    await renderBriefWithAlerts(app);
    app.requests.fail('', UNAUTHENTICATED);

    await app.services.backgroundTask.runTask();

    await waitFor(() => expect(listPendingAlerts(app)).toEqual([]));
  });
});

describe('offline changes', () => {
  it.each([
    ['an unfollow', 'button', 'Unfollow'],
    ['a mute', 'switch', 'Mute alerts'],
  ])('cancels a title’s notifications after %s', async (_description, role, name) => {
    await renderBriefWithAlerts(app);
    await openItem(app, ALERTED_SHOW);
    await pressButton('More options');
    app.setOnline(false);

    await pressControl(role, name);

    await waitFor(() => expect(listPendingAlerts(app)).toEqual([]));
  });

  it('schedules the release of a newly followed movie under the server’s key', async () => {
    const movie = createUpcomingMovie('Perihelion', 1, { isFollowed: false });
    await renderItemScreen(app, movie);
    app.setOnline(false);

    await pressButton('Follow');

    const dedupeKey = `${getSession(app).userId}:release:${movie.id}:${movie.nextRelease.date}`;
    await waitFor(() => expect(listPendingAlerts(app)).toMatchObject([{ dedupeKey }]));
    expect(getNextSendAt()).toBe(RELEASE_INSTANT);
  });

  it('keeps only the premiere after Premieres only is chosen', async () => {
    await renderBriefWithAlerts(app);
    await openItem(app, ALERTED_SHOW);
    app.setOnline(false);

    await pressButton('Alerts: Every episode');
    await pressControl('radio', 'Premieres only');

    expect(await screen.findByRole('button', { name: 'Alerts: Premieres only' })).toBeOnTheScreen();
    await waitFor(() => expect(listPendingAlerts(app)).toEqual([RELEASE_ALERT]));
  });

  it('reschedules for 08:00 in a new time zone', async () => {
    await renderBriefWithAlerts(app);
    const [{ localDate }] = listPendingAlerts(app);
    app.setOnline(false);

    app.services.deviceLocale.getLocale.mockReturnValue({
      ...TEST_LOCALE,
      timeZone: 'America/Lima',
    });
    returnToForeground();

    await waitFor(() => expect(getNextSendAt()).toBe(Date.parse(`${localDate}T08:00:00-05:00`)));
  });

  it('reschedules for a new alert time', async () => {
    await renderBriefWithAlerts(app);
    app.setOnline(false);

    app.openLink('morrow://settings');
    await pressButton(/Alert time/);
    await pressControl('radio', '09:00');

    await waitFor(() => expect(getNextSendAt()).toBe(getLocalInstant(1, 9)));
  });
});

describe('permission', () => {
  it('is requested after the first follow, whose alerts are then scheduled', async () => {
    const requestPermission = jest.spyOn(app.services.pushGateway, 'requestPermission');
    await renderItemScreen(app, { ...ALERTED_SHOW, isFollowed: false });
    app.api.setResponsesAfter('PUT /follows/item/{id}', {
      'GET /alerts': { alerts: [RELEASE_ALERT] },
    });
    await getSession(app).alertSync.synchronize();
    expect(requestPermission).not.toHaveBeenCalled();

    await pressButton('Follow');

    await waitFor(() => expect(getNextSendAt()).toBe(RELEASE_INSTANT));
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('is requested after joining a household without a follow', async () => {
    await app.renderScreen('Brief');
    const alert = createAlert('family', null, 0);
    app.api.setResponses({
      'GET /me': createUser({ isHouseholdMember: true }),
      'GET /alerts': { alerts: [alert] },
    });
    expect(await app.services.pushGateway.hasPermission()).toBe(false);

    await act(() => refreshGroups(getSession(app)));

    await waitFor(() => expect(listDeliveredAlerts(app)).toEqual([alert]));
  });

  it('hides the banner and schedules alerts once granted in system settings', async () => {
    app.services.pushGateway.setPermissionDenied(true);
    await renderBriefWithAlerts(app);

    await pressButton('Turn on');
    returnToForeground();

    await waitFor(() => expect(getNextSendAt()).toBe(RELEASE_INSTANT));
    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });
});
