import { fetchItem } from '../test/support/tracking';
import { completeLayout } from './support/page-clock';
import { PHONE_VIEWPORT } from './support/settings';
import { expect, test } from './support/shared-page';

test('the first unwatched of 1,000 episodes stays in view after a jump and a resize', async ({
  app,
  page,
}) => {
  const { client } = await app.launchSignedIn();
  const show = await fetchItem(client, 'Night Desk');
  const episodes = Array.from({ length: 1000 }, (_, index) => ({
    ...show.episodes[0],
    id: `episode-${index}`,
    number: index + 1,
    isDone: index < 741,
  }));
  await page.route(`**/api/v1/items/${show.id}*`, (route) =>
    route.fulfill({ json: { ...show, episodes } }),
  );
  await app.openLink(`morrow://titles/${show.id}`);
  await page.getByRole('button', { name: 'Jump to episode 742' }).click();

  await expect(page.getByRole('checkbox', { name: 'S1 E742' })).toBeInViewport();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(60);

  for (const width of [PHONE_VIEWPORT.width, 800, PHONE_VIEWPORT.width]) {
    await page.setViewportSize({ ...PHONE_VIEWPORT, width });
    await completeLayout(page);
    await expect(page.getByRole('checkbox', { name: 'S1 E742' })).toBeInViewport();
  }
});
