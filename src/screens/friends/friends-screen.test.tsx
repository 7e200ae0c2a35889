import { act, screen, waitFor } from '@testing-library/react-native';

import { returnToForeground } from '../../../test/support/device';
import {
  createFriend,
  createInvite,
  createInvitePreview,
} from '../../../test/support/factories/social';
import {
  enterText,
  findButton,
  pressButton,
  pressControl,
} from '../../../test/support/interactions';
import { NOT_FOUND } from '../../../test/support/request-interceptor';
import { setUpScreens } from '../../../test/support/screen-harness';
import { listRowKeys } from '../../../test/support/section-list';
import { recordTimers } from '../../../test/support/timers';
import { waitForSync } from '../../../test/support/tracking-screens';

const INVITE = createInvite();
const FRIEND = createFriend('Priya');

const app = setUpScreens();

function addInvite({ body: { token, categories, email = null } }) {
  const invite = createInvite({ categories, email, url: `${app.serverUrl}/invite?token=${token}` });
  app.api.setResponses({ 'GET /invites': { invites: [invite] } });
  return invite;
}

function renderFriends(invites = []) {
  return app.renderScreen('Friends', {
    responses: { 'GET /invites': { invites }, 'POST /invites': addInvite },
  });
}

async function copyInviteLink() {
  await pressButton('Copy invite link');
  await waitFor(() => expect(app.services.textSharing.copiedTexts).toHaveLength(1));
  return app.services.textSharing.copiedTexts[0];
}

async function sendEmailInvite(email) {
  await pressButton('Email');
  await enterText('Your friend’s email', email);
  await pressButton('Send invite');
}

