import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import supertest from 'supertest';
import { inject, onTestFinished, vi } from 'vitest';

import { DATA_DIRECTORY } from '../dev/settings.js';
import { backUpDatabase } from '../src/database/backup.js';
import { API_BASE_PATH } from '../src/routes/api-router.js';
import { formatInstant } from '../src/lib/time.js';
import { attachGazetteer } from '../src/modules/catalog/cities/gazetteer-service.js';
import { createUser } from './factories.js';
import { startProviderServer } from './provider-server.js';
import { startSmtpServer } from './smtp-server.js';
import { createTemporaryPath } from './temporary-path.js';
import { startTestServer } from './test-server.js';

export function waitUntil(getResult) {
  return vi.waitUntil(getResult, { timeout: 170_000, interval: 20 });
}

/** Returns a user whose session is valid by the system clock, which a server process reads. */
export async function createProcessUser() {
  return createUser(await startTestServer({ now: formatInstant(Date.now()) }));
}

/** Returns the settings of a server process that has its own copy of the database of `server`. */
export async function createProcessSettings({ context: { config, database } }, settings = {}) {
  const databasePath = createTemporaryPath('morrow.sqlite');
  await backUpDatabase(config.databasePath, databasePath);
  // Building the gazetteer takes seconds, so every process uses the dev server's file.
  await attachGazetteer(database, DATA_DIRECTORY);
  for (const name of readdirSync(DATA_DIRECTORY).filter((name) => name.startsWith('gazetteer'))) {
    symlinkSync(path.join(DATA_DIRECTORY, name), path.join(path.dirname(databasePath), name));
  }
  return {
    CATALOG_PROVIDERS: 'tvmaze',
    TVMAZE_BASE_URL: (await startProviderServer({})).baseUrl,
    DATABASE_PATH: databasePath,
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: config.publicUrl,
    SMTP_URL: (await startSmtpServer()).url,
    ...settings,
  };
}

/** Runs `entryPath`, relative to the server's directory, in a process that ends with the test. */
export function spawnEntryPoint(entryPath: string, settings, ...commandArguments: string[]) {
  const compiledPath = entryPath.replace(/\.ts$/, '.js');
  const child = spawn(process.execPath, [compiledPath, ...commandArguments], {
    cwd: inject('buildDirectory'),
    env: settings,
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const exit = once(child, 'close').then(([code, signal]) => ({ code, signal, ...output }));
  const sendSignal = (signal) => {
    child.kill(signal);
    return exit;
  };
  onTestFinished(() => sendSignal('SIGKILL'));

  const waitForLog = async (message: string) => {
    const line = await waitUntil(() => {
      if (child.exitCode) throw new Error(`${entryPath} failed: ${output.stderr}`);
      return output.stdout.split('\n').find((text) => text.endsWith(`"${message}"}`));
    });
    return JSON.parse(line);
  };
  return { exit, sendSignal, waitForLog };
}

/** Starts the production entry point, which uses the system clock. */
export async function startServerProcess(settings) {
  const serverProcess = spawnEntryPoint('src/main.ts', settings);
  const { port } = await serverProcess.waitForLog('Server listening');
  const apiUrl = `http://127.0.0.1:${port}${API_BASE_PATH}`;
  return {
    ...serverProcess,
    port,
    /** Returns `user` with an `api` client for this process. */
    connectUser: (user) => ({
      ...user,
      api: supertest.agent(apiUrl).auth(user.sessionToken, { type: 'bearer' }),
    }),
  };
}
