import { z } from 'zod';

import { dateSchema, instantSchema } from '../../../http/schemas.js';
import { DATE_PRECISIONS, RELEASE_TYPES } from '../../../lib/catalog-enums.js';

export const datePrecisionSchema = z.enum(DATE_PRECISIONS).meta({ id: 'DatePrecision' });
const releaseTypeSchema = z.enum(RELEASE_TYPES).meta({ id: 'ReleaseType' });

const availabilitySchema = z.enum(['subscribed', 'new_offer', 'unavailable']).meta({
  id: 'ReleaseAvailability',
  description:
    '`subscribed`: on a service of the user’s. `new_offer`: it appeared there without a date. `unavailable`: the item has no date that counts for the user, whose game platforms are `platforms`.',
});

export const releaseSchema = z
  .object({
    type: releaseTypeSchema,
    date: dateSchema.nullable().meta({
      description: 'The user’s local day, or the last day of an imprecise period. Null when TBA.',
    }),
    datePrecision: datePrecisionSchema.nullable(),
    time: z.string().nullable().meta({
      description: 'HH:mm: in the user’s time zone for an episode, at the venue for an event.',
    }),
    startsAt: instantSchema.nullable(),
    foreignRegion: z.string().nullable().meta({
      description: 'The country that the date belongs to, when the user’s region has none.',
    }),
    platforms: z.array(z.string()),
    availability: availabilitySchema.optional(),
    season: z.int().nullable(),
    episodeNumber: z.int().nullable().meta({ description: 'The first episode of that day.' }),
    episodeCount: z.int().meta({ description: 'Episodes on that day; 0 for other types.' }),
  })
  .meta({ id: 'Release' });
export type Release = z.output<typeof releaseSchema>;

const itemStatusSchema = z
  .enum(['coming_soon', 'out_now', 'awaiting_season', 'aired'])
  .meta({ id: 'ItemStatus' });
export type ItemStatus = z.output<typeof itemStatusSchema>;

export const scheduleSchema = z.object({
  status: itemStatusSchema,
  latestRelease: releaseSchema.nullable().meta({ description: 'The newest one out by today.' }),
  nextRelease: releaseSchema.nullable().meta({ description: 'Null when nothing is awaited.' }),
});
export type Schedule = z.output<typeof scheduleSchema>;
