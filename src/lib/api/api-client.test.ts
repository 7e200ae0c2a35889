import { AxiosError, getAdapter } from 'axios';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { createApiClient } from './api-client';
import { isTransientError } from './api-error';
import { getErrorMessage } from './error-messages';
import { blockUser, getCurrentUser, leaveHousehold, unblockUser } from './generated';
import { createIdempotentAdapter } from './idempotency';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

/** Returns what a request throws when the server answers it with `handleRequest`. */
async function getRequestError(handleRequest, requestOptions = {}) {
  const server = createServer((_request, response) => handleRequest(response)).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  const client = createApiClient(
    { serverUrl: `http://127.0.0.1:${server.address().port}`, httpAdapter: getAdapter('http') },
    { sessionToken: 'secret-token' },
  );
  const error = await getCurrentUser({ client, ...requestOptions }).catch((thrown) => thrown);
  server.close().closeAllConnections();
  return error;
}

function createHandler(status, contentType, body) {
  return (response) => response.writeHead(status, { 'content-type': contentType }).end(body);
}

function createErrorHandler(status, code) {
  return createHandler(status, 'application/json', JSON.stringify({ code, message: 'details' }));
}

it('passes on the server’s code without the session token', async () => {
  const error = await getRequestError(createErrorHandler(403, 'follow_limit_reached'));

  expect(error).toMatchObject({ code: 'follow_limit_reached', status: 403 });
  expect(isTransientError(error)).toBe(false);
  expect(JSON.stringify(error)).not.toContain('secret-token');
});

it('gives a general sentence for a code that the app does not know', async () => {
  const error = await getRequestError(createErrorHandler(409, 'future_code'));

  expect(getErrorMessage(error)).toBe('Something went wrong. Try again in a moment.');
});

it.each([200, 403, 502])(
  'treats an HTML page with status %i as a transient failure',
  async (status) => {
    const error = await getRequestError(createHandler(status, 'text/html', '<h1>Hotel Wi-Fi</h1>'));

    expect(error.code).toBe('unexpected_response');
    expect(isTransientError(error)).toBe(true);
  },
);

it('reports a timeout', async () => {
  const error = await getRequestError(() => {}, { timeout: 20 });

  expect(error).toMatchObject({ code: 'timeout', status: null });
});

it('reports a dropped connection', async () => {
  const error = await getRequestError((response) => response.destroy());

  expect(error).toMatchObject({ code: 'network_error', status: null });
});

describe('the idempotency key of a repeated write', () => {
  /** Sends each of `operations`, of which the first gets no response, and returns their keys. */
  async function listKeys(operations) {
    const keys = [];
    const httpAdapter = async (config) => {
      keys.push(config.headers.get('Idempotency-Key'));
      if (keys.length === 1) throw new AxiosError('lost response', AxiosError.ERR_NETWORK, config);
      return { status: 204, headers: {}, config };
    };
    const client = createApiClient({
      serverUrl: 'https://morrow.test',
      httpAdapter: createIdempotentAdapter(httpAdapter),
    });
    for (const operation of operations) {
      await operation({ client, path: { id: 'priya' }, throwOnError: false });
    }
    return keys;
  }

  it('stays the same until the server has answered', async () => {
    const [first, , retry, next] = await listKeys([
      blockUser,
      leaveHousehold,
      blockUser,
      blockUser,
    ]);

    expect(retry).toBe(first);
    expect(next).not.toBe(first);
  });

  it('changes after another write to the same resource', async () => {
    const [first, , repeat] = await listKeys([blockUser, unblockUser, blockUser]);

    expect(repeat).not.toBe(first);
  });
});
