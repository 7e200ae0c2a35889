import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  acceptReadingInvitation,
  deleteReadingInvitation,
  getReadingOverview,
  leaveViewingGroup,
  sendReadingInvitations,
} from '@/lib/api/generated';

import { getLocalInstant, getSession, listPendingAlerts, SHOW_TITLE } from './support/alerts';
import { setUpApp } from './support/app-harness';
import { createFriendship } from './support/friends';
import { createTestHousehold, fetchCoViewerNames, fetchDetails } from './support/households';
import { enterText, pressButton, pressControl } from './support/interactions';
import { fetchItem } from './support/tracking';
import { openItem } from './support/tracking-screens';
import {
  createWatchGroup,
  findPrompt,
  grantConsent,
  launchCaughtUpGroup,
  markAiredEpisodes,
} from './support/watch-groups';

const BOOK_TITLE = 'The Orchard at Low Tide';

const app = setUpApp();

async function fetchWatchedCount(account, item) {
  return (await fetchDetails(account, item)).progress.watchedCount;
}

async function createFriends() {
  const user = await app.createAccount();
  const friend = await app.createAccount({ displayName: 'Robin' });
  await createFriendship(user, friend);
  return { user, friend };
}

async function inviteToRead(inviter, invitee, item) {
  await sendReadingInvitations({
    client: inviter.client,
    body: { itemId: item.id, inviteeIds: [invitee.id] },
  });
  return (await getReadingOverview({ client: invitee.client })).data.invitations[0];
}

async function addReader(inviter, invitee, item) {
  const { id } = await inviteToRead(inviter, invitee, item);
  await acceptReadingInvitation({ client: invitee.client, path: { id } });
}

function waitUntilSynced() {
  return waitFor(() => expect(getSession(app).mutationQueue.store.getState().entries).toEqual([]));
}

async function launchOnItem(account, item) {
  await app.launchSignedIn(account.email);
  await openItem(app, item);
}

describe('Watch Together', () => {
  it('adds a household member and names them on the Title page', async () => {
    const { alex, item } = await createTestHousehold(app, SHOW_TITLE);
    await launchOnItem(alex, item);

    await pressButton('Watch Together');
    await pressControl('checkbox', 'Robin');
    await pressButton('Save');

    expect(await screen.findByText('with Robin')).toBeOnTheScreen();
  });

  it('waits for the friend after the user consents', async () => {
    const { user, friend } = await createFriends();
    await launchOnItem(user, await fetchItem(friend.client, SHOW_TITLE));
    await pressButton('Watch Together');
    await screen.findByText('Works when you both turn it on');

    await pressButton('Turn on Watch Together with Robin');

    expect(await screen.findByText('Waiting for Robin to turn it on')).toBeOnTheScreen();
  });

  it('lists a friend who has consented before the others', async () => {
    const { user } = await createFriends();
    const consentingFriend = await app.createAccount({ displayName: 'Zoë' });
    await createFriendship(user, consentingFriend);
    await grantConsent(consentingFriend, user);
    await launchOnItem(user, await fetchItem(user.client, SHOW_TITLE));

    await pressButton('Watch Together');

    const [firstButton] = await screen.findAllByRole('button', { name: /^Turn on Watch/ });
    expect(firstButton).toHaveAccessibleName(/Zoë$/);
  });

  it('names a friend who already watches the title with others', async () => {
    const { robin, item } = await createWatchGroup(app);
    const user = await app.createAccount();
    await createFriendship(user, robin);
    await grantConsent(user, robin);
    await grantConsent(robin, user);
    await launchOnItem(user, item);

    await pressButton('Watch Together');
    await pressControl('checkbox', 'Robin');
    await pressButton('Save');

    expect(await screen.findByText('Robin can’t be added to this title.')).toBeOnTheScreen();
  });

  it('names no co-viewer once the follow is made private offline', async () => {
    const { alex, item } = await createWatchGroup(app);
    await launchOnItem(alex, item);
    await screen.findByText('with Robin');
    app.setOnline(false);

    await pressButton('More options');
    await pressControl('switch', 'Keep private');
    await pressButton('Keep private and leave');

    await waitFor(() =>
      expect(screen.queryByText('with Robin', { includeHiddenElements: true })).toBeNull(),
    );
  });

  it('leaves a group', async () => {
    const { alex, robin, item } = await createWatchGroup(app);
    await launchOnItem(alex, item);

    await pressButton('Watch Together');
    await pressButton('Leave group');
    await pressButton('Leave');

    await waitFor(async () => expect(await fetchCoViewerNames(robin, item)).toEqual([]));
  });

  it('closes its sheet on leaving a group that was already left on another device', async () => {
    const { alex, item } = await createWatchGroup(app);
    await launchOnItem(alex, item);
    await pressButton('Watch Together');
    await screen.findByRole('checkbox', { name: /Robin/ });
    await pressButton('Leave group');
    await leaveViewingGroup({ client: alex.client, path: { id: item.id } });

    await pressButton('Leave');

    await waitFor(() => expect(screen.queryByRole('checkbox', { name: /Robin/ })).toBeNull());
  });

  it('asks before an unfollow leaves the group', async () => {
    const { alex, robin, item } = await createWatchGroup(app);
    await launchOnItem(alex, item);

    await pressButton(/Unfollow/);
    expect(await fetchCoViewerNames(robin, item)).toEqual(['Alex']);
    await pressButton('Unfollow and leave');

    await waitFor(async () => expect(await fetchCoViewerNames(robin, item)).toEqual([]));
  });
});

