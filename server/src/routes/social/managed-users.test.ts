import { describe, expect, it } from 'vitest';

import { listAlerts } from '../../../test/alerts.js';
import {
  buildWeeklyEpisodes,
  createFollowedItem,
  createItem,
  createShow,
  markEpisodes,
  undoMutation,
} from '../../../test/factories.js';
import {
  countEpisodeMarks,
  createConsentingFriendship,
  createHousehold,
  createManagedUser,
  getCoViewerNames,
  getHousehold,
  getIds,
  joinHousehold,
  postManagedUser,
  setWatchGroup,
  startWithFamily,
} from '../../../test/households.js';
import {
  blockUser,
  getBody,
  getNames,
  recommendItem,
  startWithUsers,
} from '../../../test/social.js';
import { setPlanGrant } from '../../commands/accounts/update-plan.js';

function getModels({ server }) {
  return server.context.database.models;
}

async function listAssignedNames(user) {
  const { memberSets } = await getHousehold(user);
  return memberSets
    .filter(({ itemCount }) => itemCount > 0)
    .map(({ members }) => getNames(members));
}

describe('editing managed users', () => {
  it('lets any member rename one', async () => {
    const { sam, maya, ida } = await startWithFamily();

    await sam.api
      .patch(`/household/managed-users/${ida.id}`)
      .send({ displayName: ' Ada ' })
      .expect(200);

    expect((await getHousehold(maya)).members.at(-1)).toEqual({
      id: ida.id,
      displayName: 'Ada',
      isOwner: false,
      isManaged: true,
    });
  });

  it('lets any member remove one, with its marks, groups and logged rows', async () => {
    const { server, maya, sam, leo, show } = await startWithFamily();
    await setWatchGroup(maya, show, [maya, leo]).expect(204);
    await markEpisodes(maya, show.episodes).expect(204);

    await sam.api.delete(`/household/managed-users/${leo.id}`).expect(200);

    expect(await countEpisodeMarks(server, show, [maya, leo])).toEqual([3, 0]);
    expect(await getCoViewerNames(maya, show)).toEqual([]);
    expect(JSON.stringify(await getModels(maya).RowChange.findAll())).not.toContain(leo.id);
  });

  it('refuses an account and the managed user of another household', async () => {
    const { maya, sam, jonas, leo } = await startWithFamily();
    await createHousehold(jonas);

    for (const [user, target] of [
      [maya, sam],
      [jonas, leo],
    ]) {
      const path = `/household/managed-users/${target.id}`;
      await user.api.patch(path).send({ displayName: 'Max' }).expect(404);
      await user.api.delete(path).expect(404);
    }
  });

  it('counts them toward the 10 members', async () => {
    const { maya, jonas, joinCode } = await startWithFamily();
    for (const name of ['A', 'B', 'C', 'D', 'E']) await createManagedUser(maya, name);

    await postManagedUser(maya, 'F').expect(409, /household_full/);
    await joinHousehold(jonas, joinCode).expect(409, /household_full/);

    expect(await getModels(maya).User.count({ where: { email: null } })).toBe(7);
  });
});

describe('a managed user', () => {
  it('has no address with which to sign in', async () => {
    const { maya, leo } = await startWithFamily();
    const { email } = await getModels(maya).User.findByPk(leo.id);

    expect(email).toBeNull();
    await maya.api.post('/auth/sign-in-links').send({ email }).expect(400);
  });

  it('gets no follow, alert or email', async () => {
    const { server, maya, leo } = await startWithFamily();
    const episodes = buildWeeklyEpisodes('2027-02-02', 1);
    const show = await createFollowedItem(maya, { category: 'tv', episodes });
    await setWatchGroup(maya, show, [maya, leo]).expect(204);

    await server.runJobsAt('2027-02-02T12:00:00Z');

    const { AlertJob, FamilyAddition, Follow, OutboxMail } = getModels(maya);
    for (const model of [AlertJob, Follow, OutboxMail]) {
      expect(await model.count({ where: { userId: leo.id } }), model.name).toBe(0);
    }
    expect(await FamilyAddition.count({ where: { recipientId: leo.id } })).toBe(0);
    expect(server.sentMail.map(({ to }) => to)).toEqual([maya.email]);
  });

  it('cannot be blocked or reported', async () => {
    const { maya, leo } = await startWithFamily();

    await blockUser(maya, leo);
    await maya.api.post('/reports').send({ userId: leo.id, reason: 'spam' }).expect(204);

    expect((await getBody(maya, '/blocks')).blockedUsers).toEqual([]);
    expect(await getModels(maya).Report.count()).toBe(0);
  });

  it('cannot be treated as a friend or invited to read', async () => {
    const { server, maya, leo } = await startWithFamily();
    const book = await createItem(server);

    await maya.api.get(`/friends/${leo.id}`).expect(404);
    await recommendItem(maya, [leo], book).expect(404);
    await maya.api
      .post('/reading-invitations')
      .send({ itemId: book.id, inviteeIds: [leo.id] })
      .expect(404);

    const { candidates } = await getBody(maya, `/items/${book.id}/viewing-group`);
    expect(getNames(candidates)).toEqual(['Noor', 'Sam']);
  });

  it('is skipped when ownership passes on', async () => {
    const [maya, sam] = await startWithUsers('Maya', 'Sam');
    const { joinCode } = await createHousehold(maya);
    await createManagedUser(maya, 'Leo');
    await joinHousehold(sam, joinCode).expect(201);

    await maya.api.delete('/household/membership').expect(204);

    const { body } = await sam.api.post('/household/join-code').expect(200);
    expect(body.members).toMatchObject([
      { displayName: 'Leo', isOwner: false },
      { displayName: 'Sam', isOwner: true },
    ]);
  });

  it.each(['/household/membership', '/me'])(
    'is deleted with the household after DELETE %s by its last account',
    async (path) => {
      const [maya] = await startWithUsers('Maya');
      await createHousehold(maya);
      const leo = await createManagedUser(maya, 'Leo');

      await maya.api.delete(path).expect(204);

      expect(await getModels(maya).User.findByPk(leo.id)).toBeNull();
      expect(await getModels(maya).Household.count()).toBe(0);
    },
  );

  it('is in the export of each member and of nobody else', async () => {
    const { maya, sam, jonas, leo, show } = await startWithFamily();
    await setWatchGroup(maya, show, [maya, leo]).expect(204);
    await markEpisodes(maya, [show.episodes[0]]).expect(204);

    expect((await getBody(sam, '/me/export')).records).toMatchObject({
      managedUsers: [{ name: 'Leo' }, { name: 'Ida' }],
      managedUserEpisodeMarks: [{ name: 'Leo', title: 'Show', episode: { number: 1 } }],
      managedUserViewingGroups: [{ name: 'Leo', title: 'Show' }],
    });
    expect((await getBody(jonas, '/me/export')).records.managedUsers).toEqual([]);
  });
});

