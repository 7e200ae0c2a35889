import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createBrief, createItemEntry } from '../../../test/support/factories/brief';
import {
  createEpisode,
  createShow,
  createUpcomingMovie,
} from '../../../test/support/factories/catalog';
import { findButton, pressButton } from '../../../test/support/interactions';
import { createItemResponses } from '../../../test/support/item-responses';
import { setUpScreens } from '../../../test/support/screen-harness';

const SHOW = createShow('Night Desk', [createEpisode(1, 1, -20), createEpisode(1, 2, 3)], {
  isFollowed: true,
});
const MOVIE = createUpcomingMovie('Perihelion', 14);

const app = setUpScreens();

describe('on a followed show', () => {
  beforeEach(() =>
    app.renderScreen('Brief', {
      responses: {
        ...createItemResponses([SHOW]),
        'GET /brief': createBrief({ upcomingReleases: [createItemEntry(SHOW)] }),
        'PUT /items/{id}/episode-marks': null,
      },
    }),
  );

  it('marks the next episode after a long press', async () => {
    fireEvent(await findButton(/Night Desk/), 'longPress');

    await pressButton(/Mark S1 E1 as watched/);

    await app.api.waitForRequest('PUT /items/night-desk/episode-marks', {
      episodeIds: [SHOW.episodes[0].id],
      isDone: true,
    });
  });

  it('opens from an accessibility action', async () => {
    const row = await findButton(/Night Desk/);
    const [{ name: actionName }] = row.props.accessibilityActions;

    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });

    expect(await findButton('Unfollow')).toBeOnTheScreen();
  });

  it('closes when a link opens another screen', async () => {
    fireEvent(await findButton(/Night Desk/), 'longPress');
    await findButton('Unfollow');

    app.openLink('morrow://news');

    await waitFor(() => expect(screen.queryByText('Unfollow')).not.toBeOnTheScreen());
  });
});

it('follows a title whose details cannot load offline', async () => {
  await app.renderScreen('Brief', { responses: { 'GET /popular-items': { items: [MOVIE] } } });
  const title = await screen.findByText('Perihelion');
  app.setOnline(false);

  fireEvent(title, 'longPress');
  await pressButton('Follow');

  expect(await screen.findByText('Coming Up', { includeHiddenElements: true })).toBeTruthy();
});
