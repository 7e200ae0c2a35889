import type { RequestParamHandler } from 'express';

import type { Database } from '../database/database.js';
import { resolveMergedId } from '../modules/catalog/storage/queries.js';

/** A device or a link can hold the `id` of an item or creator that has since been merged. */
export function createMergedIdResolver(database: Database): RequestParamHandler {
  return async (request, _response, next, id: string) => {
    request.params.id = await resolveMergedId(database, id);
    next();
  };
}
