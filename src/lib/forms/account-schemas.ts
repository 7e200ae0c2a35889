import { z } from 'zod';

import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_EMAIL_LENGTH,
  VISIBLE_CHARACTER_PATTERN,
} from '@/lib/api/generated/constants.gen';

const INVALID_EMAIL_MESSAGE = 'Enter an email address, like name@example.com.';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  .regex(z.regexes.html5Email, INVALID_EMAIL_MESSAGE)
  .regex(/@.+\./, INVALID_EMAIL_MESSAGE);

export const displayNameSchema = z
  .string()
  .trim()
  .regex(new RegExp(VISIBLE_CHARACTER_PATTERN, 'u'), 'Enter your name.')
  .max(MAX_DISPLAY_NAME_LENGTH, `Use ${MAX_DISPLAY_NAME_LENGTH} characters or fewer.`);
