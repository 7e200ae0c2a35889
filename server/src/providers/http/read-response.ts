import { HOUR_MS } from '../../lib/time.js';

/** Holds the episodes of a daily show that has run for sixty years. */
export const MAX_BODY_BYTE_COUNT = 16_000_000;
const DEFAULT_PAUSE_MS = 2000;
const MAX_PAUSE_MS = HOUR_MS;

export class BodyTooLargeError extends Error {}

/** Returns a copy of `response` whose body has been received in full. */
export async function bufferResponse(response: Response, signal: AbortSignal): Promise<Response> {
  if (!response.body) return response;
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const sink = new WritableStream<Uint8Array>({
    write(chunk) {
      byteCount += chunk.byteLength;
      if (byteCount > MAX_BODY_BYTE_COUNT) {
        throw new BodyTooLargeError(`body exceeds ${MAX_BODY_BYTE_COUNT} bytes`);
      }
      chunks.push(chunk);
    },
  });
  await response.body.pipeTo(sink, { signal });
  return new Response(Buffer.concat(chunks), response);
}

/** Returns how long `response` asks the client to send nothing. `Retry-After` is seconds or a date. */
export function getPauseMs({ status, headers }: Response, now: number): number {
  if (status !== 429 && status !== 503) return 0;
  const retryAfter = headers.get('retry-after') ?? '';
  const pauseMs = /^\d+$/.test(retryAfter)
    ? Number(retryAfter) * 1000
    : Date.parse(retryAfter) - now;
  if (Number.isNaN(pauseMs)) return status === 429 ? DEFAULT_PAUSE_MS : 0;
  return Math.min(pauseMs, MAX_PAUSE_MS);
}
