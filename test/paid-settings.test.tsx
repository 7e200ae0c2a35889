import { screen, waitFor } from '@testing-library/react-native';

import { deleteAccount, deleteSession, updateCurrentUser } from '@/lib/api/generated';

import { getSession, listPendingAlerts } from './support/alerts';
import { setUpApp } from './support/app-harness';
import { fetchUser, setSubscriptionState } from './support/billing';
import { waitForServerUser } from './support/billing-screens';
import { returnToForeground } from './support/device';
import { enterText, pressButton, pressControl } from './support/interactions';
import { followItem } from './support/tracking';

const app = setUpApp();

async function openSettings(plan: 'free' | 'paid') {
  const account = await app.createAccount();
  if (plan === 'paid') await setSubscriptionState(account, 'renewing');
  await followItem(account.client, 'Halcyon Station');
  await app.launchSignedIn(account.email);
  app.openLink('morrow://settings');
  return account;
}

async function enableCalendarSync() {
  const account = await openSettings('paid');
  await pressControl('switch', 'Calendar sync');
  await screen.findByText(/in your Morrow calendar/);
  return account;
}

async function getEventTitles() {
  const { deviceCalendar } = app.services;
  const [calendar] = await deviceCalendar.listCalendars();
  return (await deviceCalendar.listEvents(calendar.id)).map(({ title }) => title).join();
}

async function expireSession() {
  await deleteSession({ client: getSession(app).client });
  returnToForeground();
  await screen.findByText('Sign in again');
}

function waitForCalendarRemoval() {
  return waitFor(async () => expect(await app.services.deviceCalendar.listCalendars()).toEqual([]));
}

describe('preferences', () => {
  it.each([/^Delays/, /^Calendar sync/])(
    'opens the Paywall from the locked row %s',
    async (name) => {
      await openSettings('free');

      await pressButton(name);

      expect(await screen.findByText('Follow everything with Morrow Plus')).toBeOnTheScreen();
    },
  );

  it('saves the hour of one alert kind', async () => {
    const account = await openSettings('paid');

    await pressButton(/^Trailers/);
    await pressControl('radio', '19:00');

    await waitForServerUser(account, { alertHour: 8, alertHoursByKind: { trailer: 19 } });
  });

  it('switches off a paid alert kind', async () => {
    const account = await openSettings('paid');

    await pressControl('switch', 'Delays');

    await waitForServerUser(account, { alertKinds: expect.not.arrayContaining(['delay']) });
  });

  it('keeps an offline change when Plus has ended in the meantime', async () => {
    const account = await openSettings('paid');
    app.setOnline(false);
    await pressControl('switch', 'Release day');
    await setSubscriptionState(account, 'expired');

    app.setOnline(true);

    await waitForServerUser(account, { alertKinds: ['did_you_watch'] });
  });

  it('saves the digest frequency', async () => {
    const account = await openSettings('free');

    await pressButton(/^Digest/);
    await pressControl('radio', 'Monthly');

    await waitForServerUser(account, { digest: 'monthly' });
  });

  it('shows another device’s change on foreground', async () => {
    const { client } = await openSettings('free');
    await waitFor(() => expect(getSession(app).queryClient.isFetching()).toBe(0));
    await updateCurrentUser({ client, body: { familyChannel: 'both' } });

    returnToForeground();

    expect(await screen.findByText('Push and email')).toBeOnTheScreen();
  });
});

describe('calendar sync', () => {
  it('adds the dates of a new follow', async () => {
    await enableCalendarSync();
    await pressButton('Back');

    await enterText('Quick Add', 'starwright');
    await pressButton('Follow Starwright II');

    await waitFor(async () => expect(await getEventTitles()).toContain('Starwright II'));
  });

  it('runs in the background task', async () => {
    const { client } = await enableCalendarSync();
    await followItem(client, 'Starwright II');

    await app.services.backgroundTask.runTask();

    expect(await getEventTitles()).toContain('Starwright II');
  });

  it('explains denied access and starts once it is allowed', async () => {
    app.services.deviceCalendar.store.setState({ isPermissionDenied: true });
    await openSettings('paid');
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
    ['a downgrade', (account) => setSubscriptionState(account, 'expired').then(returnToForeground)],
    ['sign-out', () => app.runtime.sessionManager.signOut()],
    [
      'account deletion elsewhere',
      ({ client }) => deleteAccount({ client }).then(returnToForeground),
    ],
  ])('removes the calendar after %s', async (_name, endSync) => {
    const account = await enableCalendarSync();

    await endSync(account);

    await waitForCalendarRemoval();
  });

  it('resumes when the account of an expired session signs in again', async () => {
    const { email } = await enableCalendarSync();
    await expireSession();
    await waitForCalendarRemoval();

    await app.runtime.sessionManager.signIn(await app.devServer.createSignInToken(email));

    await waitFor(async () => expect(await getEventTitles()).toContain('Halcyon Station'));
  });

  it('completes an interrupted removal at the next launch', async () => {
    await enableCalendarSync();
    const deleteCalendar = jest
      .spyOn(app.services.deviceCalendar, 'deleteCalendar')
      .mockReturnValueOnce(new Promise(() => undefined));
    await expireSession();
    await waitFor(() => expect(deleteCalendar).toHaveBeenCalled());

    await app.restart();

    await waitForCalendarRemoval();
  });
});

describe('account data', () => {
  it.each([
    [/^Export calendar/, 'paid', 'morrow.ics'],
    [/^Export my data/, 'free', 'morrow-data.json'],
  ])('shares a file from %s', async (label, plan, name) => {
    await openSettings(plan);

    await pressButton(label);

    await waitFor(() =>
      expect(app.services.fileSharing.files).toMatchObject([
        { name, content: expect.stringContaining('Halcyon Station') },
      ]),
    );
  });

  it('deletes the account and its data on the device after a confirmation', async () => {
    const account = await openSettings('free');

    await pressButton('Delete my account');
    await pressButton('Delete for good');

    expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
    await expect(fetchUser(account)).rejects.toMatchObject({ code: 'unauthenticated' });
    expect((await app.services.storage.getAllKeys()).join()).not.toContain(account.id);
  });

  it('stays signed in when the deletion cannot be sent', async () => {
    await openSettings('free');
    app.setOnline(false);

    await pressButton('Delete my account');
    await pressButton('Delete for good');

    expect(await screen.findByText(/Can’t reach Morrow/)).toBeOnTheScreen();
  });
});

describe('the Weekly Brief', () => {
  it('opens from its announcement', async () => {
    await openSettings('paid');
    const findAnnouncement = () =>
      listPendingAlerts(app).find(({ kind }) => kind === 'weekly_brief');
    await waitFor(() => expect(findAnnouncement()).toBeDefined());

    await app.services.pushGateway.fireAction('open', findAnnouncement());

    expect(await screen.findByText('Still to watch')).toBeOnTheScreen();
  });

  it('is locked on the free plan', async () => {
    await app.launchSignedIn();
    await pressButton('Account');

    await pressButton(/^Weekly Brief/);

    expect(await screen.findByText('Unlock with Morrow Plus')).toBeOnTheScreen();
  });
});
