import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addEventLocation, deleteEventLocation, listEventLocations } from '@/lib/api/generated';

import { setUpApp } from './support/app-harness';
import { fetchCreator } from './support/creators';
import { setWindow } from './support/device';
import { enterText, pressButton, pressControl } from './support/interactions';
import { fetchItem } from './support/tracking';
import { openMyList, openItem } from './support/tracking-screens';
import { setSubscriptionState } from './support/billing';

const MANCHESTER = { name: 'Manchester', latitude: 53.48, longitude: -2.24 };
const LONDON = { name: 'London', latitude: 51.51, longitude: -0.13 };

const app = setUpApp();

async function createAccountWithLocations(locations, plan = 'free') {
  const account = await app.createAccount();
  if (plan === 'paid') await setSubscriptionState(account, 'renewing');
  for (const body of locations) await addEventLocation({ client: account.client, body });
  return account;
}

async function launchOnCreator(name: string, locations = []) {
  const { client, email } = await createAccountWithLocations(locations);
  const creator = await fetchCreator(client, name);
  await app.launchSignedIn(email);
  app.openLink(`morrow://creators/${creator.id}`);
  return { client, creator };
}

async function launchOnSettings({ email }) {
  const account = await app.launchSignedIn(email);
  app.openLink('morrow://settings');
  return account;
}

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

async function fetchLocations(client) {
  return (await listEventLocations({ client })).data.locations;
}

describe('Creator page', () => {
  it('opens from Quick Add and follows the creator', async () => {
    const { client } = await app.launchSignedIn();

    await enterText('Quick Add', 'imogen');
    await pressButton(/Novelist/);
    await pressButton('Follow');

    for (const name of ['Upcoming', 'Where to buy', 'Released']) await findHeading(name);
    await waitFor(async () =>
      expect((await fetchCreator(client, 'Imogen Achterberg')).isFollowed).toBe(true),
    );
  });

  it('opens from My List', async () => {
    await launchOnCreator('Juniper Vale');
    await pressButton('Follow');
    await pressButton('Back');

    await openMyList();
    await pressControl('tab', /^Music/);
    await pressButton(/Folk pop, Canada/);

    expect(await findHeading('Juniper Vale')).toBeOnTheScreen();
  });

  it('opens from a Title page, with every section on a wide screen', async () => {
    setWindow({ width: 800 });
    const { client } = await app.launchSignedIn();

    await openItem(app, await fetchItem(client, 'Slow Weather'));
    await pressButton(/Folk pop, Canada/);

    for (const name of ['Upcoming', 'Live dates', 'Where to listen', 'Released']) {
      expect(await findHeading(name)).toBeOnTheScreen();
    }
  });

  it('offers tickets for a nearby event that is on sale', async () => {
    const { creator } = await launchOnCreator('Wendell Achebe', [MANCHESTER]);

    await pressButton(/^Tickets for/);

    expect(app.services.browser.openUrl).toHaveBeenCalledWith(creator.nearbyEvents[0].ticketUrl);
  });

  it('shows the on-sale time instead of Tickets before the sale', async () => {
    await launchOnCreator('Juniper Vale', [LONDON]);

    await screen.findByText(/^London · on sale/);

    expect(screen.queryByRole('button', { name: /^Tickets for/ })).not.toBeOnTheScreen();
  });

  it('keeps options that were set offline when the refetch after their sync fails', async () => {
    const { client } = await launchOnCreator('Juniper Vale');
    await pressButton('More options');
    app.setOnline(false);
    await pressButton(/Then you can mute it/);
    await pressControl('switch', 'Mute alerts');
    await pressControl('switch', 'Keep private');

    app.requests.fail('GET /creators', { status: 500 });
    app.setOnline(true);

    const { mutationQueue } = await app.runtime.sessionManager.getSession();
    await waitFor(() => expect(mutationQueue.store.getState().entries).toEqual([]));
    expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(2);
    expect(await fetchCreator(client, 'Juniper Vale')).toMatchObject({
      isMuted: true,
      isPrivate: true,
    });
  });

  it('retries after a failed request', async () => {
    const endFailure = app.requests.fail('GET /creators', { status: 500 });
    await launchOnCreator('Juniper Vale');
    await screen.findByText('Couldn’t load the details');

    endFailure();
    await pressButton('Try again');

    expect(await findHeading('Juniper Vale')).toBeOnTheScreen();
  });
});

