import type { AppContext } from '../../../context.js';
import type { Database } from '../../../database/database.js';
import type { User } from '../../../database/models/accounts.js';
import { JsonStream } from '../../../http/json-response.js';
import { splitIntoChunks } from '../../../lib/collections.js';
import { formatInstant } from '../../../lib/time.js';
import {
  createSectionItemIdsSql,
  createSectionRecordsSql,
  EXPORT_SECTIONS,
  type ExportSection,
} from './sql.js';

const ITEMS_PER_CHUNK = 10;

/** Yields the comma-separated JSON records of `section`. */
async function* generateRecords(
  database: Database,
  userId: string,
  section: ExportSection,
): AsyncGenerator<string> {
  const itemIdChunks = section.isChunkedByItem
    ? splitIntoChunks(
        await database.selectJson<string[]>(createSectionItemIdsSql(section), { userId }),
        ITEMS_PER_CHUNK,
      )
    : [null];
  const sql = createSectionRecordsSql(section);
  let separator = '';
  for (const itemIds of itemIdChunks) {
    const [row] = await database.selectRows<{ records: string | null }>(sql, { userId, itemIds });
    if (!row?.records) continue;
    yield separator + row.records;
    separator = ',';
  }
}

async function* generateExport(
  { database, clock }: AppContext,
  user: User,
): AsyncGenerator<string> {
  const account = JSON.stringify({ ...user, createdAt: formatInstant(user.createdAt) });
  yield `{"exportedAt":"${formatInstant(clock.getNow())}","account":${account},"records":{`;
  for (const [index, [name, section]] of Object.entries(EXPORT_SECTIONS).entries()) {
    yield `${index > 0 ? ',' : ''}"${name}":[`;
    yield* generateRecords(database, user.id, section);
    yield ']';
  }
  yield '}}';
}

/** Streams a document that matches `accountExportSchema`. */
export function streamAccountExport(context: AppContext, user: User): JsonStream {
  return new JsonStream(generateExport(context, user));
}
