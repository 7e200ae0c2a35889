import { describe, expect, it } from 'vitest';

import { answerWatchPrompt, listAlerts } from '../../../test/alerts.js';
import { createCustomItem, CUSTOM_TITLE, updateCustomItem } from '../../../test/custom-items.js';
import {
  buildMutation,
  buildWeeklyEpisodes,
  createFollowedItem,
  createItem,
  createShow,
  followTarget,
  insertRows,
  markEpisodes,
  undoMutation,
} from '../../../test/factories.js';
import {
  createConsentingFriendship,
  getCoViewerNames,
  getWatchedCounts,
  setTogetherConsent,
  setWatchGroup,
  startWithHousehold,
} from '../../../test/households.js';
import {
  blockUser,
  createFriendship,
  getBody,
  markItem,
  muteTarget,
  removeFriend,
  setFollowPrivate,
  startWithUsers,
} from '../../../test/social.js';
import { mergeTargets } from '../../modules/catalog/storage/merge-service.js';

const ACTION = { mutationId: 'action' };

function undoAction(user) {
  return undoMutation(user, ACTION.mutationId);
}

function unfollowTarget(user, target) {
  return followTarget(user, target, { ...ACTION, isFollowed: false }).expect(204);
}

function getDetails(user, item) {
  return getBody(user, `/items/${item.id}`);
}

function runWrite({ context: { database } }, write) {
  return database.runWriteTransaction(() => write(database));
}

async function startWithUnfollowedItem() {
  const [maya, sam] = await startWithUsers('Maya', 'Sam');
  const item = await createFollowedItem(maya);
  await unfollowTarget(maya, item);
  return { server: maya.server, maya, sam, item };
}

describe('POST /mutations/{mutationId}/undo', () => {
  it('answers 404 for another user’s mutation', async () => {
    const { sam } = await startWithUnfollowedItem();

    await undoAction(sam).expect(404);
  });

  it('changes nothing when it is repeated', async () => {
    const { maya, item } = await startWithUnfollowedItem();
    await undoAction(maya).expect(204);
    await followTarget(maya, item, { isFollowed: false }).expect(204);

    await undoAction(maya).expect(204);

    expect((await getDetails(maya, item)).isFollowed).toBe(false);
  });

  it('is refused after a day, when the previous values are deleted', async () => {
    const { server, maya } = await startWithUnfollowedItem();
    await server.runJobsAt('2027-02-02T12:00:00Z');

    const { body } = await undoAction(maya).expect(410);

    expect(body.code).toBe('undo_expired');
    expect(await server.context.database.models.RowChange.count()).toBe(0);
  });
});

