import { z } from 'zod';

import {
  createRowsSchema,
  createLenientSchema,
  optionalPositiveInteger,
  optionalPositiveNumber,
  optionalText,
  requiredText,
} from '../response-fields.js';

/** A bare id, or a key such as `/works/OL1W` reduced to its id. */
const recordId = z
  .string()
  .regex(/(?:^|\/)OL\d+[AMW]$/)
  .transform((key) => key.slice(key.lastIndexOf('/') + 1));

const referenceSchema = z.object({ key: recordId });
const textList = createRowsSchema(requiredText).catch([]);
// A deleted image leaves the id -1.
const imageIds = createRowsSchema(z.int().positive()).catch([]);

export const redirectSchema = z.object({
  type: z.object({ key: z.literal('/type/redirect') }),
  location: recordId,
});

export const deletionSchema = z.object({ type: z.object({ key: z.literal('/type/delete') }) });

export const workSchema = z.object({
  key: recordId,
  title: requiredText,
  subtitle: optionalText,
  description: createLenientSchema(
    z.union([requiredText, z.object({ value: requiredText }).transform(({ value }) => value)]),
  ),
  first_publish_date: optionalText,
  covers: imageIds,
  authors: createRowsSchema(z.object({ author: referenceSchema })).catch([]),
});

export const editionSchema = z.object({
  title: requiredText,
  covers: imageIds,
  works: createRowsSchema(referenceSchema).catch([]),
});

export const editionPageSchema = z.object({
  size: z.int(),
  entries: createRowsSchema(z.object({ publish_date: optionalText })),
});

export const authorSchema = z.object({
  key: recordId,
  name: requiredText,
  alternate_names: textList,
  photos: imageIds,
});

const authorResultSchema = z.object({
  key: recordId,
  name: requiredText,
  alternate_names: textList,
  work_count: z.int().catch(0),
  top_work: optionalText,
});

const workResultSchema = z.object({
  key: recordId,
  title: requiredText,
  author_key: textList,
  author_name: textList,
  first_publish_year: optionalPositiveInteger,
  publish_date: textList,
  cover_i: optionalPositiveInteger,
  subtitle: optionalText,
  ratings_average: optionalPositiveNumber,
  series_name: textList,
  series_position: createRowsSchema(z.coerce.number().positive()).catch([]),
  // MARC codes; `und` and `mul` name no language.
  language: createRowsSchema(z.string().regex(/^(?!und|mul)[a-z]{3}$/)).catch([]),
});

export const authorSearchSchema = z.object({ docs: createRowsSchema(authorResultSchema) });
export const workSearchSchema = z.object({
  numFound: z.int(),
  docs: createRowsSchema(workResultSchema),
});

export type Work = z.output<typeof workSchema>;
export type Edition = z.output<typeof editionSchema>;
export type Author = z.output<typeof authorSchema>;
export type AuthorResult = z.output<typeof authorResultSchema>;
export type WorkResult = z.output<typeof workResultSchema>;
