import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';

import { handleClientError } from './client-error.js';

/** Writes `request` to a server that never responds, and keeps the client's side open. */
async function sendRawRequest(request: string, serverOptions = {}) {
  const server = createServer(serverOptions).on('clientError', handleClientError);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const socket = connect({ host: '127.0.0.1', port: server.address().port, allowHalfOpen: true });
  onTestFinished(() => {
    socket.destroy();
    server.close();
  });
  socket.write(request);
  return { server, socket };
}

async function readRefusal(socket) {
  const [head, body] = (await text(socket)).split('\r\n\r\n');
  return { status: Number(head.split(' ')[1]), code: JSON.parse(body).code };
}

it.each([
  ['request line', 'not HTTP\r\n\r\n'],
  ['header', 'GET / HTTP/1.1\r\nHost: a\0b\r\n\r\n'],
  ['chunk', 'POST / HTTP/1.1\r\nHost: a\r\nTransfer-Encoding: chunked\r\n\r\nxyz\r\n'],
])('refuses a malformed %s with invalid_request', async (_name, request) => {
  const { socket } = await sendRawRequest(request);

  expect(await readRefusal(socket)).toEqual({ status: 400, code: 'invalid_request' });
});

it('refuses a stalled upload with status 408, which the app retries', async () => {
  const { socket } = await sendRawRequest(
    'PUT / HTTP/1.1\r\nHost: a\r\nContent-Length: 2\r\n\r\n{',
    { requestTimeout: 20, connectionsCheckingInterval: 10 },
  );

  expect(await readRefusal(socket)).toEqual({ status: 408, code: 'request_timeout' });
});

it('closes a refused connection that the client keeps open', async () => {
  const { server, socket } = await sendRawRequest('not HTTP\r\n\r\n');

  await once(socket.resume(), 'end');

  expect(await promisify(server.getConnections).call(server)).toBe(0);
});
