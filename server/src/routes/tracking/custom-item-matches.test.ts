import { describe, expect, it } from 'vitest';

import { getPushes } from '../../../test/alerts.js';
import {
  answerMatch,
  createCustomItem,
  CUSTOM_TITLE,
  updateCustomItem,
} from '../../../test/custom-items.js';
import { undoMutation } from '../../../test/factories.js';
import { getBody, loveItem, markItem, muteTarget } from '../../../test/social.js';
import {
  buildCreator,
  buildEpisodes,
  buildEvent,
  buildItem,
  buildRelease,
  getDetails,
  LONDON,
  MANCHESTER,
  startStubCatalog,
} from '../../../test/stub-catalog.js';
import { hideItem, listUpNextTitles } from '../../../test/up-next.js';

const BOOK = buildItem('book', CUSTOM_TITLE, {
  subtitle: 'Sunniva Marrack',
  year: 2027,
  releases: [buildRelease('publication', '2027-09-14')],
});

async function listMatchesAt(user, instant = '2027-02-01T13:00:00Z') {
  await user.server.runJobsAt(instant);
  return (await getBody(user, '/brief')).customItemMatches;
}

async function startWithCustomItem(entries, fields = {}) {
  const catalog = await startStubCatalog(entries);
  return { ...catalog, customItem: await createCustomItem(catalog.user, fields) };
}

describe('the search', () => {
  it('runs once a week at background priority, until it finds the item', async () => {
    const entries = [];
    const { user, provider } = await startWithCustomItem(entries);
    await listMatchesAt(user);
    entries.push(BOOK);
    provider.items.push(BOOK);

    expect(await listMatchesAt(user, '2027-02-08T12:59:00Z')).toEqual([]);
    expect(await listMatchesAt(user, '2027-02-08T13:00:00Z')).toMatchObject([
      { customItem: { title: CUSTOM_TITLE }, item: { nextRelease: { date: '2027-09-14' } } },
    ]);
    expect(await listMatchesAt(user, '2027-02-16T13:00:00Z')).toHaveLength(1);
    expect(provider.search.mock.calls.map(([, { priority }]) => priority)).toEqual([
      'background',
      'background',
    ]);
  });

  it('sends nothing to a provider while it is switched off', async () => {
    const { user, provider, customItem } = await startWithCustomItem([BOOK], {
      isSearchEnabled: false,
    });
    await listMatchesAt(user);
    expect(provider.search).not.toHaveBeenCalled();

    await updateCustomItem(user, customItem, { isSearchEnabled: true });

    expect(await listMatchesAt(user)).toHaveLength(1);
  });

  it('is retried a day after a failure', async () => {
    const { user, provider } = await startWithCustomItem([BOOK]);
    provider.search.mockRejectedValueOnce(new Error('Connection refused'));

    expect(await listMatchesAt(user)).toEqual([]);
    expect(await listMatchesAt(user, '2027-02-02T13:00:00Z')).toHaveLength(1);
  });

  it.each([
    ['category', { category: 'movie' }],
    ['author', { creatorName: 'Imogen Achterberg' }],
    ['year', { date: '2030-06-01' }],
    ['title', { title: 'Ash' }],
  ])('ignores a result with another %s', async (_name, fields) => {
    const { user, provider } = await startWithCustomItem([BOOK], fields);
    provider.search.mockResolvedValue([BOOK]);

    expect(await listMatchesAt(user)).toEqual([]);
  });

  it('offers the night of a tour that has the expected date', async () => {
    const performer = buildCreator('performer', CUSTOM_TITLE);
    const events = [
      buildEvent(performer, LONDON, '2027-05-01'),
      buildEvent(performer, MANCHESTER, '2027-05-02'),
    ];
    const { user } = await startWithCustomItem(events, { category: 'event', date: '2027-05-02' });

    expect(await listMatchesAt(user)).toMatchObject([
      { item: { nextRelease: { date: '2027-05-02' } } },
    ]);
  });
});

describe('an offer', () => {
  it('is not repeated once declined', async () => {
    const { user } = await startWithCustomItem([BOOK]);
    const [match] = await listMatchesAt(user);

    await answerMatch(user, match, { isAccepted: false }).expect(204);

    expect(await listMatchesAt(user, '2027-03-20T13:00:00Z')).toEqual([]);
  });

  it('is withdrawn when the title changes', async () => {
    const { user, customItem } = await startWithCustomItem([BOOK]);
    const [match] = await listMatchesAt(user);

    await updateCustomItem(user, customItem, { title: 'Ember' }).expect(204);

    expect((await answerMatch(user, match, { isAccepted: true })).body.code).toBe('stale_value');
  });

  it('moves the follow, mute, mark and love when accepted, until Undo', async () => {
    const { user, customItem } = await startWithCustomItem([BOOK]);
    for (const write of [markItem, loveItem, muteTarget]) await write(user, customItem);
    const [match] = await listMatchesAt(user);
    const getBothDetails = () =>
      Promise.all(
        [customItem, { ...match.item, targetType: 'item' }].map((item) => getDetails(user, item)),
      );
    const expectedDetails = await getBothDetails();

    await answerMatch(user, match, { isAccepted: true, mutationId: 'answer' }).expect(204);

    await user.api.get(`/items/${customItem.id}`).expect(404);
    expect(await getBody(user, `/items/${match.item.id}`)).toMatchObject({
      isFollowed: true,
      isMuted: true,
      progress: { isFinished: true, isLoved: true },
    });
    await undoMutation(user, 'answer').expect(204);
    expect(await getBothDetails()).toEqual(expectedDetails);
  });

  it.each(['07:00', '09:00'])('alerts once when accepted at %s on release day', async (time) => {
    const book = { ...BOOK, releases: [buildRelease('publication', '2027-02-03')] };
    const { user } = await startWithCustomItem([book], { date: '2027-02-03' });
    const [match] = await listMatchesAt(user);
    await user.server.runJobsAt(`2027-02-03T${time}Z`);

    await answerMatch(user, match, { isAccepted: true }).expect(204);

    await user.server.runJobsAt('2027-02-03T10:00Z');
    expect(getPushes(user).filter(({ kind }) => kind === 'release')).toHaveLength(1);
  });

  it('keeps a hidden item out of Up Next when accepted', async () => {
    const book = { ...BOOK, releases: [buildRelease('publication', '2027-01-10')] };
    const { user, customItem } = await startWithCustomItem([book], { date: '2027-01-10' });
    await hideItem(user, customItem);
    const [match] = await listMatchesAt(user);

    await answerMatch(user, match, { isAccepted: true }).expect(204);

    expect(await listUpNextTitles(user, { category: 'read' })).toEqual([]);
  });

  it('marks the episodes that had aired when a custom show was marked', async () => {
    const show = buildItem('tv', CUSTOM_TITLE, { episodes: buildEpisodes('2027-01-01', 4) });
    const { user, customItem } = await startWithCustomItem([show], { category: 'tv' });
    await markItem(user, customItem, { updatedAt: '2027-01-10T12:00:00Z' });
    const [match] = await listMatchesAt(user);

    await answerMatch(user, match, { isAccepted: true }).expect(204);

    expect((await getBody(user, `/items/${match.item.id}`)).progress.watchedCount).toBe(2);
  });
});
