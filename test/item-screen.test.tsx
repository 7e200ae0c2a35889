import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import * as checkCircleModule from '@/components/ui/check-circle';

import { setUpApp } from './support/app-harness';
import { setWindow } from './support/device';
import { pressButton, pressControl } from './support/interactions';
import { fetchItem } from './support/tracking';
import {
  findCheckbox,
  launchFollowing,
  listHeadings,
  openItem,
  transformResponses,
  waitForSync,
} from './support/tracking-screens';

const app = setUpApp();

async function openFollowedItem(title: string) {
  const { client, items } = await launchFollowing(app, [title]);
  await openItem(app, items[0]);
  return {
    item: items[0],
    waitForServerItem: (expected) =>
      waitFor(async () => expect(await fetchItem(client, title)).toMatchObject(expected)),
  };
}

it('offers "I’m caught up" after following a show that has aired', async () => {
  const { client } = await app.launchSignedIn();
  await openItem(app, await fetchItem(client, 'Night Desk'));

  await pressButton('Follow');
  await pressButton('I’m caught up');

  await screen.findByText('Caught up');
  await waitFor(async () =>
    expect(await fetchItem(client, 'Night Desk')).toMatchObject({
      isFollowed: true,
      progress: { watchedCount: 8 },
    }),
  );
});

it('opens at the first unwatched season', async () => {
  const { client } = await app.launchSignedIn('maya@example.com');

  await openItem(app, await fetchItem(client, 'The Salt Line'));

  expect(await screen.findByRole('tab', { name: 'Season 2' })).toBeSelected();
});

describe('when the window becomes wide', () => {
  it('keeps the selected season', async () => {
    await openFollowedItem('The Salt Line');
    await pressControl('tab', 'Specials');

    setWindow({ width: 800 });

    expect(await findCheckbox(/Making The Salt Line/, false)).toBeOnTheScreen();
  });

  it.each([
    ['the overview', 'Recommend', 'Recommend Black Pine County'],
    ['an episode', /Widowmaker/, 'Widowmaker'],
  ])('keeps a sheet of %s open', async (_source, buttonName, sheetTitle) => {
    await openFollowedItem('Black Pine County');
    await pressButton(buttonName);
    const heading = await screen.findByRole('heading', { name: sheetTitle });

    setWindow({ width: 800 });

    expect(listHeadings()).toEqual([sheetTitle]);
    expect(heading).toBeOnTheScreen();
  });
});

it('re-renders only the marked episode', async () => {
  const renderCheckbox = jest.spyOn(checkCircleModule, 'CheckCircle');
  await openFollowedItem('Night Desk');
  await findCheckbox(/^S1 E8,/, false);
  renderCheckbox.mockClear();

  await pressControl('checkbox', /^S1 E1,/);
  await waitForSync(app);

  expect(renderCheckbox.mock.calls.map(([props]) => props.isChecked)).toEqual([true]);
  renderCheckbox.mockRestore();
});

it('closes its menu when a link opens another screen', async () => {
  await openFollowedItem('Night Desk');
  await pressButton('More options');
  await screen.findByText('Mute alerts');

  app.openLink('morrow://settings');

  await waitFor(() => expect(screen.queryByText('Mute alerts')).not.toBeOnTheScreen());
});

