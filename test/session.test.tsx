import { screen, waitFor } from '@testing-library/react-native';

import { deleteSession, getCurrentUser } from '@/lib/api/generated';
import { commitToCache } from '@/lib/offline/cache-updates';
import { sessionPlugins } from '@/lib/session/session-plugins';
import { updatePreferences } from '@/lib/session/user-store';

import { setUpApp } from './support/app-harness';
import { pressButton } from './support/interactions';

const app = setUpApp();

function getSession() {
  return app.runtime.sessionManager.getSession();
}

async function listAccountKeys(account) {
  return (await app.services.storage.getAllKeys()).filter((key) => key.includes(account.id));
}

async function waitForAlertHour({ client }, alertHour) {
  await waitFor(async () =>
    expect((await getCurrentUser({ client })).data.alertHour).toBe(alertHour),
  );
}

async function waitForRevocation(client) {
  await waitFor(() =>
    expect(getCurrentUser({ client })).rejects.toMatchObject({ code: 'unauthenticated' }),
  );
}

async function pressSignOut() {
  await pressButton('Account');
  await pressButton('Sign out');
  await pressButton('Sign out of Morrow');
}

describe('a stored session', () => {
  it('opens offline with its cached queries, also those whose last refetch failed', async () => {
    await app.launchSignedIn();
    const { client, queryClient, storage } = await getSession();
    queryClient.setQueryData(['example'], 'cached');
    app.requests.fail('GET', { status: 503 });
    await queryClient.prefetchQuery({
      queryKey: ['example'],
      queryFn: () => getCurrentUser({ client }),
      staleTime: 0,
    });
    await waitFor(async () => expect(String(await storage.getAllKeys())).toContain('example'));
    app.setOnline(false);

    await app.restart();

    await screen.findAllByText('My Brief');
    expect((await getSession()).queryClient.getQueryData(['example'])).toBe('cached');
  });

  it.each([
    ['no response', {}],
    ['a server error', { status: 500 }],
    ['a 401 from a proxy', { status: 401, code: 'unexpected_response' }],
  ])('survives %s', async (_description, failure) => {
    await app.launchSignedIn();
    const session = await getSession();
    app.requests.fail('GET /me', failure);

    await expect(getCurrentUser({ client: session.client })).rejects.toThrow();

    expect(await getSession()).toBe(session);
  });

  it('is available without a screen', async () => {
    const account = await app.launchSignedIn();
    app.terminate();

    await app.launchHeadless();

    const { data } = await getCurrentUser({ client: (await getSession()).client });
    expect(data.id).toBe(account.id);
  });

  it('is not restored from a keychain that outlived an uninstall', async () => {
    await app.launchSignedIn();
    app.terminate();
    const credentials = await app.services.tokenStore.readCredentials();
    await app.services.storage.clear();
    await app.services.tokenStore.writeCredentials(credentials);

    await app.launch();

    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  });
});

describe('a session that the server ended', () => {
  const cacheRowKey = expect.stringContaining('query-cache/');

  it('asks to sign in again and then sends the changes made offline', async () => {
    const account = await app.launchSignedIn();
    const { client, userStore } = await getSession();
    const releaseUpdate = app.requests.delay('PATCH /me');
    updatePreferences(userStore, { alertHour: 6 });
    await deleteSession({ client });

    releaseUpdate();
    await screen.findByText('Sign in again');
    expect(screen.getByDisplayValue(account.email)).toBeOnTheScreen();

    app.openLink(`morrow://sign-in?token=${await app.devServer.createSignInToken(account.email)}`);
    await waitForAlertHour(account, 6);
  });

  it('leaves no data after a sign-out, as when the account is deleted', async () => {
    const account = await app.launchSignedIn();
    const { client } = await getSession();
    await deleteSession({ client });
    await waitForRevocation(client);

    await app.runtime.sessionManager.signOut();

    await screen.findByText(/Know the day/);
    expect(await listAccountKeys(account)).toEqual([]);
  });

  it('removes the stored query cache', async () => {
    const account = await app.launchSignedIn();
    const { client } = await getSession();
    await waitFor(async () => expect(await listAccountKeys(account)).toContainEqual(cacheRowKey));

    await deleteSession({ client });
    await waitForRevocation(client);

    await waitFor(async () =>
      expect(await listAccountKeys(account)).not.toContainEqual(cacheRowKey),
    );
  });

  it('does not store the query cache again when a mutation commits late', async () => {
    const account = await app.launchSignedIn();
    const session = await getSession();
    await waitFor(async () => expect(await listAccountKeys(account)).toContainEqual(cacheRowKey));
    await deleteSession({ client: session.client });
    await waitForRevocation(session.client);

    await commitToCache(session, []);

    expect(await listAccountKeys(account)).not.toContainEqual(cacheRowKey);
  });
});

it('saves a setting that was sent with a time zone that the server refuses', async () => {
  const account = await app.launchSignedIn();

  updatePreferences((await getSession()).userStore, { alertHour: 6, timeZone: 'Mars/Olympus' });

  await waitForAlertHour(account, 6);
});

describe('signing out', () => {
  it('revokes the token and removes the account’s data', async () => {
    const account = await app.launchSignedIn();
    const { client } = await getSession();

    await pressSignOut();

    await screen.findByText(/Know the day/);
    await waitForRevocation(client);
    expect(await listAccountKeys(account)).toEqual([]);
    expect(await app.services.tokenStore.readCredentials()).toBeNull();
    expect(app.services.errorReporter.setUserId.mock.calls).toEqual([[account.id], [null]]);
  });

  it('asks first when changes are unsynced, and works offline', async () => {
    await app.launchSignedIn();
    app.setOnline(false);
    const session = await getSession();
    await session.mutationQueue.enqueue({
      kind: 'love',
      targetId: 'item-id',
      title: 'Title',
      isLoved: true,
    });

    await pressButton('Account');
    await pressButton('Sign out');
    await screen.findByText('1 change has not synced yet and would be lost.');
    expect(await getSession()).toBe(session);

    await pressButton('Sign out anyway');
    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  });

  it('revokes the token after a restart when the sign-out was offline', async () => {
    await app.launchSignedIn();
    const { client } = await getSession();
    app.setOnline(false);
    await pressSignOut();
    await screen.findByLabelText('Email address');

    await app.restart();
    app.setOnline(true);

    await waitForRevocation(client);
  });

  describe('with a session plugin', () => {
    const stopPlugin = jest.fn();
    const clearDeviceData = jest.fn().mockResolvedValue(undefined);
    beforeAll(() => void sessionPlugins.push({ start: () => stopPlugin, clearDeviceData }));
    afterAll(() => void sessionPlugins.pop());

    it('stops the plugin and lets it clear its data', async () => {
      await app.launchSignedIn();

      await pressSignOut();

      await waitFor(() => expect(clearDeviceData).toHaveBeenCalledTimes(1));
      expect(stopPlugin).toHaveBeenCalledTimes(1);
    });
  });
});
