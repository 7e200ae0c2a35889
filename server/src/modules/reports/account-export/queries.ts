import type { AppContext } from '../../../context.js';
import type { User } from '../../../database/models/accounts.js';
import { JsonStream } from '../../../http/json-response.js';
import { formatInstant } from '../../../lib/time.js';
import { EXPORT_SECTIONS } from './sections.js';

async function* generateJsonArray(batches: AsyncIterable<object[]>): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const records of batches) {
    if (records.length === 0) continue;
    yield separator + records.map((record) => JSON.stringify(record)).join();
    separator = ',';
  }
  yield ']';
}

async function* generateExport(
  { database, clock }: AppContext,
  user: User,
): AsyncGenerator<string> {
  const createdAt = formatInstant(user.createdAt);
  // The `digests` section holds `lastDigestDate`.
  const account = JSON.stringify({ ...user, createdAt, lastDigestDate: undefined });
  yield `{"exportedAt":"${formatInstant(clock.getNow())}","account":${account},"records":{`;
  for (const [index, [name, section]] of Object.entries(EXPORT_SECTIONS).entries()) {
    yield `${index > 0 ? ',' : ''}"${name}":`;
    yield* generateJsonArray(section.generateBatches(database.models, user.id));
  }
  yield '}}';
}

/** Streams a document that matches `accountExportSchema`. */
export function streamAccountExport(context: AppContext, user: User): JsonStream {
  return new JsonStream(generateExport(context, user));
}