describe('a group with a managed user', () => {
  it('admits no friend from outside the household', async () => {
    const { maya, jonas, leo, show } = await startWithFamily();
    await createConsentingFriendship(maya, jonas);

    await setWatchGroup(maya, show, [maya, jonas, leo]).expect(403, /together_consent_required/);
  });

  it('loses a member who leaves the household, even a consenting friend', async () => {
    const { maya, sam, leo, show } = await startWithFamily();
    await createConsentingFriendship(maya, sam);
    await setWatchGroup(maya, show, [maya, sam, leo]).expect(204);

    await sam.api.delete('/household/membership').expect(204);

    expect(await getCoViewerNames(sam, show)).toEqual([]);
    expect(await getCoViewerNames(maya, show)).toEqual(['Leo']);
  });
});

describe('a group of only managed users', () => {
  async function startWithManagedGroup() {
    const family = await startWithFamily();
    const { maya, leo, ida, show } = family;
    await setWatchGroup(maya, show, [leo, ida], { mutationId: 'assignment' }).expect(204);
    return { ...family, previousMemberIds: getIds([leo, ida]) };
  }

  it('is followed by the member who assigns it', async () => {
    const { maya } = await startWithManagedGroup();

    expect(await getModels(maya).Follow.findAll()).toMatchObject([{ userId: maya.id }]);
  });

  it('alerts that member, and counts as theirs to watch only after their first mark', async () => {
    const { server, maya, leo } = await startWithFamily();
    await setPlanGrant(server.context, maya.id, true);
    const show = await createShow(server, buildWeeklyEpisodes('2027-01-20', 3));
    await setWatchGroup(maya, show, [leo]).expect(204);
    const getState = async () => ({
      alertKinds: (await listAlerts(maya)).filter(({ itemId }) => itemId).map(({ kind }) => kind),
      unwatchedCount: (await getBody(maya, '/weekly-brief')).unwatchedShows.length,
    });
    expect(await getState()).toEqual({ alertKinds: ['release'], unwatchedCount: 0 });

    await markEpisodes(maya, show.episodes.slice(0, 1)).expect(204);

    expect(await getState()).toEqual({
      alertKinds: ['release', 'did_you_watch'],
      unwatchedCount: 1,
    });
  });

  it('leaves the room in that member’s Weekly Brief to their own shows', async () => {
    const { server, maya, leo } = await startWithFamily();
    await setPlanGrant(server.context, maya.id, true);
    const episodes = buildWeeklyEpisodes('2027-01-01', 1);
    await createFollowedItem(maya, { category: 'tv', title: 'Night Desk', episodes });
    for (let showCount = 0; showCount < 10; showCount += 1) {
      const show = await createShow(server, buildWeeklyEpisodes('2027-01-20', 1));
      await setWatchGroup(maya, show, [leo]).expect(204);
    }

    const { unwatchedShows } = await getBody(maya, '/weekly-brief');

    expect(unwatchedShows).toMatchObject([{ item: { title: 'Night Desk' } }]);
  });

  it('is undone with that follow', async () => {
    const { maya } = await startWithManagedGroup();

    await undoMutation(maya, 'assignment').expect(204);

    expect(await listAssignedNames(maya)).toEqual([]);
    expect(await getModels(maya).Follow.count()).toBe(0);
  });

  it('can be changed by any member', async () => {
    const { sam, leo, show, previousMemberIds } = await startWithManagedGroup();

    await setWatchGroup(sam, show, [sam, leo], { previousMemberIds }).expect(204);

    expect(await listAssignedNames(sam)).toEqual([['Sam', 'Leo']]);
  });

  it('can be ended by any member, also twice', async () => {
    const { sam, show, previousMemberIds } = await startWithManagedGroup();

    await setWatchGroup(sam, show, [], { previousMemberIds }).expect(204);
    await setWatchGroup(sam, show, [], { previousMemberIds }).expect(204);

    expect(await listAssignedNames(sam)).toEqual([]);
  });

  it('is not ended from a stale screen after an account has joined', async () => {
    const { maya, sam, leo, ida, show, previousMemberIds } = await startWithManagedGroup();
    await setWatchGroup(maya, show, [maya, leo, ida], { previousMemberIds }).expect(204);

    await setWatchGroup(sam, show, [], { previousMemberIds }).expect(409, /stale_value/);
  });
});
