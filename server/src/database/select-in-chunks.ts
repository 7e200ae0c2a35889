import { splitIntoChunks } from '../lib/collections.js';

const VALUES_PER_QUERY = 150;

/** Splits a read of many `values`, so that the reader connections share it. Keeps their order. */
export async function selectInChunks<Value, Row>(
  values: Value[],
  selectChunk: (chunk: Value[]) => Promise<Row[]>,
): Promise<Row[]> {
  const chunks = await Promise.all(splitIntoChunks(values, VALUES_PER_QUERY).map(selectChunk));
  return chunks.flat();
}
