import { act, screen } from '@testing-library/react-native';

import { nativeLinks } from '@/services/device/native-links';

import { returnToForeground } from '../../../test/support/device';
import { createShow } from '../../../test/support/factories/catalog';
import { createSearchResults } from '../../../test/support/factories/lists';
import {
  createFriend,
  createInvite,
  createInvitePreview,
} from '../../../test/support/factories/social';
import { findHeading, pressButton } from '../../../test/support/interactions';
import { createItemResponses } from '../../../test/support/item-responses';
import { setUpScreens } from '../../../test/support/screen-harness';
import { findItemHeading } from '../../../test/support/tracking-screens';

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
const SHOW = createShow('Black Pine County', []);
const INVITE = createInvite();

const app = setUpScreens();

const SIGN_IN_URL = `${app.serverUrl}/sign-in?token=emailed-token`;

/** What the system delivers, and a text that only the link's screen has. */
const LINKS = {
  title: { url: `${app.serverUrl}/titles/${SHOW.id}`, expectedText: SHOW.synopsis },
  invite: { url: INVITE.url, expectedText: /^(Priya wants to be|You and Priya are) friends$/ },
  share: { payloads: [{ shareType: 'text', value: SHARED_TEXT }], expectedText: SHOW.title },
};

beforeEach(() => {
  app.services.incomingLinks = nativeLinks;
  const friend = createFriend('Priya');
  app.api.setResponses({
    ...createItemResponses([SHOW]),
    'GET /search': createSearchResults([SHOW]),
    'GET /invite-preview': createInvitePreview(friend),
    'POST /friends': friend,
    'GET /friends/priya': friend,
  });
});

function emitUrl(url) {
  mockSystem.url = url;
  act(() => mockSystem.listener({ url }));
  returnToForeground();
}

async function storeSession() {
  await app.signIn();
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

describe.each(Object.entries(STARTS))('%s start', (_startName, startApp) => {
  it('signs in with a sign-in link', async () => {
    await startApp({ url: SIGN_IN_URL });

    expect(await screen.findByLabelText('Quick Add')).toBeOnTheScreen();
    expect(app.api.listRequests('POST /auth/sessions')).toMatchObject([
      { body: { token: 'emailed-token' } },
    ]);
  });

  it('asks before a sign-in link replaces the session', async () => {
    await storeSession();

    await startApp({ url: SIGN_IN_URL });

    expect(await screen.findByText('Sign in with this link?')).toBeOnTheScreen();
  });

  it.each(Object.entries(LINKS))('opens the %s link when signed in', async (_name, link) => {
    await storeSession();

    await startApp(link);

    expect(await screen.findByText(link.expectedText)).toBeOnTheScreen();
  });

  it.each(Object.entries(LINKS))('opens the %s link after sign-in', async (_name, link) => {
    await startApp(link);

    emitUrl(SIGN_IN_URL);

    expect(await screen.findByText(link.expectedText)).toBeOnTheScreen();
  });
});

it('puts shared text in Quick Add unchanged, and only once', async () => {
  await storeSession();
  await STARTS.warm(LINKS.share);
  await screen.findByDisplayValue(SHARED_TEXT);
  await pressButton('Done');

  await act(async () => returnToForeground());

  expect(screen.getByLabelText('Quick Add')).toHaveDisplayValue('');
});

describe('a sign-in link that was requested on the website’s invite page', () => {
  const returnTo = encodeURIComponent(INVITE.url.replace(app.serverUrl, ''));
  const url = `${SIGN_IN_URL}&returnTo=${returnTo}`;

  it('offers the invite after sign-in', async () => {
    await STARTS.cold({ url });

    expect(await screen.findByText('Priya wants to be friends')).toBeOnTheScreen();
  });

  it('offers the invite after an account switch', async () => {
    await storeSession();
    await STARTS.cold({ url });
    app.updateUser({ id: 'robin' });

    await pressButton('Sign in');

    expect(await screen.findByText('Priya wants to be friends')).toBeOnTheScreen();
  });
});

it.each(['morrow://unknown/1', 'morrow://titles/%E0%A4%A', 'morrow://brief'])(
  'stays usable after %s',
  async (url) => {
    await app.renderScreen('Brief');

    await act(async () => emitUrl(url));
    emitUrl('morrow://settings');

    expect(await screen.findByText('Alert time')).toBeOnTheScreen();
  },
);

it('opens a linked title above My Brief', async () => {
  await app.renderScreen('Brief');

  emitUrl(`morrow://titles/${SHOW.id}`);
  await findItemHeading(SHOW.title);
  await pressButton('Back');

  expect(await findHeading('My Brief')).toBeOnTheScreen();
});
