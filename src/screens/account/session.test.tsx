import { screen, waitFor } from '@testing-library/react-native';

import { getCurrentUser } from '@/lib/api/generated';
import { sessionPlugins } from '@/lib/session/session-plugins';

import { getSession } from '../../../test/support/alerts';
import { returnToForeground } from '../../../test/support/device';
import { pressButton } from '../../../test/support/interactions';
import { setUpScreens } from '../../../test/support/screen-harness';
import { expireSession } from '../../../test/support/screen-states';

const LOVE_MUTATION = { kind: 'love', targetId: 'item-id', title: 'Title', isLoved: true };

const app = setUpScreens();

async function listAccountKeys() {
  return (await app.services.storage.getAllKeys()).filter((key) => key.includes(app.user.id));
}

async function pressSignOut() {
  await pressButton('Sign out');
  await pressButton('Sign out of Morrow');
}

describe('a stored session', () => {
  it('opens offline with its cached queries, also those whose last refetch failed', async () => {
    await app.renderScreen('Brief');
    const { client, queryClient, storage } = getSession(app);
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
    expect(getSession(app).queryClient.getQueryData(['example'])).toBe('cached');
  });

  it.each([
    ['no response', {}],
    ['a server error', { status: 500 }],
    ['a 401 from a proxy', { status: 401, code: 'unexpected_response' }],
  ])('survives %s', async (_description, failure) => {
    await app.renderScreen('Brief');
    const session = getSession(app);
    app.requests.fail('GET /me', failure);

    await expect(getCurrentUser({ client: session.client })).rejects.toThrow();

    expect(getSession(app)).toBe(session);
  });

  it('is available without a screen', async () => {
    await app.signIn();
    app.terminate();

    await app.launchHeadless();

    const { data } = await getCurrentUser({ client: getSession(app).client });
    expect(data.id).toBe(app.user.id);
  });

  it('is not restored from a keychain that outlived an uninstall', async () => {
    await app.renderScreen('Brief');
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

  beforeEach(async () => {
    await app.renderScreen('Brief');
    await waitFor(async () => expect(await listAccountKeys()).toContainEqual(cacheRowKey));
  });

  it('leaves no data after a sign-out, as when the account is deleted', async () => {
    await expireSession(app);

    await app.runtime.sessionManager.signOut();

    await screen.findByText(/Know the day/);
    expect(await listAccountKeys()).toEqual([]);
  });

  it('leaves no data and promises no sync if the account was deleted elsewhere', async () => {
    await waitFor(() => expect(getSession(app).queryClient.isFetching()).toBe(0));
    app.requests.fail('GET', { status: 401, code: 'unauthenticated', reason: 'account_deleted' });

    returnToForeground();

    await screen.findByText('Account deleted');
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('');
    await waitFor(async () => expect(await listAccountKeys()).toEqual([]));
  });

  it('removes the stored query cache', async () => {
    await expireSession(app);

    await waitFor(async () => expect(await listAccountKeys()).not.toContainEqual(cacheRowKey));
  });

  it('does not store the query cache again when a mutation commits late', async () => {
    const { mutationQueue } = getSession(app);
    app.api.setResponses({ 'PUT /items/{id}/love': null });
    const resumeRequests = app.requests.delay('PUT /items');
    await mutationQueue.enqueue(LOVE_MUTATION);
    await waitFor(() => expect(app.requests.lines).toContain('PUT /items/item-id/love'));
    await expireSession(app);

    resumeRequests();
    await app.api.waitForRequest('PUT /items/{id}/love');
    await mutationQueue.drain();

    expect(await listAccountKeys()).not.toContainEqual(cacheRowKey);
  });
});

describe('signing out', () => {
  it('revokes the token and removes the account’s data', async () => {
    await app.renderScreen('Account');

    await pressSignOut();

    await screen.findByText(/Know the day/);
    await app.api.waitForRequest('DELETE /auth/sessions/current');
    expect(await listAccountKeys()).toEqual([]);
    expect(await app.services.tokenStore.readCredentials()).toBeNull();
    expect(app.services.errorReporter.setUserId.mock.calls).toEqual([[app.user.id], [null]]);
  });

  it('asks first when changes are unsynced, and works offline', async () => {
    await app.renderScreen('Account');
    app.setOnline(false);
    const session = getSession(app);
    await session.mutationQueue.enqueue(LOVE_MUTATION);

    await pressButton('Sign out');
    await screen.findByText('1 change has not synced yet and would be lost.');
    expect(getSession(app)).toBe(session);

    await pressButton('Sign out anyway');
    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  });

  describe('with a session plugin', () => {
    const stopPlugin = jest.fn();
    const clearDeviceData = jest.fn().mockResolvedValue(undefined);
    beforeAll(() => void sessionPlugins.push({ start: () => stopPlugin, clearDeviceData }));
    afterAll(() => void sessionPlugins.pop());

    it('stops the plugin and lets it clear its data', async () => {
      await app.renderScreen('Account');

      await pressSignOut();

      await waitFor(() => expect(clearDeviceData).toHaveBeenCalledTimes(1));
      expect(stopPlugin).toHaveBeenCalledTimes(1);
    });
  });
});
