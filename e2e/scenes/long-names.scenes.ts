import {
  createHousehold,
  joinHousehold,
  sendReadingInvitations,
  sendRecommendation,
} from '@/lib/api/generated';

import { createFriendship } from '../../test/support/friends';
import { assignItem } from '../../test/support/households';
import { followItem } from '../../test/support/tracking';
import { test } from '../support/fixtures';
import { clickButton, closeSheet, saveScreenshotsWithText } from '../support/interactions';

const DISPLAY_NAMES = [
  'Bartholomew Featherstonehaugh-Cholmondeley Juniper',
  'Maximiliana Wolfeschlegelsteinhausen de la Fuentes',
  'Oluwaseun Chukwuemeka Adebayo-Okonkwo Abimbola III',
];

/** Returns a user whose friend is in their household, and whose other friend is not. */
async function createLongNameAccounts(app) {
  const [user, member, friend] = await Promise.all(
    DISPLAY_NAMES.map((displayName) => app.createAccount({ displayName })),
  );
  const { client } = member;
  const { data } = await createHousehold({
    client,
    body: { name: 'The Featherstonehaughs of Upper Oak Lane' },
  });
  await joinHousehold({ client: user.client, body: { joinCode: data.joinCode } });
  await createFriendship(member, user, ['tv', 'book', 'movie', 'music', 'game']);
  await createFriendship(friend, user);

  const show = await followItem(client, 'Night Desk');
  await assignItem(show, [member]);
  await sendRecommendation({
    client,
    body: { itemId: show.id, friendIds: [user.id], note: 'You will love it. '.repeat(15) },
  });
  const book = await followItem(client, 'The Orchard at Low Tide');
  await sendReadingInvitations({ client, body: { itemId: book.id, inviteeIds: [user.id] } });
  return { user, show };
}

test('long-names', async ({ app, page }) => {
  const fixtures = { app, page };
  const { user, show } = await createLongNameAccounts(app);
  await app.launchSignedIn(user.email);
  for (const [path, text] of [
    ['for-you', 'recommends'],
    ['household', 'Who Watches?'],
    ['feed', 'added'],
    ['friends', 'Your friends'],
  ]) {
    await app.openLink(`morrow://${path}`);
    await saveScreenshotsWithText(fixtures, text, `long-names-${path}`);
  }

  await clickButton(page, /^Maximiliana/);
  await clickButton(page, 'Friend settings');
  await saveScreenshotsWithText(fixtures, 'Report', 'long-names-friend-settings');
  await closeSheet(page);

  await app.openLink(`morrow://titles/${show.id}`);
  await clickButton(page, 'Watch Together');
  await saveScreenshotsWithText(fixtures, 'Turn on', 'long-names-watch-together');
});
