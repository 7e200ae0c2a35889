import { statSync } from 'node:fs';
import supertest from 'supertest';
import { describe, expect, it, vi } from 'vitest';

import { createItem, createUser } from '../test/factories.js';
import { createTemporaryPath } from '../test/temporary-path.js';
import { startTestServer } from '../test/test-server.js';

function startOnNewFile() {
  return startTestServer({ settings: { DATABASE_PATH: createTemporaryPath('test.sqlite') } });
}

describe('/health', () => {
  it('is exempt from the rate limit', async () => {
    const { origin } = await startTestServer({ settings: { REQUESTS_PER_MINUTE: '1' } });
    await supertest(origin).get('/terms');

    await supertest(origin).get('/health').expect(200, { status: 'ok' });
  });

  it('returns 503 when the database cannot be read', async () => {
    const { origin, context } = await startTestServer();
    vi.spyOn(context.database.models.User, 'findOne').mockRejectedValue(new Error('SQLITE_IOERR'));

    await supertest(origin).get('/health').expect(503);
  });

  it('returns 503 when the database cannot be written', async () => {
    const { origin, context } = await startOnNewFile();
    const { database } = context;
    await database.runWriteTransaction(() => database.executeStatement('PRAGMA query_only = ON'));

    await supertest(origin)
      .get('/health')
      .expect(503, { status: 'unavailable', failures: ['database'] });
  });

  it('writes to the disk', async () => {
    const { origin, context } = await startOnNewFile();
    const getWalSize = () => statSync(`${context.config.databasePath}-wal`).size;
    const previousSize = getWalSize();

    await supertest(origin).get('/health').expect(200);

    expect(getWalSize()).toBeGreaterThan(previousSize);
  });

  it('names a failed delivery job until it succeeds', async () => {
    const { origin, context, runJobsAt } = await startTestServer();
    const findAll = vi.spyOn(context.database.models.OutboxMail, 'findAll');
    findAll.mockRejectedValue(new Error('SQLITE_IOERR'));
    await runJobsAt('2027-02-01T12:00:00Z');
    await supertest(origin)
      .get('/health')
      .expect(503, { status: 'unavailable', failures: ['send-outbox-mail'] });

    findAll.mockRestore();
    await runJobsAt('2027-02-01T12:01:00Z');

    await supertest(origin).get('/health').expect(200);
  });
});

describe('a long response', () => {
  const synopsis = 'Café ☕ '.repeat(200);

  async function requestItem(acceptEncoding) {
    const user = await createUser(await startTestServer());
    const item = await createItem(user.server, { synopsis });
    return user.api.get(`/items/${item.id}`).set('Accept-Encoding', acceptEncoding);
  }

  it('is compressed for a client that accepts gzip', async () => {
    const { headers, body } = await requestItem('gzip');

    expect(headers).toMatchObject({ 'content-encoding': 'gzip', vary: 'Accept-Encoding' });
    expect(body.synopsis).toBe(synopsis);
  });

  it.each([
    ['refuses gzip', 'gzip;q=0, identity'],
    ['prefers no encoding', 'gzip;q=0.1, identity'],
  ])('is plain UTF-8 for a client that %s', async (_preference, acceptEncoding) => {
    const { headers, body } = await requestItem(acceptEncoding);

    expect(headers['content-encoding']).toBeUndefined();
    expect(headers['content-type']).toBe('application/json; charset=utf-8');
    expect(body.synopsis).toBe(synopsis);
  });
});

describe('the rate limit', () => {
  async function listStatuses(settings, forwardedForHeaders) {
    const server = await startTestServer({ settings: { REQUESTS_PER_MINUTE: '1', ...settings } });
    const statuses = [];
    for (const header of forwardedForHeaders) {
      const response = await server
        .createApiClient()
        .get('/credits')
        .set('X-Forwarded-For', header);
      statuses.push(response.status);
    }
    return statuses;
  }

  it('counts each client of the proxy separately', async () => {
    expect(await listStatuses({}, ['192.0.2.1', '192.0.2.2', '192.0.2.1'])).toEqual([
      200, 200, 429,
    ]);
  });

  it('ignores an address that the client prepends', async () => {
    expect(await listStatuses({}, ['192.0.2.1', '192.0.2.2, 192.0.2.1'])).toEqual([200, 429]);
  });

  it.each([
    ['192.0.2.1:5001', '192.0.2.2:5001', '192.0.2.1:5002'],
    ['[2001:db8:1::1]:5001', '[2001:db8:2::1]:5001', '[2001:db8:1::1]:5002'],
  ])('ignores the port that a proxy appends in %s', async (...headers) => {
    expect(await listStatuses({}, headers)).toEqual([200, 200, 429]);
  });

  it('counts an IPv6 subnet as one client', async () => {
    const headers = ['2001:db8:1::1', '2001:db8:2::1', '2001:db8:1::2'];

    expect(await listStatuses({}, headers)).toEqual([200, 200, 429]);
  });

  it('counts each client behind two proxies with TRUSTED_PROXY_COUNT=2', async () => {
    const headers = ['192.0.2.1', '192.0.2.2', '192.0.2.1'].map((client) => `${client}, 192.0.2.9`);

    expect(await listStatuses({ TRUSTED_PROXY_COUNT: '2' }, headers)).toEqual([200, 200, 429]);
  });

  it('ignores X-Forwarded-For when PUBLIC_URL is http', async () => {
    const settings = { PUBLIC_URL: 'http://morrow.example' };

    expect(await listStatuses(settings, ['192.0.2.1', '192.0.2.2'])).toEqual([200, 429]);
  });
});
