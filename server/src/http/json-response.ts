import type { Response } from 'express';
import { pipeline } from 'node:stream/promises';

/** The text of a JSON document in parts, for a body that is too large to hold in memory. */
export class JsonStream {
  constructor(readonly parts: AsyncIterable<string>) {}
}

function isDisconnectError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_STREAM_PREMATURE_CLOSE';
}

/**
 * Sends `body` as JSON. A `JsonStream` is read only as fast as the client receives it, and its
 * failure destroys the connection, so that no client takes a partial document for a whole one.
 */
export async function sendJson(response: Response, body: unknown): Promise<void> {
  try {
    if (body instanceof JsonStream) await pipeline(body.parts, response.type('json'));
    else response.json(body);
  } catch (error) {
    if (!isDisconnectError(error)) throw error;
  }
}
