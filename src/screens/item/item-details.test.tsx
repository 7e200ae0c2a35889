import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createRelease } from '../../../test/support/factories/brief';
import {
  createAiredSeason,
  createEpisode,
  createItem,
  createShow,
} from '../../../test/support/factories/catalog';
import { createPerson } from '../../../test/support/factories/social';
import { findButton, pressButton, pressControl } from '../../../test/support/interactions';
import { setUpScreens } from '../../../test/support/screen-harness';
import { renderItemScreen } from '../../../test/support/screen-states';
import { getLocalDate } from '../../../test/support/start-time';

const EPISODES = [createEpisode(1, 1, -9, { isDone: true }), ...createAiredSeason(1, 3).slice(1)];
const SHOW = createShow('Night Desk', EPISODES, { isFollowed: true });
const DETAIL_RESPONSES = {
  'GET /items/{id}/episode-details': {
    episodes: EPISODES.map(({ id }) => ({
      id,
      stillUrl: `https://example.com/${id}.jpg`,
      runtimeMinutes: 52,
      summary: `The summary of ${id}.`,
    })),
  },
};
const MOVIE = createItem('Perihelion', {
  category: 'movie',
  score: 8,
  ageRating: '12A',
  series: { name: 'Far Light', position: 2, itemCount: 3, imageUrl: null },
  credits: [
    { kind: 'crew', name: 'Anouk Ferrand', roles: ['Director', 'Writer'], imageUrl: null },
    { kind: 'studio', name: 'Tern Films', roles: [], imageUrl: null },
  ],
});
const INCLUDE_HIDDEN = { includeHiddenElements: true };

const app = setUpScreens();

function listBlurredUrls() {
  return screen
    .UNSAFE_getAllByType(Image)
    .flatMap(({ props }) => (props.blurRadius ? props.source : []));
}

describe('a movie', () => {
  it('shows its director, score, age rating and series position', async () => {
    await renderItemScreen(app, MOVIE);

    for (const text of ['Directed by Anouk Ferrand', '8.0', '12A', 'Part 2 of 3']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('lists every credit under All', async () => {
    await renderItemScreen(app, MOVIE);

    await pressButton('All');

    expect(await screen.findByText('Tern Films')).toBeOnTheScreen();
  });

  it('offers no countdown once it is out', async () => {
    await renderItemScreen(app, MOVIE);

    expect(screen.queryByText('Countdown')).not.toBeOnTheScreen();
  });

  it('shows its past and awaited dates', async () => {
    const releases = [
      createRelease(getLocalDate(-50), { type: 'theatrical' }),
      createRelease(getLocalDate(14), { type: 'digital' }),
    ];

    await renderItemScreen(app, { ...MOVIE, releases });

    expect(screen.root).toHaveTextContent(/In cinemas.*OutRent or buy.*14days/);
  });
});

describe('a show', () => {
  it('marks the next episode from its card, which moves on', async () => {
    await renderItemScreen(app, SHOW, DETAIL_RESPONSES);
    await screen.findByText('52 min · 2 left');

    await pressControl('checkbox', 'Mark the next episode as watched');

    await findButton(/^Up next · S1 E3/);
    await app.api.waitForRequest('PUT /items/{id}/episode-marks', { episodeIds: ['s1e2'] });
  });

  it('conceals a later episode until it is tapped', async () => {
    await renderItemScreen(app, SHOW, DETAIL_RESPONSES);
    await screen.findByText('52 min · 2 left');
    expect(listBlurredUrls()).toEqual(['https://example.com/s1e3.jpg']);
    expect(screen.queryByText('The summary of s1e3.', INCLUDE_HIDDEN)).not.toBeOnTheScreen();

    await pressButton(/Episode 1\.3/);

    expect(await screen.findByText('The summary of s1e3.')).toBeOnTheScreen();
    expect(listBlurredUrls()).toEqual([]);
  });

  it('shows the progress of each co-viewer', async () => {
    const sam = createPerson('Sam');

    await renderItemScreen(app, {
      ...SHOW,
      coViewers: [sam],
      coViewerWatchedCounts: { [sam.id]: 2 },
    });

    expect(screen.root).toHaveTextContent(/You1 of 3.*Sam2 of 3/);
  });

  it('says so when a mark completes a season', async () => {
    await renderItemScreen(app, SHOW);
    await pressControl('checkbox', /^S1 E3,/);
    await screen.findByText('Seen 2 of 3');
    expect(screen.queryByText('Season 1 complete', INCLUDE_HIDDEN)).not.toBeOnTheScreen();

    await pressControl('checkbox', /^S1 E2,/);

    expect(await screen.findByText('Season 1 complete', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });
});
