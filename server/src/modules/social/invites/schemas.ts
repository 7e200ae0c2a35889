import { z } from 'zod';

import { categorySchema, idSchema, instantSchema } from '../../../http/schemas.js';
import { emailSchema } from '../../accounts/auth/schemas.js';
import { personSchema } from '../../accounts/users/schemas.js';
import { categorySetSchema, clientTokenSchema } from '../friends/schemas.js';

export const inviteRequestSchema = z.object({
  token: clientTokenSchema,
  categories: categorySetSchema,
  isFinishedIncluded: z.boolean().default(false),
  email: emailSchema.optional().meta({ description: 'When set, the link is emailed there.' }),
});
export type InviteRequest = z.output<typeof inviteRequestSchema>;

/** Accepts any text, so that a truncated link gets `invite_invalid` like an unknown token. */
export const inviteTokenSchema = z.object({ token: z.string().trim().max(256) });

export const pendingInviteSchema = z
  .object({
    id: idSchema,
    email: z.string().nullable().meta({ description: 'Null for a link or a QR code.' }),
    categories: z.array(categorySchema),
    expiresAt: instantSchema,
  })
  .meta({ id: 'PendingInvite' });
export type PendingInvite = z.output<typeof pendingInviteSchema>;

export const createdInviteSchema = pendingInviteSchema
  .extend({
    url: z.string().meta({ description: 'Returned once; the server stores only a hash.' }),
  })
  .meta({ id: 'CreatedInvite' });
export type CreatedInvite = z.output<typeof createdInviteSchema>;

export const inviteStatusSchema = z
  .object({
    isPending: z.boolean(),
    friend: personSchema
      .nullable()
      .meta({ description: 'Who redeemed it, while they are a friend.' }),
  })
  .meta({ id: 'InviteStatus' });
export type InviteStatus = z.output<typeof inviteStatusSchema>;

export const invitePreviewSchema = z
  .object({ inviter: personSchema, categories: z.array(categorySchema), expiresAt: instantSchema })
  .meta({ id: 'InvitePreview' });
export type InvitePreview = z.output<typeof invitePreviewSchema>;
