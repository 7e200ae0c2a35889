import { z } from 'zod';

import { CATALOG_CHANGE_KINDS } from '../../../database/models/catalog-sync.js';
import { instantSchema, nextOffsetSchema, pageQuerySchema } from '../../../http/schemas.js';
import { itemSummarySchema } from '../../tracking/items/schemas.js';
import { releaseSchema } from '../../catalog/releases/schemas.js';

const changeFilterSchema = z
  .enum(['dates', 'announced', 'trailers', 'tickets'])
  .meta({ id: 'CatalogChangeFilter' });
export type CatalogChangeFilter = z.output<typeof changeFilterSchema>;

export const catalogChangeQuerySchema = pageQuerySchema.extend({
  filter: changeFilterSchema.optional(),
});
export type CatalogChangeQuery = z.output<typeof catalogChangeQuerySchema>;

const catalogChangeSchema = z
  .object({
    id: z.int(),
    kind: z.enum(CATALOG_CHANGE_KINDS).meta({ id: 'CatalogChangeKind' }),
    isDelay: z.boolean(),
    createdAt: instantSchema,
    item: itemSummarySchema,
    release: releaseSchema.nullable().meta({
      description:
        'As it became, for `date_set`, `date_moved` and `new_season`; undated if withdrawn.',
    }),
    previousRelease: releaseSchema.nullable().meta({ description: 'As it was, for `date_moved`.' }),
    trailerUrl: z.string().nullable(),
  })
  .meta({ id: 'CatalogChange' });
export type CatalogChange = z.output<typeof catalogChangeSchema>;

export const catalogChangePageSchema = z
  .object({ changes: z.array(catalogChangeSchema), nextOffset: nextOffsetSchema })
  .meta({ id: 'CatalogChangePage' });
export type CatalogChangePage = z.output<typeof catalogChangePageSchema>;
