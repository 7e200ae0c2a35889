import { screen, waitFor } from '@testing-library/react-native';

import { deleteSession, getCurrentUser } from '@/lib/api/generated';
import { updatePreferences } from '@/lib/session/user-store';

import { createEmail } from './support/accounts';
import { getSession } from './support/alerts';
import { setUpApp } from './support/app-harness';
import { fetchUser, setSubscriptionState } from './support/billing';
import { searchAtLimit, waitForServerUser } from './support/billing-screens';
import { enterText, openSettings, pressButton, pressControl } from './support/interactions';
import { launchFollowing, openMyList, waitForWatchedCount } from './support/tracking-screens';

const app = setUpApp();

async function createSignInUrl({ email }) {
  return `morrow://sign-in?token=${await app.devServer.createSignInToken(email)}`;
}

async function replayInBackground() {
  app.terminate();
  app.setOnline(true);
  await app.launchHeadless();
  await app.services.backgroundTask.runTask();
}

describe('sessions', () => {
  it('leads a new user from the emailed link through the name step to My Brief', async () => {
    await app.launch();
    await enterText('Email address', createEmail());
    await pressButton('Email me a sign-in link');
    await screen.findByText('Check your email');

    app.openLink(`morrow://sign-in?token=${await app.devServer.findEmailedSignInToken()}`);
    await enterText('Your name', 'Robin');
    await pressButton('Continue');

    expect(await screen.findByRole('heading', { name: 'My Brief' })).toBeOnTheScreen();
  });

  it('switches account only after confirmation', async () => {
    const firstAccount = await app.launchSignedIn();
    const secondAccount = await app.createAccount();

    app.openLink(await createSignInUrl(secondAccount));
    await screen.findByText('Sign in with this link?');
    expect(getSession(app)?.userId).toBe(firstAccount.id);

    await pressButton('Sign in');
    await waitFor(() => expect(getSession(app)?.userId).toBe(secondAccount.id));
    expect(String(await app.services.storage.getAllKeys())).not.toContain(firstAccount.id);
  });

  it('asks to sign in again and then sends the changes made offline', async () => {
    const account = await app.launchSignedIn();
    const { client, userStore } = getSession(app);
    const releaseUpdate = app.requests.delay('PATCH /me');
    updatePreferences(userStore, { alertHour: 6 });
    await deleteSession({ client });

    releaseUpdate();
    await screen.findByText('Sign in again');
    expect(screen.getByDisplayValue(account.email)).toBeOnTheScreen();

    app.openLink(await createSignInUrl(account));
    await waitForServerUser(account, { alertHour: 6 });
  });

  it('revokes the token after a restart when the sign-out was offline', async () => {
    await app.launchSignedIn();
    const { client } = getSession(app);
    app.setOnline(false);
    for (const name of ['Account', 'Sign out', 'Sign out of Morrow']) await pressButton(name);
    await screen.findByLabelText('Email address');

    await app.restart();
    app.setOnline(true);

    await waitFor(() =>
      expect(getCurrentUser({ client })).rejects.toMatchObject({ code: 'unauthenticated' }),
    );
  });

  it('keeps the queue of an expired session for the same account only', async () => {
    const { client, email } = await launchFollowing(app, ['Night Desk']);
    await openMyList();
    const stopFailing = app.requests.fail('PUT /items', { status: 401, code: 'unauthenticated' });
    await pressButton('Mark S1 E1 of Night Desk as watched');
    await screen.findByLabelText('Email address');
    stopFailing();
    app.terminate();

    const otherAccount = await app.launchSignedIn();
    await openMyList();
    await screen.findByText('No shows yet');
    await waitForWatchedCount(otherAccount.client, 0);
    await waitForWatchedCount(client, 0);
    app.terminate();

    await app.launchSignedIn(email);
    await waitForWatchedCount(client, 1);
  });

  it('deletes the account and its data on the device after a confirmation', async () => {
    const account = await openSettings(app);

    await pressButton('Delete my account');
    await pressButton('Delete for good');

    expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
    await expect(fetchUser(account)).rejects.toMatchObject({ reason: 'account_deleted' });
    expect((await app.services.storage.getAllKeys()).join()).not.toContain(account.id);
  });
});

describe('settings', () => {
  it('saves a setting that was sent with a time zone that the server refuses', async () => {
    const account = await app.launchSignedIn();

    updatePreferences(getSession(app).userStore, { alertHour: 6, timeZone: 'Mars/Olympus' });

    await waitForServerUser(account, { alertHour: 6 });
  });

  it('keeps an offline change when Plus has ended in the meantime', async () => {
    const account = await app.createAccount();
    await setSubscriptionState(account, 'renewing');
    await app.launchSignedIn(account.email);
    app.openLink('morrow://settings');
    app.setOnline(false);
    await pressControl('switch', 'Release day');
    await setSubscriptionState(account, 'expired');

    app.setOnline(true);

    await waitForServerUser(account, { alertKinds: ['did_you_watch'] });
  });
});

describe('the free limit', () => {
  it('completes an offline follow that was refused at replay, after a purchase', async () => {
    const account = await searchAtLimit(app);
    app.setOnline(false);
    await pressButton('Follow The Second Witness');
    await replayInBackground();
    await app.launch();

    await pressButton('Continue with Annual');

    expect(await screen.findByText('You now follow The Second Witness.')).toBeOnTheScreen();
    await waitForServerUser(account, { followCount: 26 });
  });

  it('forgets a refused follow that was undone offline', async () => {
    await searchAtLimit(app);
    app.setOnline(false);
    await pressButton('Follow The Second Witness');
    await pressButton('Unfollow The Second Witness');

    await replayInBackground();

    expect(getSession(app).mutationQueue.takeRefusals()).toEqual([]);
  });
});
