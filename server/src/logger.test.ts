import supertest from 'supertest';
import { expect, it, vi } from 'vitest';

import { createUser } from '../test/factories.js';
import { startProvider } from '../test/provider-server.js';
import { startTestServer } from '../test/test-server.js';
import { createToken } from './lib/tokens.js';
import { createLogger } from './logger.js';

async function startWithLog(dependencies = {}) {
  const lines = [];
  const logger = createLogger('debug', { write: (line) => lines.push(line) });
  const server = await startTestServer({ logger, ...dependencies });
  return { server, user: await createUser(server), readLog: () => lines.join('') };
}

it('logs the route of a request without the token in its URL', async () => {
  const { server, user, readLog } = await startWithLog();

  await supertest(server.origin).get(`/shared/${createToken()}`);
  await user.api.get('/invite-preview').query({ token: createToken() });

  expect(readLog()).toMatch(/\/shared\/:token.*\/invite-preview/s);
  expect(readLog()).not.toMatch(/[0-9a-f]{64}/);
});

it('logs an SMTP error without its tokens or email address', async () => {
  const sendMail = ({ to, text }) =>
    Promise.reject(new Error(`Rejected <${to}> ${createToken()} ${text}`));
  const { user, readLog } = await startWithLog({ mailTransport: { sendMail } });

  await user.api.post('/auth/sign-in-links').send({ email: user.email });

  expect(readLog()).toContain('SMTP delivery failed');
  expect(readLog()).not.toMatch(/[0-9a-f]{64}|@example\.com/);
});

it('logs no part of an email address that has an apostrophe', async () => {
  const sendMail = ({ to }) => Promise.reject(new Error(`Rejected <${to}>`));
  const { user, readLog } = await startWithLog({ mailTransport: { sendMail } });

  await user.api.post('/auth/sign-in-links').send({ email: "sean.o'brien@example.com" });

  expect(readLog()).toContain('Rejected <[email]>');
});

it('logs a provider error without the API key', async () => {
  const { provider, requests } = await startProvider('googlebooks', { '/volumes': 400 });
  const { user, readLog } = await startWithLog({ catalogProviders: [provider] });

  await user.api.get('/search').query({ query: 'tides' });

  expect(JSON.stringify([requests[0].url, requests[0].headers])).toContain('google-key');
  expect(readLog()).toContain('Catalog provider call failed');
  expect(readLog()).not.toContain('google-key');
});

it('logs a database error without its bound parameters', async () => {
  const { server, user, readLog } = await startWithLog();
  const error = Object.assign(new Error('SQLITE_IOERR'), { parameters: ['Private note'] });
  vi.spyOn(server.context.database, 'runWriteTransaction').mockRejectedValue(error);

  await user.api.patch('/me').send({ theme: 'light' }).expect(500);

  expect(readLog()).toContain('SQLITE_IOERR');
  expect(readLog()).not.toContain('Private note');
});
