import { act, screen, waitFor } from '@testing-library/react-native';

import {
  blockUser,
  listBlockedUsers,
  removeFriend,
  sendRecommendation,
  unblockUser,
} from '@/lib/api/generated';

import { setUpApp } from './support/app-harness';
import { setWindow } from './support/device';
import {
  BOOK_TITLE,
  composeRecommendation,
  confirmAction,
  fetchPage,
  FRIEND_SHOW_TITLE,
  launchWithFriend,
  openFriendList,
  openFriendSettings,
  shareBooks,
  waitForSharedCategories,
} from './support/friend-screens';
import { createFriendship, fetchFriends } from './support/friends';
import { enterText, pressButton, pressControl } from './support/interactions';
import { fetchItem } from './support/tracking';
import { findCheckbox, openItem, waitForSync } from './support/tracking-screens';
import { grantConsent } from './support/watch-groups';

const app = setUpApp();

async function readStorage() {
  const { storage } = app.services;
  const keys = await storage.getAllKeys();
  return (await Promise.all(keys.map((key) => storage.getItem(key)))).join();
}

it('filters a long list of friends by name', async () => {
  const user = await app.createAccount();
  for (const displayName of [...Array(10).fill('Robin'), 'Zoë']) {
    await createFriendship(user, await app.createAccount({ displayName }));
  }
  await app.launchSignedIn(user.email);
  await pressButton('Friends');

  await enterText('Find a friend', 'zoe');

  expect(await screen.findByText('Zoë')).toBeOnTheScreen();
  expect(screen.queryByText('Robin')).toBeNull();
});

describe('a friend’s list', () => {
  it('adds an item from any tab in one tap', async () => {
    const { user } = await launchWithFriend(app, ['book', 'tv']);
    await openFriendList();

    for (const [tab, title] of [
      ['Books 1', BOOK_TITLE],
      ['TV 1', FRIEND_SHOW_TITLE],
    ]) {
      await pressControl('tab', tab);
      await pressButton(`Follow ${title}`);

      await waitFor(async () =>
        expect((await fetchItem(user.client, title)).isFollowed).toBe(true),
      );
    }
  });

  it('is replaced by a notice after the friend ends the friendship', async () => {
    const { user, friend } = await launchWithFriend(app);
    await openFriendList();
    await screen.findByText(BOOK_TITLE);
    await pressButton('Back');
    await removeFriend({ client: friend.client, path: { id: user.id } });

    await pressButton(/Priya/);

    expect(await screen.findByText('This list isn’t available')).toBeOnTheScreen();
    await waitFor(async () => expect(await readStorage()).not.toContain('Priya'));
  });

  it('shows no notice from an earlier friendship with the same person', async () => {
    const { user, friend } = await launchWithFriend(app);
    await pressButton(/^Friends/);
    await screen.findByText('Priya');
    await removeFriend({ client: friend.client, path: { id: user.id } });
    await pressButton(/Priya/);
    await pressButton('Go back');
    await pressButton('Back');
    await createFriendship(friend, user, ['book']);
    const resumeRequests = app.requests.delay(`GET /friends/${friend.id}`);

    await openFriendList();

    expect(await screen.findByRole('heading', { name: 'Priya' })).toBeOnTheScreen();
    resumeRequests();
  });

  it('can be retried after a failure', async () => {
    const { friend } = await launchWithFriend(app);
    const restoreRequests = app.requests.fail(`GET /friends/${friend.id}/list`, { status: 500 });
    await openFriendList();
    await screen.findByText('Couldn’t load this list');

    restoreRequests();
    await pressButton('Try again');

    expect(await screen.findByText(BOOK_TITLE)).toBeOnTheScreen();
  });
});

