import { blockUser, markEpisodes } from '@/lib/api/generated';

import { createFriendship } from '../../test/support/friends';
import { assignItem, createTestHousehold } from '../../test/support/households';
import { test } from '../support/fixtures';
import { clickButton, closeSheet, saveScreenshotsWithText } from '../support/interactions';
import { createMutation } from '../support/website-scenarios';

test('group-notices', async ({ app, page }) => {
  const fixtures = { app, page };
  const { alex, robin, item } = await createTestHousehold(app, 'Night Desk');
  const episodeIds = item.episodes.slice(0, 4).map(({ id }) => id);
  const body = { ...createMutation(), episodeIds, isDone: true };
  await markEpisodes({ client: robin.client, path: { id: item.id }, body });
  await assignItem(item, [robin]);
  await createFriendship(alex, robin, ['book']);
  await app.launchSignedIn(alex.email);

  await app.openLink('morrow://household');
  await clickButton(page, /^Just Robin/);
  await clickButton(page, 'Move Night Desk');
  await saveScreenshotsWithText(fixtures, 'on my own too', 'group-notices-own');
  await page.getByRole('checkbox', { name: /Alex/ }).click();
  await clickButton(page, 'Save');
  await saveScreenshotsWithText(fixtures, 'Mark for me', 'group-notices-earlier-marks');

  await app.openLink('morrow://friends');
  await clickButton(page, /^Robin/);
  await clickButton(page, 'Friend settings');
  await saveScreenshotsWithText(fixtures, 'is in your household', 'group-notices-friend');
  await closeSheet(page);

  await blockUser({ client: alex.client, path: { id: robin.id } });
  await app.openLink('morrow://household');
  await app.resetQueries();
  await saveScreenshotsWithText(fixtures, 'You blocked Robin', 'group-notices-blocked');
});
