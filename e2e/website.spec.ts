import { expect, test } from '@playwright/test';

import {
  createHousehold,
  getCurrentUser,
  getItem,
  getMyList,
  joinHousehold,
  markEpisodes,
} from '@/lib/api/generated';
import { getAvatarColor } from '@/lib/theme/avatar-colors';
import { AVATAR_COLORS } from '@/lib/theme/colors';

import { createAccount, createEmail } from '../test/support/accounts';
import { APP_URL, SERVER_URL } from './support/settings';
import { openSignedIn, signInByEmail } from './support/website';
import { createMutation, followSearchResult } from './support/website-scenarios';

test.use({ baseURL: SERVER_URL });

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('a follow and a mark made on the web reach the API', async ({ page }) => {
    const { client, email } = await createAccount(SERVER_URL);
    await signInByEmail(page, email);

    await page.getByRole('searchbox').fill('salt line');
    await page.keyboard.press('Enter');
    await page.getByRole('button', { name: 'Follow The Salt Line' }).click();
    await page.getByRole('link', { name: 'The Salt Line' }).click();
    await page.getByRole('button', { name: 'Mark S1 E1 as watched' }).click();
    await expect(page.getByText('Seen 1 of')).toBeAttached();

    const { data } = await getMyList({ client, query: { category: 'tv' } });
    expect(data.entries).toMatchObject([
      { item: { title: 'The Salt Line' }, progress: { watchedCount: 1 } },
    ]);
  });

  test('a follow and a mark made through the API reach the web', async ({ page }) => {
    const account = await createAccount(SERVER_URL);
    const request = {
      client: account.client,
      path: { id: await followSearchResult(account, 'Night Desk') },
    };
    const { data: show } = await getItem(request);
    await markEpisodes({
      ...request,
      body: { ...createMutation(), episodeIds: [show.episodes[0].id], isDone: true },
    });

    await openSignedIn(page, account.email, '/my-list');

    await expect(page.getByRole('listitem').filter({ hasText: 'Night Desk' })).toContainText(
      'Seen 1 of 8',
    );
  });

  test('the keyboard continues from the episode that it marked', async ({ page }) => {
    const account = await createAccount(SERVER_URL);
    const showId = await followSearchResult(account, 'Night Desk');
    await openSignedIn(page, account.email, `/titles/${showId}`);

    await page.getByRole('button', { name: 'Mark S1 E7 as watched' }).press('Enter');
    const markedButton = page.getByRole('button', { name: 'Mark S1 E7 as not watched' });
    await expect(markedButton).toBeInViewport();
    await page.keyboard.press('Tab');

    await expect(markedButton).toBeFocused();
  });
});

test('a form post keeps the scroll position', async ({ page }) => {
  const { email } = await createAccount(SERVER_URL);
  await openSignedIn(page, email, '/settings');
  const button = page.getByRole('button', { name: 'Weekly' });
  await button.evaluate((element) => element.scrollIntoView({ block: 'end' }));
  const { y: expectedTop } = await button.boundingBox();

  await button.click();
  await expect(button).toHaveAttribute('aria-pressed', 'true');
  await page.waitForLoadState();

  expect((await button.boundingBox()).y).toBeCloseTo(expectedTop, -1);
});

test('a double click does not revert a switch on the page that its first click loaded', async ({
  page,
}) => {
  const { email } = await createAccount(SERVER_URL);
  await page.clock.setFixedTime(0);
  await openSignedIn(page, email, '/settings');
  const releaseSwitch = page.getByRole('switch', { name: 'Release day' });
  await releaseSwitch.click();
  await expect(releaseSwitch).not.toBeChecked();
  await page.waitForLoadState();

  await releaseSwitch.click();
  await expect(releaseSwitch).not.toBeChecked();

  await page.clock.setFixedTime(1000);
  await releaseSwitch.click();
  await expect(releaseSwitch).toBeChecked();
});

test('a form post from another origin changes nothing', async ({ page }) => {
  const { client, email } = await createAccount(SERVER_URL);
  await openSignedIn(page, email, '/my-list');
  await expect(page.getByRole('heading', { name: 'My List' })).toBeVisible();
  // Another port of the same host is same-site, so the browser does send the session cookie.
  const otherOrigin = `${APP_URL}/`;
  const body = `<form method="post" action="${SERVER_URL}/settings/choices">
    <button name="theme" value="light">Submit</button></form>`;
  await page.route(`${otherOrigin}**`, (route) =>
    route.fulfill({ contentType: 'text/html', body }),
  );
  await page.goto(otherOrigin);

  await page.getByRole('button').click();

  await expect(page.getByRole('heading', { name: 'This page has expired' })).toBeVisible();
  expect((await getCurrentUser({ client })).data.theme).toBe('dark');
});

test.describe('in Los Angeles', () => {
  test.use({ locale: 'en-US', timezoneId: 'America/Los_Angeles' });

  test('the welcome step suggests the browser’s time zone and region', async ({ page }) => {
    await signInByEmail(page, createEmail());

    await expect(page.getByLabel('Time zone')).toHaveValue('America/Los_Angeles');
    await expect(page.getByLabel('Region')).toHaveValue('US');
  });
});

test('each member of a household has the avatar color that the app gives them', async ({
  page,
}) => {
  const members = await Promise.all(AVATAR_COLORS.map(() => createAccount(SERVER_URL)));
  const { data } = await createHousehold({ client: members[0].client, body: { name: 'Home' } });
  for (const { client } of members.slice(1)) {
    await joinHousehold({ client, body: { joinCode: data.joinCode } });
  }
  const memberIds = members.map(({ id }) => id);

  for (const { id, email } of members) {
    await openSignedIn(page, email, '/');

    const channels = getAvatarColor(id, memberIds)
      .match(/\w\w/g)
      .map((hex) => parseInt(hex, 16));
    await expect(page.getByRole('link', { name: /^Account of/ })).toHaveCSS(
      'background-color',
      `rgb(${channels.join(', ')})`,
    );
  }
});