describe('Undo of an unfollow', () => {
  it('restores the News and the alert of release day', async () => {
    const [maya] = await startWithUsers('Maya');
    const { server } = maya;
    const item = await createFollowedItem(maya, { date: '2027-02-03' });
    const createdAt = Date.parse('2027-02-02T00:00:00Z');
    await insertRows(server, 'CatalogChange', [{ itemId: item.id, kind: 'canceled', createdAt }]);
    server.setNow('2027-02-03T07:30:00Z');
    await unfollowTarget(maya, item);
    await server.runJobsAt('2027-02-03T07:30:05Z');

    await undoAction(maya).expect(204);

    expect((await getBody(maya, '/catalog-changes')).changes).toHaveLength(1);
    expect(await listAlerts(maya)).toMatchObject([{ kind: 'release', itemId: item.id }]);
    expect(await server.context.database.models.RefreshTarget.count()).toBe(1);
  });

  it('is not refused above the follow limit', async () => {
    const [maya] = await startWithUsers('Maya');
    const item = await createFollowedItem(maya);
    const follow = { userId: maya.id, targetType: 'item', isFollowed: true };
    const rows = Array.from({ length: 27 }, (_, index) => ({ ...follow, targetId: `${index}` }));
    await insertRows(
      maya.server,
      'Follow',
      rows.map((row) => ({ ...row, followedAt: 0, updatedAt: 0 })),
    );
    await unfollowTarget(maya, item);

    await undoAction(maya).expect(204);

    expect((await getBody(maya, '/me')).followCount).toBe(28);
  });

  it('restores the follow on the item into which its own was merged', async () => {
    const { server, maya, sam, show } = await startWithHousehold();
    const survivor = await createShow(server, buildWeeklyEpisodes('2027-01-01', 3));
    await setWatchGroup(maya, show, [maya, sam]).expect(204);
    await unfollowTarget(maya, show);
    await runWrite(server, (database) => mergeTargets(database, show.id, survivor.id));

    await undoAction(maya).expect(204);

    expect((await getDetails(maya, survivor)).isFollowed).toBe(true);
    expect(await getCoViewerNames(maya, survivor)).toEqual(['Sam']);
  });

  it.each([
    ['restores', 'nothing', () => undefined, ['Jonas']],
    ['omits', 'a block', (maya, jonas) => blockUser(jonas, maya), []],
    ['omits', 'a removal', (maya, jonas) => removeFriend(jonas, maya), []],
    ['omits', 'withdrawn consent', (maya, jonas) => setTogetherConsent(jonas, maya, false), []],
    ['omits', 'going private', (maya, _jonas, show) => setFollowPrivate(maya, show), []],
  ])('%s the watch group after %s', async (_result, _event, writeBetween, expectedNames) => {
    const { maya, jonas, show } = await startWithHousehold();
    await createConsentingFriendship(maya, jonas);
    await setWatchGroup(maya, show, [maya, jonas]).expect(204);
    await unfollowTarget(maya, show);
    await writeBetween(maya, jonas, show);

    await undoAction(maya).expect(204);

    expect((await getDetails(maya, show)).isFollowed).toBe(true);
    expect(await getCoViewerNames(maya, show)).toEqual(expectedNames);
    expect(await getCoViewerNames(jonas, show)).toHaveLength(expectedNames.length);
  });

  it.each([
    ['restores', 'nothing', () => undefined, 1],
    ['omits', 'a block', (maya, sam) => blockUser(sam, maya), 0],
    ['omits', 'the invitee’s deletion', (_maya, sam) => sam.api.delete('/me').expect(204), 0],
  ])('%s a reading invitation after %s', async (_result, _event, writeBetween, expectedCount) => {
    const { server, maya, sam } = await startWithHousehold();
    const book = await createItem(server);
    const invitation = buildMutation(maya, { itemId: book.id, inviteeIds: [sam.id] });
    await maya.api.post('/reading-invitations').send(invitation).expect(204);
    await unfollowTarget(maya, book);
    await writeBetween(maya, sam);

    await undoAction(maya).expect(204);

    expect((await getBody(maya, '/reading-groups')).groups).toHaveLength(1);
    expect(await server.context.database.models.ReadingInvitation.count()).toBe(expectedCount);
  });
});

describe('Undo of a follow', () => {
  it('unfollows an item that was muted since', async () => {
    const { maya, show } = await startWithHousehold();
    await followTarget(maya, show, ACTION).expect(204);
    await muteTarget(maya, show);

    await undoAction(maya).expect(204);

    expect((await getDetails(maya, show)).isFollowed).toBe(false);
  });

  it('keeps the follow that joining a group would have made since', async () => {
    const { maya, sam, show } = await startWithHousehold();
    await followTarget(maya, show, ACTION).expect(204);
    await setWatchGroup(sam, show, [maya, sam]).expect(204);

    await undoAction(maya).expect(204);

    expect((await getDetails(maya, show)).isFollowed).toBe(true);
  });

  it('keeps the feed event of a follow that another device repeated', async () => {
    const { server, maya, jonas, show } = await startWithHousehold();
    await createFriendship(maya, jonas);
    await followTarget(maya, show, ACTION).expect(204);
    server.setNow('2027-02-01T12:00:05Z');
    await followTarget(maya, show).expect(204);

    await undoAction(maya).expect(204);

    expect((await getBody(jonas, '/feed')).entries).toHaveLength(1);
  });
});

describe('Undo of marks', () => {
  async function startWithMarkOfCoViewer() {
    const household = await startWithHousehold();
    const { server, maya, sam, show } = household;
    await setWatchGroup(maya, show, [maya, sam]).expect(204);
    await markEpisodes(sam, show.episodes.slice(0, 1)).expect(204);
    server.setNow('2027-02-01T12:01:00Z');
    return household;
  }

  it('keeps the marks that a stale screen did not show', async () => {
    const { maya, sam, show } = await startWithMarkOfCoViewer();
    await markEpisodes(maya, show.episodes, ACTION).expect(204);

    await undoAction(maya).expect(204);

    expect(await getWatchedCounts(show, [maya, sam])).toEqual([1, 1]);
  });

  it('reverts the marks of episodes that were merged since', async () => {
    const { server, maya, sam, show } = await startWithMarkOfCoViewer();
    const survivor = await createShow(server, buildWeeklyEpisodes('2027-01-01', 3));
    await markEpisodes(maya, show.episodes, ACTION).expect(204);
    await runWrite(server, (database) => mergeTargets(database, show.id, survivor.id));

    await undoAction(maya).expect(204);

    expect(await getWatchedCounts(survivor, [maya, sam])).toEqual([1, 1]);
  });

  it('restores the mark of a deleted co-viewer as the user’s own', async () => {
    const { server, maya, sam, show } = await startWithMarkOfCoViewer();
    await markEpisodes(maya, show.episodes, { ...ACTION, isDone: false }).expect(204);
    await sam.api.delete('/me').expect(204);

    await undoAction(maya).expect(204);

    expect(await server.context.database.models.EpisodeMark.findAll()).toMatchObject([
      { userId: maya.id, markedByUserId: maya.id, isDone: true },
    ]);
  });
});

