import { z } from 'zod';

import { categorySchema, dateSchema, idSchema } from '../../../http/schemas.js';
import {
  CREATOR_KINDS,
  CREDIT_KINDS,
  ITEM_LIFECYCLES,
  LINK_KINDS,
} from '../../../lib/catalog-enums.js';
import { followOptionsSchema } from '../follows/schemas.js';
import { progressSchema } from '../progress/schemas.js';
import { ticketSalesSchema } from '../../catalog/events/schemas.js';
import {
  datePrecisionSchema,
  releaseSchema,
  scheduleSchema,
} from '../../catalog/releases/schemas.js';
import { personSchema } from '../../accounts/users/schemas.js';

export const itemLabelSchema = z
  .object({
    id: idSchema,
    category: categorySchema,
    title: z.string(),
    subtitle: z
      .string()
      .nullable()
      .meta({ description: 'Authors, artist, network, platforms or venue.' }),
    coverUrl: z.string().nullable(),
    backdropUrl: z.string().nullable().meta({ description: '16:9 artwork without text.' }),
  })
  .meta({ id: 'ItemLabel' });
export type ItemLabel = z.output<typeof itemLabelSchema>;

export const itemSummarySchema = z
  .object({
    ...itemLabelSchema.shape,
    year: z.int().nullable(),
    lifecycle: z.enum(ITEM_LIFECYCLES).meta({ id: 'ItemLifecycle' }),
    ...scheduleSchema.shape,
    hasSchedule: z.boolean().meta({
      description: 'False until the dates are fetched; `status` is then a guess from `year`.',
    }),
    isFollowed: z.boolean(),
    customItem: z
      .object({ isSearchEnabled: z.boolean() })
      .optional()
      .meta({ description: 'Set on the user’s own item, whose `subtitle` is its creator’s name.' }),
  })
  .meta({ id: 'ItemSummary' });
export type ItemSummary = z.output<typeof itemSummarySchema>;

export const customItemMatchSchema = z
  .object({ customItem: itemSummarySchema, item: itemSummarySchema })
  .meta({ id: 'CustomItemMatch', description: 'A catalog item offered for a custom item.' });
export type CustomItemMatch = z.output<typeof customItemMatchSchema>;

export const creatorSummarySchema = z
  .object({
    id: idSchema,
    kind: z.enum(CREATOR_KINDS).meta({ id: 'CreatorKind' }),
    name: z.string(),
    subtitle: z.string().nullable(),
    imageUrl: z.string().nullable(),
    isFollowed: z.boolean(),
  })
  .meta({ id: 'CreatorSummary' });
export type CreatorSummary = z.output<typeof creatorSummarySchema>;

export const linkSchema = z
  .object({
    kind: z.enum(LINK_KINDS).meta({ id: 'LinkKind' }),
    name: z.string(),
    url: z.string(),
    logoUrl: z.string().nullable(),
    provider: z.string().meta({ description: 'The catalog provider that supplied the link.' }),
    isSubscribed: z
      .boolean()
      .optional()
      .meta({ description: 'True for a service of the user’s. These links come first.' }),
    isPreferred: z.boolean().optional().meta({
      description: 'True if `url` opens a service of the user’s, or the store of their platform.',
    }),
    isOffersPage: z.boolean().optional().meta({
      description: 'True if `url` opens TMDB’s page of offers instead of the named service.',
    }),
  })
  .meta({ id: 'CatalogLink' });
export type Link = z.output<typeof linkSchema>;

const episodeSchema = z
  .object({
    id: idSchema,
    season: z.int(),
    number: z.int().nullable().meta({ description: 'Null for a special.' }),
    title: z.string(),
    ...releaseSchema.pick({ date: true, time: true, startsAt: true }).shape,
    isDone: z.boolean(),
  })
  .meta({ id: 'Episode' });
export type ListedEpisode = z.output<typeof episodeSchema>;

