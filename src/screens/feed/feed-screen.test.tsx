import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createItem } from '../../../test/support/factories/catalog';
import {
  createFeedEntry,
  createFeedPage,
  createFriend,
  createPerson,
} from '../../../test/support/factories/social';
import {
  findButton,
  findHeading,
  openTogether,
  pressControl,
} from '../../../test/support/interactions';
import { setUpScreens } from '../../../test/support/screen-harness';

const PRIYA = createPerson('Priya');
const BOOK = createItem('How Rivers Think');
const ENTRY = createFeedEntry(PRIYA, 'added', BOOK);

const app = setUpScreens();

describe('with an unseen entry', () => {
  beforeEach(async () => {
    app.api.setResponsesAfter('PUT /feed/read-marker', {
      'GET /feed': createFeedPage([ENTRY]),
      'GET /feed/unseen-count': { unseenCount: 0 },
    });
    await app.renderScreen('Brief', {
      responses: {
        'GET /feed': createFeedPage([{ ...ENTRY, isSeen: false }]),
        'GET /feed/unseen-count': { unseenCount: 1 },
      },
    });
  });

  it('clears the badge once it is opened', async () => {
    await screen.findByLabelText('Together, 1 new');

    await openTogether('Feed, 1 new');
    await screen.findByText('Priya added');

    expect(await screen.findByLabelText('Feed')).toBeOnTheScreen();
    expect(screen.getByLabelText('Together')).toBeOnTheScreen();
  });

  it('marks an entry as new only during the first visit', async () => {
    app.openLink('morrow://feed');
    await screen.findByText('New');
    fireEvent.press(screen.getByLabelText(/^My Brief/));
    await screen.findByLabelText('Together');

    app.openLink('morrow://feed');

    await screen.findByText('Priya added');
    expect(screen.queryByText('New')).not.toBeOnTheScreen();
  });
});

it('shows only recommendations while it is switched off', async () => {
  const feed = createFeedPage([createFeedEntry(PRIYA, 'recommended', BOOK), ENTRY]);
  await app.renderScreen('Settings', { responses: { 'GET /feed': feed } });

  await pressControl('switch', 'Feed');
  app.openLink('morrow://feed');

  expect(await screen.findByText('Priya recommends')).toBeOnTheScreen();
  expect(screen.getByText('Your feed is off')).toBeOnTheScreen();
  expect(screen.queryByText('Priya added')).not.toBeOnTheScreen();
});

it('links to Friends when it is empty and the user has a friend', async () => {
  await app.renderScreen('Friends', {
    responses: { 'GET /friends': { friends: [createFriend('Priya')] } },
  });
  await screen.findByText('Priya');

  await pressControl('tab', 'Feed');

  expect(await findButton('Go to Friends')).toBeOnTheScreen();
});

it('says once that it is off when it has no entries', async () => {
  await app.renderScreen('Feed', { user: { isFeedEnabled: false } });

  await findHeading('Your feed is off');
  expect(screen.getAllByText('Your feed is off')).toHaveLength(1);
});

it('loads the next page at the end of the list', async () => {
  const firstPage = createFeedPage([ENTRY], { nextCursor: 'next' });
  const secondPage = createFeedPage([createFeedEntry(PRIYA, 'added', createItem('Room 614'))]);

  await app.renderScreen('Feed', {
    responses: { 'GET /feed': ({ query }) => (query.cursor === 'next' ? secondPage : firstPage) },
  });

  await waitFor(() => expect(screen.getAllByText('Priya added')).toHaveLength(2));
});