describe('a bulk mark', () => {
  it.each([
    ['Just me', false],
    ['Everyone', true],
  ])('syncs an offline choice of %s', async (label, isShared) => {
    const { alex, robin, item } = await createWatchGroup(app);
    await launchOnItem(alex, item);
    await pressButton('I’m caught up');
    app.setOnline(false);

    await pressButton(new RegExp(`^${label}`));
    app.setOnline(true);

    const { airedCount } = item.progress;
    await waitFor(async () => expect(await fetchWatchedCount(alex, item)).toBe(airedCount));
    expect(await fetchWatchedCount(robin, item)).toBe(isShared ? airedCount : 0);
  });

  it('is undone for everyone whom it reached', async () => {
    const { alex, robin, item } = await createWatchGroup(app);
    await launchOnItem(alex, item);
    await pressButton('I’m caught up');
    await pressButton(/^Everyone/);

    fireEvent.press(await screen.findByText('Undo'));

    await waitUntilSynced();
    expect(await fetchWatchedCount(robin, item)).toBe(0);
  });

  it('stays personal when its unmark for everyone is undone', async () => {
    const { alex, robin, item } = await createWatchGroup(app);
    await launchOnItem(alex, item);
    await pressButton('Mark season');
    await pressButton(/^Just me/);
    await pressButton('Unmark season');
    await pressButton(/^Everyone/);
    await screen.findByText(/marked as unwatched/);

    fireEvent.press(screen.getAllByText('Undo').at(-1));

    await waitUntilSynced();
    expect(await fetchWatchedCount(alex, item)).toBeGreaterThan(0);
    expect(await fetchWatchedCount(robin, item)).toBe(0);
  });
});

describe('Read Together', () => {
  it('invites a household member to a book found by search', async () => {
    const { alex, robin } = await createTestHousehold(app, BOOK_TITLE);
    await app.launchSignedIn(alex.email);
    await pressButton('Account');
    await pressButton('Read Together');

    await pressButton('Pick a book');
    await enterText('Search for a book', 'orchard at low');
    await pressButton(new RegExp(BOOK_TITLE));
    await pressControl('checkbox', 'Robin');
    await pressButton('Invite');

    expect(await screen.findByText('Only you so far')).toBeOnTheScreen();
    const { data } = await getReadingOverview({ client: robin.client });
    expect(data.invitations).toMatchObject([{ item: { title: BOOK_TITLE } }]);
  });

  it.each([
    ['Join', 'With Robin'],
    ['Decline', 'Read a book together'],
  ])('answers an invitation from My Brief with %s', async (answer, expectedText) => {
    const { alex, robin, item } = await createTestHousehold(app, BOOK_TITLE);
    await inviteToRead(robin, alex, item);
    await app.launchSignedIn(alex.email);
    await screen.findByText('Robin invited you to read together');

    await pressButton('View');
    await pressButton(`${answer} ${BOOK_TITLE}`);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('warns that joining leaves the current group for the same book', async () => {
    const { alex, robin, item } = await createTestHousehold(app, BOOK_TITLE);
    const friend = await app.createAccount({ displayName: 'Sam' });
    await createFriendship(friend, alex);
    await addReader(robin, alex, item);
    await inviteToRead(friend, alex, item);
    await app.launchSignedIn(alex.email);

    await pressButton('View');

    expect(await screen.findByText(/you leave your current group/)).toBeOnTheScreen();
  });

  it('cancels an invitation', async () => {
    const { alex, robin, item } = await createTestHousehold(app, BOOK_TITLE);
    await inviteToRead(alex, robin, item);
    await launchOnItem(alex, item);
    await pressButton('Read Together');

    await pressButton('Cancel the invitation to Robin');

    expect(await screen.findByRole('checkbox', { name: 'Robin' })).toBeOnTheScreen();
    expect((await getReadingOverview({ client: robin.client })).data.invitations).toEqual([]);
  });

  it('cancels an invitation that was already declined, without an error', async () => {
    const { alex, robin, item } = await createTestHousehold(app, BOOK_TITLE);
    const { id } = await inviteToRead(alex, robin, item);
    await launchOnItem(alex, item);
    await pressButton('Read Together');
    await screen.findByRole('button', { name: 'Cancel the invitation to Robin' });
    await deleteReadingInvitation({ client: robin.client, path: { id } });

    await pressButton('Cancel the invitation to Robin');

    expect(await screen.findByRole('checkbox', { name: 'Robin' })).toBeOnTheScreen();
    expect(screen.queryByText('This is no longer available.')).toBeNull();
  });

  it('blocks a member who is not a friend', async () => {
    const { alex, robin, item } = await createTestHousehold(app, BOOK_TITLE);
    const stranger = await app.createAccount({ displayName: 'Sam' });
    await createFriendship(robin, stranger);
    await addReader(robin, alex, item);
    await addReader(robin, stranger, item);
    await launchOnItem(alex, item);
    await pressButton('Read Together');

    await pressButton(/^Sam/);
    await pressButton('Block');
    await pressButton('Block Sam');

    await screen.findByText('Blocked Sam');
    expect(await fetchCoViewerNames(alex, item)).toEqual(['Robin']);
  });
});

describe('Did You Watch? in a group', () => {
  it('withdraws a scheduled prompt at the next sync after a co-viewer’s mark', async () => {
    const { alex, robin, item } = await launchCaughtUpGroup(app);
    await app.setClock(getLocalInstant(1, 23));
    expect(findPrompt(listPendingAlerts(app), alex)).toBeDefined();

    await markAiredEpisodes(robin, item, getLocalInstant(1, 23));
    await act(() => getSession(app).alertSync.synchronize());

    expect(findPrompt(listPendingAlerts(app), alex)).toBeUndefined();
  });
});
