import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { DeviceEventEmitter, Platform } from 'react-native';

import { setFollowOptions } from '@/lib/api/generated';

import { setUpApp } from './support/app-harness';
import { enterText, pressButton, pressControl } from './support/interactions';
import { fetchItem, followItem } from './support/tracking';
import { transformResponses } from './support/tracking-screens';

const UNAVAILABLE_FAILURE = { status: 503, code: 'search_unavailable' };

const app = setUpApp();

async function launchAndSearch(text: string) {
  const account = await app.launchSignedIn();
  await enterText('Quick Add', text);
  return account;
}

it.each([
  ['a title', 'cafe manana', 'Café Mañana'],
  ['a creator', '  JUNIPER ', 'Juniper Vale'],
  ['a link', 'https://www.tvmaze.com/shows/900001', 'The Salt Line'],
])('follows %s in one tap', async (_kind, text, name) => {
  await launchAndSearch(text);

  await pressButton(`Follow ${name}`);

  expect(await screen.findByText('1 of 25 free follows used')).toBeOnTheScreen();
  expect(screen.getByLabelText(`Unfollow ${name}`)).toBeOnTheScreen();
});

it('offers "I’m caught up" after following a show that has aired', async () => {
  const { client } = await launchAndSearch('night desk');
  await pressButton('Follow Night Desk');

  await pressButton('I’m caught up');

  await waitFor(async () =>
    expect((await fetchItem(client, 'Night Desk')).progress.watchedCount).toBe(8),
  );
});

it('asks for an event location after following a performer', async () => {
  await launchAndSearch('wendell');
  await pressButton('Follow Wendell Achebe');

  await pressButton('Choose a place');

  expect(await screen.findByLabelText('Search for a city')).toBeOnTheScreen();
});

it('restores an uncached muted, private follow when unfollowing is undone', async () => {
  const options = { isMuted: true, isPrivate: true };
  const { client, email } = await app.createAccount();
  const { id } = await followItem(client, 'Perihelion');
  await setFollowOptions({
    client,
    path: { targetType: 'item', id },
    body: { ...options, mutationId: randomUUID(), updatedAt: new Date(0).toISOString() },
  });
  app.requests.fail('GET /my-list', { status: 404, code: 'not_found' });
  await app.launchSignedIn(email);
  await enterText('Quick Add', 'perihelion');
  await pressButton('Unfollow Perihelion');
  await screen.findByText('0 of 25 free follows used');

  fireEvent.press(await screen.findByText('Undo'));
  await (await app.runtime.sessionManager.getSession()).mutationQueue.drain();

  await waitFor(async () =>
    expect(await fetchItem(client, 'Perihelion')).toMatchObject({ isFollowed: true, ...options }),
  );
});

it('shows the credit that a provider requires beside its results', async () => {
  const credit = { name: 'Google Books', url: 'https://example.com/', notice: 'Powered by Google' };
  transformResponses(app, '/search', (body) => ({ ...body, credits: [credit] }));

  await launchAndSearch('ember');

  expect(await screen.findByText(credit.notice)).toBeOnTheScreen();
});

it('hides the tab bar while it is open', async () => {
  await launchAndSearch('halcyon');
  await waitFor(() => expect(screen.queryByText('For You')).not.toBeOnTheScreen());

  await pressButton('Done');

  expect(await screen.findByText('For You')).toBeOnTheScreen();
});

it('filters the results by category', async () => {
  await launchAndSearch('the s');
  await screen.findByText('The Salt Line');

  await pressControl('tab', 'Books');

  expect(await screen.findByText('The Second Witness')).toBeOnTheScreen();
  expect(screen.queryByText('The Salt Line')).not.toBeOnTheScreen();
});

it('shows local matches while the providers have not answered', async () => {
  app.requests.delay('GET /search?query=halcyon&scope=all');

  await launchAndSearch('halcyon');

  expect(await screen.findByText('Halcyon Station')).toBeOnTheScreen();
  expect(screen.getByLabelText('Searching')).toBeOnTheScreen();
});

it('replaces the results of unrelated text with a spinner', async () => {
  await launchAndSearch('halcyon');
  await screen.findByText('Halcyon Station');
  app.requests.delay('GET /search');

  await enterText('Quick Add', 'juniper');

  await waitFor(() => expect(screen.queryAllByText('Halcyon Station').length).toBe(0));
  expect(screen.getByLabelText('Searching')).toBeOnTheScreen();
});

it.each([
  ['refusal', UNAVAILABLE_FAILURE],
  ['timeout', { code: 'timeout' }],
])('keeps the text after a %s and retries it', async (_kind, failure) => {
  const restoreRequests = app.requests.fail('GET /search', failure);
  await launchAndSearch('halcyon');
  await screen.findByText('Search unavailable');

  restoreRequests();
  await pressButton('Try again');

  expect(await screen.findByText('Halcyon Station')).toBeOnTheScreen();
});

it('keeps local matches when the provider search fails', async () => {
  app.requests.fail('GET /search?query=halcyon&scope=all', UNAVAILABLE_FAILURE);

  await launchAndSearch('halcyon');

  expect(await screen.findByText('Halcyon Station')).toBeOnTheScreen();
  expect(await screen.findByText('Search unavailable')).toBeOnTheScreen();
});

it('names the categories whose provider failed', async () => {
  transformResponses(app, 'scope=all', (body) => ({
    ...body,
    unavailableCategories: ['game', 'book'],
  }));

  await launchAndSearch('halcyon');

  expect(await screen.findByText('Books and Games could not be searched.')).toBeOnTheScreen();
});

it.each([
  ['zzzzqqq', 'No matches'],
  ['https://example.com/', 'Morrow can’t read this link'],
])('answers %s with "%s"', async (text, expected) => {
  await launchAndSearch(text);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('runs a search typed offline after reconnecting', async () => {
  await app.launchSignedIn();
  app.setOnline(false);
  await enterText('Quick Add', 'halcyon');
  await screen.findByText('Search needs a connection');

  app.setOnline(true);

  expect(await screen.findByText('Halcyon Station')).toBeOnTheScreen();
});

it('opens with the query parameter of the Brief route', async () => {
  await app.launchSignedIn();

  app.openLink('morrow://brief?query=juniper');

  expect(await screen.findByLabelText('Follow Juniper Vale')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quick Add')).toHaveDisplayValue('juniper');
});

if (Platform.OS === 'android') {
  it('closes on the back button', async () => {
    await launchAndSearch('halcyon');
    await screen.findByText('Halcyon Station');

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(await screen.findByText('Follow your first release')).toBeOnTheScreen();
    expect(screen.getByLabelText('Quick Add')).toHaveDisplayValue('');
  });
}
