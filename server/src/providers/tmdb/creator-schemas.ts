import { z } from 'zod';

import {
  createLenientSchema,
  createRowsSchema,
  optionalText,
  requiredText,
} from '../response-fields.js';
import { collectionSchema, movieSummarySchema, personSchema } from './schemas.js';

const personProfileSchema = personSchema.extend({
  known_for_department: optionalText,
  birthday: createLenientSchema(z.iso.date()),
  imdb_id: optionalText,
});

const personResultSchema = personProfileSchema.extend({
  popularity: z.number().catch(0),
  // A movie has a `title` and a show a `name`.
  known_for: createRowsSchema(z.object({ title: optionalText, name: optionalText })).catch([]),
});

const castCreditSchema = movieSummarySchema.extend({
  character: optionalText,
  /** The billing position, from 0. */
  order: z.int().catch(0),
  genre_ids: z.array(z.int()).catch([]),
});

export const personDetailsSchema = personProfileSchema.extend({
  movie_credits: z.object({
    cast: createRowsSchema(castCreditSchema),
    crew: createRowsSchema(movieSummarySchema.extend({ job: requiredText })),
  }),
});

export const collectionDetailsSchema = collectionSchema.extend({
  parts: createRowsSchema(movieSummarySchema),
});

export const personPageSchema = z.object({ results: createRowsSchema(personResultSchema) });
export const collectionPageSchema = z.object({ results: createRowsSchema(collectionSchema) });

export type PersonProfile = z.output<typeof personProfileSchema>;
export type PersonResult = z.output<typeof personResultSchema>;
export type PersonDetails = z.output<typeof personDetailsSchema>;
export type CastCredit = z.output<typeof castCreditSchema>;
export type CollectionDetails = z.output<typeof collectionDetailsSchema>;
