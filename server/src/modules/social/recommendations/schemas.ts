import { z } from 'zod';

import { createTextSchema, idSchema, instantSchema } from '../../../http/schemas.js';
import { MAX_NOTE_GRAPHEME_COUNT } from '../../../lib/shared-limits.js';
import { userIdsSchema } from '../friends/schemas.js';
import { itemSummarySchema } from '../../tracking/items/schemas.js';
import { personSchema } from '../../accounts/users/schemas.js';

/** The longest emoji sequences have 15 UTF-16 code units. */
const MAX_NOTE_LENGTH = MAX_NOTE_GRAPHEME_COUNT * 15;

const graphemeSegmenter = new Intl.Segmenter();

// The pipe segments only text that has passed the length check.
const noteSchema = createTextSchema(MAX_NOTE_LENGTH).pipe(
  z
    .string()
    .refine(
      (note) => [...graphemeSegmenter.segment(note)].length <= MAX_NOTE_GRAPHEME_COUNT,
      `must have at most ${MAX_NOTE_GRAPHEME_COUNT} characters`,
    ),
);

export const recommendationRequestSchema = z.object({
  itemId: idSchema,
  friendIds: userIdsSchema,
  note: noteSchema
    .optional()
    .meta({ description: `At most ${MAX_NOTE_GRAPHEME_COUNT} graphemes.` }),
});
export type RecommendationRequest = z.output<typeof recommendationRequestSchema>;

export const recommendationUpdateSchema = z
  .object({ isSeen: z.boolean(), isDismissed: z.boolean() })
  .partial();
export type RecommendationUpdate = z.output<typeof recommendationUpdateSchema>;

export const recommendationSchema = z
  .object({
    id: idSchema,
    sender: personSchema,
    item: itemSummarySchema,
    note: z.string().nullable(),
    isSeen: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Recommendation' });
export type Recommendation = z.output<typeof recommendationSchema>;
