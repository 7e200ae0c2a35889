import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getSession } from '../../../test/support/alerts';
import { createItem } from '../../../test/support/factories/catalog';
import {
  createDoubleTap,
  enterText,
  findButton,
  pressButton,
  pressControl,
} from '../../../test/support/interactions';
import { createItemResponses } from '../../../test/support/item-responses';
import { setUpScreens } from '../../../test/support/screen-harness';
import { findItemHeading } from '../../../test/support/tracking-screens';

const EMAIL = 'alex@example.com';
const SIGN_IN_URL = 'morrow://sign-in?token=emailed-token';
const INVALID_LINK_FAILURE = { status: 401, code: 'sign_in_link_invalid' };

const app = setUpScreens();

beforeEach(() => app.api.setResponses({ 'POST /auth/sign-in-links': null }));

async function requestLink(email) {
  await enterText('Email address', email);
  await pressButton('Email me a sign-in link');
}

function listRequestedEmails() {
  return app.api.listRequests('POST /auth/sign-in-links').map(({ body }) => body.email);
}

function getSignedInUserId() {
  return getSession(app)?.userId;
}

describe('requesting a link', () => {
  it('ignores spaces and capitals in the address', async () => {
    await app.launch();

    await requestLink(` ${EMAIL.toUpperCase()} `);

    expect(await screen.findByText(EMAIL)).toBeOnTheScreen();
    expect(listRequestedEmails()).toEqual([EMAIL]);
  });

  it('rejects an incomplete address without a request', async () => {
    await app.launch();

    await requestLink('maya@example');

    expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
    expect(app.requests.lines).toEqual([]);
  });

  it('keeps the address and offers Try again when the server is unreachable', async () => {
    await app.launch();
    app.setOnline(false);

    await requestLink(EMAIL);
    await screen.findByText(/Can’t reach Morrow/);
    expect(screen.getByDisplayValue(EMAIL)).toBeOnTheScreen();

    app.setOnline(true);
    await pressButton('Try again');
    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  });

  it('sends one email for a double tap whose second tap lands on Resend link', async () => {
    await app.launch();
    await enterText('Email address', EMAIL);
    const [firstTap, secondTap] = createDoubleTap();

    fireEvent.press(await findButton('Email me a sign-in link'), firstTap);
    fireEvent.press(await findButton('Resend link'), secondTap);

    await pressButton('Change email address');
    await screen.findByDisplayValue(EMAIL);
    expect(app.requests.lines).toEqual(['POST /auth/sign-in-links']);
  });

  it('sends one email for a double tap before the button is disabled', async () => {
    await app.launch();
    await enterText('Email address', EMAIL);
    const button = await findButton('Email me a sign-in link');
    const [firstTap, secondTap] = createDoubleTap();

    fireEvent.press(button, firstTap);
    fireEvent.press(button, secondTap);

    await screen.findByText('Check your email');
    expect(listRequestedEmails()).toEqual([EMAIL]);
  });

  it('resends the link', async () => {
    await app.launch();
    await requestLink(EMAIL);

    await pressButton('Resend link');

    await screen.findByText('New link sent');
    expect(listRequestedEmails()).toEqual([EMAIL, EMAIL]);
  });

  it('returns to the typed address to change it', async () => {
    await app.launch();
    await requestLink(EMAIL);

    await pressButton('Change email address');

    expect(screen.getByDisplayValue(EMAIL)).toBeOnTheScreen();
  });

  it('opens the privacy and terms pages of the server', async () => {
    await app.launch();

    await pressControl('link', 'Privacy');
    await pressControl('link', 'Terms');

    expect(app.services.browser.openUrl.mock.calls).toEqual([
      [`${app.serverUrl}/privacy`],
      [`${app.serverUrl}/terms`],
    ]);
  });
});

describe('opening a link while signed out', () => {
  it('offers a new link when the opened one has expired', async () => {
    app.requests.fail('POST /auth/sessions', INVALID_LINK_FAILURE);
    await app.launch();
    await requestLink(EMAIL);
    await screen.findByText('Check your email');

    app.openLink(SIGN_IN_URL);
    await screen.findByText('Link no longer valid');
    await pressButton('Email me a sign-in link');

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  });

  it('retries the same link after a timeout', async () => {
    const stopFailing = app.requests.fail('POST /auth/sessions', { code: 'timeout' });
    await app.launch();
    app.openLink(SIGN_IN_URL);
    await screen.findByText(/took too long/);

    stopFailing();
    await pressButton('Try again');

    await waitFor(() => expect(getSignedInUserId()).toBe('alex'));
  });

  it('opens a linked title after sign-in, even if the app restarted in between', async () => {
    app.updateUser({ displayName: null });
    app.api.setResponses(createItemResponses([createItem('Perihelion')]));
    await app.launch();
    app.openLink(`${app.serverUrl}/titles/perihelion`);
    await requestLink(EMAIL);
    await screen.findByText('Check your email');
    await app.restart();

    app.openLink(SIGN_IN_URL);
    await enterText('Your name', 'Robin');
    await pressButton('Continue');

    expect(await findItemHeading('Perihelion')).toBeOnTheScreen();
  });
});

describe('opening a link while signed in', () => {
  it('keeps the session when the link is no longer valid', async () => {
    await app.renderScreen('Brief');
    app.requests.fail('POST /auth/sessions', INVALID_LINK_FAILURE);

    app.openLink(SIGN_IN_URL);
    await pressButton('Sign in');

    await screen.findAllByText('Link no longer valid');
    expect(getSignedInUserId()).toBe('alex');
  });

  it('ignores the link that opened the session when the system delivers it again', async () => {
    app.openLink(SIGN_IN_URL);
    await app.launch();
    await screen.findAllByText('My Brief');
    app.terminate();

    app.openLink(SIGN_IN_URL);
    await app.launch();

    await screen.findAllByText('My Brief');
    expect(app.runtime.linkInbox.store.getState().signInLink).toBeNull();
  });
});
