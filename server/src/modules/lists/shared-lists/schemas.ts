import { z } from 'zod';

import {
  categorySchema,
  instantSchema,
  nextOffsetSchema,
  pageQuerySchema,
} from '../../../http/schemas.js';
import {
  categoryChangesSchema,
  categorySetSchema,
  clientTokenSchema,
  friendSchema,
} from '../../social/friends/schemas.js';
import { creatorSummarySchema, itemSummarySchema } from '../../tracking/items/schemas.js';
import { categoryCountsSchema, listGroupSchema } from '../my-list/schemas.js';

export const visibleListQuerySchema = pageQuerySchema.extend({
  category: categorySchema.optional(),
});
export type VisibleListQuery = z.output<typeof visibleListQuerySchema>;

const itemEntrySchema = z.object({
  targetType: z.literal('item'),
  group: listGroupSchema,
  item: itemSummarySchema,
});

const creatorEntrySchema = z
  .object({
    targetType: z.literal('creator'),
    group: listGroupSchema,
    creator: creatorSummarySchema,
  })
  .meta({ id: 'FriendListCreatorEntry' });
export type VisibleListEntry = z.output<typeof itemEntrySchema | typeof creatorEntrySchema>;

const friendItemEntrySchema = itemEntrySchema
  .extend({ isFinished: z.boolean(), isLoved: z.boolean() })
  .meta({
    id: 'FriendListItemEntry',
    description: 'isFinished and isLoved are the friend’s; item.isFollowed is the user’s.',
  });

export const friendListSchema = z
  .object({
    friend: friendSchema,
    categoryCounts: categoryCountsSchema,
    category: categorySchema.nullable().meta({
      description: 'The requested category, or else the first that has a visible follow.',
    }),
    entries: z.array(
      z.union([friendItemEntrySchema, creatorEntrySchema]).meta({ id: 'FriendListEntry' }),
    ),
    nextOffset: nextOffsetSchema,
  })
  .meta({ id: 'FriendListPage' });
export type FriendListPage = z.output<typeof friendListSchema>;

export const shareLinkUpdateSchema = z
  .object({ categories: categorySetSchema.min(1), categoryChanges: categoryChangesSchema })
  .partial();
export type ShareLinkUpdate = z.output<typeof shareLinkUpdateSchema>;

export const shareLinkRequestSchema = z.object({
  categories: categorySetSchema.min(1),
  token: clientTokenSchema,
});
export type ShareLinkRequest = z.output<typeof shareLinkRequestSchema>;

export const shareLinkSchema = z
  .object({ url: z.string(), categories: z.array(categorySchema), createdAt: instantSchema })
  .meta({ id: 'ShareLink' });
export type ActiveShareLink = z.output<typeof shareLinkSchema>;
