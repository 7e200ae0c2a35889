import { screen } from '@testing-library/react-native';

import {
  createCreator,
  createItem,
  createUpcomingMovie,
} from '../../../test/support/factories/catalog';
import { findHeading, pressButton, pressControl } from '../../../test/support/interactions';
import { setUpScreens } from '../../../test/support/screen-harness';
import { renderItemScreen } from '../../../test/support/screen-states';
import { waitForSync } from '../../../test/support/tracking-screens';

const SERIES = createCreator('Far Light', { kind: 'film_collection' });
const DIRECTOR = createCreator('Anouk Ferrand', {
  kind: 'person',
  upcomingWorks: [{ ...createUpcomingMovie('Early Frost', 30), role: 'Director, Writer' }],
  releasedWorks: [{ ...createItem('Glass City'), role: 'As Iris' }],
});
const MOVIE = createUpcomingMovie('Perihelion', 14, {
  series: { name: SERIES.name, position: 2, itemCount: 3, imageUrl: null, creator: SERIES },
  credits: [
    {
      kind: 'crew',
      name: DIRECTOR.name,
      roles: ['Director'],
      imageUrl: null,
      creatorId: DIRECTOR.id,
    },
  ],
});

const app = setUpScreens();

beforeEach(() =>
  renderItemScreen(app, MOVIE, {
    'GET /creators/anouk-ferrand': DIRECTOR,
    'PUT /follows/creator/{id}': null,
  }),
);

it('opens a director from the byline, with roles and without live dates', async () => {
  await pressControl('link', 'Anouk Ferrand');

  expect(await screen.findByText('Director, Writer')).toBeOnTheScreen();
  expect(screen.getByText(/As Iris$/)).toBeOnTheScreen();
  expect(screen.queryByText('Live dates')).not.toBeOnTheScreen();
});

it('opens a person from the credits', async () => {
  await pressButton('Anouk Ferrand, Director');

  expect(await findHeading('Upcoming')).toBeOnTheScreen();
});

it('follows a series from its card', async () => {
  await pressButton('Follow Far Light');

  await app.api.waitForRequest('PUT /follows/creator/far-light', { isFollowed: true });
  await waitForSync(app);
  expect(screen.getByRole('button', { name: 'Following. Unfollow Far Light' })).toBeOnTheScreen();
});
