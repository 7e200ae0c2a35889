import { screen } from '@testing-library/react-native';

import { createBrief, createItemEntry } from '../../../test/support/factories/brief';
import {
  createEventLocation,
  createEventLocations,
  createUpcomingMovie,
} from '../../../test/support/factories/catalog';
import { findButton, findHeading, pressButton } from '../../../test/support/interactions';
import { setUpScreens } from '../../../test/support/screen-harness';

const app = setUpScreens();

it('stays after the first follow, with the completed steps checked', async () => {
  const upcomingReleases = [createItemEntry(createUpcomingMovie('Perihelion', 14))];

  await app.renderScreen('Brief', {
    user: { isSetupPending: true, completedSetupSteps: ['household'] },
    responses: { 'GET /brief': createBrief({ followCount: 1, upcomingReleases }) },
  });

  expect(await findButton(/^Bring your list/)).toBeOnTheScreen();
  expect(screen.getAllByLabelText('Done')).toHaveLength(1);
});

it('names the city once it is added', async () => {
  await app.renderScreen('Brief', {
    user: { isSetupPending: true, completedSetupSteps: ['event_location'] },
    responses: {
      'GET /event-locations': createEventLocations([createEventLocation('Manchester')]),
    },
  });

  expect(await screen.findByText('Manchester')).toBeOnTheScreen();
});

it('is hidden for the account by Hide', async () => {
  await app.renderScreen('Brief', { user: { isSetupPending: true } });

  await pressButton('Hide');

  expect(screen.queryByText('Make it yours')).not.toBeOnTheScreen();
  await app.api.waitForRequest('PATCH /me', { isSetupPending: false });
});

it('ends once every step is done', async () => {
  const completedSetupSteps = ['import', 'release_preferences', 'event_location', 'household'];

  await app.renderScreen('Brief', { user: { isSetupPending: true, completedSetupSteps } });

  await findHeading('Follow your first release');
  expect(screen.queryByText('Make it yours')).not.toBeOnTheScreen();
  await app.api.waitForRequest('PATCH /me', { isSetupPending: false });
});
