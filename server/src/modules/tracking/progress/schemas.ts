import { z } from 'zod';

import { idSchema, mutationSchema } from '../../../http/schemas.js';

const MAX_EPISODES_PER_MARK = 20_000;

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
});
export type ItemMarkMutation = z.output<typeof itemMarkMutationSchema>;

export const episodeMarksMutationSchema = itemMarkMutationSchema.extend({
  episodeIds: z.array(idSchema).min(1).max(MAX_EPISODES_PER_MARK),
});
export type EpisodeMarksMutation = z.output<typeof episodeMarksMutationSchema>;

export const loveMutationSchema = mutationSchema.extend({ isLoved: z.boolean() });
export type LoveMutation = z.output<typeof loveMutationSchema>;
