import { describe, expect, it } from 'vitest';

import { createItem, createUser } from '../../test/factories.js';
import { startTestServer } from '../../test/test-server.js';

async function requestItem(synopsis, acceptEncoding) {
  const user = await createUser(await startTestServer());
  const item = await createItem(user.server, { synopsis });
  return user.api.get(`/items/${item.id}`).set('Accept-Encoding', acceptEncoding);
}

describe.each([
  ['a short response', 'Café ☕ '.repeat(200)],
  ['a long response', 'Café ☕ '.repeat(20_000)],
])('%s', (_name, synopsis) => {
  it('is compressed once for a client that accepts gzip', async () => {
    const { headers, body } = await requestItem(synopsis, 'gzip');

    expect(headers).toMatchObject({ 'content-encoding': 'gzip', vary: 'Accept-Encoding' });
    expect(body.synopsis).toBe(synopsis);
  });

  it.each([
    ['refuses gzip', 'gzip;q=0, identity'],
    ['prefers no encoding', 'gzip;q=0.1, identity'],
  ])('is plain UTF-8 for a client that %s', async (_preference, acceptEncoding) => {
    const { headers, body } = await requestItem(synopsis, acceptEncoding);

    expect(headers['content-encoding']).toBeUndefined();
    expect(headers['content-type']).toBe('application/json; charset=utf-8');
    expect(body.synopsis).toBe(synopsis);
  });
});
