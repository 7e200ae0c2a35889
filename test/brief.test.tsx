import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import { setUpApp } from './support/app-harness';
import { setWindow } from './support/device';
import { enterText, pressButton } from './support/interactions';
import { listHeadings, launchFollowing } from './support/tracking-screens';

const SAMPLE_EMAIL = 'maya@example.com';

const app = setUpApp();

function findEntry(text: RegExp) {
  return screen.findByRole('button', { name: text });
}

it('shows a popular title in Coming Up as soon as it is followed offline', async () => {
  await app.launchSignedIn();
  await screen.findByText('Perihelion');
  app.setOnline(false);

  await pressButton('Follow Perihelion');

  expect(await screen.findByText('Coming Up')).toBeOnTheScreen();
  expect(await screen.findByText('Perihelion')).toBeOnTheScreen();
});

it('keeps offering popular titles after the first follow', async () => {
  await app.launchSignedIn();

  await pressButton('Follow Perihelion');

  await screen.findByText('Coming Up');
  expect(screen.getByRole('button', { name: 'Follow Crown of Ash' })).toBeOnTheScreen();
});

it('hides a title as soon as it is unfollowed offline', async () => {
  await app.launchSignedIn(SAMPLE_EMAIL);
  await screen.findByText('Perihelion');
  await enterText('Quick Add', 'perihelion');
  await screen.findByLabelText('Unfollow Perihelion');
  app.setOnline(false);

  await pressButton('Unfollow Perihelion');
  await pressButton('Done');

  await screen.findByText('Coming Up');
  expect(screen.queryByText('Perihelion')).not.toBeOnTheScreen();
});

it.each([
  [390, ['My Brief', 'Out Now', 'Coming Up', 'Later']],
  [800, ['My Brief', 'Out Now', 'Later', 'Coming Up']],
])('orders the sections at a width of %i', async (width, expected) => {
  setWindow({ width });

  await app.launchSignedIn(SAMPLE_EMAIL);

  await waitFor(() => expect(listHeadings()).toEqual(expected));
});

it('shows a skeleton until the brief has loaded', async () => {
  const resumeRequests = app.requests.delay('GET /brief');
  await app.launchSignedIn(SAMPLE_EMAIL);
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

  resumeRequests();

  expect(await screen.findByText('Out Now')).toBeOnTheScreen();
});

it('reports a failed load and retries it', async () => {
  const restoreRequests = app.requests.fail('GET /brief', { status: 500 });
  await app.launchSignedIn(SAMPLE_EMAIL);
  await screen.findByText('Couldn’t load your brief');

  restoreRequests();
  await pressButton('Try again');

  expect(await screen.findByText('Out Now')).toBeOnTheScreen();
});

it('renders the cached brief before any response', async () => {
  await launchFollowing(app, ['Perihelion']);
  app.requests.delay('');

  await app.restart();

  expect(await findEntry(/Perihelion/)).toBeOnTheScreen();
});

it('relabels tomorrow’s cached release as Today when a day passes offline', async () => {
  await app.launchSignedIn(SAMPLE_EMAIL);
  expect(await findEntry(/Halcyon Station/)).toHaveTextContent(/Tomorrow/);
  app.setOnline(false);

  await app.setClock(addDays(app.services.clock.getNow(), 1));

  // Once the show's episodes are prefetched, S3 E2 has a row too.
  expect(await findEntry(/^S3 E1$/)).toHaveTextContent(/Halcyon StationTodayS3 E1/);
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

it('opens the Title page from a row', async () => {
  await app.launchSignedIn(SAMPLE_EMAIL);

  await pressButton(/Halcyon Station/);

  expect(await screen.findByText('Episodes')).toBeOnTheScreen();
});
