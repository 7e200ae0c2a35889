import { z } from 'zod';

import { parsePartialDate } from '../../lib/partial-date.js';
import {
  createRowsSchema,
  createLenientSchema,
  optionalNamedObject,
  optionalPositiveInteger,
  optionalText,
  optionalUrl,
  partialDate,
  requiredText,
} from '../response-fields.js';

const movieSummarySchema = z.object({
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
    }),
  ),
});

const offersSchema = createRowsSchema(
  z.object({
    provider_id: optionalPositiveInteger,
    provider_name: requiredText,
    logo_path: optionalText,
  }),
).default([]);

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

export const extrasSchema = z.object({
  'watch/providers': createLenientSchema(
    z.object({ results: z.record(z.string(), createLenientSchema(countryOffersSchema)) }),
  ),
  videos: createLenientSchema(z.object({ results: createRowsSchema(videoSchema) })),
});

export const movieSchema = z.object({
  ...movieSummarySchema.shape,
  ...extrasSchema.shape,
  imdb_id: optionalText,
  runtime: optionalPositiveInteger,
  status: optionalText,
  genres: createLenientSchema(z.array(optionalNamedObject)),
  release_dates: z.object({ results: createRowsSchema(countryReleasesSchema) }),
});

export const moviePageSchema = z.object({ results: createRowsSchema(movieSummarySchema) });

export const findResultSchema = z.object({
  movie_results: createRowsSchema(movieSummarySchema),
  tv_results: createRowsSchema(z.object({ id: z.int(), name: optionalText })),
  tv_episode_results: createRowsSchema(z.object({ show_id: z.int() })).default([]),
});

export const showIdsSchema = z.object({ imdb_id: optionalText, tvdb_id: optionalPositiveInteger });

export type MovieSummary = z.output<typeof movieSummarySchema>;
export type Movie = z.output<typeof movieSchema>;
export type Extras = z.output<typeof extrasSchema>;
export type FindResult = z.output<typeof findResultSchema>;
export type ShowIds = z.output<typeof showIdsSchema>;
