import { screen, waitFor } from '@testing-library/react-native';

import { createItem } from '../../../test/support/factories/catalog';
import {
  createFeedEntry,
  createFeedPage,
  createFriend,
  createPerson,
} from '../../../test/support/factories/social';
import { confirmAction } from '../../../test/support/friend-screens';
import { findButton, pressButton, pressControl } from '../../../test/support/interactions';
import { NOT_FOUND } from '../../../test/support/request-interceptor';
import { setUpScreens } from '../../../test/support/screen-harness';
import { readStorage } from '../../../test/support/screen-states';
import { createFriendResponses } from '../../../test/support/social-responses';

const BOOK = createItem('How Rivers Think');
const FRIEND = createFriend('Priya', { previewItems: [BOOK] });

const app = setUpScreens();

beforeEach(() => {
  app.api.setResponses({ ...createFriendResponses(FRIEND, [BOOK]), 'POST /reports': null });
  for (const operation of ['DELETE /friends/priya', 'PUT /blocks/priya']) {
    app.api.setResponsesAfter(operation, { 'GET /friends': { friends: [] } });
  }
});

async function openFriendSettings() {
  await pressButton(/Priya/);
  await pressButton('Friend settings');
}

it.each(['Remove', 'Block'])('%s clears stored data without a refetch', async (label) => {
  const feed = createFeedPage([createFeedEntry(createPerson('Priya'), 'added', BOOK)]);
  await app.renderScreen('Friends', { responses: { 'GET /feed': feed } });
  app.openLink('morrow://feed');
  await screen.findByText('Priya added');
  await app.restart();
  await openFriendSettings();
  expect(await readStorage(app)).toContain('"actor"');
  app.requests.fail('GET /');

  await confirmAction(label);

  await waitFor(async () => expect(await readStorage(app)).not.toMatch(/Priya|How Rivers Think/));
});

describe('friend settings', () => {
  beforeEach(async () => {
    await app.renderScreen('Friends');
    await openFriendSettings();
  });

  it('removes a friend who has already ended the friendship, without an error', async () => {
    app.requests.fail('DELETE /friends', NOT_FOUND);

    await confirmAction('Remove');

    expect(await screen.findByText('Removed Priya')).toBeOnTheScreen();
  });

  it('blocks a friend as part of removing them', async () => {
    await pressButton('Remove');

    await pressControl('switch', 'Also block them');
    await pressButton('Remove and block');

    await screen.findByText('Removed and blocked Priya');
    expect(app.api.listRequests('PUT /blocks/priya')).toHaveLength(1);
  });

  it('returns to the removal after a report that was opened from it', async () => {
    await pressButton('Remove');

    await pressButton('Report them first');
    await pressControl('radio', 'Spam');
    await pressButton('Send report');

    await screen.findByText('Report sent. Thank you.');
    expect(await screen.findByRole('button', { name: 'Remove Priya' })).toBeOnTheScreen();
  });

  it('sends a report once it has a reason', async () => {
    await pressButton('Report');
    expect(await findButton('Send report')).toBeDisabled();

    await pressControl('radio', 'Spam');
    await pressButton('Send report');

    await screen.findByText('Report sent. Thank you.');
    await app.api.waitForRequest('POST /reports', { userId: 'priya', reason: 'spam' });
  });
});

describe('Blocked people', () => {
  beforeEach(() =>
    app.api.setResponses({ 'GET /blocks': { blockedUsers: [createPerson('Priya')] } }),
  );

  it('opens from Settings and unblocks a person', async () => {
    app.api.setResponsesAfter('DELETE /blocks/priya', { 'GET /blocks': { blockedUsers: [] } });
    await app.renderScreen('Settings');
    await pressButton('Blocked people');

    await pressButton('Unblock Priya');

    expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
  });

  it('unblocks a person who is already unblocked, without an error', async () => {
    app.requests.fail('DELETE /blocks', NOT_FOUND);
    await app.renderScreen('BlockedUsers');

    await pressButton('Unblock Priya');

    expect(await screen.findByText('Unblocked Priya')).toBeOnTheScreen();
  });

  it('reports a person', async () => {
    await app.renderScreen('BlockedUsers');

    await pressButton(/Report/);
    await pressControl('radio', 'Harassment');
    await pressButton('Send report');

    await screen.findByText('Report sent. Thank you.');
    await app.api.waitForRequest('POST /reports', { userId: 'priya', reason: 'harassment' });
  });
});
