import { z } from 'zod';

import { categorySchema, createListSchema, idSchema } from '../../../http/schemas.js';
import { CATEGORIES } from '../../../lib/catalog-enums.js';
import { MAX_OFFLINE_COPY_COUNT } from '../../../lib/shared-limits.js';
import { itemDetailsSchema } from '../../tracking/items/schemas.js';
import { calendarMonthSchema, monthSchema } from '../calendar/schemas.js';
import { myListSchema } from '../my-list/schemas.js';
import { upNextSnapshotSchema } from '../up-next/schemas.js';

/** A device keeps this month and the next. */
const MAX_MONTH_COUNT = 2;

export const offlineCopiesQuerySchema = z.object({
  isUpNextIncluded: z.stringbool().optional(),
  categories: createListSchema(categorySchema, CATEGORIES.length)
    .optional()
    .meta({ description: 'The categories of My List, comma-separated.' }),
  months: createListSchema(monthSchema, MAX_MONTH_COUNT)
    .optional()
    .meta({ description: `At most ${MAX_MONTH_COUNT} calendar months, comma-separated.` }),
  itemIds: createListSchema(idSchema, MAX_OFFLINE_COPY_COUNT)
    .optional()
    .meta({ description: `At most ${MAX_OFFLINE_COPY_COUNT} items, comma-separated.` }),
});
export type OfflineCopiesQuery = z.output<typeof offlineCopiesQuerySchema>;

export const offlineCopiesSchema = z
  .object({
    upNextSnapshot: upNextSnapshotSchema.optional(),
    lists: z
      .array(z.object({ category: categorySchema, firstPage: myListSchema }))
      .meta({ description: 'In the default order, with MY_LIST_PAGE_SIZE rows a page.' }),
    months: z.array(calendarMonthSchema),
    items: z
      .array(itemDetailsSchema)
      .meta({ description: 'As stored: no provider is asked. An unknown id is left out.' }),
  })
  .meta({ id: 'OfflineCopies' });
export type OfflineCopies = z.output<typeof offlineCopiesSchema>;
