import { z } from 'zod';

import { currentUserSchema, localeSchema } from '../users/schemas.js';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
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
