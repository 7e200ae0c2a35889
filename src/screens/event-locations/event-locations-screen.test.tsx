import { screen } from '@testing-library/react-native';

import { PAID_USER_FIELDS } from '../../../test/support/factories/accounts';
import {
  createCity,
  createEventLocation,
  createEventLocations,
} from '../../../test/support/factories/catalog';
import { enterText, pressButton, pressControl } from '../../../test/support/interactions';
import { NOT_FOUND } from '../../../test/support/request-interceptor';
import { setUpScreens } from '../../../test/support/screen-harness';

const MANCHESTER = createEventLocation('Manchester');
const LONDON = createEventLocation('London');

const app = setUpScreens();

function createPaidResponses(locations) {
  return { 'GET /event-locations': createEventLocations(locations, { locationLimit: 5 }) };
}

function renderPaidLocations(locations) {
  return app.renderScreen('EventLocations', {
    user: PAID_USER_FIELDS,
    responses: createPaidResponses(locations),
  });
}

it('asks for a city when the device has no position', async () => {
  app.services.geolocation.coordinates = null;
  await app.renderScreen('EventLocations');

  await pressButton(/^Add a place/);
  await pressButton(/^Use my location/);

  expect(await screen.findByText(/type a city instead/)).toBeOnTheScreen();
});

it('keeps the typed city when saving fails', async () => {
  app.requests.fail('POST /event-locations');
  app.api.setResponses({
    'GET /cities': { cities: [createCity('Manchester', { area: 'New Hampshire, United States' })] },
  });
  await app.renderScreen('EventLocations');

  await pressButton(/^Add a place/);
  await enterText('Search for a city', 'Manchester, NH');
  await pressButton(/New Hampshire/);

  await screen.findByText('Couldn’t save this place');
  expect(screen.getByLabelText('Search for a city')).toHaveDisplayValue('Manchester, NH');
});

it('sets a radius on the paid plan', async () => {
  const widerLocation = { ...LONDON, radiusKm: 100 };
  app.api.setResponsesAfter(
    'PATCH /event-locations/london',
    createPaidResponses([MANCHESTER, widerLocation]),
    widerLocation,
  );
  await renderPaidLocations([MANCHESTER, LONDON]);

  await pressButton('London');
  await pressControl('radio', '100 km');

  await screen.findByText('Within 100 km', { includeHiddenElements: true });
  await app.api.waitForRequest('PATCH /event-locations/london', { radiusKm: 100 });
});

it('offers another location once one of five is removed', async () => {
  const otherLocations = ['Bath', 'Hull', 'Leeds', 'York'].map((name) => createEventLocation(name));
  app.api.setResponsesAfter('DELETE /event-locations/london', createPaidResponses(otherLocations));
  await renderPaidLocations([LONDON, ...otherLocations]);
  await screen.findByText('All 5 places used');

  await pressButton('London');
  await pressButton('Remove');
  await pressButton('Remove place');

  expect(await screen.findByRole('button', { name: 'Add another place' })).toBeOnTheScreen();
});

it('removes a location that another device has deleted, without an error', async () => {
  await renderPaidLocations([LONDON]);
  await pressButton('London');
  app.api.setResponses(createPaidResponses([]));
  app.requests.fail('DELETE /event-locations', NOT_FOUND);

  await pressButton('Remove');
  await pressButton('Remove place');

  expect(await screen.findByRole('button', { name: /^Add a place/ })).toBeOnTheScreen();
});

it('shows inactive locations in Settings after a downgrade and opens the Paywall for more', async () => {
  const locations = createEventLocations([MANCHESTER, { ...LONDON, isActive: false }]);
  await app.renderScreen('Settings', { responses: { 'GET /event-locations': locations } });
  await screen.findByText('Within 50 km');
  await screen.findByText('Paused without Morrow Plus');

  await pressButton(/^Add another place/);

  expect(await screen.findByText('Restore purchases')).toBeOnTheScreen();
});
