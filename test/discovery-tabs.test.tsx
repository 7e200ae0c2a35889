import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { sendRecommendation } from '@/lib/api/generated';

import { setUpApp } from './support/app-harness';
import { createFriendship } from './support/friends';
import { pressButton, pressControl } from './support/interactions';
import { fetchItem } from './support/tracking';
import { findItemHeading } from './support/tracking-screens';

const app = setUpApp();

async function openTab(name: string) {
  fireEvent.press((await screen.findAllByText(name)).at(-1));
}

async function launchWithRecommendation(title: string) {
  const [sender, recipient] = [await app.createAccount(), await app.createAccount()];
  await createFriendship(sender, recipient);
  const itemId = (await fetchItem(sender.client, title)).id;
  await sendRecommendation({ client: sender.client, body: { itemId, friendIds: [recipient.id] } });

  await app.launchSignedIn(recipient.email);
  await openTab('For You');
  await screen.findByText(title);
  return recipient;
}

describe('For You', () => {
  it('states the reason for each kind of entry', async () => {
    await app.launchSignedIn('maya@example.com');

    await openTab('For You');

    await screen.findByText('Jonas recommends');
    for (const text of [
      '“See it on the biggest screen you can find.”',
      'Loved by friends',
      'You loved Ember and Oath',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('keeps a followed suggestion only until the next visit', async () => {
    await app.launchSignedIn();
    await openTab('For You');
    await screen.findAllByText('Popular in Movies');

    await pressButton('Follow Perihelion');
    const { mutationQueue } = await app.runtime.sessionManager.getSession();
    await waitFor(() => expect(mutationQueue.store.getState().entries).toEqual([]));
    expect(screen.getByRole('button', { name: 'Unfollow Perihelion' })).toBeOnTheScreen();

    await openTab('News');
    await openTab('For You');
    await waitFor(() => expect(screen.queryByText('Perihelion')).not.toBeOnTheScreen());
  });

  it('adds a recommendation to My List', async () => {
    const { client } = await launchWithRecommendation('Room 614');

    await pressButton('Add to My List: Room 614');

    await screen.findByText('In My List');
    await waitFor(async () => expect((await fetchItem(client, 'Room 614')).isFollowed).toBe(true));
  });

  it('opens the Title page of a recommendation that is in My List', async () => {
    await launchWithRecommendation('Room 614');
    await pressButton('Add to My List: Room 614');

    await pressButton('In My List. Open Room 614');

    expect(await screen.findByText('Following')).toBeOnTheScreen();
  });

  it('dismisses a recommendation and restores it with Undo', async () => {
    await launchWithRecommendation('Room 614');

    await pressButton('Dismiss Room 614');
    await waitFor(() => expect(screen.queryByText('Alex recommends')).not.toBeOnTheScreen());
    fireEvent.press(await screen.findByText('Undo'));

    expect(await screen.findByText('Alex recommends')).toBeOnTheScreen();
  });

  it('keeps a recommendation that cannot be dismissed offline', async () => {
    await launchWithRecommendation('Room 614');
    app.setOnline(false);

    await pressButton('Dismiss Room 614');

    await screen.findByText('Can’t reach Morrow. Check your connection.');
    expect(screen.getByText('Alex recommends')).toBeOnTheScreen();
  });
});

describe('News', () => {
  it('groups changes by recency', async () => {
    await app.launchSignedIn('maya@example.com');

    await openTab('News');

    for (const name of ['Today', 'Last 7 days']) {
      expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
    }
  });

  it('opens the title of a change', async () => {
    await app.launchSignedIn('maya@example.com');
    await openTab('News');

    await pressButton(/Season 4 has a date/);

    expect(await findItemHeading('Fourth Floor Walk-Up')).toBeOnTheScreen();
  });

  it('filters trailers and opens one', async () => {
    await app.launchSignedIn('maya@example.com');
    await openTab('News');
    await screen.findByText('Tickets on sale');

    await pressControl('tab', 'Trailers');
    await pressButton('Watch the trailer for Perihelion');

    expect(screen.queryByText('Tickets on sale')).not.toBeOnTheScreen();
    expect(app.services.browser.openUrl).toHaveBeenCalledWith(
      'https://example.com/trailers/perihelion',
    );
  });

  it('leads from the empty state to For You', async () => {
    await app.launchSignedIn();
    await openTab('News');

    await pressButton('Find something to follow');

    expect(await screen.findByText('Popular and coming soon')).toBeOnTheScreen();
  });
});

describe.each([
  ['For You', 'GET /suggestions', 'Loved by friends'],
  ['News', 'GET /catalog-changes', 'Tickets on sale'],
])('%s without data', (tabName, requestLine, expectedText) => {
  it('retries after a failed request', async () => {
    const endFailure = app.requests.fail(requestLine, { status: 500 });
    await app.launchSignedIn('maya@example.com');
    await openTab(tabName);
    await screen.findByText(/^Couldn’t load/);

    endFailure();
    await pressButton('Try again');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('loads when the connection returns', async () => {
    await app.launchSignedIn('maya@example.com');
    app.setOnline(false);
    await openTab(tabName);
    await screen.findByText('You are offline');

    app.setOnline(true);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

it('shows the version, credits and legal pages under About', async () => {
  await app.launchSignedIn();
  await pressButton('Account');
  await pressButton('About');
  await screen.findByText('Version 1.0.0');

  for (const name of ['Privacy', 'Terms', 'GeoNames']) await pressButton(name);

  expect(app.services.browser.openUrl.mock.calls.flat()).toEqual([
    `${app.serverUrl}/privacy`,
    `${app.serverUrl}/terms`,
    'https://www.geonames.org',
  ]);
});
