import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';

import { getFeed, getShareLink, removeFriend, sendRecommendation } from '@/lib/api/generated';

import { setUpApp } from './support/app-harness';
import { createFriendship, fetchFriends } from './support/friends';
import { enterText, pressButton, pressControl } from './support/interactions';
import { fetchItem, followItem } from './support/tracking';
import { findCheckbox, openMyList, openTitle } from './support/tracking-screens';

const BOOK_TITLE = 'How Rivers Think';
const SHOW_TITLE = 'The Salt Line';
const MOVIE_TITLE = 'The Last Cartographer';

const app = setUpApp();

/** Starts the app as Alex, whose friend Priya follows a book and a show. */
async function launchWithFriend(categories = ['book']) {
  const user = await app.createAccount();
  const friend = await app.createAccount({ displayName: 'Priya' });
  await createFriendship(friend, user, categories);
  const book = await followItem(friend.client, BOOK_TITLE);
  await followItem(friend.client, SHOW_TITLE);
  await app.launchSignedIn(user.email);
  return { user, friend, book };
}

async function switchAccount(account) {
  app.terminate();
  await app.launchSignedIn(account.email);
}

async function openFriendList() {
  await pressButton(/^Friends/);
  await pressButton(/Priya/);
}

async function openFriendSettings() {
  await openFriendList();
  await pressButton('Friend settings');
}

async function confirmAction(label) {
  await pressButton(label);
  await pressButton(`${label} Priya`);
}

async function readStorage() {
  const { storage } = app.services;
  const keys = await storage.getAllKeys();
  return (await Promise.all(keys.map((key) => storage.getItem(key)))).join();
}

function waitForSharedCategories(viewer, categories) {
  return waitFor(async () =>
    expect(await fetchFriends(viewer)).toMatchObject([{ incomingSettings: { categories } }]),
  );
}

describe('a friend’s list', () => {
  it('shows only the shared category', async () => {
    await launchWithFriend(['book']);

    await openFriendList();

    expect(await screen.findByText(BOOK_TITLE)).toBeOnTheScreen();
    expect(screen.getByRole('tab')).toHaveTextContent('Books 1');
    expect(screen.queryByText(SHOW_TITLE)).toBeNull();
  });

  it('adds an item from any tab in one tap', async () => {
    const { user } = await launchWithFriend(['book', 'tv']);
    await openFriendList();

    for (const [tab, title] of [
      ['Books 1', BOOK_TITLE],
      ['TV 1', SHOW_TITLE],
    ]) {
      await pressControl('tab', tab);
      await pressButton(`Follow ${title}`);

      await waitFor(async () =>
        expect((await fetchItem(user.client, title)).isFollowed).toBe(true),
      );
    }
  });

  it('is replaced by a notice after the friend ends the friendship', async () => {
    const { user, friend } = await launchWithFriend();
    await openFriendList();
    await screen.findByText(BOOK_TITLE);
    await pressButton('Back');
    await removeFriend({ client: friend.client, path: { id: user.id } });

    await pressButton(/Priya/);

    expect(await screen.findByText('This list isn’t available')).toBeOnTheScreen();
    await waitFor(async () => expect(await readStorage()).not.toContain('Priya'));
  });

  it('can be retried after a failure', async () => {
    const { friend } = await launchWithFriend();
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
    const { friend } = await launchWithFriend();
    await openFriendSettings();
    const resumeRequests = app.requests.delay('PATCH /friends');

    await pressControl('checkbox', 'Music');
    await findCheckbox('Music', true);
    await pressControl('checkbox', 'Games');
    resumeRequests();

    await waitForSharedCategories(friend, ['music', 'game']);
  });

  it('reverts a change that could not be saved', async () => {
    await launchWithFriend();
    await openFriendSettings();
    app.setOnline(false);

    await pressControl('checkbox', 'Music');

    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
    expect(await findCheckbox('Music', false)).toBeOnTheScreen();
  });

  it('shows that Watch Together waits for the other side', async () => {
    await launchWithFriend();
    await openFriendSettings();

    await pressControl('switch', 'Watch Together');

    expect(await screen.findByText(/Waiting for Priya to turn it on/)).toBeOnTheScreen();
  });

  it('says what Watch Together reveals before it is turned on', async () => {
    await launchWithFriend();

    await openFriendSettings();

    expect(
      await screen.findByText(
        /Priya can add you to a title and can tell when you already watch it/,
      ),
    ).toBeOnTheScreen();
  });
});