describe('Undo after another device has written the same row', () => {
  function setDate(user, item, date, fields = {}) {
    const mutation = buildMutation(user, { date, ...fields });
    return user.api.put(`/items/${item.id}/completion-date`).send(mutation).expect(204);
  }

  it.each([
    ['an unmark', (user, book) => markItem(user, book, { ...ACTION, isDone: false })],
    ['a new date', (user, book) => setDate(user, book, '2026-09-01', ACTION)],
  ])('restores the completion date from before %s', async (_description, sendAction) => {
    const [maya] = await startWithUsers('Maya');
    const book = await createItem(maya.server);
    await markItem(maya, book);
    await setDate(maya, book, '2026-06-01');
    await sendAction(maya, book);
    maya.server.setNow('2027-02-01T12:00:05Z');
    await markItem(maya, book);

    await undoAction(maya).expect(204);

    expect(await getBody(maya, `/items/${book.id}/completion-date`)).toEqual({
      date: '2026-06-01',
    });
  });

  it('keeps a completion date that was edited after the second mark', async () => {
    const { server, maya, show } = await startWithHousehold();
    await markEpisodes(maya, show.episodes);
    await markEpisodes(maya, show.episodes, { ...ACTION, isDone: false });
    server.setNow('2027-02-01T12:00:05Z');
    await markEpisodes(maya, show.episodes);
    await setDate(maya, show, '2027-01-20');

    await undoAction(maya).expect(204);

    expect(await getBody(maya, `/items/${show.id}/completion-date`)).toEqual({
      date: '2027-01-20',
    });
  });

  it('restores the follow date and mute of an item that was followed again', async () => {
    const [maya] = await startWithUsers('Maya');
    const book = await createFollowedItem(maya);
    await muteTarget(maya, book);
    await unfollowTarget(maya, book);
    maya.server.setNow('2027-02-01T12:00:05Z');
    await followTarget(maya, book).expect(204);

    await undoAction(maya).expect(204);

    expect((await getBody(maya, '/me/export')).records.follows).toMatchObject([
      { isFollowed: true, isMuted: true, followedAt: '2027-02-01T12:00:00.000Z' },
    ]);
  });

  it('restores the title of a custom item and keeps its later date', async () => {
    const [maya] = await startWithUsers('Maya');
    const item = await createCustomItem(maya);
    await updateCustomItem(maya, item, { ...ACTION, title: 'Ember' }).expect(204);
    maya.server.setNow('2027-02-01T12:00:05Z');
    await updateCustomItem(maya, item, { date: '2027-03-01' }).expect(204);

    await undoAction(maya).expect(204);

    expect(await getDetails(maya, item)).toMatchObject({
      title: CUSTOM_TITLE,
      nextRelease: { date: '2027-03-01' },
    });
  });
});

it('keeps the second prompt of a Not Yet that another device repeated', async () => {
  const { server, maya, show } = await startWithHousehold();
  await followTarget(maya, show).expect(204);
  await answerWatchPrompt(maya, show.episodes[0], { ...ACTION, isWatched: false }).expect(204);
  server.setNow('2027-02-01T12:00:05Z');
  await answerWatchPrompt(maya, show.episodes[0], { isWatched: false }).expect(204);

  await undoAction(maya).expect(204);

  expect(await listAlerts(maya)).toMatchObject([{ prompt: { isRepeat: true } }]);
});

it('dates a follow from when the user acted', async () => {
  const [maya] = await startWithUsers('Maya');
  const item = await createItem(maya.server, { date: '2027-02-02' });
  maya.server.setNow('2027-02-02T07:30:00Z');

  await followTarget(maya, item, { updatedAt: '2027-02-01T22:00:00Z' }).expect(204);

  expect(await listAlerts(maya)).toMatchObject([{ kind: 'release' }]);
});
