import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

export const MAX_NOTE_LENGTH = 280;

/** Counts as the server does: an emoji is one character, and outer white space is ignored. */
export function getNoteLength(note: string): number {
  return countGraphemes(note.trim());
}

export const recommendationSchema = z.object({
  friendIds: z.array(z.string()),
  note: z
    .string()
    .refine(
      (note) => getNoteLength(note) <= MAX_NOTE_LENGTH,
      `Use ${MAX_NOTE_LENGTH} characters or fewer.`,
    ),
});

export type RecommendationValues = z.infer<typeof recommendationSchema>;
