import { z } from 'zod';

import { getUtcDate } from '../../lib/time.js';
import {
  createRowsSchema,
  createLenientSchema,
  optionalNamedObject,
  optionalPositiveNumber,
  optionalText,
  optionalUrl,
  requiredText,
} from '../response-fields.js';

const MAX_UNIX_SECONDS = Date.parse('9999-12-31') / 1000;

const optionalCode = createLenientSchema(z.int());

/** Unix seconds at 00:00 UTC, converted to `YYYY-MM-DD`. */
const unixDate = z
  .int()
  .min(-MAX_UNIX_SECONDS)
  .max(MAX_UNIX_SECONDS)
  .transform((seconds) => getUtcDate(seconds * 1000));

/** A reference is a number unless IGDB expands it. */
const platformSchema = z.preprocess(
  (value) => (typeof value === 'number' ? { id: value } : value),
  z.object({ id: z.int(), name: optionalText }),
);

const releaseDateSchema = z.object({
  date: unixDate.optional(),
  date_format: optionalCode,
  release_region: optionalCode,
  status: optionalCode,
  platform: createLenientSchema(platformSchema),
});

const externalGameSchema = z.object({
  uid: optionalText,
  url: optionalUrl,
  external_game_source: optionalCode,
});
const websiteSchema = z.object({ url: optionalUrl, type: optionalCode });
const videoSchema = z.object({ id: z.int(), name: optionalText, video_id: requiredText });

const imageSchema = z.object({ image_id: requiredText, width: optionalCode, height: optionalCode });
const namedRecordSchema = z.object({ id: z.int(), name: requiredText });
const involvedCompanySchema = z.object({
  company: namedRecordSchema,
  developer: z.boolean().catch(false),
  publisher: z.boolean().catch(false),
});

const gameSchema = z.object({
  id: z.int(),
  name: requiredText,
  url: optionalUrl,
  summary: optionalText,
  game_status: optionalCode,
  first_release_date: createLenientSchema(unixDate),
  cover: createLenientSchema(imageSchema),
  artworks: createRowsSchema(imageSchema).catch([]),
  screenshots: createRowsSchema(imageSchema).catch([]),
  total_rating: optionalPositiveNumber,
  collections: createRowsSchema(namedRecordSchema).catch([]),
  involved_companies: createRowsSchema(involvedCompanySchema).catch([]),
  genres: createLenientSchema(z.array(optionalNamedObject)),
  platforms: createRowsSchema(platformSchema).catch([]),
  release_dates: createRowsSchema(releaseDateSchema).default([]),
  external_games: createRowsSchema(externalGameSchema).catch([]),
  websites: createRowsSchema(websiteSchema).catch([]),
  videos: createRowsSchema(videoSchema).catch([]),
});

export const gamesSchema = createRowsSchema(gameSchema);
/** The fields that a company and a collection share. */
export const creatorRecordsSchema = createRowsSchema(
  namedRecordSchema.extend({ url: optionalUrl }),
);
export const tokenSchema = z.object({ access_token: requiredText });

export type Game = z.output<typeof gameSchema>;
export type CreatorRecord = z.output<typeof creatorRecordsSchema>[number];
export type Platform = z.output<typeof platformSchema>;
export type ReleaseDate = z.output<typeof releaseDateSchema>;
