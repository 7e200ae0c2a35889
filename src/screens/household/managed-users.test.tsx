import { screen, waitFor } from '@testing-library/react-native';

import { createAiredSeason, createShow } from '../../../test/support/factories/catalog';
import { createHousehold, createMemberSet } from '../../../test/support/factories/groups';
import { createPerson } from '../../../test/support/factories/social';
import { createUpNextItem, createUpNextPage } from '../../../test/support/factories/up-next';
import {
  enterText,
  findButton,
  pressButton,
  pressControl,
} from '../../../test/support/interactions';
import { NOT_FOUND } from '../../../test/support/request-interceptor';
import { setUpScreens } from '../../../test/support/screen-harness';
import { createHouseholdResponses } from '../../../test/support/social-responses';

const SHOW = createShow('Night Desk', createAiredSeason(1, 4));
const LEO = { ...createPerson('Leo'), isManaged: true };
const HOUSEHOLD = createHousehold([createPerson('Alex'), LEO], {
  memberSets: [createMemberSet('subset', [LEO], [SHOW])],
});

const app = setUpScreens();

beforeEach(() =>
  app.renderScreen('Household', {
    responses: {
      ...createHouseholdResponses(HOUSEHOLD),
      'GET /household/backlogs': {
        backlogs: [{ memberSetKey: 'leo', episodeCount: 3, movieCount: 0 }],
      },
      'GET /up-next': createUpNextPage([createUpNextItem(SHOW, [[LEO, 1]])]),
      'POST /household/managed-users': HOUSEHOLD,
      'PATCH /household/managed-users/leo': HOUSEHOLD,
      'DELETE /household/managed-users/leo': HOUSEHOLD,
      'PUT /items/night-desk/{resource}': null,
    },
  }),
);

it('adds a managed user', async () => {
  await pressButton('Add someone');
  await enterText('Profile name', ' Ida ');
  await pressButton('Add profile');

  await app.api.waitForRequest('POST /household/managed-users', { displayName: 'Ida' });
});

it('renames a managed user', async () => {
  await pressButton('Profile Leo');
  await enterText('Profile name', 'Leon');
  await pressButton('Save');

  await app.api.waitForRequest('PATCH /household/managed-users/leo', { displayName: 'Leon' });
});

it('removes a managed user after stating the consequence', async () => {
  await pressButton('Profile Leo');
  await pressButton('Remove profile');
  await screen.findByText(/Everything marked for this profile is deleted/);
  await pressButton('Remove');

  await app.api.waitForRequest('DELETE /household/managed-users/leo');
});

it('shows no error for removing a managed user whom another member has removed', async () => {
  app.requests.fail('DELETE /household/managed-users', NOT_FOUND);
  await pressButton('Profile Leo');
  await pressButton('Remove profile');

  await pressButton('Remove');

  await waitFor(() => expect(screen.queryByText('Remove Leo?')).not.toBeOnTheScreen());
  expect(screen.queryByText('This is no longer available.')).not.toBeOnTheScreen();
});

it('shows what a group has waiting', async () => {
  expect(await findButton('Just Leo, 1 title, 3 episodes waiting')).toBeOnTheScreen();
});

it('marks a group’s next episode for its members', async () => {
  await pressButton(/^Just Leo/);
  await pressControl('checkbox', 'Mark S1 E2 of Night Desk as watched');

  await app.api.waitForRequest('PUT /items/night-desk/episode-marks', { userIds: ['leo'] });
});

it('lets any member unassign the item of a managed user', async () => {
  await pressButton(/^Just Leo/);
  await pressButton('Move Night Desk');
  await pressButton('Return to Still to Decide');

  await app.api.waitForRequest('PUT /items/night-desk/viewing-group', {
    memberIds: [],
    previousMemberIds: ['leo'],
  });
});
