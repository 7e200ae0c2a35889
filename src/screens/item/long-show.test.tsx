import { screen } from '@testing-library/react-native';

import { createAiredSeason, createShow } from '../../../test/support/factories/catalog';
import { pressButton, pressControl } from '../../../test/support/interactions';
import { setUpScreens } from '../../../test/support/screen-harness';
import { renderItemScreen } from '../../../test/support/screen-states';
import { findCheckbox } from '../../../test/support/tracking-screens';

const MARK_OPERATION = 'PUT /items/{id}/episode-marks';
const FULL_SHOW = createShow(
  'Ashby Wharf',
  [1, 2, 3].flatMap((season) => createAiredSeason(season, 2)),
  { isFollowed: true },
);

const app = setUpScreens();

/** Answers as the server does for a long show, with only season 1 and the requested one listed. */
function createResponse({ query }) {
  const listedSeasons = [1, Number(query.season)];
  return {
    ...FULL_SHOW,
    episodes: FULL_SHOW.episodes.filter(({ season }) => listedSeasons.includes(season)),
    omittedSeasons: [2, 3]
      .filter((season) => !listedSeasons.includes(season))
      .map((season) => ({
        season,
        airedCount: 2,
        watchedCount: 0,
        nextEpisode: { id: `s${season}e1`, season, number: 1 },
      })),
  };
}

beforeEach(() => renderItemScreen(app, FULL_SHOW, { 'GET /items/ashby-wharf': createResponse }));

it('marks the omitted seasons before an episode of a season that it has loaded', async () => {
  await pressControl('tab', 'Season 3');
  await pressButton(/Episode 3\.1/);

  await pressButton(/Mark up to here/);

  await screen.findByText('5 episodes marked as watched');
  await app.api.waitForRequest(MARK_OPERATION, {
    episodeIds: ['s1e1', 's1e2', 's3e1'],
    seasons: [2],
  });
});

it('catches up on every season offline', async () => {
  app.setOnline(false);

  await pressButton('I’m caught up');

  await screen.findByText('Caught up');
  app.setOnline(true);
  await app.api.waitForRequest(MARK_OPERATION, { episodeIds: ['s1e1', 's1e2'], seasons: [2, 3] });
});

it('counts the first episode of an omitted season that is marked offline', async () => {
  app.setOnline(false);
  await pressButton('Mark season');
  await screen.findByText('Up next · S2 E1');

  await pressControl('checkbox', 'Mark the next episode as watched');

  expect(await screen.findByText('Seen 3 of 6')).toBeOnTheScreen();
});

it('shows a queued season mark on episodes that load later', async () => {
  app.requests.fail('PUT /items', { status: 503 });
  app.setOnline(false);
  await pressControl('tab', 'Season 2');
  await screen.findByText('Not saved on this phone');
  await pressButton('Mark season');
  await screen.findByText('Seen 2 of 6');

  app.setOnline(true);

  await findCheckbox(/^S2 E2,/, true);
  expect(screen.getByText('Seen 2 of 6')).toBeOnTheScreen();
});
