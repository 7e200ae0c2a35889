import { act, screen, waitFor } from '@testing-library/react-native';

import { cancelInvite, listBlockedUsers, listInvites } from '@/lib/api/generated';

import { setUpApp } from './support/app-harness';
import { returnToForeground } from './support/device';
import { confirmAction, createInviter } from './support/friend-screens';
import {
  createFriendship,
  createInviteLink,
  fetchFriends,
  redeemInviteUrl,
} from './support/friends';
import { enterText, pressButton, pressControl } from './support/interactions';

const app = setUpApp();

async function launchOnFriends() {
  const account = await app.launchSignedIn();
  await pressButton('Friends');
  return account;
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
    await launchOnFriends();
    await pressButton('Copy link');
    await pressControl('checkbox', 'Books');

    const url = await copyInviteLink();

    const { data: friend } = await redeemInviteUrl(await app.createAccount(), url);
    expect(url).toMatch(/\/invite\?token=[0-9a-f]{64}$/);
    expect(friend.incomingSettings).toMatchObject({
      categories: ['book'],
      isFinishedIncluded: false,
    });
  });

  it('starts the next invite with no category selected', async () => {
    await launchOnFriends();
    await pressButton('Copy link');
    await pressControl('checkbox', 'Books');
    await copyInviteLink();

    await pressButton('Copy link');

    expect(await screen.findByText(/^Nothing picked/)).toBeOnTheScreen();
  });

  it('passes a link to the share sheet', async () => {
    await launchOnFriends();
    await pressButton('Invite a friend');

    await pressButton('Share invite link');

    await screen.findByText('Expires in 14 days');
    expect(app.services.textSharing.sharedTexts).toEqual([
      expect.stringContaining('/invite?token='),
    ]);
  });

  it('lists an emailed invite under its normalized address', async () => {
    await launchOnFriends();

    await sendEmailInvite(' Robin@Example.COM ');

    expect(await screen.findByText('robin@example.com')).toBeOnTheScreen();
  });

  it('refuses the address of the user and keeps it in the field', async () => {
    const { email } = await launchOnFriends();

    await sendEmailInvite(email);

    expect(await screen.findByText('You can’t invite yourself.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue(email)).toBeOnTheScreen();
  });

  it('invalidates a canceled invite', async () => {
    const invite = await createInviteLink(await app.launchSignedIn());
    await pressButton('Friends');

    await pressButton('Withdraw invite link');
    await pressButton('Withdraw invite');

    await screen.findByText('Invite your first friend');
    await expect(redeemInviteUrl(await app.createAccount(), invite.url)).rejects.toMatchObject({
      code: 'invite_invalid',
    });
  });

  it('withdraws an invite that the server has pruned, without an error', async () => {
    const { expiresAt } = await createInviteLink(await app.launchSignedIn());
    await pressButton('Friends');
    await pressButton('Withdraw invite link');
    await app.setClock(expiresAt);

    await pressButton('Withdraw invite');

    expect(await screen.findByText('Invite your first friend')).toBeOnTheScreen();
  });
});

describe('a displayed QR code', () => {
  async function showQrCode() {
    const { client } = await launchOnFriends();
    await screen.findByText('Invite your first friend');
    await pressButton('Show QR');
    await pressButton('Show my code');
    const image = await screen.findByRole('img', { name: 'Invite QR code' });
    return { client, url: image.find((node) => node.props.value).props.value };
  }

  it('closes with the new friend once it is used', async () => {
    const { url } = await showQrCode();

    await redeemInviteUrl(await app.createAccount({ displayName: 'Priya' }), url);

    expect(await screen.findByText('You and Priya are friends')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /^Priya/ })).toBeOnTheScreen();
  });

  it('closes as invalid once another device cancels it', async () => {
    const { client } = await showQrCode();
    const [{ id }] = (await listInvites({ client })).data.invites;

    await cancelInvite({ client, path: { id } });

    expect(await screen.findByText('Invite no longer valid')).toBeOnTheScreen();
  });
});

describe('opening an invite while signed out', () => {
  it('keeps the invite when its redemption fails, and redeems it at the next start', async () => {
    const { invite } = await createInviter(app);
    app.openLink(invite.url);
    const restoreRequests = app.requests.fail('POST /friends');
    await app.launchSignedIn();
    await screen.findByText('Couldn’t open the invite');

    restoreRequests();
    await app.restart();

    expect(await screen.findByText('You and Priya are friends')).toBeOnTheScreen();
  });
});

describe('opening an invite while signed in', () => {
  it('waits for confirmation at a cold start', async () => {
    const { inviter, invite } = await createInviter(app);
    await app.launchSignedIn();
    app.terminate();

    app.openLink(invite.url);
    await app.launch();

    expect(await screen.findByText('Priya wants to be friends')).toBeOnTheScreen();
    expect(await fetchFriends(inviter)).toEqual([]);
  });

  it('offers the sharing choice with nothing preselected, and saves it', async () => {
    const { inviter, invite } = await createInviter(app);
    await app.launchSignedIn();
    app.openLink(invite.url);
    await pressButton('Accept invite');
    expect(await screen.findAllByRole('checkbox', { checked: false })).toHaveLength(6);

    await pressControl('checkbox', 'Games');

    await waitFor(async () =>
      expect(await fetchFriends(inviter)).toMatchObject([
        { incomingSettings: { categories: ['game'] } },
      ]),
    );
  });

  it('can be retried after it was opened offline', async () => {
    const { invite } = await createInviter(app);
    await app.launchSignedIn();
    app.setOnline(false);
    app.openLink(invite.url);
    await screen.findByText('Couldn’t open the invite');

    app.setOnline(true);
    await pressButton('Try again');

    expect(await screen.findByText('Priya wants to be friends')).toBeOnTheScreen();
  });

  it('blocks its sender', async () => {
    const { inviter, invite } = await createInviter(app);
    const { client } = await app.launchSignedIn();
    app.openLink(invite.url);

    await pressButton('Block or report');
    await confirmAction('Block');

    await screen.findByText('Blocked Priya');
    expect((await listBlockedUsers({ client })).data.blockedUsers).toMatchObject([
      { id: inviter.id },
    ]);
  });

  it('rejects a used invite', async () => {
    const { invite } = await createInviter(app);
    await redeemInviteUrl(await app.createAccount(), invite.url);
    await app.launchSignedIn();

    app.openLink(invite.url);

    expect(await screen.findByText('Invite no longer valid')).toBeOnTheScreen();
  });

  it('rejects a self-invite', async () => {
    const invite = await createInviteLink(await app.launchSignedIn());

    app.openLink(invite.url);

    expect(await screen.findByText('This is your own invite')).toBeOnTheScreen();
  });

  it('reports an existing friendship', async () => {
    const { inviter, invite } = await createInviter(app);
    await createFriendship(inviter, await app.launchSignedIn());

    app.openLink(invite.url);

    expect(await screen.findByText('You are already friends')).toBeOnTheScreen();
  });
});

describe('scanning', () => {
  async function openScanner() {
    await launchOnFriends();
    await pressButton('Scan QR');
    await screen.findByText('Point at your friend’s code');
  }

  function emitRepeatedScans(text) {
    act(() => [text, text, text].forEach((frameText) => app.services.camera.emitScan(frameText)));
  }

  it('opens an invite once for repeated frames', async () => {
    const { invite } = await createInviter(app);
    await openScanner();
    const openInvite = jest.spyOn(app.runtime.linkInbox, 'openInvite');

    emitRepeatedScans(invite.url);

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
      await launchOnFriends();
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
