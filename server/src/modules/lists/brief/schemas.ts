import { z } from 'zod';

import { dateSchema, idSchema, nextOffsetSchema } from '../../../http/schemas.js';
import { itemLabelSchema } from '../../tracking/items/schemas.js';
import { releaseSchema } from '../../catalog/releases/schemas.js';

export const briefEntrySchema = z
  .object({ itemId: idSchema, ...itemLabelSchema.omit({ id: true }).shape, ...releaseSchema.shape })
  .meta({ id: 'BriefEntry' });
export type BriefEntry = z.output<typeof briefEntrySchema>;

export const briefSchema = z
  .object({
    today: dateSchema,
    followCount: z.int(),
    recentReleases: z.array(briefEntrySchema),
    upcomingReleases: z.array(briefEntrySchema),
    laterReleases: z.array(briefEntrySchema),
    totalCounts: z.object({
      recentReleases: z.int(),
      upcomingReleases: z.int(),
      laterReleases: z.int(),
    }),
    nextOffset: nextOffsetSchema,
  })
  .meta({ id: 'Brief', description: 'offset and limit apply to each of the three sections.' });
export type Brief = z.output<typeof briefSchema>;