describe('event locations', () => {
  it('stores the rounded device position under the name of the nearest city', async () => {
    const { client } = await launchOnCreator('Juniper Vale');

    await pressButton('Choose a place');
    await pressButton(/^Use my location/);

    await findHeading('Near Manchester');
    expect(await fetchLocations(client)).toMatchObject([{ ...MANCHESTER, radiusKm: 50 }]);
  });

  it('replaces the free location with a typed city when permission is denied', async () => {
    app.services.geolocation.setPermissionDenied(true);
    const openSystemSettings = jest.spyOn(app.services.geolocation, 'openSystemSettings');
    const { client } = await launchOnCreator('Juniper Vale', [MANCHESTER]);
    await findHeading('Near Manchester');
    const { queryClient } = await app.runtime.sessionManager.getSession();
    await waitFor(() => expect(queryClient.getQueryData(['event-locations'])).toBeDefined());

    await pressButton('Change');
    await pressButton(/^Use my location/);
    await pressButton('Open Settings');
    await enterText('Search for a city', ' sao paulo ');
    fireEvent.press((await screen.findAllByText('São Paulo'))[0]);

    await screen.findByText('6 dates announced elsewhere.');
    expect(openSystemSettings).toHaveBeenCalledTimes(1);
    expect(await fetchLocations(client)).toMatchObject([{ name: 'São Paulo' }]);
  });

  it('asks for a city when the device has no position', async () => {
    app.services.geolocation.coordinates = null;
    await launchOnSettings(await app.createAccount());

    await pressButton(/^Add a place/);
    await pressButton(/^Use my location/);

    expect(await screen.findByText(/type a city instead/)).toBeOnTheScreen();
  });

  it('keeps the typed city when saving fails', async () => {
    app.requests.fail('POST /event-locations');
    await launchOnSettings(await app.createAccount());

    await pressButton(/^Add a place/);
    await enterText('Search for a city', 'Manchester, NH');
    await pressButton(/New Hampshire/);

    await screen.findByText('Couldn’t save this place');
    expect(screen.getByLabelText('Search for a city')).toHaveDisplayValue('Manchester, NH');
  });

  it('sets a radius on the paid plan', async () => {
    const { client } = await launchOnSettings(
      await createAccountWithLocations([MANCHESTER, LONDON], 'paid'),
    );

    await pressButton('London');
    await pressControl('radio', '100 km');

    await screen.findByText('Within 100 km', { includeHiddenElements: true });
    expect(await fetchLocations(client)).toMatchObject([{ radiusKm: 50 }, { radiusKm: 100 }]);
  });

  it('offers another location once one of five is removed', async () => {
    const locations = [LONDON, ...Array(4).fill(MANCHESTER)];
    const { client } = await launchOnSettings(await createAccountWithLocations(locations, 'paid'));
    await screen.findByText('All 5 places used');

    await pressButton('London');
    await pressButton('Remove');
    await pressButton('Remove place');

    await screen.findByRole('button', { name: 'Add another place' });
    expect(await fetchLocations(client)).toHaveLength(4);
  });

  it('removes a location that another device has deleted, without an error', async () => {
    const { client } = await launchOnSettings(await createAccountWithLocations([LONDON], 'paid'));
    await pressButton('London');
    const [{ id }] = await fetchLocations(client);
    await deleteEventLocation({ client, path: { id } });

    await pressButton('Remove');
    await pressButton('Remove place');

    expect(await screen.findByRole('button', { name: /^Add a place/ })).toBeOnTheScreen();
  });

  it('shows inactive locations after a downgrade and opens the Paywall for more', async () => {
    const account = await createAccountWithLocations(
      [{ ...MANCHESTER, radiusKm: 100 }, LONDON],
      'paid',
    );
    await setSubscriptionState(account, 'expired');
    await launchOnSettings(account);
    await screen.findByText('Within 50 km');
    await screen.findByText('Paused without Morrow Plus');

    await pressButton(/^Add another place/);

    expect(await screen.findByText('Restore purchases')).toBeOnTheScreen();
  });
});
