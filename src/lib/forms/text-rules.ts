import { z } from 'zod';

import { VISIBLE_CHARACTER_PATTERN } from '@/lib/api/generated/constants.gen';

export const VISIBLE_CHARACTER_REGEX = new RegExp(VISIBLE_CHARACTER_PATTERN, 'u');

export function formatLengthLimit(maxLength: number): string {
  return `Use ${maxLength} characters or fewer.`;
}

/** A name is trimmed and needs a visible character. */
export function createNameSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return z
    .string()
    .trim()
    .regex(VISIBLE_CHARACTER_REGEX, emptyMessage)
    .max(maxLength, formatLengthLimit(maxLength));
}
