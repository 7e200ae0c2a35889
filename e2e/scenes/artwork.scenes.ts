import { fetchCreator } from '../../test/support/creators';
import { WHITE_SVG } from '../support/artwork';
import { test } from '../support/fixtures';
import { clickButton, saveScreenshotsWithText } from '../support/interactions';

const IMAGE_URL_PATTERN = '**/dev/**/*.jpg';
const IMAGE_RESPONSES = {
  white: { contentType: 'image/svg+xml', body: WHITE_SVG },
  missing: { status: 404 },
};

for (const [variant, response] of Object.entries(IMAGE_RESPONSES)) {
  test(`artwork-${variant}`, async ({ app, page }) => {
    const saveScreen = (text, name) =>
      saveScreenshotsWithText({ app, page }, text, `artwork-${variant}-${name}`);
    await page.route(IMAGE_URL_PATTERN, (route) => route.fulfill(response));
    const { client } = await app.launchReadOnly('plus@example.com');

    await clickButton(page, 'My List');
    await clickButton(page, 'Show as grid');
    await saveScreen('Coming Soon', 'my-list');

    await app.openLink('morrow://calendar');
    await saveScreen('Friday 8 January', 'calendar');

    await app.openLink('morrow://weekly-brief');
    await saveScreen(/releases? this week/, 'weekly-brief');

    await app.openLink(`morrow://creators/${(await fetchCreator(client, 'Juniper Vale')).id}`);
    await saveScreen('Upcoming', 'creator');
  });

  test(`artwork-${variant}-for-you`, async ({ app, page }) => {
    await page.route(IMAGE_URL_PATTERN, (route) => route.fulfill(response));
    await app.launchReadOnly('maya@example.com');
    await app.openLink('morrow://for-you');
    await saveScreenshotsWithText({ app, page }, 'Loved by friends', `artwork-${variant}-for-you`);
  });
}
