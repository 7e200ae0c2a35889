import { z } from 'zod';

import { dateSchema, idSchema, nextOffsetSchema } from '../../../http/schemas.js';
import { personSchema } from '../../accounts/users/schemas.js';
import { customItemMatchSchema, itemLabelSchema } from '../../tracking/items/schemas.js';
import { eventSummarySchema } from '../../catalog/events/schemas.js';
import { releaseSchema } from '../../catalog/releases/schemas.js';

export const briefEntrySchema = z
  .object({ itemId: idSchema, ...itemLabelSchema.omit({ id: true }).shape, ...releaseSchema.shape })
  .meta({ id: 'BriefEntry' });
export type BriefEntry = z.output<typeof briefEntrySchema>;

export const briefReleaseSchema = z
  .object({
    ...briefEntrySchema.shape,
    episodes: z
      .array(z.object({ id: idSchema, season: z.int(), number: z.int(), isDone: z.boolean() }))
      .meta({ description: 'The regular episodes of a dated release, in order.' }),
    isFinished: z.boolean().meta({ description: 'Whether the item is marked; false for a show.' }),
    coViewers: z.array(personSchema),
    event: eventSummarySchema.nullable(),
  })
  .meta({ id: 'BriefRelease' });
export type BriefRelease = z.output<typeof briefReleaseSchema>;

export const briefSchema = z
  .object({
    today: dateSchema,
    followCount: z.int(),
    readingInviters: z
      .array(personSchema)
      .meta({ description: 'The sender of each pending reading invitation, newest first.' }),
    isEventLocationMissing: z.boolean().meta({
      description: 'A followed creator has coming events, and the user has no event location.',
    }),
    customItemMatches: z.array(customItemMatchSchema).meta({ description: 'Oldest first.' }),
    recentReleases: z.array(briefReleaseSchema),
    upcomingReleases: z.array(briefReleaseSchema),
    laterReleases: z.array(briefReleaseSchema),
    totalCounts: z.object({
      recentReleases: z.int(),
      upcomingReleases: z.int(),
      laterReleases: z.int(),
    }),
    nextOffset: nextOffsetSchema,
  })
  .meta({ id: 'Brief', description: 'offset and limit apply to each of the three sections.' });
export type Brief = z.output<typeof briefSchema>;
