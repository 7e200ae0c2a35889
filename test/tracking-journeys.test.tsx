import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';

import { setFollowOptions } from '@/lib/api/generated';

import {
  getSession,
  launchShowFollower,
  listDeliveredAlerts,
  listReleaseEmails,
  listWatchedTitles,
  PROMPT_INSTANT,
  RELEASE_INSTANT,
  SHOW_TITLE,
} from './support/alerts';
import { setUpApp } from './support/app-harness';
import { fetchCreator } from './support/creators';
import {
  enterText,
  findButton,
  findHeading,
  pressButton,
  pressControl,
} from './support/interactions';
import { getLocalInstant } from './support/start-time';
import { fetchItem, followItem } from './support/tracking';
import {
  launchFollowing,
  listHeadings,
  openItem,
  openMyList,
  restartOffline,
  waitForSync,
  waitForWatchedCount,
} from './support/tracking-screens';

const app = setUpApp();

describe('follows and marks', () => {
  it('marks the next episode repeatedly and keeps the marks through a restart', async () => {
    const { client } = await launchFollowing(app, ['Night Desk']);
    await restartOffline(app);

    for (const number of [1, 2, 3])
      await pressButton(`Mark S1 E${number} of Night Desk as watched`);
    await restartOffline(app);

    await screen.findByText('Seen 3 of 8');
    app.setOnline(true);
    await waitForWatchedCount(client, 3);
  });

  it('restores a muted, private follow when unfollowing is undone', async () => {
    const { client, items } = await launchFollowing(app, ['Night Desk']);
    await openItem(app, items[0]);
    app.setOnline(false);
    await pressButton('More options');
    await pressControl('switch', 'Mute alerts');
    await pressControl('switch', 'Keep private');
    await screen.findByRole('switch', { name: 'Keep private', checked: true });

    await pressButton('Unfollow');
    fireEvent.press(await screen.findByText('Undo'));
    app.setOnline(true);
    await getSession(app).mutationQueue.drain();

    await waitForSync(app);
    expect(await fetchItem(client, 'Night Desk')).toMatchObject({
      isFollowed: true,
      isMuted: true,
      isPrivate: true,
    });
  });

  it('restores an uncached muted, private follow when unfollowing is undone', async () => {
    const options = { isMuted: true, isPrivate: true };
    const { client, email } = await app.createAccount();
    const { id } = await followItem(client, 'Perihelion');
    await setFollowOptions({
      client,
      path: { targetType: 'item', id },
      body: { ...options, mutationId: randomUUID(), updatedAt: new Date(0).toISOString() },
    });
    app.requests.fail('GET /offline-copies', { status: 404, code: 'not_found' });
    await app.launchSignedIn(email);
    await enterText('Quick Add', 'perihelion');
    await pressButton('Unfollow Perihelion');
    await screen.findByText('0 of 25 free follows used');

    fireEvent.press(await screen.findByText('Undo'));
    await getSession(app).mutationQueue.drain();

    await waitFor(async () =>
      expect(await fetchItem(client, 'Perihelion')).toMatchObject({ isFollowed: true, ...options }),
    );
  });

  it('lists followed shows in the order of their groups', async () => {
    await launchFollowing(app, ['Dry Country', 'Night Desk', 'Crown of Ash']);

    await openMyList();

    await screen.findByText(/^Ended \d{4}$/);
    expect(listHeadings()).toEqual(['My List', 'Coming Soon', 'Awaiting Next Season', 'Aired']);
  });

  it('catches up on a show whose next episode airs tonight', async () => {
    await launchFollowing(app, ['The Salt Line']);
    await openMyList();
    await pressButton(/^The Salt Line/);
    await pressButton('I’m caught up');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /Caught up/ })).toHaveTextContent(
      'The Salt LineTodayS2 E6 at 21:00Caught up',
    );
  });
});

describe('alerts', () => {
  function listDeliveredPrompts() {
    return listDeliveredAlerts(app).filter(
      ({ kind, body }) => kind === 'did_you_watch' && body === 'S3 E1',
    );
  }

  async function answerNotYet() {
    await app.services.pushGateway.fireAction('not_yet', listDeliveredPrompts().at(-1));
    await getSession(app).alertSync.synchronize();
  }

  it('emails the release when the notification permission is denied', async () => {
    app.services.pushGateway.setPermissionDenied(true);
    const account = await launchShowFollower(app);
    await screen.findByText('Release alerts still come by email.');

    await app.setClock(RELEASE_INSTANT);

    expect(await listReleaseEmails(app, account)).toHaveLength(1);
    expect(listDeliveredAlerts(app)).toEqual([]);
  });

  it('marks the episode on Yes, and reopens the prompt on Undo', async () => {
    const account = await launchShowFollower(app);
    await app.setClock(PROMPT_INSTANT);
    await pressButton('Yes');
    await waitFor(async () => expect(await listWatchedTitles(account)).toEqual(['Homecoming']));

    await pressButton('Undo');
    await waitForSync(app);

    expect(await screen.findByText(`Did you watch ${SHOW_TITLE}?`)).toBeOnTheScreen();
    expect(await listWatchedTitles(account)).toEqual([]);
  });

  it('repeats a prompt once, 2 days after Not Yet', async () => {
    const repeatInstant = getLocalInstant(4, 8);
    await launchShowFollower(app);
    await app.setClock(PROMPT_INSTANT);

    await answerNotYet();
    await app.setClock(repeatInstant);
    await answerNotYet();
    await app.setClock(getLocalInstant(6, 8));

    expect(listDeliveredPrompts().map(({ sendAt }) => Date.parse(sendAt))).toEqual([
      PROMPT_INSTANT,
      repeatInstant,
    ]);
  });
});

it('lists a performer’s events near the device’s position', async () => {
  const { client } = await app.launchSignedIn();
  app.openLink(`morrow://creators/${(await fetchCreator(client, 'Wendell Achebe')).id}`);

  await pressButton('Choose a place');
  await pressButton(/^Use my location/);

  await findHeading('Near Manchester');
  const names = screen.getAllByText(/^(Near Manchester|The Hatworks Theatre|Elsewhere)$/);
  expect(names.map(({ props }) => props.children)).toEqual([
    'Near Manchester',
    'The Hatworks Theatre',
    'Elsewhere',
  ]);
  expect(await findButton('Tickets for The Hatworks Theatre')).toBeOnTheScreen();
});

it('moves a countdown with its release date', async () => {
  const { client } = await app.launchSignedIn();
  const item = await fetchItem(client, 'Vertigo Street');
  await openItem(app, item);
  await pressButton('Live countdown');
  await screen.findByRole('timer');
  await app.devServer.http.post('/catalog/vertigo-street/date-moves', { dayCount: 14 });

  await app.setClock(addDays(parseISO(item.nextRelease.date), 13).getTime() - 30_000);
  await app.services.backgroundTask.runTask();

  expect(await screen.findByRole('timer', { name: /^1 day, 0 hours/ })).toBeOnTheScreen();
});
