import { Mutex } from 'async-mutex';

import type { AppContext } from '../../context.js';
import { HttpError } from '../../http/errors.js';
import type { Viewer } from '../../lib/viewer.js';
import { parseUpload } from '../../modules/imports/parsing/parse-upload.js';
import { RUNNING_STATUSES } from '../../modules/imports/records/policy.js';
import type { ImportUpload } from '../../modules/imports/records/schemas.js';
import { storeUpload } from '../../modules/imports/records/upload-service.js';

/** Parsing one upload at a time bounds the memory, and keeps a user's two uploads from racing. */
const parseMutex = new Mutex();

/** Parses and stores `upload`, and returns the id of the import. A job matches its entries. */
export function startImport(
  context: AppContext,
  viewer: Viewer,
  upload: ImportUpload,
): Promise<string> {
  const { userId } = viewer;
  return parseMutex.runExclusive(async () => {
    const where = { userId, status: RUNNING_STATUSES };
    const runningImport = await context.database.models.Import.findOne({ where });
    if (runningImport) {
      throw new HttpError(
        'import_running',
        `Import ${runningImport.id} has status "${runningImport.status}"`,
      );
    }
    return storeUpload(context, userId, await parseUpload(upload, viewer));
  });
}
