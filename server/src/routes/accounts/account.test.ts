import { describe, expect, it, vi } from 'vitest';

import {
  buildWeeklyEpisodes,
  createFollowedItem,
  createShow,
  followTarget,
  markEpisodes,
} from '../../../test/factories.js';
import {
  createHousehold,
  getHousehold,
  getProgress,
  setWatchGroup,
  startWithHousehold,
} from '../../../test/households.js';
import {
  blockUser,
  createFriendship,
  createInvite,
  getBody,
  getNames,
  loveItem,
  markItem,
  recommendItem,
  startWithUsers,
} from '../../../test/social.js';
import { enqueueFamilyAlerts } from '../../commands/alerts/enqueue-family-alerts.js';
import { createToken } from '../../lib/tokens.js';
import { accountExportSchema } from '../../modules/reports/account-export/schemas.js';
import { EXPORT_SECTIONS } from '../../modules/reports/account-export/sections.js';

/** Gives Maya rows in every feature, and puts her id, name or address into other users' rows. */
async function startWithActiveAccount() {
  const household = await startWithHousehold();
  const { server, maya, sam, noor, jonas, show } = household;
  await sam.api.patch('/me').send({ familyChannel: 'both' }).expect(200);
  await createInvite(jonas, { email: maya.email });
  await createInvite(maya, { email: 'theo@example.com' });
  await createFriendship(maya, jonas);

  await followTarget(maya, show).expect(204);
  await createFollowedItem(maya, { category: 'movie', title: 'Perihelion' });
  const movie = await createFollowedItem(noor, { category: 'movie', title: 'Glass City' });
  server.setNow('2027-02-01T13:00:00Z');
  await enqueueFamilyAlerts(server.context);

  await setWatchGroup(maya, show, [maya, sam]);
  await setWatchGroup(maya, movie, [maya, sam]);
  await markEpisodes(maya, show.episodes).expect(204);
  await markItem(maya, movie);
  await loveItem(maya, show);
  await recommendItem(maya, [jonas], show, 'Start here');
  await blockUser(maya, noor);
  await maya.api
    .post('/share-link')
    .send({ token: createToken(), categories: ['tv'] })
    .expect(201);
  await maya.api
    .put('/devices/phone')
    .send({ hasNotificationPermission: true, scheduledAlertKeys: [] })
    .expect(204);
  await maya.api.post('/auth/sign-in-links').send({ email: maya.email }).expect(202);
  return { ...household, movie };
}

async function findTablesMentioning({ server, id, email, displayName }) {
  const { database } = server.context;
  const tableNames = [];
  for (const { name } of await database.selectRows(
    `SELECT name FROM pragma_table_list WHERE type = 'table'`,
  )) {
    const text = JSON.stringify(await database.selectRows(`SELECT * FROM "${name}"`));
    if ([id, email, displayName].some((value) => text.includes(value))) tableNames.push(name);
  }
  return tableNames;
}

describe('DELETE /me', () => {
  it.each([
    ['as a household member', () => Promise.resolve()],
    ['after leaving the household', ({ api }) => api.delete('/household/membership').expect(204)],
    [
      'after a change of name',
      ({ api }) => api.patch('/me').send({ displayName: 'Mia' }).expect(200),
    ],
  ])('leaves the user’s id, address and name in no table %s', async (_name, updateAccount) => {
    const { maya } = await startWithActiveAccount();
    await updateAccount(maya);
    expect(await findTablesMentioning(maya)).toEqual(
      expect.arrayContaining(['episode_marks', 'invites', 'sign_in_tokens', 'recommendations']),
    );

    await maya.api.delete('/me').expect(204);

    expect(await findTablesMentioning(maya)).toEqual([]);
  });

  it('ends the session', async () => {
    const [maya] = await startWithUsers('Maya');

    await maya.api.delete('/me').expect(204);

    const { body } = await maya.api.get('/me').expect(401);
    expect(body).toMatchObject({ code: 'unauthenticated', reason: 'account_deleted' });
  });

  it('keeps the marks that the user set for a co-viewer', async () => {
    const { maya, sam, show, movie } = await startWithActiveAccount();

    await maya.api.delete('/me').expect(204);

    expect(await getProgress(sam, show)).toMatchObject({ watchedCount: 3 });
    expect(await getProgress(sam, movie)).toMatchObject({ isFinished: true });
  });

  it('keeps the rest of a family alert', async () => {
    const { maya, sam } = await startWithActiveAccount();

    await maya.api.delete('/me').expect(204);

    expect((await getBody(sam, '/alerts')).alerts).toMatchObject([{ title: 'Noor added a movie' }]);
  });

  it('keeps the rest of a queued family email', async () => {
    const { server, maya, sam } = await startWithActiveAccount();

    await maya.api.delete('/me').expect(204);

    await server.runJobsAt('2027-02-01T13:01:00Z');
    expect(server.sentMail.filter(({ to }) => to === sam.email)).toMatchObject([
      { subject: 'Noor added Glass City' },
    ]);
  });

  it('passes the household to the earliest other member', async () => {
    const { maya, sam } = await startWithHousehold();

    await maya.api.delete('/me').expect(204);

    await sam.api.patch('/household').send({ name: 'Oak Road' }).expect(200);
    const { members } = await getHousehold(sam);
    expect(getNames(members).sort()).toEqual(['Noor', 'Sam']);
  });

  it('deletes a household with its only member', async () => {
    const [maya] = await startWithUsers('Maya');
    await createHousehold(maya);

    await maya.api.delete('/me').expect(204);

    expect(await maya.server.context.database.models.Household.count()).toBe(0);
  });
});

