import { waitFor } from '@testing-library/react-native';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { createNotificationServices } from '@/services/device/notification-services';

import { notificationResponseStore } from '../../../modules/notification-responses';
import {
  getSession,
  PROMPT_INSTANT,
  RELEASE_INSTANT,
  SHOW_TITLE,
} from '../../../test/support/alerts';
import { notificationSystem } from '../../../test/support/notifications-mock';
import { setUpScreens } from '../../../test/support/screen-harness';
import { ANSWER_OPERATION, renderBriefWithAlerts } from '../../../test/support/show-alerts';
import { findItemHeading } from '../../../test/support/tracking-screens';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../../test/support/notifications-mock'),
);
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: async () => undefined,
  unregisterTaskAsync: async () => undefined,
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('../../../modules/notification-responses', () => ({
  notificationResponseStore: { listResponses: jest.fn(() => []), removeResponse: jest.fn() },
}));

const app = setUpScreens();

beforeEach(() => {
  notificationSystem.reset();
  jest.clearAllMocks();
  const { storage, errorReporter } = app.services;
  Object.assign(app.services, createNotificationServices(storage, errorReporter));
});
afterEach(() => Date.now.mockRestore?.());

/** Also sets `Date.now`, by which the gateway tells a due alert from a future one. */
async function setSystemTime(now) {
  jest.spyOn(Date, 'now').mockReturnValue(now);
  await app.setClock(now);
}

function runTask(taskName, data) {
  const [, executeTask] = defineTask.mock.calls.findLast(([name]) => name === taskName);
  return executeTask({ data });
}

async function runBackgroundSync() {
  await app.launchHeadless();
  await runTask('background-sync');
}

function listShownTitles() {
  return notificationSystem.shownRequests.map(({ content }) => content.title);
}

/** Returns every request that would have been shown by `instant`, in the order of scheduling. */
function listRequestsDueBy(instant) {
  return Notifications.scheduleNotificationAsync.mock.calls
    .map(([request]) => request)
    .filter(({ trigger }) => (trigger.date ?? 0) <= instant);
}

/** Android starts JavaScript and runs a task; iOS leaves the response in the native store. */
const pressYesWhileTerminated = Platform.select({
  async android({ content: { data, ...content } }) {
    await app.launchHeadless();
    const request = { content: { ...content, dataString: JSON.stringify(data) } };
    await runTask('notification-response', { actionIdentifier: 'yes', notification: { request } });
  },
  async ios({ identifier, content }) {
    notificationResponseStore.listResponses.mockReturnValueOnce([
      { id: identifier, actionIdentifier: 'yes', actedAt: PROMPT_INSTANT, ...content.data },
    ]);
    await app.launchHeadless();
    await waitFor(() =>
      expect(notificationResponseStore.removeResponse).toHaveBeenCalledWith(identifier),
    );
  },
});

it('schedules one release alert for tomorrow at 08:00 (acceptance check 4)', async () => {
  await renderBriefWithAlerts(app);

  notificationSystem.fireAlarms(RELEASE_INSTANT);
  await setSystemTime(RELEASE_INSTANT);
  await getSession(app).alertSync.synchronize();

  expect(listRequestsDueBy(RELEASE_INSTANT)).toMatchObject([
    {
      content: { title: SHOW_TITLE },
      trigger: { type: 'date', date: RELEASE_INSTANT, channelId: 'release' },
    },
  ]);
});

it('gets the permission on a fresh install, and shows the alert', async () => {
  notificationSystem.isGranted = false;
  await renderBriefWithAlerts(app);

  notificationSystem.fireAlarms(RELEASE_INSTANT);

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(listShownTitles()).toEqual([SHOW_TITLE]);
});

it('cancels the alert of a moved release in a background launch', async () => {
  await renderBriefWithAlerts(app);
  app.terminate();
  app.api.setResponses({ 'GET /alerts': { alerts: [] } });

  await runBackgroundSync();
  notificationSystem.fireAlarms(RELEASE_INSTANT);

  expect(listShownTitles()).toEqual([]);
});

it.each([
  ['the phone was off', notificationSystem.completeBoot],
  ['the app was force-stopped', notificationSystem.fireAlarms],
])('shows an alert once that fell due while %s', async (_cause, resumeSystem) => {
  await renderBriefWithAlerts(app);
  app.terminate();
  notificationSystem.clearAlarms();
  await setSystemTime(RELEASE_INSTANT + hoursToMilliseconds(2));

  resumeSystem(Date.now());
  await runBackgroundSync();

  expect(listShownTitles()).toEqual([SHOW_TITLE]);
});

it('gives a prompt Yes and Not Yet buttons that do not open the app', async () => {
  await renderBriefWithAlerts(app);

  const { content } = listRequestsDueBy(PROMPT_INSTANT).at(-1);
  const options = { opensAppToForeground: false };
  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith(
    content.categoryIdentifier,
    [
      { identifier: 'yes', buttonTitle: 'Yes', options },
      { identifier: 'not_yet', buttonTitle: 'Not Yet', options },
    ],
  );
});

it('marks the episode when Yes is pressed while the app is terminated', async () => {
  await renderBriefWithAlerts(app);
  app.terminate();
  await app.setClock(PROMPT_INSTANT);

  await pressYesWhileTerminated(listRequestsDueBy(PROMPT_INSTANT).at(-1));

  expect(app.api.listRequests(ANSWER_OPERATION)).toMatchObject([
    { body: { episodeId: 's3e1', isWatched: true } },
  ]);
});

it('opens the title whose notification launched the app', async () => {
  await renderBriefWithAlerts(app);
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER,
    notification: { request: listRequestsDueBy(RELEASE_INSTANT)[0] },
  });

  await app.restart();

  expect(await findItemHeading(SHOW_TITLE)).toBeOnTheScreen();
});

it('creates a channel for each of the 7 alert kinds, on Android only', async () => {
  await app.services.pushGateway.register();

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 7 : 0,
  );
});

it('names the date in an alert that a restart shows on a later day', async () => {
  await renderBriefWithAlerts(app);
  notificationSystem.clearAlarms();

  notificationSystem.completeBoot(RELEASE_INSTANT + hoursToMilliseconds(20));

  expect(notificationSystem.shownRequests).toMatchObject([
    { content: { body: expect.stringMatching(/^Out \d+ \w{3}\b/) } },
  ]);
});
