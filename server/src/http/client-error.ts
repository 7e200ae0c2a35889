import { maxHeaderSize, STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';

import { HttpError } from './errors.js';

function convertClientError({ code }: NodeJS.ErrnoException): HttpError {
  switch (code) {
    case 'HPE_HEADER_OVERFLOW':
      return new HttpError('headers_too_large', `URL and headers exceed ${maxHeaderSize} bytes`);
    case 'ERR_HTTP_REQUEST_TIMEOUT':
      return new HttpError('request_timeout', 'Request was incomplete at the receive timeout');
    default:
      return new HttpError('invalid_request', 'Request is not valid HTTP');
  }
}

/** Listens to `clientError`, which has no response object: Node refused the request itself. */
export function handleClientError(error: Error, socket: Duplex): void {
  const { status, code, message } = convertClientError(error);
  const body = JSON.stringify({ code, message });
  const lines = [
    `HTTP/1.1 ${status} ${String(STATUS_CODES[status])}`,
    'Connection: close',
    'Content-Type: application/json; charset=utf-8',
    `Content-Length: ${Buffer.byteLength(body)}`,
    '',
    body,
  ];
  if (socket.writable) socket.write(lines.join('\r\n'));
  // `end` would leave the socket open for as long as the client keeps its side open.
  socket.destroy();
}
