import { once } from 'node:events';
import { existsSync, mkdirSync, rmSync, statSync, symlinkSync } from 'node:fs';
import { connect } from 'node:net';
import { describe, expect, it } from 'vitest';

import {
  createProcessSettings,
  createProcessUser,
  spawnEntryPoint,
  startServerProcess,
} from '../test/server-process.js';
import { startSmtpServer } from '../test/smtp-server.js';
import { createTemporaryPath } from '../test/temporary-path.js';
import { startTestServer } from '../test/test-server.js';
import { runAdminCommand } from './admin/commands.js';
import { createProductionContext } from './production-context.js';

describe('start-up', () => {
  it('creates a missing database that only its owner can read', async () => {
    const settings = await createProcessSettings(await startTestServer());
    rmSync(settings.DATABASE_PATH);

    await startServerProcess(settings);

    expect(statSync(settings.DATABASE_PATH).mode & 0o777).toBe(0o600);
  });

  it('exits with one line that names PORT when the port is in use', async () => {
    const server = await startTestServer();
    const settings = await createProcessSettings(server, { PORT: new URL(server.origin).port });

    const { code, stderr } = await spawnEntryPoint('src/main.ts', settings).exit;

    expect(code).toBe(1);
    expect(stderr).toMatch(/^Cannot use HOST and PORT\. .*EADDRINUSE.*\n$/);
  });

  it('names DATABASE_PATH when it is a directory', async () => {
    const settings = await createProcessSettings(await startTestServer());
    rmSync(settings.DATABASE_PATH);
    mkdirSync(settings.DATABASE_PATH);

    await expect(createProductionContext(settings)).rejects.toThrow('DATABASE_PATH');
  });

  it('does not create a missing directory', async () => {
    const directory = createTemporaryPath('unmounted');
    const DATABASE_PATH = `${directory}/morrow.sqlite`;
    const settings = await createProcessSettings(await startTestServer(), { DATABASE_PATH });

    await expect(createProductionContext(settings)).rejects.toThrow(
      `Cannot use DATABASE_PATH. Directory ${directory} does not exist`,
    );
    expect(existsSync(directory)).toBe(false);
  });

  it('refuses the database of another server, until that one is killed', async () => {
    const settings = await createProcessSettings(await startTestServer());
    const serverProcess = await startServerProcess(settings);
    const linkSettings = { ...settings, DATABASE_PATH: `${settings.DATABASE_PATH}.link` };
    symlinkSync(settings.DATABASE_PATH, linkSettings.DATABASE_PATH);

    await expect(createProductionContext(linkSettings)).rejects.toThrow('Another Morrow process');
    await expect(runAdminCommand(['reports'], settings)).resolves.toBe('[]');
    await serverProcess.sendSignal('SIGKILL');

    const { database } = await createProductionContext(linkSettings);
    await database.close();
  });

  it.each([
    ['TMDB_ACCESS_TOKEN', { CATALOG_PROVIDERS: 'tmdb' }],
    ['CATALOG_PROVIDERS', { CATALOG_PROVIDERS: '' }],
  ])('names %s when it is unusable', async (name, overrides) => {
    const settings = await createProcessSettings(await startTestServer(), overrides);

    await expect(createProductionContext(settings)).rejects.toThrow(name);
  });

  it('refuses a database from a newer release', async () => {
    const server = await startTestServer();
    const { database } = server.context;
    await database.runWriteTransaction(() =>
      database.executeStatement(`INSERT INTO migrations VALUES ('9999-future')`),
    );

    const context = createProductionContext(await createProcessSettings(server));

    await expect(context).rejects.toThrow('newer release: migration 9999-future is unknown');
  });
});

it('refuses a URL above 16 KB with headers_too_large', async () => {
  const user = await createProcessUser();
  const serverProcess = await startServerProcess(await createProcessSettings(user.server));

  const response = await serverProcess
    .connectUser(user)
    .api.get('/search')
    .query({ query: 'x'.repeat(17_000) });

  expect(response).toMatchObject({ status: 431, body: { code: 'headers_too_large' } });
});

it('finishes a request in progress on SIGTERM, then exits with code 0', async () => {
  const user = await createProcessUser();
  const smtp = await startSmtpServer();
  const serverProcess = await startServerProcess(
    await createProcessSettings(user.server, { SMTP_URL: smtp.url }),
  );
  smtp.beforeAccept = () => {
    serverProcess.sendSignal('SIGTERM');
    return serverProcess.waitForLog('Server stopping');
  };

  await serverProcess
    .connectUser(user)
    .api.post('/auth/sign-in-links')
    .send({ email: user.email })
    .expect(202);

  expect(await serverProcess.exit).toMatchObject({
    code: 0,
    stdout: expect.not.stringContaining('timed out'),
  });
});

it('does not wait on SIGTERM for a connection that has sent nothing', async () => {
  const user = await createProcessUser();
  const serverProcess = await startServerProcess(await createProcessSettings(user.server));
  await once(connect(serverProcess.port, '127.0.0.1'), 'connect');
  // Connections are accepted in order, so this response shows that the first one is open.
  await serverProcess.connectUser(user).api.get('/me').expect(200);

  const { stdout } = await serverProcess.sendSignal('SIGTERM');

  expect(stdout).not.toContain('timed out');
});
