import { z } from 'zod';

import { dateSchema, idSchema, mutationSchema } from '../../../http/schemas.js';
import { MIN_COMPLETION_DATE } from '../../../lib/shared-limits.js';

const MAX_EPISODES_PER_MARK = 20_000;
const MAX_SEASONS_PER_MARK = 1000;
/** A full watch group and a full household. */
const MAX_USERS_PER_MARK = 30;

export const progressSchema = z
  .object({
    airedCount: z.int().meta({ description: 'Regular episodes that have aired; 0 unless a show.' }),
    watchedCount: z.int().meta({ description: 'How many of those are marked.' }),
    nextEpisode: z
      .object({ id: idSchema, season: z.int(), number: z.int() })
      .nullable()
      .meta({ description: 'The first unmarked regular episode whose air day has come.' }),
    isFinished: z.boolean(),
    isLoved: z.boolean(),
  })
  .meta({ id: 'Progress' });
export type Progress = z.output<typeof progressSchema>;

export const itemMarkMutationSchema = mutationSchema.extend({
  isDone: z.boolean(),
  isPersonal: z
    .boolean()
    .optional()
    .meta({ description: 'True to leave co-viewers’ marks as they are.' }),
  userIds: z.array(idSchema).min(1).max(MAX_USERS_PER_MARK).optional().meta({
    description:
      'Marks exactly these people instead of the user and their co-viewers. Each is the user or, for a show or movie, in their watch group or household.',
  }),
});
export type ItemMarkMutation = z.output<typeof itemMarkMutationSchema>;

export const episodeMarksMutationSchema = itemMarkMutationSchema
  .extend({
    episodeIds: z.array(idSchema).max(MAX_EPISODES_PER_MARK),
    seasons: z
      .array(z.int().min(0))
      .max(MAX_SEASONS_PER_MARK)
      .optional()
      .meta({ description: 'Adds every dated regular episode of these seasons to `episodeIds`.' }),
  })
  .refine(({ episodeIds, seasons = [] }) => episodeIds.length + seasons.length > 0, {
    error: 'episodeIds and seasons are both empty',
  });
export type EpisodeMarksMutation = z.output<typeof episodeMarksMutationSchema>;

export const loveMutationSchema = mutationSchema.extend({ isLoved: z.boolean() });
export type LoveMutation = z.output<typeof loveMutationSchema>;

export const completionDateSchema = z.object({
  date: dateSchema.nullable().meta({ description: 'Null if unknown.' }),
});

export const completionDateMutationSchema = mutationSchema.extend({
  date: completionDateSchema.shape.date.refine(
    (date) => date === null || date >= MIN_COMPLETION_DATE,
    `must not be before ${MIN_COMPLETION_DATE}`,
  ),
  episodeIds: z
    .array(idSchema)
    .min(1)
    .max(MAX_EPISODES_PER_MARK)
    .optional()
    .meta({ description: 'Absent for the date of the item itself.' }),
});
export type CompletionDateMutation = z.output<typeof completionDateMutationSchema>;
