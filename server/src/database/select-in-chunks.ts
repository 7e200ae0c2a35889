import { splitIntoChunks } from '../lib/collections.js';

const DEFAULT_CHUNK_SIZE = 150;

/** Splits a read of many `values`, so that the reader connections share it. Keeps their order. */
export async function selectInChunks<Value, Row>(
  values: Value[],
  selectChunk: (chunk: Value[]) => Promise<Row[]>,
  chunkSize = DEFAULT_CHUNK_SIZE,
): Promise<Row[]> {
  const chunks = await Promise.all(splitIntoChunks(values, chunkSize).map(selectChunk));
  return chunks.flat();
}