describe('GET /me/export', () => {
  it('returns the user’s records with titles and names', async () => {
    const { maya } = await startWithActiveAccount();

    const { account, records } = await getBody(maya, '/me/export');

    expect(account).toMatchObject({ email: maya.email, displayName: 'Maya', alertHour: 8 });
    expect(account).not.toHaveProperty('lastDigestDate');
    expect(records).toMatchObject({
      loves: [{ title: 'Show', isLoved: true, updatedAt: '2027-02-01T13:00:00.000Z' }],
      friends: [{ name: 'Jonas' }],
      recommendations: [{ recipient: 'Jonas', note: 'Start here' }],
      households: [{ name: 'Elm Street' }],
      blocks: [{ name: 'Noor' }],
    });
    expect(records.episodeMarks.map(({ episode }) => episode.number).sort()).toEqual([1, 2, 3]);
  });

  it('holds each mark once when they span more shows than one chunk', async () => {
    const [maya] = await startWithUsers('Maya');
    const showIds = [];
    for (let index = 0; index < 12; index++) {
      const show = await createShow(maya.server, buildWeeklyEpisodes('2027-01-01', 1));
      await markEpisodes(maya, show.episodes).expect(204);
      showIds.push(show.id);
    }

    const { records } = await getBody(maya, '/me/export');

    expect(records.episodeMarks.map(({ itemId }) => itemId)).toEqual(showIds.sort());
  });

  it('names the releases of a queued email', async () => {
    const [maya] = await startWithUsers('Maya');
    vi.spyOn(maya.server.context.mailTransport, 'sendMail').mockRejectedValue(new Error('421'));
    await createFollowedItem(maya, { title: 'Tides', date: '2027-02-02' });
    await maya.server.runJobsAt('2027-02-02T08:00:00Z');

    const { records } = await getBody(maya, '/me/export');

    expect(records.queuedEmails).toMatchObject([{ releases: [{ item: { title: 'Tides' } }] }]);
  });

  it('aborts the response when a read fails after its first part', async () => {
    const [maya] = await startWithUsers('Maya');
    vi.spyOn(maya.server.context.database.models.ItemLove, 'findAll').mockRejectedValueOnce(
      new Error('SQLITE_IOERR'),
    );

    await expect(maya.api.get('/me/export')).rejects.toMatchObject({ code: 'ECONNRESET' });
  });

  it('matches accountExportSchema', async () => {
    const { maya } = await startWithActiveAccount();

    const body = await getBody(maya, '/me/export');

    expect(accountExportSchema.parse(body)).toEqual(body);
  });

  it('holds no other address and no token', async () => {
    const { maya } = await startWithActiveAccount();

    const { text } = await maya.api.get('/me/export');

    expect(text.match(/[\w-]+@[\w.]+/g)).toEqual([maya.email]);
    expect(text).not.toMatch(/[0-9a-f]{64}/);
  });

  it('does not tell the user who blocked them', async () => {
    const { maya, noor, movie, show } = await startWithActiveAccount();
    await maya.api.delete(`/blocks/${noor.id}`).expect(204);
    await markItem(maya, movie, { userIds: [noor.id] });
    await markEpisodes(maya, show.episodes, { userIds: [noor.id] }).expect(204);
    await blockUser(maya, noor);

    const { text } = await noor.api.get('/me/export').expect(200);

    expect(text).not.toContain('Maya');
  });

  it('has a section for every table that references users and is not derived', async () => {
    const [{ server }] = await startWithUsers('Maya');
    const { models } = server.context.database;
    const exportedTableNames = Object.values(EXPORT_SECTIONS).map(
      ({ modelName }) => models[modelName].tableName,
    );

    const tableNames = await server.context.database.selectJson(
      `SELECT json_group_array(DISTINCT tables.name) AS json
       FROM pragma_table_list AS tables, pragma_foreign_key_list(tables.name) AS keys
       WHERE keys."table" = 'users'`,
    );

    expect(exportedTableNames).toEqual(expect.arrayContaining(tableNames));
  });
});
