import type { Response } from 'express';
import { gzipSync } from 'node:zlib';

const MIN_INLINE_BYTE_COUNT = 1024;
/** Compressing this much takes about as long as passing a body through the thread pool. */
const MAX_INLINE_BYTE_COUNT = 64 * 1024;

/** Compresses a short `text` inline, and leaves a long one to the `compression` middleware. */
export function sendText(response: Response, contentType: 'json' | 'html', text: string): void {
  const body = Buffer.from(text);
  const isShort = body.length >= MIN_INLINE_BYTE_COUNT && body.length <= MAX_INLINE_BYTE_COUNT;
  response.type(contentType);
  if (isShort && response.req.acceptsEncodings('gzip')) {
    response.set('Content-Encoding', 'gzip').send(gzipSync(body));
  } else {
    response.send(body);
  }
}
