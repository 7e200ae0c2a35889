import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';

import { createFollowedItem, createUser } from '../../test/factories.js';
import { createInvite, startWithUsers } from '../../test/social.js';
import { createTemporaryPath } from '../../test/temporary-path.js';
import { startTestServer } from '../../test/test-server.js';
import { lockDatabase } from '../database/connection.js';
import { createToken } from '../lib/tokens.js';
import { runAdminCommand } from './commands.js';

async function createBackup({ server }) {
  const backupPath = createTemporaryPath('backup.sqlite');
  await runAdminCommand(['backup', backupPath], {
    DATABASE_PATH: server.context.config.databasePath,
  });
  return backupPath;
}

/**
 * Returns the settings of a copy of the files that a killed server leaves. Another process copies
 * them, because closing a file releases every lock that this process's connections hold on it.
 */
function copyLiveFiles({ server }) {
  const DATABASE_PATH = createTemporaryPath('morrow.sqlite');
  for (const suffix of ['', '-wal', '-shm']) {
    execFileSync('cp', [server.context.config.databasePath + suffix, DATABASE_PATH + suffix]);
  }
  return { DATABASE_PATH };
}

async function startRestoredServer(user) {
  const settings = { DATABASE_PATH: createTemporaryPath('morrow.sqlite') };
  await runAdminCommand(['restore', await createBackup(user)], settings);
  return startTestServer({ settings });
}

async function countFollows(DATABASE_PATH) {
  const { context } = await startTestServer({ settings: { DATABASE_PATH } });
  return context.database.models.Follow.count();
}

it('restores the backup, and keeps the replaced database with its -wal file', async () => {
  const [maya] = await startWithUsers('Maya');
  await createFollowedItem(maya);
  const backupPath = await createBackup(maya);
  await createFollowedItem(maya);
  const settings = copyLiveFiles(maya);

  const output = await runAdminCommand(['restore', backupPath], settings);

  expect(statSync(settings.DATABASE_PATH).mode & 0o777).toBe(0o600);
  expect(await countFollows(settings.DATABASE_PATH)).toBe(1);
  expect(await countFollows(output.match(/replaced database is (.+)/)[1])).toBe(2);
});

it('ends every session', async () => {
  const [maya] = await startWithUsers('Maya');

  const server = await startRestoredServer(maya);

  await server.createApiClient(maya.sessionToken).get('/me').expect(401);
});

it('ends every invite', async () => {
  const [maya] = await startWithUsers('Maya');
  const token = new URL((await createInvite(maya)).url).searchParams.get('token');

  const sam = await createUser(await startRestoredServer(maya));

  await sam.api.get('/invite-preview').query({ token }).expect(410);
});

it('ends every share link', async () => {
  const [maya] = await startWithUsers('Maya');
  const token = createToken();
  const pathname = `/shared/${token}`;
  await maya.api.post('/share-link').send({ token, categories: ['book'] });
  await supertest(maya.server.origin).get(pathname).expect(200);

  const server = await startRestoredServer(maya);

  await supertest(server.origin).get(pathname).expect(404);
});

it('ends every calendar subscription', async () => {
  const maya = await createUser(await startTestServer(), { plan: 'paid' });
  const { pathname } = new URL((await maya.api.post('/calendar/subscriptions')).body.url);
  await supertest(maya.server.origin).get(pathname).expect(200);

  const server = await startRestoredServer(maya);

  await supertest(server.origin).get(pathname).expect(404);
});

it('replaces every household code', async () => {
  const maya = await createUser(await startTestServer(), { plan: 'paid' });
  const { body } = await maya.api.post('/household').send({ name: 'Home' });

  const sam = await createUser(await startRestoredServer(maya), { plan: 'paid' });

  const response = await sam.api.post('/household/membership').send({ joinCode: body.joinCode });
  expect(response.body.code).toBe('join_code_invalid');
});

it.each([
  ['does not exist', (backupPath) => rmSync(backupPath)],
  ['has no Morrow account', (backupPath) => writeFileSync(backupPath, '')],
  ['not a database', (backupPath) => writeFileSync(backupPath, 'text'.repeat(100))],
])('changes nothing when it reports "%s"', async (expectedMessage, corruptBackup) => {
  const [maya] = await startWithUsers('Maya');
  const backupPath = await createBackup(maya);
  corruptBackup(backupPath);
  const settings = copyLiveFiles(maya);
  const content = readFileSync(settings.DATABASE_PATH);

  await expect(runAdminCommand(['restore', backupPath], settings)).rejects.toThrow(expectedMessage);

  expect(readFileSync(settings.DATABASE_PATH).equals(content)).toBe(true);
  expect(readdirSync(path.dirname(settings.DATABASE_PATH)).join()).not.toMatch(
    /restoring|replaced/,
  );
});

it('refuses a database that a server is using', async () => {
  const [maya] = await startWithUsers('Maya');
  const settings = copyLiveFiles(maya);
  onTestFinished(await lockDatabase(settings.DATABASE_PATH));

  await expect(runAdminCommand(['restore', await createBackup(maya)], settings)).rejects.toThrow(
    'Another Morrow process',
  );
});
