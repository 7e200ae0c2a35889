import {
  acceptReadingInvitation,
  createHousehold,
  getReadingOverview,
  joinHousehold,
  sendReadingInvitations,
  sendRecommendation,
} from '@/lib/api/generated';

import { createFriendship } from '../../test/support/friends';
import { assignItem } from '../../test/support/households';
import { followItem } from '../../test/support/tracking';
import { test } from '../support/fixtures';
import {
  clickButton,
  closeSheet,
  openSheet,
  saveScreenshotsWithText,
} from '../support/interactions';
import { ALL_WIDTHS } from '../support/settings';

const MEMBER_NAMES = [
  'Bartholomew Featherstonehaugh-Cholmondeley Juniper',
  'Anastasia Wolfeschlegelsteinhausen de la Fuentes',
  'Oluwaseun Chukwuemeka Adebayo-Okonkwo Abimbola III',
  'Alexandria Montgomery-Smith',
  'Bo',
  'Cleo',
  'Dev',
  'Eli',
  'Farah',
  'Zoë',
];
const FRIEND_COUNT = 100;
const SHARED_CATEGORIES = ['tv', 'book', 'movie', 'music', 'game'];
const SHOW_TITLES = ['Night Desk', 'The Salt Line', 'Whiteout', 'Dry Country', 'Signal Lost'];

/** Returns the members of a full household. The first is its owner. */
async function createFullHousehold(app) {
  const members = await Promise.all(
    MEMBER_NAMES.map((displayName) => app.createAccount({ displayName })),
  );
  const { data } = await createHousehold({
    client: members[0].client,
    body: { name: 'The Featherstonehaughs of Upper Oak Lane' },
  });
  for (const { client } of members.slice(1)) {
    await joinHousehold({ client, body: { joinCode: data.joinCode } });
  }
  return members;
}

/** Gives `user` friends who all follow the returned show. */
async function createManyFriends(app, user) {
  const displayNames = Array.from(
    { length: FRIEND_COUNT },
    (_, index) => MEMBER_NAMES[index + 1] ?? `Friend ${index}`,
  );
  const friends = [];
  let show;
  for (const displayName of displayNames) {
    const friend = await app.createAccount({ displayName });
    await createFriendship(friend, user, SHARED_CATEGORIES);
    show = await followItem(friend.client, SHOW_TITLES[0]);
    friends.push(friend);
  }
  return { friends, show };
}

async function inviteToRead({ client }, invitees, title) {
  const { id: itemId } = await followItem(client, title);
  await sendReadingInvitations({
    client,
    body: { itemId, inviteeIds: invitees.map(({ id }) => id) },
  });
}

function showMorePeople(page) {
  return page.getByRole('dialog').getByRole('button', { name: 'Show more' }).click();
}

test('long-names-friends', async ({ app, page }) => {
  const fixtures = { app, page };
  const user = await app.createAccount({ displayName: MEMBER_NAMES[0] });
  const { friends, show } = await createManyFriends(app, user);
  await sendRecommendation({
    client: friends[0].client,
    body: { itemId: show.id, friendIds: [user.id], note: 'You will love it. '.repeat(15) },
  });
  await app.launchSignedIn(user.email);
  for (const [path, text] of [
    ['for-you', 'recommends'],
    ['feed', 'added'],
    ['friends', 'Your friends'],
  ]) {
    await app.openLink(`morrow://${path}`);
    await saveScreenshotsWithText(fixtures, text, `long-names-${path}`);
  }

  await page.getByLabel('Find a friend').fill('nobody');
  await saveScreenshotsWithText(fixtures, 'Nobody has that name', 'friends-no-matches');

  await page.getByLabel('Find a friend').fill('anas');
  await clickButton(page, /^Anastasia/);
  await clickButton(page, 'Friend settings');
  await saveScreenshotsWithText(fixtures, 'Report', 'long-names-friend-settings');
  await closeSheet(page);

  await app.openLink(`morrow://titles/${show.id}`);
  await saveScreenshotsWithText(fixtures, 'follow it', 'long-names-title');
  await clickButton(page, 'Watch Together');
  await saveScreenshotsWithText(fixtures, 'Turn on', 'long-names-watch-together');
  await closeSheet(page);

  await openSheet(page, 'Recommend');
  await page.getByRole('checkbox', { name: 'Anastasia' }).click();
  await app.saveScreenshots('long-names-recommend');
  await showMorePeople(page);
  await app.saveScreenshots('long-names-recommend-expanded');
  await closeSheet(page);

  const book = await followItem(user.client, 'The Orchard at Low Tide');
  await app.openLink(`morrow://titles/${book.id}`);
  await clickButton(page, 'Read Together');
  await showMorePeople(page);
  await page.getByRole('checkbox', { name: 'Anastasia' }).click();
  await app.setOnline(false);
  await clickButton(page, 'Invite');
  await saveScreenshotsWithText(fixtures, 'Can’t reach Morrow', 'long-names-invite-error');
});

test('long-names-household', async ({ app, page }) => {
  const fixtures = { app, page };
  const members = await createFullHousehold(app);
  const [user, ...otherMembers] = members;
  const shows = await Promise.all(SHOW_TITLES.map((title) => followItem(user.client, title)));
  await assignItem(shows[0], members.slice(0, 8));
  await assignItem(shows[1], members.slice(0, 5));
  await assignItem(shows[2], [otherMembers[0]]);
  await inviteToRead(user, otherMembers.slice(0, 5), 'The Orchard at Low Tide');
  for (const { client } of otherMembers.slice(0, 4)) {
    const [{ id }] = (await getReadingOverview({ client })).data.invitations;
    await acceptReadingInvitation({ client, path: { id } });
  }
  await inviteToRead(otherMembers[0], [user], 'How Rivers Think');

  await app.launchSignedIn(user.email);
  await clickButton(page, 'View');
  await saveScreenshotsWithText(fixtures, 'Your groups', 'long-names-read-together');
  await clickButton(page, /^Readers of/);
  await saveScreenshotsWithText(fixtures, 'Invite people', 'long-names-readers');
  await closeSheet(page);

  await app.openLink('morrow://up-next');
  await saveScreenshotsWithText(fixtures, 'With others', 'long-names-up-next');

  await app.openLink('morrow://household');
  await saveScreenshotsWithText(fixtures, 'Everyone but', 'long-names-household', ALL_WIDTHS);
  await clickButton(page, 'Signal Lost');
  await saveScreenshotsWithText(fixtures, 'Who watches this?', 'long-names-assignment');
  await closeSheet(page);

  await clickButton(page, 'Manage household');
  await saveScreenshotsWithText(fixtures, 'Members', 'long-names-household-settings');

  await app.openLink(`morrow://titles/${shows[0].id}`);
  await clickButton(page, 'Watch Together');
  await saveScreenshotsWithText(fixtures, 'Leave group', 'long-names-watch-group');
});
