import { z } from 'zod';

import { MAX_EMAIL_LENGTH } from '../../../lib/shared-limits.js';
import { currentUserSchema, localeSchema } from '../users/schemas.js';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .regex(z.regexes.html5Email, 'must be an email address')
  .refine((email) => /@.+\./.test(email), 'must have a domain with a dot');

export const signInLinkRequestSchema = z.object({ email: emailSchema });

export const sessionRequestSchema = z.object({
  token: z.string().trim().max(256),
  ...localeSchema.shape,
});

export const sessionSchema = z
  .object({ sessionToken: z.string(), user: currentUserSchema })
  .meta({ id: 'Session' });
