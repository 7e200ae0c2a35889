import { existsSync, statSync } from 'node:fs';
import { describe, expect, it } from 'vitest';

import { createFollowedItem, createItem, followTarget } from '../../test/factories.js';
import { spawnEntryPoint } from '../../test/server-process.js';
import { createFriendship, getBody, loveItem, startWithUsers } from '../../test/social.js';
import { listBriefTitles } from '../../test/stub-catalog.js';
import { createTemporaryPath } from '../../test/temporary-path.js';
import { startTestServer } from '../../test/test-server.js';
import { runAdminCommand } from './commands.js';

function getSettings(user) {
  return { DATABASE_PATH: user.server.context.config.databasePath };
}

describe('backup', () => {
  it('restores the sessions and follows that existed when it was taken', async () => {
    const [user] = await startWithUsers('Maya');
    const backupPath = createTemporaryPath('backup.sqlite');
    await createFollowedItem(user, { title: 'Before', date: '2027-02-03' });
    await runAdminCommand(['backup', backupPath], getSettings(user));
    await createFollowedItem(user, { title: 'After', date: '2027-02-03' });

    const server = await startTestServer({ settings: { DATABASE_PATH: backupPath } });

    const restoredUser = { server, api: server.createApiClient(user.sessionToken) };
    expect(await listBriefTitles(restoredUser)).toEqual(['Before']);
    await followTarget(restoredUser, await createItem(server)).expect(204);
  });

  it('writes a private file while the server holds the write lock', async () => {
    const [user] = await startWithUsers('Maya');
    const backupPath = createTemporaryPath('backup.sqlite');

    const { code } = await user.server.context.database.runWriteTransaction(
      () => spawnEntryPoint('src/admin/main.ts', getSettings(user), 'backup', backupPath).exit,
    );

    expect(code).toBe(0);
    expect(statSync(backupPath).mode & 0o777).toBe(0o600);
  });

  it('refuses to overwrite a file', async () => {
    const [user] = await startWithUsers('Maya');
    const settings = getSettings(user);

    await expect(runAdminCommand(['backup', settings.DATABASE_PATH], settings)).rejects.toThrow(
      'already exists',
    );
  });
});

describe('set-plan', () => {
  it('grants the paid plan from a second process while the server writes continuously', async () => {
    const [user] = await startWithUsers('Maya');
    const item = await createFollowedItem(user);
    let result;

    spawnEntryPoint(
      'src/admin/main.ts',
      getSettings(user),
      'set-plan',
      user.email,
      'paid',
    ).exit.then((exit) => (result = exit));
    while (!result) await Promise.all([loveItem(user, item), loveItem(user, item)]);

    expect(result).toMatchObject({ code: 0, stderr: '' });
    expect((await getBody(user, '/me')).plan).toBe('paid');
  });

  it('withdraws a grant, whatever the case of the email', async () => {
    const [user] = await startWithUsers('Maya');
    await runAdminCommand(['set-plan', user.email, 'paid'], getSettings(user));

    await runAdminCommand(['set-plan', user.email.toUpperCase(), 'free'], getSettings(user));

    expect((await getBody(user, '/me')).plan).toBe('free');
  });

  it('names an unknown email', async () => {
    const [user] = await startWithUsers('Maya');

    await expect(
      runAdminCommand(['set-plan', 'nobody@example.com', 'paid'], getSettings(user)),
    ).rejects.toThrow('No user has the email nobody@example.com');
  });
});

it('lists reports with both email addresses', async () => {
  const [maya, sam] = await startWithUsers('Maya', 'Sam');
  await createFriendship(maya, sam);
  await maya.api.post('/reports').send({ userId: sam.id, reason: 'spam', details: 'Adverts' });

  expect(JSON.parse(await runAdminCommand(['reports'], getSettings(maya)))).toEqual([
    {
      createdAt: '2027-02-01T12:00:00Z',
      reason: 'spam',
      details: 'Adverts',
      reporterEmail: maya.email,
      targetEmail: sam.email,
      targetName: 'Sam',
    },
  ]);
});

it('does not migrate the database of an older release', async () => {
  const [user] = await startWithUsers('Maya');
  const { database } = user.server.context;
  await database.runWriteTransaction(() =>
    database.executeStatement(`DELETE FROM migrations WHERE name = '0009-digests'`),
  );

  await expect(runAdminCommand(['reports'], getSettings(user))).rejects.toThrow(
    '0009-digests is pending',
  );
});

it('does not create a database at a mistyped DATABASE_PATH', async () => {
  const DATABASE_PATH = createTemporaryPath('missing.sqlite');

  await expect(runAdminCommand(['reports'], { DATABASE_PATH })).rejects.toThrow('DATABASE_PATH');
  expect(existsSync(DATABASE_PATH)).toBe(false);
});

it('prints the usage for an unknown command', async () => {
  await expect(runAdminCommand(['unknown'], {})).rejects.toThrow('Usage:');
});
