import { pageQuerySchema } from '../../http/schemas.js';
import { createPath, type QueryValues } from '../paths.js';

/** Fills the last line of a grid with one, two or three columns. */
export const PAGE_SIZE = 48;

export const offsetQuerySchema = pageQuerySchema.pick({ offset: true });

interface Paging {
  previousPath: string | null;
  nextPath: string | null;
}

export function createPaging(
  pathname: string,
  query: QueryValues & { offset: number },
  nextOffset: number | null,
): Paging {
  const createPagePath = (offset: number): string => createPath(pathname, { ...query, offset });
  return {
    previousPath: query.offset > 0 ? createPagePath(Math.max(query.offset - PAGE_SIZE, 0)) : null,
    nextPath: nextOffset === null ? null : createPagePath(nextOffset),
  };
}
