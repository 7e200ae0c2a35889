import { fetchItem } from '../test/support/tracking';
import { expect, test } from './support/fixtures';
import { PHONE_VIEWPORT } from './support/settings';

test('My List keeps its 40th row at the top through a resize', async ({ app, page }) => {
  await page.route('**/api/v1/my-list?category=tv*', async (route) => {
    const list = await (await route.fetch()).json();
    const entries = Array.from({ length: 100 }, (_, index) => {
      const entry = list.entries[index % list.entries.length];
      return {
        ...entry,
        group: 'aired',
        item: { ...entry.item, id: `show-${index}`, title: `Show ${index + 1}.` },
      };
    });
    await route.fulfill({ json: { ...list, entries } });
  });
  await app.launchSignedIn('maya@example.com');
  await page.getByRole('button', { name: 'My List' }).click();
  await page.getByText('Show 1.').hover();
  const row = page.getByRole('button', { name: /^Show 40\./ });
  await page.mouse.wheel(0, 4000);
  await row.evaluate((element) => element.scrollIntoView());
  await row.hover();
  const { y: expectedTop } = await row.boundingBox();

  for (const width of [800, PHONE_VIEWPORT.width]) {
    await page.setViewportSize({ ...PHONE_VIEWPORT, width });
    await page.waitForTimeout(1000);
    await expect.poll(async () => (await row.boundingBox()).y).toBeCloseTo(expectedTop, -1);
  }
});

test('a season of 1,000 episodes jumps to its first unwatched one', async ({ app, page }) => {
  const { client } = await app.launchSignedIn();
  const show = await fetchItem(client, 'Night Desk');
  const episodes = Array.from({ length: 1000 }, (_, index) => ({
    ...show.episodes[0],
    id: `episode-${index}`,
    number: index + 1,
    isDone: index < 741,
  }));
  await page.route(`**/api/v1/items/${show.id}`, (route) =>
    route.fulfill({ json: { ...show, episodes } }),
  );
  await app.openLink(`morrow://titles/${show.id}`);

  await page.getByRole('button', { name: 'Jump to episode 742' }).click();

  await expect(page.getByRole('checkbox', { name: 'S1 E742' })).toBeInViewport();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(60);
});
