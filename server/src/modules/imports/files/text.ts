import { setImmediate } from 'node:timers/promises';

import { HttpError } from '../../../http/errors.js';

/** Another request waits for one chunk at each of its event loop turns, and a write takes dozens. */
const CHUNK_BYTE_COUNT = 2 ** 11;
/** Has room for a header below the description of a list. */
const HEAD_LENGTH = 2 ** 16;

/** A loose file or a member of an archive. It can be read more than once. */
export interface SourceFile {
  path: string;
  byteCount: number;
  readBytes: () => AsyncIterable<Uint8Array>;
}

/** Yields the text without its byte order mark, in chunks between which other requests run. */
export async function* readText({ path, readBytes }: SourceFile): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const decodeChunk = (chunk?: Uint8Array): string => {
    try {
      return decoder.decode(chunk, { stream: chunk !== undefined });
    } catch {
      throw new HttpError(
        'import_encoding_invalid',
        `File "${path}" is not UTF-8; save it as UTF-8`,
      );
    }
  };
  for await (const bytes of readBytes()) {
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
      yield decodeChunk(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT));
      await setImmediate();
    }
  }
  decodeChunk();
}

/** Returns the start of the text, by which its format is recognized. */
export async function readHead(file: SourceFile): Promise<string> {
  let head = '';
  for await (const text of readText(file)) {
    head += text;
    if (head.length >= HEAD_LENGTH) break;
  }
  return head;
}
