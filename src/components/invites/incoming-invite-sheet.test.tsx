import { screen } from '@testing-library/react-native';

import {
  createFriend,
  createInvite,
  createInvitePreview,
} from '../../../test/support/factories/social';
import { confirmAction } from '../../../test/support/friend-screens';
import { pressButton, pressControl } from '../../../test/support/interactions';
import { setUpScreens } from '../../../test/support/screen-harness';
import { createFriendResponses } from '../../../test/support/social-responses';

const { url: INVITE_URL } = createInvite();
const INVITER = createFriend('Priya');

const app = setUpScreens();

beforeEach(() => {
  app.api.setResponses({ 'GET /invite-preview': createInvitePreview(INVITER) });
  app.api.setResponsesAfter('POST /friends', createFriendResponses(INVITER), INVITER);
});

it('keeps an invite whose redemption fails after sign-in, and redeems it at the next start', async () => {
  app.openLink(INVITE_URL);
  const restoreRequests = app.requests.fail('POST /friends');
  await app.renderScreen('Brief');
  await screen.findByText('Couldn’t open the invite');

  restoreRequests();
  await app.restart();

  expect(await screen.findByText('You and Priya are friends')).toBeOnTheScreen();
});

describe('while signed out', () => {
  it('names its sender', async () => {
    app.openLink(INVITE_URL);
    await app.launch();

    expect(await screen.findByText('Priya invited you')).toBeOnTheScreen();
  });

  it('is refused before sign-in', async () => {
    app.requests.fail('GET /auth/invite-preview', { status: 410, code: 'invite_invalid' });

    app.openLink(INVITE_URL);
    await app.launch();

    expect(await screen.findByText('Invite no longer valid')).toBeOnTheScreen();
  });
});

describe('while signed in', () => {
  beforeEach(() => app.renderScreen('Brief'));

  it('waits for confirmation at a cold start', async () => {
    app.terminate();

    app.openLink(INVITE_URL);
    await app.launch();

    expect(await screen.findByText('Priya wants to be friends')).toBeOnTheScreen();
    expect(app.requests.lines).not.toContain('POST /friends');
  });

  it('offers the sharing choice with nothing preselected, and saves it', async () => {
    app.openLink(INVITE_URL);
    await pressButton('Accept invite');
    expect(await screen.findAllByRole('checkbox', { checked: false })).toHaveLength(6);

    await pressControl('checkbox', 'Games');

    await app.api.waitForRequest('PATCH /friends/priya', { categoryChanges: { game: true } });
  });

  it('can be retried after it was opened offline', async () => {
    app.setOnline(false);
    app.openLink(INVITE_URL);
    await screen.findByText('Couldn’t open the invite');

    app.setOnline(true);
    await pressButton('Try again');

    expect(await screen.findByText('Priya wants to be friends')).toBeOnTheScreen();
  });

  it('blocks its sender', async () => {
    app.api.setResponses({ 'PUT /blocks/{id}': null });
    app.openLink(INVITE_URL);

    await pressButton('Block or report');
    await confirmAction('Block');

    await screen.findByText('Blocked Priya');
    expect(app.api.listRequests('PUT /blocks/priya')).toHaveLength(1);
  });

  it.each([
    ['invite_invalid', 410, 'Invite no longer valid'],
    ['self_invite', 409, 'This is your own invite'],
    ['already_friends', 409, 'You are already friends'],
  ])('explains %s', async (code, status, expectedText) => {
    app.requests.fail('GET /invite-preview', { status, code });

    app.openLink(INVITE_URL);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