describe('sending an invite', () => {
  it('copies a link that shares only the chosen categories', async () => {
    await renderFriends();
    await pressButton('Copy link');
    await pressControl('checkbox', 'Books');

    const url = await copyInviteLink();

    expect(url).toMatch(/\/invite\?token=[0-9a-f]{64}$/);
    await app.api.waitForRequest('POST /invites', {
      categories: ['book'],
      isFinishedIncluded: false,
    });
  });

  it('starts the next invite with no category selected', async () => {
    await renderFriends();
    await pressButton('Copy link');
    await pressControl('checkbox', 'Books');
    await copyInviteLink();

    await pressButton('Copy link');

    expect(await screen.findByText(/^Nothing picked/)).toBeOnTheScreen();
  });

  it('lists an invite once if a fetch has returned it before its own response', async () => {
    await renderFriends([INVITE]);
    await screen.findByText('Invite link');
    app.requests.delay('GET /invites');
    await pressButton('Copy link');

    await copyInviteLink();

    expect(listRowKeys()).toEqual([INVITE.id]);
  });

  it('passes a link to the share sheet', async () => {
    await renderFriends();
    await pressButton('Invite a friend');

    await pressButton('Share invite link');

    await screen.findByText('Expires in 14 days');
    expect(app.services.textSharing.sharedTexts).toEqual([
      expect.stringContaining('/invite?token='),
    ]);
  });

  it('refuses the address of the user and keeps it in the field', async () => {
    app.requests.fail('POST /invites', { status: 409, code: 'self_invite' });
    await renderFriends();

    await sendEmailInvite(app.user.email);

    expect(await screen.findByText('You can’t invite yourself.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue(app.user.email)).toBeOnTheScreen();
  });

  it('lists an emailed invite under its normalized address', async () => {
    await renderFriends();

    await sendEmailInvite(' Robin@Example.COM ');

    expect(await screen.findByText('robin@example.com')).toBeOnTheScreen();
  });

  it('withdraws an invite', async () => {
    app.api.setResponsesAfter(`DELETE /invites/${INVITE.id}`, { 'GET /invites': { invites: [] } });
    await renderFriends([INVITE]);

    await pressButton('Withdraw invite link');
    await pressButton('Withdraw invite');

    expect(await screen.findByText('Invite your first friend')).toBeOnTheScreen();
  });

  it('withdraws an invite that the server has pruned, without an error', async () => {
    await renderFriends([INVITE]);
    await pressButton('Withdraw invite link');
    app.api.setResponses({ 'GET /invites': { invites: [] } });
    app.requests.fail('DELETE /invites', NOT_FOUND);

    await pressButton('Withdraw invite');

    expect(await screen.findByText('Invite your first friend')).toBeOnTheScreen();
  });
});

describe('a displayed QR code', () => {
  const POLL_INTERVAL_MS = 3000;
  let fireTimer;

  beforeEach(async () => {
    await renderFriends();
    await screen.findByText('Invite your first friend');
    app.api.setResponses({ 'GET /invites/{id}': { isPending: true, friend: null } });
    fireTimer = recordTimers('setInterval');
    await pressButton('Show QR');
    await pressButton('Show my code');
    await screen.findByRole('img', { name: 'Invite QR code' });
    await waitForSync(app);
  });

  it('encodes the invite link', () => {
    const [{ body }] = app.api.listRequests('POST /invites');

    const code = screen
      .getByRole('img', { name: 'Invite QR code' })
      .find((node) => node.props.value);

    expect(code.props.value).toBe(`${app.serverUrl}/invite?token=${body.token}`);
  });

  it('closes with the new friend once it is used', async () => {
    app.api.setResponses({
      'GET /invites/{id}': { isPending: false, friend: FRIEND },
      'GET /friends': { friends: [createFriend('Ada'), FRIEND] },
    });

    fireTimer(POLL_INTERVAL_MS);

    expect(await screen.findByText('You and Priya are friends')).toBeOnTheScreen();
    expect(await findButton(/^Priya/)).toBeOnTheScreen();
  });

  it('closes as invalid once another device cancels it', async () => {
    app.api.setResponses({ 'GET /invites/{id}': { isPending: false, friend: null } });

    fireTimer(POLL_INTERVAL_MS);

    expect(await screen.findByText('Invite no longer valid')).toBeOnTheScreen();
  });
});

describe('scanning', () => {
  async function openScanner() {
    await renderFriends();
    await pressButton('Scan QR');
    await screen.findByText('Point at your friend’s code');
  }

  function emitRepeatedScans(text) {
    act(() => [text, text, text].forEach((frameText) => app.services.camera.emitScan(frameText)));
  }

  it('opens an invite once for repeated frames', async () => {
    app.api.setResponses({ 'GET /invite-preview': createInvitePreview(FRIEND) });
    await openScanner();
    const openInvite = jest.spyOn(app.runtime.linkInbox, 'openInvite');

    emitRepeatedScans(INVITE.url);

    expect(await screen.findByText('Priya wants to be friends')).toBeOnTheScreen();
    expect(openInvite).toHaveBeenCalledTimes(1);
  });

  it('reports a foreign code once and keeps scanning', async () => {
    await openScanner();

    emitRepeatedScans('https://example.org/invite?token=abc');

    expect(await screen.findAllByText('That code isn’t a Morrow invite.')).toHaveLength(1);
    expect(screen.getByText('Point at your friend’s code')).toBeOnTheScreen();
  });

  it('can be retried after the camera fails to start', async () => {
    await openScanner();
    act(() => app.services.camera.emitError());
    await screen.findByText('Couldn’t start the camera');

    await pressButton('Try again');

    expect(await screen.findByText('Point at your friend’s code')).toBeOnTheScreen();
  });

  describe('without the camera permission', () => {
    beforeEach(async () => {
      app.services.camera.setPermissionDenied(true);
      await renderFriends();
      await pressButton('Scan QR');
      await screen.findByText('Camera access is off');
    });

    it('invites by link instead', async () => {
      await pressButton('Invite by link instead');

      expect(await copyInviteLink()).toContain('/invite?token=');
    });

    it('starts after access is granted in system settings', async () => {
      await pressButton('Open Settings');
      returnToForeground();

      expect(await screen.findByText('Point at your friend’s code')).toBeOnTheScreen();
    });
  });
});
