import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import { MAX_NOTE_GRAPHEME_COUNT } from '@/lib/api/generated/constants.gen';

import { formatLengthLimit } from './text-rules';

/** Counts as the server does: an emoji is one character, and outer white space is ignored. */
export function getNoteLength(note: string): number {
  return countGraphemes(note.trim());
}

export const recommendationSchema = z.object({
  friendIds: z.array(z.string()),
  note: z
    .string()
    .refine(
      (note) => getNoteLength(note) <= MAX_NOTE_GRAPHEME_COUNT,
      formatLengthLimit(MAX_NOTE_GRAPHEME_COUNT),
    ),
});

export type RecommendationValues = z.infer<typeof recommendationSchema>;
