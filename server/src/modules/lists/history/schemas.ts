import { z } from 'zod';

import {
  categorySchema,
  dateSchema,
  nextOffsetSchema,
  pageQuerySchema,
} from '../../../http/schemas.js';
import { personSchema } from '../../accounts/users/schemas.js';
import { itemLabelSchema } from '../../tracking/items/schemas.js';
import { progressSchema } from '../../tracking/progress/schemas.js';
import { categoryCountsSchema } from '../my-list/schemas.js';

export const historySummaryQuerySchema = z.object({
  year: z.coerce
    .number()
    .int()
    .min(1000)
    .max(9998)
    .optional()
    .meta({ description: 'Absent for all time, which includes unknown dates.' }),
});

export const historyQuerySchema = pageQuerySchema.extend({
  ...historySummaryQuerySchema.shape,
  filter: z.enum(['all', 'loved', ...categorySchema.options]).default('all'),
});
export type HistoryQuery = z.output<typeof historyQuerySchema>;

const historyEntrySchema = z
  .object({
    ...itemLabelSchema.shape,
    date: dateSchema
      .nullable()
      .meta({ description: 'The local day of the latest dated mark; null if there is none.' }),
    isMarked: z.boolean().meta({ description: 'False for an item that is only loved.' }),
    progress: progressSchema,
  })
  .meta({ id: 'HistoryEntry' });

export const historyPageSchema = z
  .object({ entries: z.array(historyEntrySchema), nextOffset: nextOffsetSchema })
  .meta({ id: 'HistoryPage' });
export type HistoryPage = z.output<typeof historyPageSchema>;

export const historySummarySchema = z
  .object({
    years: z.array(z.int()).meta({ description: 'Every year with a mark, newest first.' }),
    markCounts: categoryCountsSchema,
    watchedMinutes: z.int().meta({ description: 'By the usual runtime of each show and movie.' }),
    periods: z
      .array(z.object({ startDate: dateSchema, markCount: z.int() }))
      .meta({ description: 'The months of `year`, or else every year since the first mark.' }),
    topCoViewer: z
      .object({ person: personSchema, episodeCount: z.int(), movieCount: z.int() })
      .nullable(),
  })
  .meta({ id: 'HistorySummary' });
export type HistorySummary = z.output<typeof historySummarySchema>;
