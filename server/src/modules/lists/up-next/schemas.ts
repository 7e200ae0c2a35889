import { z } from 'zod';

import {
  categorySchema,
  createListSchema,
  dateSchema,
  idSchema,
  instantSchema,
  nextOffsetSchema,
  pageQuerySchema,
} from '../../../http/schemas.js';
import { MAX_HOUSEHOLD_MEMBER_COUNT } from '../../../lib/shared-limits.js';
import { personSchema } from '../../accounts/users/schemas.js';
import { releaseSchema } from '../../catalog/releases/schemas.js';
import { itemLabelSchema } from '../../tracking/items/schemas.js';

const MINUTES_PER_DAY = 1440;

export const ACTIVITIES = ['watch', 'read', 'listen', 'play'] as const;
export type Activity = (typeof ACTIVITIES)[number];
export const activitySchema = z.enum(ACTIVITIES).meta({ id: 'Activity' });

/** In display order. */
export const UP_NEXT_SECTIONS = ['matching', 'shared', 'unassigned', 'incomplete'] as const;
export type UpNextSection = (typeof UP_NEXT_SECTIONS)[number];

export const upNextQuerySchema = pageQuerySchema.extend({
  category: activitySchema
    .or(categorySchema)
    .default('watch')
    .meta({ description: 'An activity, or a single category.' }),
  memberIds: createListSchema(idSchema, MAX_HOUSEHOLD_MEMBER_COUNT)
    .optional()
    .meta({ description: 'The household members who watch, comma-separated. Default: the user.' }),
  maxRuntimeMinutes: z.coerce.number().int().min(1).max(MINUTES_PER_DAY).optional().meta({
    description: 'Keeps the movies and next episodes that are known to be no longer than this.',
  }),
  services: z
    .enum(['household'])
    .optional()
    .meta({ description: 'Keeps the shows and movies on a service of any household member.' }),
  hiddenItems: z.enum(['omit', 'include']).default('omit'),
});
export type UpNextQuery = z.output<typeof upNextQuerySchema>;

const episodeSchema = z
  .object({
    id: idSchema,
    season: z.int(),
    number: z.int(),
    title: z.string(),
    runtimeMinutes: z.int().nullable(),
  })
  .meta({ id: 'UpNextEpisode' });
export type UpNextEpisode = z.output<typeof episodeSchema>;

const viewerSchema = personSchema
  .extend({
    watchedCount: z
      .int()
      .meta({ description: 'Out of `releasedCount`. A viewer with fewer than another is behind.' }),
    lastWatchedAt: instantSchema.nullable(),
    wasCaughtUp: z
      .boolean()
      .meta({ description: 'Whether every unwatched episode aired after `lastWatchedAt`.' }),
    isHidden: z
      .boolean()
      .meta({ description: 'Whether the user has hidden the item since this viewer’s last mark.' }),
    unwatchedIndexes: z
      .array(z.int())
      .meta({ description: 'This viewer’s first unwatched `episodes`, in ascending order.' }),
  })
  .meta({ id: 'UpNextViewer' });

const itemSchema = z
  .object({
    item: itemLabelSchema,
    runtimeMinutes: z.int().nullable(),
    serviceName: z.string().nullable().meta({ description: 'Where it streams in the region.' }),
    isOnHouseholdService: z.boolean(),
    latestRelease: releaseSchema.nullable().meta({ description: 'Null for a show.' }),
    releaseDate: dateSchema
      .nullable()
      .meta({ description: 'Of the latest release or aired episode.' }),
    releasedCount: z.int().meta({ description: 'The aired regular episodes; 1 unless a show.' }),
    episodes: z.array(episodeSchema).meta({
      description: 'The next few of each viewer, in viewing order. The first is the one to watch.',
    }),
    viewers: z.array(viewerSchema),
    coViewers: z.array(personSchema).meta({ description: 'The others in the user’s watch group.' }),
  })
  .meta({ id: 'UpNextItem' });
export type UpNextItem = z.output<typeof itemSchema>;

const entrySchema = itemSchema
  .extend({
    section: z.enum(UP_NEXT_SECTIONS).meta({
      id: 'UpNextSection',
      description:
        'matching: exactly these viewers watch it. shared: the user is alone and has co-viewers. unassigned: it has no group. incomplete: its group also has `absentMembers`.',
    }),
    absentMembers: z.array(personSchema),
  })
  .meta({ id: 'UpNextEntry' });
export type UpNextEntry = z.output<typeof entrySchema>;

export const upNextPageSchema = z
  .object({
    counts: z
      .object({ watch: z.int(), read: z.int(), listen: z.int(), play: z.int() })
      .meta({ id: 'ActivityCounts' }),
    entries: z.array(entrySchema),
    nextOffset: nextOffsetSchema,
  })
  .meta({ id: 'UpNextPage' });
export type UpNextPage = z.output<typeof upNextPageSchema>;

const candidateSchema = itemSchema
  .extend({
    isTracked: z.boolean().meta({ description: 'Whether it is listed for the user alone.' }),
    isUnassigned: z.boolean(),
    groups: z.array(z.array(personSchema)).meta({ description: 'The visible watch groups.' }),
  })
  .meta({ id: 'UpNextCandidate' });

export const upNextSnapshotSchema = z
  .object({ candidates: z.array(candidateSchema) })
  .meta({ id: 'UpNextSnapshot' });
export type UpNextSnapshot = z.output<typeof upNextSnapshotSchema>;

const backlogSchema = z
  .object({ memberSetKey: z.string(), episodeCount: z.int(), movieCount: z.int() })
  .meta({ id: 'MemberSetBacklog' });
export type MemberSetBacklog = z.output<typeof backlogSchema>;

export const backlogsSchema = z.object({ backlogs: z.array(backlogSchema) });