describe('friend settings', () => {
  it('saves changes that are made before the first one is answered', async () => {
    const { friend } = await launchWithFriend(app);
    await openFriendSettings();
    const resumeRequests = app.requests.delay('PATCH /friends');

    await pressControl('checkbox', 'Music');
    await findCheckbox('Music', true);
    await pressControl('checkbox', 'Games');
    resumeRequests();

    await waitForSharedCategories(friend, ['music', 'game']);
  });

  it('reverts a change that could not be saved', async () => {
    await launchWithFriend(app);
    await openFriendSettings();
    app.setOnline(false);

    await pressControl('checkbox', 'Music');

    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
    expect(await findCheckbox('Music', false)).toBeOnTheScreen();
  });

  it('shows that Watch Together waits for the other side', async () => {
    await launchWithFriend(app);
    await openFriendSettings();

    await pressControl('switch', 'Watch Together');

    expect(await screen.findByText(/Waiting for Priya to turn it on/)).toBeOnTheScreen();
  });

  it('asks before ending mutual consent to Watch Together', async () => {
    const { user, friend } = await launchWithFriend(app);
    await grantConsent(user, friend);
    await grantConsent(friend, user);
    await openFriendSettings();

    await pressControl('switch', 'Watch Together');
    await screen.findByText('Stop watching with Priya?');
    expect(app.requests.lines).not.toContainEqual(expect.stringContaining('PATCH /friends'));
    await pressButton('Turn off Watch Together');

    await waitFor(async () =>
      expect(await fetchFriends(friend)).toMatchObject([
        { incomingSettings: { isTogetherEnabled: false } },
      ]),
    );
  });

  it('says what Watch Together reveals before it is turned on', async () => {
    await launchWithFriend(app);

    await openFriendSettings();

    expect(
      await screen.findByText(
        /Priya can add you to a title and can tell when you already watch it/,
      ),
    ).toBeOnTheScreen();
  });
});

describe('moderation', () => {
  it.each(['Remove', 'Block'])('%s clears stored data without a refetch', async (label) => {
    await launchWithFriend(app);
    app.openLink('morrow://feed');
    await screen.findByText('Priya added');
    await app.restart();
    await openFriendSettings();
    expect(await readStorage()).toContain('"actor"');
    app.requests.fail('GET /');

    await confirmAction(label);

    await waitFor(async () => expect(await readStorage()).not.toMatch(/Priya|How Rivers Think/));
  });

  it('unblocks from Settings without restoring the friendship', async () => {
    const { user } = await launchWithFriend(app);
    await openFriendSettings();
    await confirmAction('Block');
    await screen.findByText('Invite your first friend');
    app.openLink('morrow://settings');
    await pressButton('Blocked people');

    await pressButton('Unblock Priya');

    expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
    expect(await fetchFriends(user)).toEqual([]);
  });

  it('unblocks a person who is already unblocked, without an error', async () => {
    const { user, friend } = await launchWithFriend(app);
    const request = { client: user.client, path: { id: friend.id } };
    await blockUser(request);
    app.openLink('morrow://settings');
    await pressButton('Blocked people');
    await screen.findByRole('button', { name: 'Unblock Priya' });
    await unblockUser(request);

    await pressButton('Unblock Priya');

    expect(await screen.findByText('Unblocked Priya')).toBeOnTheScreen();
  });

  it('removes a friend who has already ended the friendship, without an error', async () => {
    const { user, friend } = await launchWithFriend(app);
    await openFriendSettings();
    await waitForSync(app);
    await removeFriend({ client: friend.client, path: { id: user.id } });

    await confirmAction('Remove');

    expect(await screen.findByText('Removed Priya')).toBeOnTheScreen();
  });

  it('blocks a friend as part of removing them', async () => {
    const { user, friend } = await launchWithFriend(app);
    await openFriendSettings();
    await pressButton('Remove');

    await pressControl('switch', 'Also block them');
    await pressButton('Remove and block');

    await screen.findByText('Removed and blocked Priya');
    const { blockedUsers } = (await listBlockedUsers({ client: user.client })).data;
    expect(blockedUsers).toMatchObject([{ id: friend.id }]);
  });

  it('returns to the removal after a report that was opened from it', async () => {
    await launchWithFriend(app);
    await openFriendSettings();
    await pressButton('Remove');

    await pressButton('Report them first');
    await pressControl('radio', 'Spam');
    await pressButton('Send report');

    await screen.findByText('Report sent. Thank you.');
    expect(await screen.findByRole('button', { name: 'Remove Priya' })).toBeOnTheScreen();
  });

  it('reports a person who is already blocked', async () => {
    const { user, friend } = await launchWithFriend(app);
    await blockUser({ client: user.client, path: { id: friend.id } });
    app.openLink('morrow://settings');
    await pressButton('Blocked people');

    await pressButton(/Report/);
    await pressControl('radio', 'Harassment');
    await pressButton('Send report');

    expect(await screen.findByText('Report sent. Thank you.')).toBeOnTheScreen();
  });

  it('sends a report once it has a reason', async () => {
    await launchWithFriend(app);
    await openFriendSettings();
    await pressButton('Report');
    expect(await screen.findByRole('button', { name: 'Send report' })).toBeDisabled();

    await pressControl('radio', 'Spam');
    await pressButton('Send report');

    expect(await screen.findByText('Report sent. Thank you.')).toBeOnTheScreen();
  });
});

