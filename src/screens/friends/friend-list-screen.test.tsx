import { screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { returnToForeground } from '../../../test/support/device';
import { createItem, createShow } from '../../../test/support/factories/catalog';
import {
  createFriend,
  createFriendListPage,
  createFriendSettings,
} from '../../../test/support/factories/social';
import {
  enterText,
  findHeading,
  pressButton,
  pressControl,
} from '../../../test/support/interactions';
import { createItemResponses } from '../../../test/support/item-responses';
import { NOT_FOUND } from '../../../test/support/request-interceptor';
import { setUpScreens } from '../../../test/support/screen-harness';
import { readStorage } from '../../../test/support/screen-states';
import { listRowKeys } from '../../../test/support/section-list';
import { createFriendResponses } from '../../../test/support/social-responses';
import { findCheckbox, waitForSync } from '../../../test/support/tracking-screens';

const BOOK = createItem('How Rivers Think');
const SHOW = createShow('The Salt Line', []);
const FRIEND = createFriend('Priya', {
  incomingSettings: createFriendSettings({ categories: ['book', 'tv'] }),
});

const app = setUpScreens();

function renderFriends(friend = FRIEND) {
  return app.renderScreen('Friends', { responses: createFriendResponses(friend, [BOOK, SHOW]) });
}

async function renderFriendSettings(friend = FRIEND) {
  await app.renderScreen('FriendList', {
    params: { friendId: friend.id },
    responses: createFriendResponses(friend, [BOOK]),
  });
  await pressButton('Friend settings');
}

/** Returns the function that restores the friend's routes. */
function endFriendship() {
  app.api.setResponses({ 'GET /friends': { friends: [] } });
  return app.requests.fail('GET /friends/priya', NOT_FOUND);
}

it('filters a long list of friends by name', async () => {
  const friends = Array.from({ length: 10 }, (_, index) =>
    createFriend('Robin', { id: `robin-${index}` }),
  );
  await app.renderScreen('Friends', {
    responses: { 'GET /friends': { friends: [...friends, createFriend('Zoë')] } },
  });

  await enterText('Find a friend', 'zoe');

  expect(await screen.findByText('Zoë')).toBeOnTheScreen();
  expect(screen.queryByText('Robin')).not.toBeOnTheScreen();
});

describe('a friend’s list', () => {
  it('shows a row once if the list has shifted between two pages', async () => {
    const laterBook = createItem('Tide Tables');
    await app.renderScreen('FriendList', {
      params: { friendId: FRIEND.id },
      responses: {
        ...createFriendResponses(FRIEND),
        'GET /friends/priya/list': ({ query }) =>
          Number(query.offset) === 0
            ? { ...createFriendListPage(FRIEND, [BOOK], 'book'), nextOffset: 1 }
            : createFriendListPage(FRIEND, [BOOK, laterBook], 'book'),
      },
    });

    await screen.findByText(laterBook.title);

    expect(listRowKeys()).toEqual([BOOK.id, laterBook.id]);
  });

  it('adds an item from any tab in one tap', async () => {
    app.api.setResponses(createItemResponses([BOOK, SHOW]));
    await renderFriends();
    await pressButton(/Priya/);

    for (const [tab, item] of [
      ['Books 1', BOOK],
      ['TV 1', SHOW],
    ]) {
      await pressControl('tab', tab);
      await pressButton(`Follow ${item.title}`);

      await app.api.waitForRequest(`PUT /follows/item/${item.id}`, { isFollowed: true });
    }
  });

  it('is replaced by a notice after the friend ends the friendship', async () => {
    await renderFriends();
    await pressButton(/Priya/);
    await screen.findByText(BOOK.title);
    await pressButton('Back');
    await waitFor(async () => expect(await readStorage(app)).toContain('Priya'));
    endFriendship();

    await pressButton(/Priya/);

    expect(await screen.findByText('This list isn’t available')).toBeOnTheScreen();
    await waitFor(async () => expect(await readStorage(app)).not.toContain('Priya'));
  });

  it('shows no notice from an earlier friendship with the same person', async () => {
    await renderFriends();
    await screen.findByText('Priya');
    const restoreRequests = endFriendship();
    await pressButton(/Priya/);
    await pressButton('Go back');
    await waitForSync(app);
    restoreRequests();
    app.api.setResponses(createFriendResponses(FRIEND, [BOOK]));
    app.requests.delay('GET /friends/priya');
    returnToForeground();

    await pressButton(/Priya/);

    expect(await findHeading('Priya')).toBeOnTheScreen();
  });

  it('can be retried after a failure', async () => {
    const restoreRequests = app.requests.fail('GET /friends/priya/list', { status: 500 });
    await renderFriends();
    await pressButton(/Priya/);
    await screen.findByText('Couldn’t load this list');

    restoreRequests();
    await pressButton('Try again');

    expect(await screen.findByText(BOOK.title)).toBeOnTheScreen();
  });
});

describe('friend settings', () => {
  it('saves changes that are made before the first one is answered', async () => {
    await renderFriendSettings();
    const resumeRequests = app.requests.delay('PATCH /friends');

    await pressControl('checkbox', 'Music');
    await findCheckbox('Music', true);
    await pressControl('checkbox', 'Games');
    resumeRequests();

    await app.api.waitForRequest('PATCH /friends/priya', {
      categoryChanges: { music: true, game: true },
    });
  });

  it('sends only the changed category, and shows it as saved after a lost response', async () => {
    const outgoingSettings = createFriendSettings({ categories: ['book'] });
    await renderFriendSettings({ ...FRIEND, outgoingSettings });
    const savedFriend = {
      ...FRIEND,
      outgoingSettings: createFriendSettings({ categories: ['tv'] }),
    };
    app.api.setResponses({
      'PATCH /friends/priya': () => {
        app.api.setResponses(createFriendResponses(savedFriend, [BOOK]));
        throw new AxiosError('lost response', AxiosError.ERR_NETWORK);
      },
    });

    await pressControl('checkbox', 'TV');

    await findCheckbox('Books', false);
    await waitForSync(app);
    expect(app.api.listRequests('PATCH /friends/priya')[0].body).toEqual({
      categoryChanges: { tv: true },
    });
    expect(await findCheckbox('TV', true)).toBeOnTheScreen();
    expect(screen.queryByText(/saved/)).not.toBeOnTheScreen();
  });

  it('says that a household member also sees shows and movies', async () => {
    await renderFriendSettings({ ...FRIEND, isHouseholdMember: true });

    expect(await screen.findByText(/also see your shows and movies/)).toBeOnTheScreen();
  });

  it('reverts a change that could not be saved', async () => {
    await renderFriendSettings();
    app.setOnline(false);

    await pressControl('checkbox', 'Music');

    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
    expect(await findCheckbox('Music', false)).toBeOnTheScreen();
  });

  it('shows that Watch Together waits for the other side', async () => {
    await renderFriendSettings();

    await pressControl('switch', 'Watch Together');

    expect(await screen.findByText(/Waiting for Priya to turn it on/)).toBeOnTheScreen();
  });

  it('says what Watch Together reveals before it is turned on', async () => {
    await renderFriendSettings();

    expect(
      await screen.findByText(
        /Priya can add you to a title and can tell when you already watch it/,
      ),
    ).toBeOnTheScreen();
  });

  it('asks before ending mutual consent to Watch Together', async () => {
    const settings = createFriendSettings({ isTogetherEnabled: true });
    await renderFriendSettings({
      ...FRIEND,
      incomingSettings: settings,
      outgoingSettings: settings,
    });

    await pressControl('switch', 'Watch Together');
    await screen.findByText('Stop watching with Priya?');
    expect(app.requests.lines).not.toContain('PATCH /friends/priya');
    await pressButton('Turn off Watch Together');

    await app.api.waitForRequest('PATCH /friends/priya', { isTogetherEnabled: false });
  });
});
