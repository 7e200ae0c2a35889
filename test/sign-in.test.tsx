import { act, screen, waitFor } from '@testing-library/react-native';

import { createEmail } from './support/accounts';
import { setUpApp } from './support/app-harness';
import { enterText, pressButton, pressControl } from './support/interactions';
import { fetchItem } from './support/tracking';
import { findItemHeading } from './support/tracking-screens';

const app = setUpApp();

async function requestLink(email) {
  await enterText('Email address', email);
  await pressButton('Email me a sign-in link');
}

async function createSignInUrl(account) {
  return `morrow://sign-in?token=${await app.devServer.createSignInToken(account.email)}`;
}

async function openEmailedLink() {
  app.openLink(`morrow://sign-in?token=${await app.devServer.findEmailedSignInToken()}`);
}

async function countEmails(email) {
  const { data: messages } = await app.devServer.http.get('/mail.json');
  return messages.filter(({ to }) => to === email).length;
}

function getSignedInUserId() {
  return app.runtime.sessionManager.store.getState().session?.userId;
}

describe('requesting a link', () => {
  it('leads a new user from the emailed link through the name step to My Brief', async () => {
    await app.launch();
    await requestLink(createEmail());
    await screen.findByText('Check your email');

    await openEmailedLink();
    await enterText('Your name', 'Robin');
    await pressButton('Continue');

    expect(await screen.findByRole('heading', { name: 'My Brief' })).toBeOnTheScreen();
  });

  it('ignores spaces and capitals in the address', async () => {
    const email = createEmail();
    await app.launch();

    await requestLink(` ${email.toUpperCase()} `);

    expect(await screen.findByText(email)).toBeOnTheScreen();
    expect(await countEmails(email)).toBe(1);
  });

  it('rejects an incomplete address without a request', async () => {
    await app.launch();

    await requestLink('maya@example');

    expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
    expect(app.requests.lines).toEqual([]);
  });

  it('keeps the address and offers Try again when the server is unreachable', async () => {
    const email = createEmail();
    await app.launch();
    app.setOnline(false);

    await requestLink(email);
    await screen.findByText(/Can’t reach Morrow/);
    expect(screen.getByDisplayValue(email)).toBeOnTheScreen();

    app.setOnline(true);
    await pressButton('Try again');
    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  });

  it('resends the link', async () => {
    const email = createEmail();
    await app.launch();
    await requestLink(email);

    await pressButton('Resend link');

    await screen.findByText('New link sent');
    expect(await countEmails(email)).toBe(2);
  });

  it('returns to the typed address to change it', async () => {
    const email = createEmail();
    await app.launch();
    await requestLink(email);

    await pressButton('Change email address');

    expect(screen.getByDisplayValue(email)).toBeOnTheScreen();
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
  it('signs in at a cold start', async () => {
    const account = await app.createAccount();
    app.openLink(await createSignInUrl(account));

    await app.launch();

    await waitFor(() => expect(getSignedInUserId()).toBe(account.id));
  });

  it('offers a new link when the opened one has expired', async () => {
    await app.launch();
    await requestLink(createEmail());
    await screen.findByText('Check your email');
    await app.setClock(app.services.clock.getNow() + 16 * 60_000);

    await openEmailedLink();
    await screen.findByText('Link no longer valid');
    await pressButton('Email me a sign-in link');

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  });

  it('retries the same link after a timeout', async () => {
    const account = await app.createAccount();
    const stopFailing = app.requests.fail('POST /auth/sessions', { code: 'timeout' });
    await app.launch();
    app.openLink(await createSignInUrl(account));
    await screen.findByText(/took too long/);

    stopFailing();
    await pressButton('Try again');

    await waitFor(() => expect(getSignedInUserId()).toBe(account.id));
  });

  it('opens a linked title after sign-in, even if the app restarted in between', async () => {
    const item = await fetchItem((await app.createAccount()).client, 'Perihelion');
    await app.launch();
    app.openLink(`${app.serverUrl}/titles/${item.id}`);
    await requestLink(createEmail());
    await screen.findByText('Check your email');
    await app.restart();

    await openEmailedLink();
    await enterText('Your name', 'Robin');
    await pressButton('Continue');

    expect(await findItemHeading('Perihelion')).toBeOnTheScreen();
  });
});

describe('opening a link while signed in', () => {
  it('opens a linked title above My Brief', async () => {
    const { client } = await app.launchSignedIn();
    const item = await fetchItem(client, 'Perihelion');

    app.openLink(`morrow://titles/${item.id}`);
    await screen.findByRole('heading', { name: 'Perihelion' });
    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'My Brief' })).toBeOnTheScreen();
  });

  it.each(['morrow://unknown/1', 'morrow://titles/%E0%A4%A', 'morrow://brief'])(
    'stays usable after %s',
    async (url) => {
      await app.launchSignedIn();

      await act(async () => app.openLink(url));
      app.openLink('morrow://settings');

      expect(await screen.findByText('Alert time')).toBeOnTheScreen();
    },
  );

  it('switches account only after confirmation', async () => {
    const firstAccount = await app.launchSignedIn();
    const secondAccount = await app.createAccount();

    app.openLink(await createSignInUrl(secondAccount));
    await screen.findByText('Sign in with this link?');
    expect(getSignedInUserId()).toBe(firstAccount.id);

    await pressButton('Sign in');
    await waitFor(() => expect(getSignedInUserId()).toBe(secondAccount.id));
    expect(String(await app.services.storage.getAllKeys())).not.toContain(firstAccount.id);
  });

  it('keeps the session when the link is no longer valid', async () => {
    const account = await app.launchSignedIn();

    app.openLink('morrow://sign-in?token=unknown');
    await pressButton('Sign in');

    await screen.findAllByText('Link no longer valid');
    expect(getSignedInUserId()).toBe(account.id);
  });

  it('ignores the link that opened the session when the system delivers it again', async () => {
    const url = await createSignInUrl(await app.createAccount());
    app.openLink(url);
    await app.launch();
    await screen.findAllByText('My Brief');
    app.terminate();

    app.openLink(url);
    await app.launch();

    await screen.findAllByText('My Brief');
    expect(app.runtime.linkInbox.store.getState().signInLink).toBeNull();
  });
});
