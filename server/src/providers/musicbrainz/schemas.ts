import { z } from 'zod';

import {
  createRowsSchema,
  createLenientSchema,
  optionalNamedObject,
  optionalText,
  optionalUrl,
  partialDate,
  requiredText,
} from '../response-fields.js';

const urlRelationsSchema = createRowsSchema(
  z.object({ ended: z.boolean().catch(false), url: z.object({ resource: optionalUrl }) }),
);

export const artistSchema = z.object({
  id: requiredText,
  name: requiredText,
  type: optionalText,
  disambiguation: optionalText,
  country: optionalText,
  area: optionalNamedObject,
  relations: createLenientSchema(urlRelationsSchema),
});

export const releaseGroupSchema = z.object({
  id: requiredText,
  title: requiredText,
  disambiguation: optionalText,
  'primary-type': optionalText,
  'secondary-types': z.array(z.string()).catch([]),
  'first-release-date': partialDate,
  'artist-credit': createLenientSchema(createRowsSchema(z.object({ artist: artistSchema }))),
});

export const artistSearchSchema = z.object({ artists: createRowsSchema(artistSchema) });

export const releaseGroupSearchSchema = z.object({
  'release-groups': createRowsSchema(releaseGroupSchema),
});

export const releaseGroupMatchesSchema = releaseGroupSearchSchema.extend({ count: z.int() });

export const releaseGroupPageSchema = releaseGroupSearchSchema.extend({
  'release-group-count': z.int(),
});

export const releaseSchema = z.object({ 'release-group': releaseGroupSchema });

export const releasePageSchema = z.object({
  releases: createRowsSchema(z.object({ relations: urlRelationsSchema.catch([]) })),
});

const urlTargetSchema = z.object({
  artist: createLenientSchema(artistSchema),
  release: createLenientSchema(z.object({ id: requiredText })),
});

const urlSchema = z.object({ relations: createRowsSchema(urlTargetSchema) });

/** A lookup of one resource returns the URL itself, and a lookup of several returns a list. */
export const urlLookupSchema = z.union([
  z.object({ urls: createRowsSchema(urlSchema) }).transform(({ urls }) => urls),
  urlSchema.transform((url) => [url]),
]);

export type Artist = z.output<typeof artistSchema>;
export type ReleaseGroup = z.output<typeof releaseGroupSchema>;
export type UrlRelation = z.output<typeof urlRelationsSchema>[number];
export type UrlTarget = z.output<typeof urlTargetSchema>;
