import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { START_TIME } from './start-time';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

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

/** Starts the server's dev entry on a free port, with a database that `stop` deletes. */
export async function startServerProcess(environment: Record<string, string>) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'morrow-test-'));
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      PATH: process.env.PATH,
      PORT: String(port),
      PUBLIC_URL: url,
      START_TIME,
      DATABASE_PATH: path.join(dataDirectory, 'test.sqlite'),
      ...environment,
    },
  });
  const exit = once(child, 'exit');

  await new Promise((resolve, reject) => {
    // The dev entry prints its URL once it is listening.
    child.stdout.on('data', (output) => String(output).includes(url) && resolve());
    exit.then(([exitCode]) => reject(new Error(`server exited with code ${exitCode}`)), reject);
  });

  return {
    url,
    async stop() {
      child.kill('SIGKILL');
      await exit;
      rmSync(dataDirectory, { recursive: true });
    },
  };
}