export const episodeDetailsSchema = z
  .object({
    id: idSchema,
    stillUrl: z.string().nullable(),
    runtimeMinutes: z.int().nullable(),
    summary: z.string().nullable(),
  })
  .meta({ id: 'EpisodeDetails' });
export type EpisodeDetails = z.output<typeof episodeDetailsSchema>;

const seasonParameterSchema = z.coerce.number().int().min(0).optional();

export const itemQuerySchema = z.object({
  season: seasonParameterSchema.meta({ description: 'A season that must not be omitted.' }),
});

export const episodeDetailsQuerySchema = z.object({
  season: seasonParameterSchema.meta({ description: 'Absent for the specials.' }),
});

const omittedSeasonSchema = z
  .object({
    season: z.int(),
    ...progressSchema.pick({ airedCount: true, watchedCount: true, nextEpisode: true }).shape,
  })
  .meta({ id: 'OmittedSeason' });
export type OmittedSeason = z.output<typeof omittedSeasonSchema>;

const itemCreditSchema = z
  .object({
    kind: z.enum(CREDIT_KINDS).meta({ id: 'CreditKind' }),
    name: z.string(),
    roles: z.array(z.string()).meta({ description: 'Characters or jobs.' }),
    imageUrl: z.string().nullable(),
    creatorId: idSchema.nullable().meta({ description: 'Null if it cannot be followed.' }),
  })
  .meta({ id: 'ItemCredit' });
export type ItemCredit = z.output<typeof itemCreditSchema>;

const itemSeriesSchema = z
  .object({
    name: z.string(),
    position: z.number().nullable(),
    itemCount: z.int().nullable(),
    imageUrl: z.string().nullable(),
    creator: creatorSummarySchema.nullable(),
  })
  .meta({ id: 'ItemSeries' });

const itemReleaseSchema = z
  .object({
    ...releaseSchema.shape,
    previousDate: dateSchema
      .nullable()
      .meta({ description: 'Set while a moved release is awaited.' }),
    previousDatePrecision: datePrecisionSchema.nullable(),
  })
  .meta({ id: 'ItemRelease' });

export const itemDetailsSchema = z
  .object({
    ...itemSummarySchema.shape,
    ...followOptionsSchema.shape,
    hasDetails: z.boolean().meta({ description: 'False until the provider has answered once.' }),
    genre: z.string().nullable().meta({ description: 'Up to three genres, joined by commas.' }),
    score: z.number().nullable().meta({ description: 'The audience’s rating, from 0 to 10.' }),
    ageRating: z.string().nullable().meta({ description: 'For the user’s region.' }),
    credits: z.array(itemCreditSchema).meta({ description: 'In billing order.' }),
    series: itemSeriesSchema.nullable(),
    runtimeMinutes: z.int().nullable(),
    synopsis: z.string().nullable(),
    provider: z.string(),
    sourceUrl: z.string().nullable(),
    trailerUrl: z.string().nullable(),
    ...ticketSalesSchema.shape,
    briefCreatorIds: z.array(idSchema).meta({
      description: 'The creators whose follow puts this upcoming item in the user’s brief.',
    }),
    creators: z.array(creatorSummarySchema),
    releases: z
      .array(itemReleaseSchema)
      .meta({ description: 'For the user’s region, in date order.' }),
    links: z.array(linkSchema),
    episodes: z.array(episodeSchema).meta({ description: 'In viewing order, specials last.' }),
    omittedSeasons: z
      .array(omittedSeasonSchema)
      .meta({ description: 'The past seasons of a long show that `episodes` leaves out.' }),
    customItemMatch: customItemMatchSchema.optional(),
    progress: progressSchema,
    coViewers: z.array(personSchema),
    coViewerWatchedCounts: z
      .record(z.string(), z.int())
      .meta({ description: 'The `watchedCount` of each co-viewer, by user id.' }),
  })
  .meta({ id: 'ItemDetails' });
export type ItemDetails = z.output<typeof itemDetailsSchema>;
