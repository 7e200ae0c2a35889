import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  acceptReadingInvitation,
  getHousehold,
  getReadingOverview,
  sendReadingInvitations,
} from '@/lib/api/generated';

import { getSession, listPendingAlerts } from './support/alerts';
import { setUpApp } from './support/app-harness';
import { fetchPage, FRIEND_SHOW_TITLE, shareBooks } from './support/friend-screens';
import { createFriendship } from './support/friends';
import { createTestHousehold, fetchCoViewerNames, fetchDetails } from './support/households';
import { enterText, findButton, pressButton, pressControl } from './support/interactions';
import { getLocalInstant } from './support/start-time';
import { openItem, waitForSync } from './support/tracking-screens';
import {
  createWatchGroup,
  findPrompt,
  launchCaughtUpGroup,
  markAiredEpisodes,
} from './support/watch-groups';

const TITLE = 'Night Desk';
const BOOK_TITLE = 'The Orchard at Low Tide';

const app = setUpApp();

async function openHousehold(account?) {
  await app.launchSignedIn(account?.email);
  app.openLink('morrow://household');
}

async function launchOnItem(account, item) {
  await app.launchSignedIn(account.email);
  await openItem(app, item);
}

async function fetchWatchedCount(account, item) {
  return (await fetchDetails(account, item)).progress.watchedCount;
}

async function addReader(inviter, { id, client }, item) {
  await sendReadingInvitations({
    client: inviter.client,
    body: { itemId: item.id, inviteeIds: [id] },
  });
  const [invitation] = (await getReadingOverview({ client })).data.invitations;
  await acceptReadingInvitation({ client, path: { id: invitation.id } });
}

describe('a household', () => {
  it('joins with a lowercase code after a wrong one', async () => {
    const { joinCode } = await createTestHousehold(app, TITLE);
    await openHousehold();
    await pressButton('Join with a code');
    await enterText('Join code', 'OOOOOO');
    await pressButton('Join');
    await screen.findByText(/No household has this code/);

    await enterText('Join code', ` ${joinCode.toLowerCase().replace(/.{3}/, '$&-')} `);
    await pressButton('Join');

    expect(await screen.findByRole('tab', { name: 'Oak Lane' })).toBeOnTheScreen();
  });

  it('reverts the group and the added follow on Undo', async () => {
    const { alex, item } = await createTestHousehold(app, TITLE);
    await openHousehold(alex);
    await pressButton(TITLE);
    await pressControl('checkbox', 'Robin');
    await pressButton('Save');

    fireEvent.press(await screen.findByText('Undo'));

    await waitFor(async () =>
      expect(await fetchDetails(alex, item)).toMatchObject({ isFollowed: false, coViewers: [] }),
    );
    expect(await findButton(TITLE)).toBeOnTheScreen();
  });

  it('removes a member who is blocked in the same step', async () => {
    const { alex, robin } = await createTestHousehold(app, TITLE);
    await openHousehold(alex);
    await pressButton('Manage household');
    await pressButton('Robin');
    await pressButton('Remove');

    await pressControl('switch', 'Also block them');
    await pressButton('Remove and block');

    await screen.findByText('Removed and blocked Robin');
    expect((await getHousehold({ client: robin.client })).data.household).toBeNull();
  });
});

describe('a bulk mark', () => {
  it('is undone for everyone whom it reached', async () => {
    const { alex, robin, item } = await createWatchGroup(app);
    await launchOnItem(alex, item);
    await pressButton('I’m caught up');
    await pressButton(/^Everyone/);

    fireEvent.press(await screen.findByText('Undo'));

    await waitForSync(app);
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

    await waitForSync(app);
    expect(await fetchWatchedCount(alex, item)).toBeGreaterThan(0);
    expect(await fetchWatchedCount(robin, item)).toBe(0);
  });
});

it('withdraws a scheduled prompt at the next sync after a co-viewer’s mark', async () => {
  const { alex, robin, item } = await launchCaughtUpGroup(app);
  await app.setClock(getLocalInstant(1, 23));
  expect(findPrompt(listPendingAlerts(app), alex)).toBeDefined();

  await markAiredEpisodes(robin, item, getLocalInstant(1, 23));
  await act(() => getSession(app).alertSync.synchronize());

  expect(findPrompt(listPendingAlerts(app), alex)).toBeUndefined();
});

it('blocks a reading group’s member who is not a friend', async () => {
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

it('shows a category on the shared list only after it is chosen', async () => {
  const url = await shareBooks(app);
  expect(await fetchPage(url)).not.toContain(FRIEND_SHOW_TITLE);

  await pressControl('checkbox', 'TV');

  await waitFor(async () => expect(await fetchPage(url)).toContain(FRIEND_SHOW_TITLE));
});
