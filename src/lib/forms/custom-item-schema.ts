import { z } from 'zod';

import type { Release } from '@/lib/api/generated';
import { CATEGORIES, MAX_CUSTOM_TEXT_LENGTH } from '@/lib/api/generated/constants.gen';

import { formatLengthLimit, VISIBLE_CHARACTER_REGEX } from './text-rules';

export type Period = Pick<Release, 'date' | 'datePrecision'>;

/** The server refuses NUL, which would discard an item that was queued offline. */
const textSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s\0]+/g, ' '))
  .trim()
  .max(MAX_CUSTOM_TEXT_LENGTH, formatLengthLimit(MAX_CUSTOM_TEXT_LENGTH));

export const customItemFormSchema = z.object({
  title: textSchema.regex(VISIBLE_CHARACTER_REGEX, 'Enter a title.'),
  category: z.enum(CATEGORIES),
  creatorName: textSchema,
  period: z.custom<Period>(),
});
export type CustomItemValues = z.output<typeof customItemFormSchema>;
