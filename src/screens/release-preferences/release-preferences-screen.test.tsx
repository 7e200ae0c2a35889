import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { toast } from 'sonner-native';

import { createBrief, createBriefEntry } from '../../../test/support/factories/brief';
import { createCatalogLink, createItem, createShow } from '../../../test/support/factories/catalog';
import {
  enterText,
  findButton,
  pressButton,
  pressControl,
} from '../../../test/support/interactions';
import { setUpScreens } from '../../../test/support/screen-harness';
import { renderItemScreen } from '../../../test/support/screen-states';

const LUMEN = { id: 1, name: 'Lumen+', logoUrl: null };
const KESTREL = { id: 2, name: 'Kestrel', logoUrl: null };
const PREFERENCES = {
  services: [],
  platformIds: [],
  isTheatricalIncluded: true,
  isDigitalIncluded: true,
};
const EMPTY_ENTRY = {
  service: LUMEN,
  unwatchedMinutes: 0,
  unwatchedItemCount: 0,
  previewItems: [],
  nextRelease: null,
  seasonEndDate: null,
};

const app = setUpScreens();

function renderPlanner(entries = [], responses = {}) {
  return app.renderScreen('ReleasePreferences', {
    responses: {
      'GET /release-preferences': {
        ...PREFERENCES,
        services: entries.map(({ service }) => service),
      },
      'GET /service-planner': { householdName: 'Elm Street', entries },
      'GET /streaming-services': { services: [LUMEN, KESTREL] },
      ...responses,
    },
  });
}

it('finds a service and sends only that change', async () => {
  await renderPlanner([], { 'PATCH /release-preferences': { ...PREFERENCES, services: [LUMEN] } });

  await pressButton('Choose services');
  await enterText('Search services', 'lumen plus');
  await pressControl('checkbox', 'Lumen+');

  await app.api.waitForRequest('PATCH /release-preferences');
  expect(app.api.listRequests('PATCH /release-preferences')[0].body).toEqual({
    serviceChanges: { 1: true },
  });
  expect(await screen.findByRole('checkbox', { checked: true })).toHaveAccessibleName('Lumen+');
  expect(screen.queryByText('Kestrel')).not.toBeOnTheScreen();
});

it('shows an error that leaves the outcome open when a change gets no response', async () => {
  const showError = jest.spyOn(toast, 'error');
  app.requests.fail('PATCH /release-preferences');
  await renderPlanner();

  await pressControl('switch', 'Cinema dates');

  await waitFor(() =>
    expect(showError).toHaveBeenCalledWith(expect.stringMatching(/^This may not have been saved/)),
  );
});

it('restores a switch whose change could not be saved', async () => {
  app.requests.fail('PATCH /release-preferences', { status: 500 });
  await renderPlanner();

  await pressControl('switch', 'Cinema dates');

  await screen.findByText(/^Not saved/);
  expect(
    await screen.findByRole('switch', { name: 'Cinema dates', checked: true }),
  ).toBeOnTheScreen();
});

it('shows the hours that are waiting on a service', async () => {
  await renderPlanner([
    {
      ...EMPTY_ENTRY,
      unwatchedMinutes: 650,
      unwatchedItemCount: 1,
      previewItems: [createItem('Glass City')],
    },
  ]);

  expect(await screen.findByText('11 h waiting')).toBeOnTheScreen();
  expect(await findButton('Glass City')).toBeOnTheScreen();
});

it('offers the alert for a complete season on a service with nothing waiting', async () => {
  const show = createShow('Crown of Ash', [], { isFollowed: true });
  const nextRelease = createBriefEntry(show.title, '2099-04-03', {
    itemId: show.id,
    category: 'tv',
    type: 'episode',
    season: 1,
    episodeNumber: 1,
  });
  await renderPlanner([{ ...EMPTY_ENTRY, nextRelease, seasonEndDate: '2099-05-22' }], {
    'GET /items/{id}': show,
    'PATCH /follows/item/{id}': null,
  });

  await pressButton('Remind me when it’s complete');

  expect(screen.getByText(/^Nothing until .*April/)).toBeOnTheScreen();
  await app.api.waitForRequest('PATCH /follows/item/{id}', { alertMode: 'season_complete' });
});

it('words the rows of My Brief by the user’s services and platforms', async () => {
  const movie = { category: 'movie', type: 'streaming' };
  const laterReleases = [
    createBriefEntry('Perihelion', '2099-04-03', {
      ...movie,
      availability: 'subscribed',
      platforms: ['Lumen+'],
    }),
    createBriefEntry('Room 614', null, { ...movie, availability: 'unavailable' }),
    createBriefEntry('Starwright', null, {
      category: 'game',
      type: 'game',
      availability: 'unavailable',
      platforms: ['Switch'],
    }),
  ];
  await app.renderScreen('Brief', { responses: { 'GET /brief': createBrief({ laterReleases }) } });

  await pressButton(/^No date for you yet/);

  expect(await screen.findByText('Not on your services yet')).toBeOnTheScreen();
  expect(screen.getByText('Not announced for Switch')).toBeOnTheScreen();
  expect(screen.getByText('On Lumen+, which you have')).toBeOnTheScreen();
});

it('opens the user’s own service from the main button of a title', async () => {
  const links = [
    { ...createCatalogLink('stream', 'Lumen+'), isSubscribed: true, isPreferred: true },
    createCatalogLink('stream', 'Kestrel'),
  ];

  await renderItemScreen(
    app,
    createItem('Glass City', { category: 'movie', status: 'out_now', links }),
  );

  fireEvent.press(await screen.findByLabelText('Lumen+'));

  expect(app.services.browser.openExternalUrl).toHaveBeenCalledWith(links[0].url);
  expect(screen.queryByRole('button', { name: 'Where to watch' })).not.toBeOnTheScreen();
});

it('says that the planner is out of date while offline', async () => {
  await renderPlanner([EMPTY_ENTRY]);
  await screen.findByText('Lumen+');

  await app.setOnline(false);

  expect(await screen.findByText('Showing what was last saved')).toBeOnTheScreen();
});
