import { fireEvent, screen } from '@testing-library/react-native';

import { setWindow } from '../../../test/support/device';
import {
  createCatalogLink,
  createCity,
  createCreator,
  createEventLocation,
  createEventLocations,
  createItem,
  createNearbyEvent,
  createUpcomingMovie,
} from '../../../test/support/factories/catalog';
import {
  createCreatorListEntry,
  createMyListPage,
  createSearchResults,
} from '../../../test/support/factories/lists';
import {
  enterText,
  findHeading,
  pressButton,
  pressControl,
} from '../../../test/support/interactions';
import { setUpScreens } from '../../../test/support/screen-harness';
import { renderItemScreen } from '../../../test/support/screen-states';
import { getLocalDate } from '../../../test/support/start-time';
import { findItemHeading, waitForSync } from '../../../test/support/tracking-screens';

const ALBUM = createItem('Slow Weather', { category: 'music' });
const ARTIST = createCreator('Juniper Vale', {
  subtitle: 'Folk pop, Canada',
  upcomingWorks: [createUpcomingMovie('Early Frost', 30, { category: 'music' })],
  releasedWorks: [ALBUM],
  links: [createCatalogLink('listen', 'Bandcamp')],
  otherEventCount: 6,
});

const app = setUpScreens();

function renderArtist(fields = {}) {
  return app.renderScreen('Creator', {
    params: { creatorId: ARTIST.id },
    responses: { 'GET /creators/{id}': { ...ARTIST, ...fields } },
  });
}

it('opens from Quick Add and follows the creator', async () => {
  const author = {
    ...ARTIST,
    kind: 'author',
    subtitle: 'Novelist',
    links: [createCatalogLink('buy', 'Bookshop')],
  };
  await app.renderScreen('Brief', {
    responses: {
      'GET /search': createSearchResults([author]),
      'GET /creators/{id}': author,
      'PUT /follows/creator/{id}': null,
    },
  });

  await enterText('Quick Add', 'juniper');
  await pressButton(/Novelist/);
  await pressButton('Follow');

  for (const name of ['Upcoming', 'Where to buy', 'Released']) await findHeading(name);
  await app.api.waitForRequest('PUT /follows/creator/juniper-vale', { isFollowed: true });
});

it('opens from My List', async () => {
  await app.renderScreen('MyList', {
    responses: {
      'GET /my-list': ({ query }) =>
        createMyListPage(query.category === 'music' ? [createCreatorListEntry(ARTIST)] : []),
      'GET /creators/juniper-vale': ARTIST,
    },
  });

  await pressControl('tab', /^Music/);
  await pressButton(/Folk pop, Canada/);

  expect(await findItemHeading('Juniper Vale')).toBeOnTheScreen();
});

it('opens from a Title page, with every section on a wide screen', async () => {
  setWindow({ width: 800 });
  await renderItemScreen(
    app,
    { ...ALBUM, creators: [ARTIST] },
    { 'GET /creators/juniper-vale': ARTIST },
  );

  await pressButton(/Folk pop, Canada/);

  for (const name of ['Upcoming', 'Live dates', 'Where to listen', 'Released']) {
    expect(await findHeading(name)).toBeOnTheScreen();
  }
});

it('offers tickets for a nearby event that is on sale', async () => {
  const event = createNearbyEvent('Winter Tour');
  await renderArtist({ locationNames: ['London'], nearbyEvents: [event] });

  await pressButton(/^Tickets for/);

  expect(app.services.browser.openUrl).toHaveBeenCalledWith(event.ticketUrl);
});

it('lists the rest of the tour after the nearby dates', async () => {
  const otherEvents = [createNearbyEvent('Spring Tour', { city: 'Berlin', distanceKm: null })];
  await renderArtist({ locationNames: ['London'], otherEvents });

  await findHeading('Elsewhere');

  expect(screen.getByText('Berlin')).toBeOnTheScreen();
});

it('shows the on-sale time instead of Tickets before the sale', async () => {
  const event = createNearbyEvent('Winter Tour', { onSaleAt: `${getLocalDate(3)}T10:00:00Z` });
  await renderArtist({ locationNames: ['London'], nearbyEvents: [event] });

  await screen.findByText(/^London · on sale/);

  expect(screen.queryByRole('button', { name: /^Tickets for/ })).not.toBeOnTheScreen();
});

it('keeps options that were set offline when the refetch after their sync fails', async () => {
  app.api.setResponses({ 'PUT /follows/creator/{id}': null, 'PATCH /follows/creator/{id}': null });
  await renderArtist();
  await pressButton('More options');
  app.setOnline(false);
  await pressButton(/Then you can mute it/);
  await pressControl('switch', 'Mute alerts');
  await pressControl('switch', 'Keep private');

  app.requests.fail('GET /creators', { status: 500 });
  app.setOnline(true);

  await waitForSync(app);
  expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(2);
  expect(app.api.listRequests('PATCH /follows/creator/juniper-vale')).toMatchObject([
    { body: { isMuted: true } },
    { body: { isPrivate: true } },
  ]);
});

it('retries after a failed request', async () => {
  const endFailure = app.requests.fail('GET /creators', { status: 500 });
  await renderArtist();
  await screen.findByText('Couldn’t load the details');

  endFailure();
  await pressButton('Try again');

  expect(await findHeading('Juniper Vale')).toBeOnTheScreen();
});

describe('choosing an event location', () => {
  it('sends the rounded device position under the name of the nearest city', async () => {
    app.api.setResponses({ 'GET /cities/nearest': { city: createCity('Manchester') } });
    app.api.setResponsesAfter(
      'POST /event-locations',
      { 'GET /creators/{id}': { ...ARTIST, locationNames: ['Manchester'] } },
      createEventLocation('Manchester'),
    );
    await renderArtist();

    await pressButton('Choose a place');
    await pressButton(/^Use my location/);

    await app.api.waitForRequest('POST /event-locations', {
      name: 'Manchester',
      latitude: 53.48,
      longitude: -2.24,
    });
    expect(await findHeading('Near Manchester')).toBeOnTheScreen();
  });

  it('replaces the free location with a typed city when permission is denied', async () => {
    app.services.geolocation.setPermissionDenied(true);
    const openSystemSettings = jest.spyOn(app.services.geolocation, 'openSystemSettings');
    app.api.setResponses({
      'GET /event-locations': createEventLocations([createEventLocation('Manchester')]),
      'GET /cities': { cities: [createCity('São Paulo')] },
      'PATCH /event-locations/{id}': createEventLocation('São Paulo'),
    });
    await renderArtist({ locationNames: ['Manchester'] });
    await findHeading('Near Manchester');
    await waitForSync(app);

    await pressButton('Change');
    await pressButton(/^Use my location/);
    await pressButton('Open Settings');
    await enterText('Search for a city', ' sao paulo ');
    fireEvent.press(await screen.findByText('São Paulo'));

    await screen.findByText('6 dates announced elsewhere.');
    expect(openSystemSettings).toHaveBeenCalledTimes(1);
    await app.api.waitForRequest('PATCH /event-locations/manchester', { name: 'São Paulo' });
  });
});