describe('moderation', () => {
  it('hides two people from each other’s Friends and Feed after a block', async () => {
    const { user, friend } = await launchWithFriend();
    await followItem(user.client, MOVIE_TITLE);
    await openFriendSettings();
    await pressControl('checkbox', 'Movies');
    await waitForSharedCategories(friend, ['movie']);
    expect((await getFeed({ client: friend.client })).data.entries).toHaveLength(1);

    await confirmAction('Block');
    await screen.findByText('Invite your first friend');

    for (const account of [user, friend]) {
      await switchAccount(account);
      await pressButton(/^Friends/);
      expect(await screen.findByText('Invite your first friend')).toBeOnTheScreen();
      await pressButton(/^Feed/);
      expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
    }
  });

  it.each(['Remove', 'Block'])('%s clears stored data without a refetch', async (label) => {
    await launchWithFriend();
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
    const { user } = await launchWithFriend();
    await openFriendSettings();
    await confirmAction('Block');
    await screen.findByText('Invite your first friend');
    app.openLink('morrow://settings');
    await pressButton('Blocked people');

    await pressButton('Unblock Priya');

    expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
    expect(await fetchFriends(user)).toEqual([]);
  });

  it('sends a report once it has a reason', async () => {
    await launchWithFriend();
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
    await launchWithFriend();
    await pressButton('Friends, 1 new');

    await pressButton('Feed, 1 new');
    await screen.findByText('Priya added');
    await pressButton('Back');

    expect(await screen.findByLabelText('Feed')).toBeOnTheScreen();
  });

  it('marks an entry as new only during the first visit', async () => {
    await launchWithFriend();
    app.openLink('morrow://feed');
    await screen.findByText('New');
    await pressButton('Back');
    await screen.findByLabelText('Friends');

    app.openLink('morrow://feed');

    await screen.findByText('Priya added');
    expect(screen.queryByText('New')).toBeNull();
  });

  it('shows only recommendations while it is switched off', async () => {
    const { user, friend, book } = await launchWithFriend();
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

  it('loads the next page at the end of the list', async () => {
    const { httpAdapter } = app.services;
    app.services.httpAdapter = (config) =>
      httpAdapter({ ...config, url: config.url.replace(/(\/feed\?.*limit=)\d+/, '$11') });
    await launchWithFriend(['book', 'tv']);

    app.openLink('morrow://feed');

    await waitFor(() => expect(screen.getAllByText('Priya added')).toHaveLength(2));
    expect(app.requests.lines).toContainEqual(expect.stringContaining('/feed?cursor='));
  });
});

describe('the Title page', () => {
  async function composeRecommendation(user, note) {
    await openTitle(app, await fetchItem(user.client, MOVIE_TITLE));
    await pressButton('Recommend');
    await pressControl('checkbox', 'Priya');
    await enterText('Note (optional)', note);
  }

  it('names the friends who follow the item', async () => {
    const { book } = await launchWithFriend();

    await openTitle(app, book);

    expect(await screen.findByText('Priya follows it.')).toBeOnTheScreen();
  });

  it('sends a recommendation with its note to the feeds of several friends', async () => {
    const note = 'The <b>ending</b> is "wild"';
    const { user, friend } = await launchWithFriend();
    const otherFriend = await app.createAccount({ displayName: 'Theo' });
    await createFriendship(otherFriend, user);
    await composeRecommendation(user, note);
    await pressControl('checkbox', 'Theo');

    await pressButton('Send to Priya and Theo');
    await screen.findByText('Recommended to Priya and Theo');

    for (const recipient of [friend, otherFriend]) {
      await switchAccount(recipient);
      app.openLink('morrow://feed');
      expect(await screen.findByRole('button', { name: 'Alex recommends' })).toHaveTextContent(
        new RegExp(MOVIE_TITLE),
      );
      expect(screen.getByText(`“${note}”`)).toBeOnTheScreen();
    }
  });

  it('counts an emoji as one character and refuses the 281st', async () => {
    const { user } = await launchWithFriend();
    await composeRecommendation(user, '👨‍👩‍👧'.repeat(281));

    await pressButton('Send to Priya');

    expect(await screen.findByText('Use 280 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByText('281/280')).toBeOnTheScreen();
  });

  it('keeps the note after a failure and after its sheet is closed', async () => {
    const { user } = await launchWithFriend();
    await composeRecommendation(user, 'Bring tissues');
    app.requests.fail('POST /recommendations');
    await pressButton('Send to Priya');
    await screen.findByText(/^Can’t reach Morrow/);

    await pressButton('Close');
    await pressButton('Recommend');

    expect(await screen.findByDisplayValue('Bring tissues')).toBeOnTheScreen();
  });
});

describe('Share My List', () => {
  async function shareBooks() {
    const { client } = await app.launchSignedIn();
    await followItem(client, BOOK_TITLE);
    await followItem(client, SHOW_TITLE);
    await openMyList();
    await pressButton('Share My List');
    await pressControl('checkbox', 'Books');
    await pressButton('Create link');
    await screen.findByText('Your list is shared');
    return (await getShareLink({ client })).data.shareLink.url;
  }

  async function fetchPage(url) {
    return (await axios.get(url, { adapter: 'http', validateStatus: null })).data;
  }

  it('sends, copies and opens the same link', async () => {
    const url = await shareBooks();

    for (const name of ['Send link', 'Copy link', 'View shared list']) await pressButton(name);

    expect(app.services.textSharing.sharedTexts).toEqual([expect.stringContaining(url)]);
    expect(app.services.textSharing.copiedTexts).toEqual([url]);
    expect(app.services.browser.openUrl).toHaveBeenCalledWith(url);
  });

  it('shows a category on the page only after it is chosen', async () => {
    const url = await shareBooks();
    expect(await fetchPage(url)).not.toContain(SHOW_TITLE);

    await pressControl('checkbox', 'TV');

    await waitFor(async () => expect(await fetchPage(url)).toContain(SHOW_TITLE));
  });

  it('replaces the page after sharing is stopped', async () => {
    const url = await shareBooks();
    expect(await fetchPage(url)).toContain(BOOK_TITLE);

    await pressButton('Stop sharing');
    await pressButton('Turn off the link');

    await screen.findByRole('button', { name: 'Create link' });
    expect(await fetchPage(url)).toContain('This list is no longer shared');
  });
});
