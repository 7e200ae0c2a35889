import { z } from 'zod';

import { idSchema, instantSchema, pageQuerySchema } from '../../../http/schemas.js';
import { FEED_EVENT_KINDS } from '../../../lib/social-enums.js';
import { creatorSummarySchema, itemSummarySchema } from '../../tracking/items/schemas.js';
import { personSchema } from '../../accounts/users/schemas.js';

export const feedQuerySchema = pageQuerySchema.pick({ limit: true }).extend({
  cursor: z
    .string()
    .regex(/^\d{1,15}_[0-9a-f-]{36}(_\d{1,15})?$/, 'must be the nextCursor of a page')
    .optional(),
});
export type FeedQuery = z.output<typeof feedQuerySchema>;

const feedEntrySchema = z
  .object({
    id: idSchema.meta({ description: 'For kind "recommended", the id of the recommendation.' }),
    kind: z.enum([...FEED_EVENT_KINDS, 'recommended']).meta({ id: 'FeedEntryKind' }),
    actor: personSchema,
    target: z
      .union([
        z.object({ targetType: z.literal('item'), item: itemSummarySchema }),
        z.object({ targetType: z.literal('creator'), creator: creatorSummarySchema }),
      ])
      .meta({ id: 'FeedTarget' }),
    note: z.string().nullable(),
    isSeen: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'FeedEntry' });
export type FeedEntry = z.output<typeof feedEntrySchema>;

export const feedPageSchema = z
  .object({
    entries: z.array(feedEntrySchema),
    nextCursor: z.string().nullable().meta({ description: 'Null on the last page.' }),
  })
  .meta({ id: 'FeedPage' });
export type FeedPage = z.output<typeof feedPageSchema>;

export const MAX_UNSEEN_COUNT = 100;

export const unseenCountSchema = z.object({
  unseenCount: z.int().meta({ description: `Stops at ${MAX_UNSEEN_COUNT}.` }),
});

export const feedReadMarkerSchema = z.object({
  seenUntil: instantSchema.meta({ description: 'The createdAt of the newest entry shown.' }),
});
