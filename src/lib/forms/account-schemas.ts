import { z } from 'zod';

import { MAX_DISPLAY_NAME_LENGTH, MAX_EMAIL_LENGTH } from '@/lib/api/generated/constants.gen';

import { createNameSchema } from './text-rules';

const INVALID_EMAIL_MESSAGE = 'Enter an email address, like name@example.com.';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  .regex(z.regexes.html5Email, INVALID_EMAIL_MESSAGE)
  .regex(/@.+\./, INVALID_EMAIL_MESSAGE);

export const emailFormSchema = z.object({ email: emailSchema });

export const displayNameFormSchema = z.object({
  displayName: createNameSchema(MAX_DISPLAY_NAME_LENGTH, 'Enter your name.'),
});
