import { screen, waitFor } from '@testing-library/react-native';
import { milliseconds } from 'date-fns/milliseconds';

import { setUpApp } from './support/app-harness';
import { pressButton, pressControl } from './support/interactions';
import { fetchItem, followItem } from './support/tracking';
import { openItem, openMyList, waitForOfflineData, waitForSync } from './support/tracking-screens';

const MAX_LAUNCH_REQUEST_COUNT = 10;
const MAX_MARK_REQUEST_COUNT = 4;
const DAY_MS = milliseconds({ days: 1 });

const app = setUpApp();
let account;

/** Waits until the device is registered and no response has led to a further request. */
async function waitUntilIdle() {
  await waitFor(() =>
    expect(app.requests.lines).toContainEqual(expect.stringMatching(/^PUT \/devices/)),
  );
  let requestCount;
  do {
    requestCount = app.requests.lines.length;
    await waitForSync(app);
  } while (app.requests.lines.length > requestCount);
}

async function recordRequests(action) {
  await waitUntilIdle();
  const startIndex = app.requests.lines.length;
  await action();
  await waitUntilIdle();
  return app.requests.lines.slice(startIndex);
}

/** The query cache measures age by the system clock, which `app.setClock` does not move. */
async function backdateStoredQueries(elapsedMs) {
  const { storage } = app.services;
  const keys = (await storage.getAllKeys()).filter((key) => key.includes('/query-cache/'));
  for (const key of keys) {
    const query = JSON.parse(await storage.getItem(key));
    query.state.dataUpdatedAt -= elapsedMs;
    await storage.setItem(key, JSON.stringify(query));
  }
}

async function relaunchAfter(elapsedMs) {
  app.terminate();
  await app.setClock(app.services.clock.getNow() + elapsedMs);
  await backdateStoredQueries(elapsedMs);
  app.requests.reset();
  await app.launch();
  await screen.findByRole('heading', { name: 'My Brief' });
  await waitUntilIdle();
}

/** Compares lengths with `toHaveLength`, so that a failure prints `lines`. */
function expectAtMost(lines, maxCount) {
  expect(lines).toHaveLength(Math.min(lines.length, maxCount));
}

beforeEach(async () => {
  // 18 follows, 9 of them shows, with friends and a household.
  account = await app.launchSignedIn('maya@example.com');
  await waitForOfflineData(app);
  await waitUntilIdle();
});

describe('a launch on the next day', () => {
  beforeEach(() => relaunchAfter(DAY_MS));

  it('makes at most 10 requests', () => {
    expect(app.requests.lines).toContainEqual(expect.stringMatching(/^GET \/brief/));
    expectAtMost(app.requests.lines, MAX_LAUNCH_REQUEST_COUNT);
  });

  it('keeps Up Next available offline for any people', async () => {
    app.setOnline(false);
    app.openLink('morrow://up-next');

    for (const name of ['Leo', 'Ida', 'Maya']) await pressControl('checkbox', name);

    expect(await screen.findByText('Leo is 2 behind')).toBeOnTheScreen();
  });

  it('keeps episodes markable offline', async () => {
    app.setOnline(false);
    await openMyList();

    for (const number of [4, 5]) await pressButton(`Mark S1 E${number} of Night Desk as watched`);

    expect(await screen.findByText('Seen 5 of 8')).toBeOnTheScreen();
  });
});

it('makes at most 10 requests at a launch that finds every offline copy outdated', async () => {
  await relaunchAfter(4 * DAY_MS);

  expect(app.requests.lines).toContainEqual(expect.stringMatching(/^GET \/offline.*itemIds/));
  expectAtMost(app.requests.lines, MAX_LAUNCH_REQUEST_COUNT);
});

it('adds only the household’s request to the first launch after signing in', () => {
  const signInLines = ['POST /auth/sessions', 'GET /household'];

  const launchLines = app.requests.lines.filter((line) => !signInLines.includes(line));

  expectAtMost(launchLines, MAX_LAUNCH_REQUEST_COUNT);
});

it('refreshes another offline list at launch if its follows changed elsewhere', async () => {
  await followItem(account.client, 'Drift Protocol');
  await relaunchAfter(DAY_MS);
  app.setOnline(false);

  await openMyList();
  await pressControl('tab', /^Games/);

  expect(await screen.findByText('Drift Protocol')).toBeOnTheScreen();
});

describe('a mark makes at most 4 requests', () => {
  async function expectMarkWithinLimit(pressMark) {
    const lines = await recordRequests(pressMark);
    expect(lines).toContainEqual(expect.stringMatching(/^PUT \/items/));
    expectAtMost(lines, MAX_MARK_REQUEST_COUNT);
  }

  // First, because the later tests share the account and mark its prompted episodes.
  it('on a watch prompt', async () => {
    await relaunchAfter(2 * DAY_MS);

    await expectMarkWithinLimit(() => pressButton('Yes'));
  });

  it('on a card in My Brief', async () => {
    await expectMarkWithinLimit(() => pressControl('checkbox', /The Salt Line/));
  });

  it('in Up Next', async () => {
    app.openLink('morrow://up-next');

    await expectMarkWithinLimit(() => pressControl('checkbox', /of Night Desk as watched/));
  });

  it('on the screen of a group', async () => {
    app.openLink('morrow://household');
    await pressButton(/^Leo and Ida/);

    await expectMarkWithinLimit(() => pressControl('checkbox', /of Fourth Floor Walk-Up/));
  });

  it('in My List', async () => {
    await openMyList();

    await expectMarkWithinLimit(() => pressButton(/^Mark .* of Night Desk as watched/));
  });

  it('on the screen of a show above My List, for an episode with an open prompt', async () => {
    await relaunchAfter(2 * DAY_MS);
    await openMyList();
    await openItem(app, await fetchItem(account.client, 'Halcyon Station'));

    await expectMarkWithinLimit(() => pressControl('checkbox', /Homecoming/));
  });

  it('on the screen of a movie', async () => {
    await openItem(app, await fetchItem(account.client, 'Heist at Noon'));

    await expectMarkWithinLimit(() => pressControl('checkbox', 'Mark as watched'));
  });
});
