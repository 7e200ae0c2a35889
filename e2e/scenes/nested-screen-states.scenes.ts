import { fetchCreator } from '../../test/support/creators';
import { fetchItem } from '../../test/support/tracking';
import { test } from '../support/fixtures';
import { clickButton, closeSheet, saveScreenshotsWithText } from '../support/interactions';

const ERROR_TITLE_PATTERN = /^(Couldn’t (load|search)|Search unavailable)/;

/** Saves the loading and error states of the request to `pathPattern` that `startRequest` causes. */
async function saveRequestStates({ app, page }, name, pathPattern, startRequest) {
  const failRequests = await app.holdRequests(pathPattern);
  await startRequest();
  await app.saveScreenshots(`${name}-loading`);

  failRequests();
  // A trial click waits until a sheet has finished resizing.
  await page.getByRole('button', { name: 'Try again' }).click({ trial: true });
  await saveScreenshotsWithText({ app, page }, ERROR_TITLE_PATTERN, `${name}-error`);
}

test('friends-list-states', async ({ app, page }) => {
  await app.launchReadOnly('maya@example.com');
  await app.openLink('morrow://friends');
  await saveRequestStates({ app, page }, 'friends-list', '/friends/*/list*', () =>
    clickButton(page, /^Jonas/),
  );
});

test('friends-blocked-states', async ({ app, page }) => {
  await app.launchSignedIn();
  await app.openLink('morrow://settings');
  await saveRequestStates({ app, page }, 'friends-blocked', '/blocks*', () =>
    clickButton(page, 'Blocked people'),
  );

  await page.unrouteAll();
  await clickButton(page, 'Try again');
  await saveScreenshotsWithText({ app, page }, 'Nobody is blocked', 'friends-blocked-empty');
});

test('event-locations-states', async ({ app, page }) => {
  const { client } = await app.launchReadOnly('plus@example.com');
  await app.openLink(`morrow://creators/${(await fetchCreator(client, 'Juniper Vale')).id}`);
  await clickButton(page, /^Change/);
  await saveRequestStates({ app, page }, 'event-locations', '/event-locations', () =>
    app.resetQueries(),
  );
});

test('city-picker-states', async ({ app, page }) => {
  await app.launchSignedIn();
  await app.openLink('morrow://settings');
  await clickButton(page, /^Add a place/);
  const field = page.getByRole('textbox', { name: 'Search for a city' });
  await saveRequestStates({ app, page }, 'city-picker', '/cities?*', () => field.fill('manch'));

  await page.unrouteAll();
  await field.fill('qqqq');
  await saveScreenshotsWithText({ app, page }, 'No city found', 'city-picker-no-matches');
});

test('book-picker-states', async ({ app, page }) => {
  const fixtures = { app, page };
  await app.launchSignedIn();
  await app.openLink('morrow://reading');
  await clickButton(page, 'Pick a book');
  await saveScreenshotsWithText(fixtures, 'No books on your list', 'book-picker-empty');
  await saveRequestStates(fixtures, 'book-picker', '/my-list?*', () => app.resetQueries());
  await saveRequestStates(fixtures, 'book-picker-search', '/search?*', () =>
    page.getByRole('textbox', { name: 'Search for a book' }).fill('ember'),
  );
});

test('people-picker-states', async ({ app, page }) => {
  const fixtures = { app, page };
  const { client } = await app.launchReadOnly('maya@example.com');
  await app.openLink(`morrow://titles/${(await fetchItem(client, 'Night Desk')).id}`);
  await saveRequestStates(fixtures, 'friends-recommend', '/friends', () =>
    clickButton(page, 'Recommend'),
  );
  await closeSheet(page);

  await saveRequestStates(fixtures, 'watch-together', '/items/*/viewing-group', () =>
    clickButton(page, 'Watch Together'),
  );
});

test('household-member-set-states', async ({ app, page }) => {
  await app.launchReadOnly('maya@example.com');
  await app.openLink('morrow://household');
  await saveRequestStates({ app, page }, 'household-member-set', '/household/assigned-items*', () =>
    clickButton(page, /^Everyone/),
  );
});

test('services-nested-states', async ({ app, page }) => {
  const fixtures = { app, page };
  await app.launchReadOnly('maya@example.com');
  await saveRequestStates(fixtures, 'services-planner', '/service-planner', () =>
    app.openLink('morrow://settings/services'),
  );
  await page.unrouteAll();
  await app.resetQueries();

  await saveRequestStates(fixtures, 'services-picker', '/streaming-services*', () =>
    clickButton(page, 'Edit'),
  );
});
