import { once } from 'node:events';
import { inspect } from 'node:util';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';

import {
  createUnthrottledLimiter,
  REQUEST_OPTIONS,
  startProviderServer,
} from '../../../test/provider-server.js';
import { startTestServer } from '../../../test/test-server.js';
import { createHttpClient } from './http-client.js';
import { MAX_BODY_BYTE_COUNT } from './read-response.js';

const REQUEST = ['record', z.object({ id: z.int() })];
const LIMITS = { requestsPerInterval: 100, intervalMs: 1 };

async function startClient(route, options = {}) {
  const { baseUrl, requests } = await startProviderServer({ '/record': route });
  const { database, clock } = (await startTestServer()).context;
  const client = createHttpClient(
    {
      name: 'example',
      baseUrl,
      userAgent: 'Morrow/1.0',
      database,
      clock,
      createLimiter: createUnthrottledLimiter,
    },
    { limits: LIMITS, query: { key: 'secret-key' }, retryDelayMs: 1, ...options },
  );
  return { client, requests };
}

describe('provider HTTP client', () => {
  it.each([429, 503])('retries status %i', async (status) => {
    const responses = [status, { id: 1 }];
    const { client } = await startClient(() => responses.shift());

    expect(await client.fetchJson(...REQUEST, REQUEST_OPTIONS)).toEqual({ id: 1 });
  });

  it('repeats the body when it retries a POST', async () => {
    const { client, requests } = await startClient(503);

    await expect(client.fetchJson(...REQUEST, REQUEST_OPTIONS, { body: 'a' })).rejects.toThrow(
      '503',
    );
    expect(requests.map(({ body }) => body)).toEqual(['a', 'a', 'a']);
  });

  it('does not retry a rejected credential', async () => {
    const { client, requests } = await startClient(401);

    await expect(client.findJson(...REQUEST, REQUEST_OPTIONS)).rejects.toThrow('status 401');
    expect(requests).toHaveLength(1);
  });

  it('counts retries against the daily quota', async () => {
    const { client, requests } = await startClient(503, {
      limits: { ...LIMITS, requestsPerDay: 2 },
    });

    await expect(client.fetchJson(...REQUEST, REQUEST_OPTIONS)).rejects.toThrow('requestsPerDay 2');
    expect(requests).toHaveLength(2);
  });

  it('reads status 404 as null only in findJson', async () => {
    const { client } = await startClient(404);

    expect(await client.findJson(...REQUEST, REQUEST_OPTIONS)).toBeNull();
    await expect(client.fetchJson(...REQUEST, REQUEST_OPTIONS)).rejects.toThrow('status 404');
  });

  it('times out when the body stalls', async () => {
    const { client } = await startClient((_request, response) => response.write('{'), {
      timeoutMs: 50,
    });

    await expect(client.fetchJson(...REQUEST, REQUEST_OPTIONS)).rejects.toThrow('TimeoutError');
  });

  it('closes the connection of a body that outlasts the timeout', async () => {
    let closeEvent;
    const { client } = await startClient(
      (_request, response) => {
        closeEvent = once(response, 'close');
        response.write(' '.repeat(1_000_000));
      },
      { timeoutMs: 300 },
    );

    await expect(client.fetchJson(...REQUEST, REQUEST_OPTIONS)).rejects.toThrow('TimeoutError');
    await closeEvent;
  });

  it('rejects an oversized body without a retry', async () => {
    const { client, requests } = await startClient((_request, response) =>
      response.write(Buffer.alloc(MAX_BODY_BYTE_COUNT + 1)),
    );

    await expect(client.fetchJson(...REQUEST, REQUEST_OPTIONS)).rejects.toThrow('body exceeds');
    expect(requests).toHaveLength(1);
  });

  it.each(['600', 'Mon, 01 Feb 2027 12:10:00 GMT'])(
    'sends no further request after Retry-After: %s',
    async (retryAfter) => {
      const { client, requests } = await startClient((_request, response) =>
        response.set('retry-after', retryAfter).sendStatus(429),
      );

      for (const priority of ['interactive', 'background']) {
        await expect(client.fetchJson(...REQUEST, { priority })).rejects.toThrow('Retry-After');
      }
      expect(requests).toHaveLength(1);
    },
  );

  it('stops when the caller aborts', async () => {
    const controller = new AbortController();
    const { client, requests } = await startClient(() => {
      controller.abort();
      return 503;
    });

    const result = client.fetchJson(...REQUEST, { ...REQUEST_OPTIONS, signal: controller.signal });

    await expect(result).rejects.toThrow('AbortError');
    expect(requests).toHaveLength(1);
  });

  it.each([
    [
      'status 429',
      (_request, response) =>
        response.status(429).set('retry-after', '0').json({ fault: 'secret-key' }),
    ],
    ['body is not JSON', (_request, response) => response.send('secret-key')],
    ['invalid body', { id: 'secret-key' }],
    ['network error', (request) => void request.socket.destroy()],
  ])('reports "%s" without the key', async (reason, route) => {
    const { client } = await startClient(route);

    const error = await client.fetchJson(...REQUEST, REQUEST_OPTIONS).catch((failure) => failure);

    expect(error.message).toContain(`example request for record failed: ${reason}`);
    expect(inspect(error)).not.toContain('secret-key');
  });
});