it('dismisses a toast when a sheet opens', async () => {
  await openFollowedItem('Night Desk');
  await pressControl('checkbox', /^S1 E1,/);
  await screen.findByText('Undo');

  await pressButton('More options');

  await screen.findByText('Mute alerts');
  expect(screen.queryByText('Undo', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

it('keeps the earlier marks when marking a season is undone', async () => {
  const { waitForServerItem } = await openFollowedItem('Night Desk');
  await pressControl('checkbox', /^S1 E1,/);
  await screen.findByText('Seen 1 of 8');
  await pressButton('Mark season');
  await screen.findByText('7 episodes marked as watched');

  fireEvent.press(await screen.findByText('Undo'));

  await screen.findByText('Seen 1 of 8');
  await waitForServerItem({ progress: { watchedCount: 1, nextEpisode: { number: 2 } } });
});

it('offers to mark up to an episode that was marked out of order', async () => {
  await openFollowedItem('Night Desk');

  await pressControl('checkbox', /^S1 E4,/);
  await pressButton('Mark up to here');

  expect(await screen.findByText('Seen 4 of 8')).toBeOnTheScreen();
});

it('marks across seasons from the sheet of an episode', async () => {
  const { waitForServerItem } = await openFollowedItem('Black Pine County');
  await pressControl('tab', 'Season 2');

  await pressButton(/The Lookout/);
  await pressButton(/Mark up to here/);

  await waitForServerItem({ progress: { watchedCount: 8, nextEpisode: { season: 2, number: 3 } } });
});

it('marks a book as read', async () => {
  const { waitForServerItem } = await openFollowedItem('Ember and Oath');

  await pressControl('checkbox', 'Mark as read');

  await findCheckbox('Read', true);
  await waitForServerItem({ progress: { isFinished: true } });
});

it('loves a title', async () => {
  const { waitForServerItem } = await openFollowedItem('Ember and Oath');

  await pressButton('Love');

  await waitForServerItem({ progress: { isLoved: true } });
});

it('restores a muted, private follow when unfollowing is undone', async () => {
  const { waitForServerItem } = await openFollowedItem('Night Desk');
  app.setOnline(false);
  await pressButton('More options');
  await pressControl('switch', 'Mute alerts');
  await pressControl('switch', 'Keep private');
  await screen.findByRole('switch', { name: 'Keep private', checked: true });

  await pressButton('Unfollow');
  fireEvent.press(await screen.findByText('Undo'));
  app.setOnline(true);
  await (await app.runtime.sessionManager.getSession()).mutationQueue.drain();

  await waitForServerItem({ isFollowed: true, isMuted: true, isPrivate: true });
});

it('shows that a follow is muted', async () => {
  transformResponses(app, '/items/', (item) => ({ ...item, isMuted: true }));

  await openFollowedItem('Perihelion');

  expect(await screen.findByText('Muted')).toBeOnTheScreen();
});

it('says that the work of a followed creator is already in the brief', async () => {
  const { client } = await app.launchSignedIn('maya@example.com');

  await openItem(app, await fetchItem(client, 'Slow Weather'));

  expect(await screen.findByText(/^You follow Juniper Vale/)).toBeOnTheScreen();
});

it('opens a link in the in-app browser', async () => {
  const { item } = await openFollowedItem('Night Desk');

  await pressButton(new RegExp(`^${item.links[0].name}`));

  expect(app.services.browser.openUrl).toHaveBeenCalledWith(item.links[0].url);
});

it('asks for a store rating after a finished show', async () => {
  await openFollowedItem('Dry Country');

  await pressButton('Mark season');

  await waitFor(() => expect(app.services.storeReview.requestCount).toBe(1), { timeout: 20_000 });
});

it('mounts under 60 rows of a season with 1,000 episodes', async () => {
  transformResponses(app, '/items/', (item) => ({
    ...item,
    episodes: Array.from({ length: 1000 }, (_, index) => ({
      ...item.episodes?.[0],
      id: `episode-${index}`,
      number: index + 1,
    })),
  }));

  await openFollowedItem('Night Desk');

  await screen.findByText('Seen 0 of 1000');
  expect((await screen.findAllByRole('checkbox')).length).toBeLessThan(60);
});

it('loads the details on "Try again" after a failure', async () => {
  const { client } = await app.launchSignedIn();
  const item = await fetchItem(client, 'Night Desk');
  const stopFailing = app.requests.fail('GET /items', { status: 500 });
  app.openLink(`morrow://titles/${item.id}`);
  await screen.findByText('Couldn’t load the details');

  stopFailing();
  await pressButton('Try again');

  expect(await screen.findByText(item.synopsis)).toBeOnTheScreen();
});

it('says that an unknown title was not found', async () => {
  await app.launchSignedIn();

  app.openLink(`morrow://titles/${randomUUID()}`);

  expect(await screen.findByText('Title not found')).toBeOnTheScreen();
});
