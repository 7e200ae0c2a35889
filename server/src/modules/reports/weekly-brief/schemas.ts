import { z } from 'zod';

import { dateSchema } from '../../../http/schemas.js';
import { briefEntrySchema } from '../../lists/brief/schemas.js';
import { catalogChangePageSchema } from '../../lists/catalog-changes/schemas.js';
import { itemLabelSchema } from '../../tracking/items/schemas.js';
import { progressSchema } from '../../tracking/progress/schemas.js';
import { suggestionsSchema } from '../../lists/suggestions/schemas.js';

const weeklyBriefEntrySchema = briefEntrySchema
  .extend({ isMuted: z.boolean().meta({ description: 'The item sends the user no alerts.' }) })
  .meta({ id: 'WeeklyBriefEntry' });

const weeklyBriefDaySchema = z
  .object({
    date: dateSchema,
    releaseCount: z.int().meta({ description: 'Can exceed the length of `releases`.' }),
    releases: z.array(weeklyBriefEntrySchema),
  })
  .meta({ id: 'WeeklyBriefDay' });

const unwatchedShowSchema = z
  .object({ item: itemLabelSchema, progress: progressSchema })
  .meta({ id: 'UnwatchedShow' });

export const weeklyBriefSchema = z
  .object({
    startDate: dateSchema.meta({ description: 'The Monday of the user’s current week.' }),
    endDate: dateSchema,
    days: z.array(weeklyBriefDaySchema),
    dateChanges: catalogChangePageSchema.shape.changes,
    unwatchedShows: z.array(unwatchedShowSchema),
    friendLoves: suggestionsSchema.shape.friendLoves,
  })
  .meta({
    id: 'WeeklyBrief',
    description: 'dateChanges and friendLoves start on the Monday before startDate.',
  });
export type WeeklyBrief = z.output<typeof weeklyBriefSchema>;
