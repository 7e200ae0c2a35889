import { setSubscriptionState } from '../../test/support/billing';
import { expect, test } from '../support/fixtures';
import { clickButton, saveScreenshotsWithText } from '../support/interactions';

const UNKNOWN_CREATOR_PATH = 'creators/00000000-0000-4000-8000-000000000000';

// A screen opens from its `link`, or from its row in Account.
const SCREENS = [
  { name: 'for-you', apiPath: 'suggestions', link: 'for-you' },
  { name: 'news', apiPath: 'catalog-changes', link: 'news' },
  { name: 'creator', apiPath: UNKNOWN_CREATOR_PATH, link: UNKNOWN_CREATOR_PATH },
  { name: 'up-next', apiPath: 'up-next', link: 'up-next' },
  { name: 'services', apiPath: 'release-preferences', link: 'settings/services' },
  { name: 'history', apiPath: 'history', rowLabel: 'History' },
  { name: 'household', apiPath: 'household', link: 'household' },
  { name: 'weekly-brief', apiPath: 'weekly-brief', link: 'weekly-brief' },
  { name: 'friends', apiPath: 'friends', link: 'friends' },
  { name: 'feed', apiPath: 'feed', link: 'feed' },
  { name: 'read-together', apiPath: 'reading-groups', link: 'reading' },
  { name: 'share-list', apiPath: 'share-link', rowLabel: 'Share My List' },
  { name: 'about', apiPath: 'credits', rowLabel: 'About' },
];

for (const { name, apiPath, link, rowLabel } of SCREENS) {
  test(`${name}-states`, async ({ app, page }) => {
    const account = await app.createAccount();
    await setSubscriptionState(account, 'renewing');
    await app.launchSignedIn(account.email);
    const failRequests = await app.holdRequests(`/${apiPath}{*,/*}`);
    await app.resetQueries();

    if (link) {
      await app.openLink(`morrow://${link}`);
    } else {
      await clickButton(page, 'Account');
      await clickButton(page, rowLabel);
    }
    await app.saveScreenshots(`${name}-loading`);

    failRequests();
    await saveScreenshotsWithText({ app, page }, 'Couldn’t load', `${name}-error`);

    await page.unrouteAll();
    await app.setOnline(false);
    // An automatic retry can remove the Try again button at any moment.
    await app.resetQueries();
    await saveScreenshotsWithText({ app, page }, 'back online', `${name}-offline`);

    await app.setOnline(true);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await app.saveScreenshots(`${name}-no-data`);
  });
}
