import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';

import { getShareLink } from '@/lib/api/generated';

import { createFriendship, createInviteLink, fetchFriends } from './friends';
import { enterText, openTogether, pressButton, pressControl } from './interactions';
import { fetchItem, followItem } from './tracking';
import { openMyList, openItem } from './tracking-screens';

export async function createInviter(app) {
  const inviter = await app.createAccount({ displayName: 'Priya' });
  return { inviter, invite: await createInviteLink(inviter, ['book']) };
}

export const BOOK_TITLE = 'How Rivers Think';
export const FRIEND_SHOW_TITLE = 'The Salt Line';
export const MOVIE_TITLE = 'The Last Cartographer';

/** Starts the app as Alex, whose friend Priya follows a book and a show. */
export async function launchWithFriend(app, categories = ['book']) {
  const user = await app.createAccount();
  const friend = await app.createAccount({ displayName: 'Priya' });
  await createFriendship(friend, user, categories);
  const book = await followItem(friend.client, BOOK_TITLE);
  await followItem(friend.client, FRIEND_SHOW_TITLE);
  await app.launchSignedIn(user.email);
  return { user, friend, book };
}

export async function switchAccount(app, account) {
  app.terminate();
  await app.launchSignedIn(account.email);
}

export async function openFriendList() {
  await openTogether('Friends');
  await pressButton(/Priya/);
}

export async function openFriendSettings() {
  await openFriendList();
  await pressButton('Friend settings');
}

export async function confirmAction(label) {
  await pressButton(label);
  await pressButton(`${label} Priya`);
}

export function waitForSharedCategories(viewer, categories) {
  return waitFor(async () =>
    expect(await fetchFriends(viewer)).toMatchObject([{ incomingSettings: { categories } }]),
  );
}

export async function composeRecommendation(app, user, note) {
  await openItem(app, await fetchItem(user.client, MOVIE_TITLE));
  await pressButton('Recommend');
  await pressControl('checkbox', 'Priya');
  await enterText('Note (optional)', note);
}

export async function shareBooks(app) {
  const { client } = await app.launchSignedIn();
  await followItem(client, BOOK_TITLE);
  await followItem(client, FRIEND_SHOW_TITLE);
  await openMyList();
  await pressButton('Share My List');
  await pressControl('checkbox', 'Books');
  await pressButton('Create link');
  await screen.findByText('Your list is shared');
  return (await getShareLink({ client })).data.shareLink.url;
}

export async function fetchPage(url) {
  return (await axios.get(url, { adapter: 'http', validateStatus: null })).data;
}
