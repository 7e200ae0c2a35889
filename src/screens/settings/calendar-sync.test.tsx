import { screen, waitFor } from '@testing-library/react-native';

import { returnToForeground } from '../../../test/support/device';
import { createUser, PAID_USER_FIELDS } from '../../../test/support/factories/accounts';
import { createUpcomingMovie } from '../../../test/support/factories/catalog';
import { createCalendarEvent } from '../../../test/support/factories/lists';
import { pressButton, pressControl } from '../../../test/support/interactions';
import { createItemResponses } from '../../../test/support/item-responses';
import { setUpScreens } from '../../../test/support/screen-harness';
import { expireSession } from '../../../test/support/screen-states';
import { openItem } from '../../../test/support/tracking-screens';

const app = setUpScreens();

function createCalendarResponses(titles: string[]) {
  return { 'GET /calendar/events': { events: titles.map(createCalendarEvent) } };
}

function renderSettings() {
  return app.renderScreen('Settings', {
    user: PAID_USER_FIELDS,
    responses: createCalendarResponses(['Halcyon Station']),
  });
}

async function enableCalendarSync() {
  await renderSettings();
  await pressControl('switch', 'Calendar sync');
  await screen.findByText(/in your Morrow calendar/);
}

async function getEventTitles() {
  const { deviceCalendar } = app.services;
  const [calendar] = await deviceCalendar.listCalendars();
  return (await deviceCalendar.listEvents(calendar.id)).map(({ title }) => title).join();
}

function downgradeUser() {
  app.updateUser(createUser());
  app.requests.fail('GET /calendar/events', { status: 403, code: 'paid_plan_required' });
  returnToForeground();
}

function waitForCalendarRemoval() {
  return waitFor(async () => expect(await app.services.deviceCalendar.listCalendars()).toEqual([]));
}

it('adds the dates of a new follow', async () => {
  const movie = createUpcomingMovie('Perihelion', 14);
  app.api.setResponses(createItemResponses([movie]));
  app.api.setResponsesAfter(
    'PUT /follows/item/perihelion',
    createCalendarResponses(['Perihelion']),
  );
  await enableCalendarSync();
  await openItem(app, movie);

  await pressButton('Follow');

  await waitFor(async () => expect(await getEventTitles()).toContain('Perihelion'));
});

it('runs in the background task', async () => {
  await enableCalendarSync();
  app.api.setResponses(createCalendarResponses(['Perihelion']));

  await app.services.backgroundTask.runTask();

  expect(await getEventTitles()).toContain('Perihelion');
});

it('explains denied access and starts once it is allowed', async () => {
  app.services.deviceCalendar.store.setState({ isPermissionDenied: true });
  await renderSettings();
  await pressControl('switch', 'Calendar sync');
  await screen.findByText('Calendar access is off');

  await pressButton('Open Settings');
  returnToForeground();

  expect(await screen.findByText(/in your Morrow calendar/)).toBeOnTheScreen();
});

it('keeps the events when the server fails', async () => {
  await enableCalendarSync();
  app.requests.fail('GET /calendar/events', { status: 500 });

  returnToForeground();

  expect(await screen.findByText('Couldn’t update your calendar')).toBeOnTheScreen();
  expect(await getEventTitles()).toContain('Halcyon Station');
});

it.each([
  ['switching off', () => pressControl('switch', 'Calendar sync')],
  ['a downgrade', downgradeUser],
  ['sign-out', () => app.runtime.sessionManager.signOut()],
  ['account deletion elsewhere', () => expireSession(app)],
])('removes the calendar after %s', async (_name, endSync) => {
  await enableCalendarSync();

  await endSync();

  await waitForCalendarRemoval();
});

it('resumes when the account of an expired session signs in again', async () => {
  await enableCalendarSync();
  const stopFailing = await expireSession(app);
  await waitForCalendarRemoval();

  stopFailing();
  await app.signIn();

  await waitFor(async () => expect(await getEventTitles()).toContain('Halcyon Station'));
});

it('completes an interrupted removal at the next launch', async () => {
  await enableCalendarSync();
  const deleteCalendar = jest
    .spyOn(app.services.deviceCalendar, 'deleteCalendar')
    .mockReturnValueOnce(new Promise(() => undefined));
  await expireSession(app);
  await waitFor(() => expect(deleteCalendar).toHaveBeenCalled());

  await app.restart();

  await waitForCalendarRemoval();
});
