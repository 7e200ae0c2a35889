import { act, screen } from '@testing-library/react-native';

import { nativeLinks } from '@/services/device/native-links';

import { setUpApp } from './support/app-harness';
import { returnToForeground } from './support/device';
import { createInviteLink } from './support/friends';
import { pressButton } from './support/interactions';
import { fetchItem } from './support/tracking';

/** What the native halves of expo-linking and expo-sharing hold. */
const mockSystem = { url: null, payloads: [], listener: null };

jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockSystem.url,
  clearInitialURL: () => (mockSystem.url = null),
  addEventListener(_type, listener) {
    mockSystem.listener = listener;
    return { remove: () => (mockSystem.listener = null) };
  },
}));
jest.mock('expo-sharing', () => ({
  getSharedPayloads: () => mockSystem.payloads,
  clearSharedPayloads: () => (mockSystem.payloads = []),
}));

const SHARED_TEXT =
  'Watch this & tell me #1 https://www.tvmaze.com/shows/900003/black-pine-county?ref=100%25';

const app = setUpApp();

beforeEach(() => {
  app.services.incomingLinks = nativeLinks;
});

function emitUrl(url) {
  mockSystem.url = url;
  act(() => mockSystem.listener({ url }));
  returnToForeground();
}

async function createSignInUrl({ email }) {
  return `${app.serverUrl}/sign-in?token=${await app.devServer.createSignInToken(email)}`;
}

async function storeSession({ email }) {
  const { sessionManager } = await app.launchHeadless();
  await sessionManager.signIn(await app.devServer.createSignInToken(email));
  app.terminate();
}

const STARTS = {
  async cold({ url = null, payloads = [] }) {
    Object.assign(mockSystem, { url, payloads });
    await app.launch();
  },
  async warm({ url = 'morrow://expo-sharing', payloads = [] }) {
    await app.launch();
    await screen.findAllByRole('button');
    mockSystem.payloads = payloads;
    emitUrl(url);
  },
  async headless(link) {
    await app.launchHeadless();
    await STARTS.cold(link);
    returnToForeground();
  },
};

/** Each returns what the system delivers, and a text that only its screen has. */
const LINKS = {
  async title({ client }) {
    const { id, synopsis } = await fetchItem(client, 'Perihelion');
    return { url: `${app.serverUrl}/titles/${id}`, expectedText: synopsis };
  },
  async invite() {
    const { url } = await createInviteLink(await app.createAccount({ displayName: 'Priya' }));
    return { url, expectedText: /^(Priya wants to be|You and Priya are) friends$/ };
  },
  async share() {
    return {
      payloads: [{ shareType: 'text', value: SHARED_TEXT }],
      expectedText: 'Black Pine County',
    };
  },
};

describe.each(Object.entries(STARTS))('%s start', (_startName, startApp) => {
  it('signs in with a sign-in link', async () => {
    await startApp({ url: await createSignInUrl(await app.createAccount()) });

    expect(await screen.findByLabelText('Quick Add')).toBeOnTheScreen();
  });

  it('asks before a sign-in link replaces the session', async () => {
    await storeSession(await app.createAccount());

    await startApp({ url: await createSignInUrl(await app.createAccount()) });

    expect(await screen.findByText('Sign in with this link?')).toBeOnTheScreen();
  });

  it.each(Object.entries(LINKS))('opens the %s link when signed in', async (_name, createLink) => {
    const account = await app.createAccount();
    const link = await createLink(account);
    await storeSession(account);

    await startApp(link);

    expect(await screen.findByText(link.expectedText)).toBeOnTheScreen();
  });

  it.each(Object.entries(LINKS))('opens the %s link after sign-in', async (_name, createLink) => {
    const account = await app.createAccount();
    const link = await createLink(account);
    await startApp(link);

    emitUrl(await createSignInUrl(account));

    expect(await screen.findByText(link.expectedText)).toBeOnTheScreen();
  });
});

it('puts shared text in Quick Add unchanged, and only once', async () => {
  await storeSession(await app.createAccount());
  await STARTS.warm(await LINKS.share());
  await screen.findByDisplayValue(SHARED_TEXT);
  await pressButton('Done');

  await act(async () => returnToForeground());

  expect(screen.getByLabelText('Quick Add')).toHaveDisplayValue('');
});

describe('a sign-in link that was requested on the website’s invite page', () => {
  async function createReturningUrl() {
    const invite = await createInviteLink(await app.createAccount({ displayName: 'Priya' }));
    const returnTo = encodeURIComponent(invite.url.replace(app.serverUrl, ''));
    return `${await createSignInUrl(await app.createAccount())}&returnTo=${returnTo}`;
  }

  it('offers the invite after sign-in', async () => {
    await STARTS.cold({ url: await createReturningUrl() });

    expect(await screen.findByText('Priya wants to be friends')).toBeOnTheScreen();
  });

  it('offers the invite after an account switch', async () => {
    await storeSession(await app.createAccount());
    await STARTS.cold({ url: await createReturningUrl() });

    await pressButton('Sign in');

    expect(await screen.findByText('Priya wants to be friends')).toBeOnTheScreen();
  });
});
