import { execFileSync, spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { copyFileSync, existsSync, mkdtempSync, renameSync, symlinkSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';

import { DevServerClient } from '../../dev/dev-server-client';
import { START_INSTANT, START_TIME } from './start-time';

const COMPILE_SCRIPT_PATH = path.resolve(__dirname, '../../server/test/compile-server.js');
const RUN_DIRECTORY = process.env.TEST_RUN_DIRECTORY;
/** Holds the compiled server and a seeded database. The first journey of a run creates it. */
const TEMPLATE_DIRECTORY = path.join(RUN_DIRECTORY, 'template');
const DATABASE_NAME = 'test.sqlite';
/** Before `START_TIME`, so that no seeded row is newer than a test's first write. */
const SEED_TIME = new Date(START_INSTANT - 120_000).toISOString();

/** The port is below the ephemeral range, so the system cannot assign it while the server starts. */
async function findFreePort() {
  const port = randomInt(20_000, 32_000);
  const probe = createServer().listen(port);
  try {
    await once(probe, 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') return findFreePort();
    throw error;
  }
  await once(probe.close(), 'close');
  return port;
}

function createDirectory() {
  return mkdtempSync(path.join(RUN_DIRECTORY, 'server-'));
}

async function startDevEntry(buildDirectory: string, environment: Record<string, string>) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ['dev/main.js'], {
    cwd: buildDirectory,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { PORT: String(port), PUBLIC_URL: url, ...environment },
  });
  const exit = once(child, 'exit');

  await new Promise((resolve, reject) => {
    // The dev entry prints its URL once it is listening.
    child.stdout.on('data', (output) => String(output).includes(url) && resolve());
    exit.then(([exitCode]) => reject(new Error(`server exited with code ${exitCode}`)), reject);
  });

  return {
    url,
    /** Resolves when every job that is due has run. */
    async runJobs() {
      const devServer = new DevServerClient(url);
      await devServer.setNow(await devServer.getNow());
    },
    async stop(signal = 'SIGKILL') {
      child.kill(signal);
      await exit;
    },
  };
}

async function createTemplate() {
  const directory = createDirectory();
  execFileSync(process.execPath, [COMPILE_SCRIPT_PATH, directory]);
  const server = await startDevEntry(directory, {
    DATABASE_PATH: path.join(directory, DATABASE_NAME),
    START_TIME: SEED_TIME,
  });
  // Each copy would otherwise begin with the same catalog refreshes and alerts.
  await server.runJobs();
  await server.stop('SIGTERM');
  // Renaming a link is atomic, and succeeds even if another worker has just created the template.
  symlinkSync(directory, `${directory}.link`);
  renameSync(`${directory}.link`, TEMPLATE_DIRECTORY);
}

/** Starts the server's dev entry on a free port, with its own copy of the sample database. */
export async function startServerProcess(environment: Record<string, string>) {
  if (!existsSync(TEMPLATE_DIRECTORY)) await createTemplate();
  const databasePath = path.join(createDirectory(), DATABASE_NAME);
  copyFileSync(path.join(TEMPLATE_DIRECTORY, DATABASE_NAME), databasePath);
  return startDevEntry(TEMPLATE_DIRECTORY, {
    DATABASE_PATH: databasePath,
    SKIP_SEEDING: 'true',
    START_TIME,
    ...environment,
  });
}
