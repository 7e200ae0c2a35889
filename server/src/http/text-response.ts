import type { Response } from 'express';
import { gzipSync } from 'node:zlib';

/** Takes less than half the time of the default level 6, for up to a fifth more bytes. */
export const GZIP_LEVEL = 3;

const MIN_INLINE_BYTE_COUNT = 1024;
/** Compressing this much takes about as long as passing a body through the thread pool. */
const MAX_INLINE_BYTE_COUNT = 128 * 1024;

/** Compresses a short `text` inline, and leaves a long one to the `compression` middleware. */
export function sendText(response: Response, contentType: 'json' | 'html', text: string): void {
  const body = Buffer.from(text);
  const hasInlineSize =
    body.length >= MIN_INLINE_BYTE_COUNT && body.length <= MAX_INLINE_BYTE_COUNT;
  response.type(contentType);
  if (hasInlineSize && response.req.acceptsEncodings('gzip', 'identity') === 'gzip') {
    response.set('Content-Encoding', 'gzip').send(gzipSync(body, { level: GZIP_LEVEL }));
  } else {
    response.send(body);
  }
}
