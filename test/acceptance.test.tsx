import { act, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { getFeed } from '@/lib/api/generated';
import { THEME_COLORS } from '@/lib/theme/colors';

import { createEmail } from './support/accounts';
import {
  getSession,
  launchShowFollower,
  listDeliveredAlerts,
  listReleaseEmails,
  PROMPT_INSTANT,
  RELEASE_INSTANT,
  SHOW_TITLE,
} from './support/alerts';
import { setUpApp } from './support/app-harness';
import { fetchUser } from './support/billing';
import { searchAtLimit } from './support/billing-screens';
import {
  BOOK_TITLE,
  composeRecommendation,
  confirmAction,
  createInviter,
  fetchPage,
  FRIEND_SHOW_TITLE,
  launchWithFriend,
  MOVIE_TITLE,
  openFriendList,
  openFriendSettings,
  shareBooks,
  switchAccount,
  waitForSharedCategories,
} from './support/friend-screens';
import { createFriendship, fetchFriends } from './support/friends';
import {
  enterText,
  openSettings,
  openTogether,
  pressButton,
  pressControl,
} from './support/interactions';
import { fetchItem, followItem } from './support/tracking';
import {
  findCheckbox,
  launchFollowing,
  listHeadings,
  openMyList,
  restartOffline,
  waitForWatchedCount,
} from './support/tracking-screens';
import { fetchOpenPrompts, findPrompt, launchCaughtUpGroup } from './support/watch-groups';

const app = setUpApp();

it('1. shows a new user the empty state with Quick Add focused', async () => {
  const focusSpy = jest.spyOn(TextInput.prototype, 'focus').mockClear();

  await app.launchSignedIn();

  expect(await screen.findByText('Follow your first release')).toBeOnTheScreen();
  await waitFor(() => expect(focusSpy).toHaveBeenCalledTimes(1));
  expect(focusSpy.mock.contexts[0].props['aria-label']).toBe('Quick Add');
});

it('2. opens the Paywall for the 26th follow and keeps the count at 25', async () => {
  const account = await searchAtLimit(app);

  await pressButton('Follow The Second Witness');

  expect(await screen.findByText('Follow everything with Morrow Plus')).toBeOnTheScreen();
  expect((await fetchUser(account)).followCount).toBe(25);
});

it('3. adds a pasted show link to My List under its group in one tap', async () => {
  const { client } = await app.launchSignedIn();

  await enterText('Quick Add', 'https://www.tvmaze.com/shows/900003/black-pine-county');
  await pressButton('Follow Black Pine County');
  await pressButton('Done');
  await openMyList();

  await screen.findByRole('button', { name: /Season 3: Date TBA/ });
  await screen.findByRole('tab', { name: 'TV 1', selected: true });
  expect(listHeadings()).toEqual(['My List', 'Awaiting Next Season']);
  await waitFor(async () =>
    expect((await fetchItem(client, 'Black Pine County')).isFollowed).toBe(true),
  );
});

it('4. sends one alert at 08:00 for a follow that releases tomorrow', async () => {
  const account = await launchShowFollower(app);
  await app.setClock(RELEASE_INSTANT - 60_000);
  expect(listDeliveredAlerts(app)).toEqual([]);

  await app.setClock(RELEASE_INSTANT);
  await getSession(app).alertSync.synchronize();

  const pushToken = await app.services.pushGateway.register();
  const { data: serverPushes } = await app.devServer.http.get('/pushes.json');
  expect(listDeliveredAlerts(app)).toMatchObject([
    { kind: 'release', title: SHOW_TITLE, body: 'Out today: Season 3 premiere at 21:00' },
  ]);
  expect(serverPushes.filter((push) => push.pushToken === pushToken)).toHaveLength(1);
  expect(await listReleaseEmails(app, account)).toEqual([]);
});

it('5. shows both members as caught up after one presses Yes on the notification', async () => {
  const { alex, robin } = await launchCaughtUpGroup(app);
  await app.setClock(PROMPT_INSTANT);
  expect(await fetchOpenPrompts(robin)).toHaveLength(1);

  await act(() =>
    app.services.pushGateway.fireAction('yes', findPrompt(listDeliveredAlerts(app), alex)),
  );

  expect(await fetchOpenPrompts(robin)).toEqual([]);
  for (const [account, coViewerName] of [
    [alex, 'Robin'],
    [robin, 'Alex'],
  ]) {
    app.terminate();
    await app.launchSignedIn(account.email);
    await openMyList();
    expect(await screen.findByText('Caught up')).toBeOnTheScreen();
    expect(screen.getByText(coViewerName)).toBeOnTheScreen();
  }
});

it('6. creates a friendship when the invitee signs in through the invite link', async () => {
  const { inviter, invite } = await createInviter(app);
  app.openLink(`morrow://invite?token=${invite.token}`);
  await app.launch();
  await screen.findByText('Priya invited you');
  await enterText('Email address', createEmail());
  await pressButton('Email me a sign-in link');
  await screen.findByText('Check your email');

  await app.restart();
  app.openLink(`morrow://sign-in?token=${await app.devServer.findEmailedSignInToken()}`);
  await enterText('Your name', 'Robin');
  await pressButton('Continue');
  await screen.findByText('You and Priya are friends');
  await pressButton('Close');
  await openTogether('Friends');

  expect(await screen.findByRole('button', { name: /Priya/ })).toHaveTextContent(/Shares Books/);
  expect(await fetchFriends(inviter)).toMatchObject([{ displayName: 'Robin' }]);
});

it('7. lists only books when a friend shares only that category', async () => {
  await launchWithFriend(app, ['book']);

  await openFriendList();

  expect(await screen.findByText(BOOK_TITLE)).toBeOnTheScreen();
  expect(screen.getByRole('tab')).toHaveTextContent('Books 1');
  expect(screen.queryByText(FRIEND_SHOW_TITLE)).not.toBeOnTheScreen();
});

it('8. hides two people from each other’s Friends and Feed after a block', async () => {
  const { user, friend } = await launchWithFriend(app);
  await followItem(user.client, MOVIE_TITLE);
  await openFriendSettings();
  await pressControl('checkbox', 'Movies');
  await waitForSharedCategories(friend, ['movie']);
  expect((await getFeed({ client: friend.client })).data.entries).toHaveLength(1);

  await confirmAction('Block');
  await screen.findByText('Invite your first friend');

  for (const account of [user, friend]) {
    await switchAccount(app, account);
    await openTogether('Friends');
    expect(await screen.findByText('Invite your first friend')).toBeOnTheScreen();
    await pressControl('tab', /^Feed/);
    expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
  }
});

it('9. shows the no-longer-shared message for a revoked share link', async () => {
  const url = await shareBooks(app);
  expect(await fetchPage(url)).toContain(BOOK_TITLE);

  await pressButton('Stop sharing');
  await pressButton('Turn off the link');

  await screen.findByRole('button', { name: 'Create link' });
  expect(await fetchPage(url)).toContain('This list is no longer shared');
});

it('10. shows an episode marked offline as done and syncs it after reconnecting', async () => {
  const { client } = await launchFollowing(app, ['Night Desk']);
  await restartOffline(app);
  await pressButton(/^Night Desk/);

  await pressControl('checkbox', /^S1 E1,/);

  await findCheckbox(/^S1 E1,/, true);
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('1 change will sync when you are back')).toBeOnTheScreen();
  await waitForWatchedCount(client, 0);

  app.setOnline(true);

  await waitForWatchedCount(client, 1);
  expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
});

it('11. is dark on a fresh install and switches to Light at once', async () => {
  await openSettings(app);
  app.requests.delay('PATCH /me');
  expect(await screen.findByText('Appearance')).toHaveStyle({ color: THEME_COLORS.dark.text });

  await pressControl('radio', 'Light');

  expect(screen.getByText('Appearance')).toHaveStyle({ color: THEME_COLORS.light.text });
});

it('12. sends a recommendation with its note to the feeds of several friends', async () => {
  const note = 'The <b>ending</b> is "wild"';
  const { user, friend } = await launchWithFriend(app);
  const otherFriend = await app.createAccount({ displayName: 'Theo' });
  await createFriendship(otherFriend, user);
  await composeRecommendation(app, user, note);
  await pressControl('checkbox', 'Theo');

  await pressButton('Send to Priya and Theo');
  await screen.findByText('Recommended to Priya and Theo');

  for (const recipient of [friend, otherFriend]) {
    await switchAccount(app, recipient);
    app.openLink('morrow://feed');
    expect(await screen.findByRole('button', { name: 'Alex recommends' })).toHaveTextContent(
      new RegExp(MOVIE_TITLE),
    );
    expect(screen.getByText(`“${note}”`)).toBeOnTheScreen();
  }
});