describe('the feed', () => {
  it('clears the badge once it is opened', async () => {
    await launchWithFriend(app);
    await pressButton('Friends, 1 new');

    await pressButton('Feed, 1 new');
    await screen.findByText('Priya added');
    await pressButton('Back');

    expect(await screen.findByLabelText('Feed')).toBeOnTheScreen();
  });

  it('marks an entry as new only during the first visit', async () => {
    await launchWithFriend(app);
    app.openLink('morrow://feed');
    await screen.findByText('New');
    await pressButton('Back');
    await screen.findByLabelText('Friends');

    app.openLink('morrow://feed');

    await screen.findByText('Priya added');
    expect(screen.queryByText('New')).toBeNull();
  });

  it('shows only recommendations while it is switched off', async () => {
    const { user, friend, book } = await launchWithFriend(app);
    await sendRecommendation({
      client: friend.client,
      body: { itemId: book.id, friendIds: [user.id] },
    });
    app.openLink('morrow://settings');

    await pressControl('switch', 'Feed');
    app.openLink('morrow://feed');

    expect(await screen.findByText('Priya recommends')).toBeOnTheScreen();
    expect(screen.getByText('Your feed is off')).toBeOnTheScreen();
    expect(screen.queryByText('Priya added')).toBeNull();
  });

  it('links to Friends when it is empty and the user has a friend', async () => {
    await launchWithFriend(app, []);
    await pressButton('Friends');
    await screen.findByText('Priya');

    await pressButton('Feed');

    expect(await screen.findByRole('button', { name: 'Go to Friends' })).toBeOnTheScreen();
  });

  it('says once that it is off when it has no entries', async () => {
    const { email } = await app.createAccount({ isFeedEnabled: false });
    await app.launchSignedIn(email);

    app.openLink('morrow://feed');

    await screen.findByRole('heading', { name: 'Your feed is off' });
    expect(screen.getAllByText('Your feed is off')).toHaveLength(1);
  });

  it('loads the next page at the end of the list', async () => {
    const { httpAdapter } = app.services;
    app.services.httpAdapter = (config) =>
      httpAdapter({ ...config, url: config.url.replace(/(\/feed\?.*limit=)\d+/, '$11') });
    await launchWithFriend(app, ['book', 'tv']);

    app.openLink('morrow://feed');

    await waitFor(() => expect(screen.getAllByText('Priya added')).toHaveLength(2));
    expect(app.requests.lines).toContainEqual(expect.stringContaining('/feed?cursor='));
  });
});

describe('the Title page', () => {
  it('names the friends who follow the item', async () => {
    const { book } = await launchWithFriend(app);

    await openItem(app, book);

    expect(await screen.findByText('Priya follows it.')).toBeOnTheScreen();
  });

  it('counts an emoji as one character and refuses the 281st', async () => {
    const { user } = await launchWithFriend(app);
    await composeRecommendation(app, user, '👨‍👩‍👧'.repeat(281));

    await pressButton('Send to Priya');

    expect(await screen.findByText('Use 280 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByText('281/280')).toBeOnTheScreen();
  });

  it('keeps Recommend open with its note when the phone is rotated', async () => {
    const { user } = await launchWithFriend(app);
    await composeRecommendation(app, user, 'Stay for the credits');

    act(() => setWindow({ width: 844 }));

    expect(await screen.findByDisplayValue('Stay for the credits')).toBeOnTheScreen();
  });

  it('keeps the note after a failure and after its sheet is closed', async () => {
    const { user } = await launchWithFriend(app);
    await composeRecommendation(app, user, 'Bring tissues');
    app.requests.fail('POST /recommendations');
    await pressButton('Send to Priya');
    await screen.findByText(/^Can’t reach Morrow/);

    await pressButton('Close');
    await pressButton('Recommend');

    expect(await screen.findByDisplayValue('Bring tissues')).toBeOnTheScreen();
  });
});

describe('Share My List', () => {
  it('sends, copies and opens the same link', async () => {
    const url = await shareBooks(app);

    for (const name of ['Send link', 'Copy link', 'View shared list']) await pressButton(name);

    expect(app.services.textSharing.sharedTexts).toEqual([expect.stringContaining(url)]);
    expect(app.services.textSharing.copiedTexts).toEqual([url]);
    expect(app.services.browser.openUrl).toHaveBeenCalledWith(url);
  });

  it('shows a category on the page only after it is chosen', async () => {
    const url = await shareBooks(app);
    expect(await fetchPage(url)).not.toContain(FRIEND_SHOW_TITLE);

    await pressControl('checkbox', 'TV');

    await waitFor(async () => expect(await fetchPage(url)).toContain(FRIEND_SHOW_TITLE));
  });
});
