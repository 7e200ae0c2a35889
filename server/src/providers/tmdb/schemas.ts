import { z } from 'zod';

import { parsePartialDate } from '../../lib/partial-date.js';
import {
  createRowsSchema,
  createLenientSchema,
  optionalNamedObject,
  optionalPositiveInteger,
  optionalPositiveNumber,
  optionalText,
  optionalUrl,
  partialDate,
  requiredText,
} from '../response-fields.js';

const titleSchema = z.object({
  backdrop_path: optionalText,
  vote_average: optionalPositiveNumber,
  vote_count: createLenientSchema(z.int()),
});

export const movieSummarySchema = titleSchema.extend({
  id: z.int(),
  title: requiredText,
  overview: optionalText,
  release_date: partialDate,
  poster_path: optionalText,
});

const countryReleasesSchema = z.object({
  iso_3166_1: z.string().length(2),
  release_dates: createRowsSchema(
    z.object({
      type: z.int(),
      // A calendar date in the format of an instant.
      release_date: z.string().transform((text) => parsePartialDate(text.slice(0, 10))),
      note: z.string().catch(''),
      certification: optionalText,
    }),
  ),
});

const watchProviderSchema = z.object({
  provider_id: optionalPositiveInteger,
  provider_name: requiredText,
  logo_path: optionalText,
  display_priorities: createLenientSchema(z.record(z.string(), z.number())),
});

export const watchProviderListSchema = z.object({ results: createRowsSchema(watchProviderSchema) });

const offersSchema = createRowsSchema(watchProviderSchema).default([]);

const countryOffersSchema = z.object({
  link: optionalUrl,
  flatrate: offersSchema,
  free: offersSchema,
  ads: offersSchema,
  rent: offersSchema,
  buy: offersSchema,
});

const videoSchema = z.object({
  key: requiredText,
  name: requiredText,
  site: requiredText,
  type: requiredText,
  official: z.boolean().catch(false),
  published_at: z.string().catch(''),
});

export const personSchema = z.object({
  id: z.int(),
  name: requiredText,
  profile_path: optionalText,
});

export const collectionSchema = z.object({
  id: z.int(),
  name: requiredText,
  poster_path: optionalText,
});

const creditsSchema = z.object({
  cast: createRowsSchema(personSchema.extend({ character: optionalText })).catch([]),
  crew: createRowsSchema(personSchema.extend({ job: requiredText })).catch([]),
});

const showCastSchema = personSchema.extend({
  roles: createRowsSchema(z.object({ character: optionalText })).catch([]),
});

const extrasSchema = titleSchema.extend({
  homepage: optionalUrl,
  'watch/providers': createLenientSchema(
    z.object({ results: z.record(z.string(), createLenientSchema(countryOffersSchema)) }),
  ),
  videos: createLenientSchema(z.object({ results: createRowsSchema(videoSchema) })),
});

export const showExtrasSchema = extrasSchema.extend({
  created_by: createRowsSchema(personSchema).catch([]),
  aggregate_credits: createLenientSchema(z.object({ cast: createRowsSchema(showCastSchema) })),
  content_ratings: createLenientSchema(
    z.object({
      results: createRowsSchema(z.object({ iso_3166_1: requiredText, rating: requiredText })),
    }),
  ),
});

export const movieSchema = z.object({
  ...movieSummarySchema.shape,
  ...extrasSchema.shape,
  imdb_id: optionalText,
  runtime: optionalPositiveInteger,
  status: optionalText,
  genres: createLenientSchema(z.array(optionalNamedObject)),
  credits: createLenientSchema(creditsSchema),
  belongs_to_collection: createLenientSchema(collectionSchema),
  release_dates: z.object({ results: createRowsSchema(countryReleasesSchema) }),
});

export const moviePageSchema = z.object({ results: createRowsSchema(movieSummarySchema) });

export const findResultSchema = z.object({
  movie_results: createRowsSchema(movieSummarySchema),
  person_results: createRowsSchema(personSchema).default([]),
  tv_results: createRowsSchema(z.object({ id: z.int(), name: optionalText })),
  tv_episode_results: createRowsSchema(
    z.object({ show_id: z.int(), name: optionalText, air_date: createLenientSchema(z.iso.date()) }),
  ).default([]),
});

export const showIdsSchema = z.object({ imdb_id: optionalText, tvdb_id: optionalPositiveInteger });

export type MovieSummary = z.output<typeof movieSummarySchema>;
export type Movie = z.output<typeof movieSchema>;
export type WatchProvider = z.output<typeof watchProviderSchema>;
export type Extras = z.output<typeof extrasSchema>;
export type ShowExtras = z.output<typeof showExtrasSchema>;
export type Person = z.output<typeof personSchema>;
export type Collection = z.output<typeof collectionSchema>;
export type FindResult = z.output<typeof findResultSchema>;
export type ShowIds = z.output<typeof showIdsSchema>;
