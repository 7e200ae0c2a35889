import { z } from 'zod';

import {
  categorySchema,
  idSchema,
  nextOffsetSchema,
  pageQuerySchema,
} from '../../../http/schemas.js';
import { CATEGORIES } from '../../../lib/catalog-enums.js';
import {
  creatorSummarySchema,
  itemLabelSchema,
  itemSummarySchema,
} from '../../tracking/items/schemas.js';
import { categoryCountsSchema, listGroupSchema } from '../../lists/my-list/schemas.js';
import { personSchema } from '../../accounts/users/schemas.js';

export const MAX_FRIEND_COUNT = 500;

/** Parses to distinct ids. */
export const userIdsSchema = z
  .array(idSchema)
  .min(1)
  .max(MAX_FRIEND_COUNT)
  .overwrite((ids) => [...new Set(ids)]);

export const clientTokenSchema = z
  .string()
  .regex(/^[0-9a-f]{64,128}$/, 'must be 32 to 64 random bytes in lowercase hexadecimal');

/** Parses to distinct categories in display order. */
export const categorySetSchema = z
  .array(categorySchema)
  .overwrite((categories) => CATEGORIES.filter((category) => categories.includes(category)));

const friendSettingsSchema = z
  .object({
    categories: categorySetSchema,
    isFinishedIncluded: z.boolean(),
    isTogetherEnabled: z.boolean().meta({ description: 'Consent to Watch Together.' }),
  })
  .meta({ id: 'FriendSettings' });

export const friendSettingsUpdateSchema = friendSettingsSchema
  .partial()
  .meta({ id: 'FriendSettingsUpdate' });
export type FriendSettingsUpdate = z.output<typeof friendSettingsUpdateSchema>;

export const friendSchema = z
  .object({
    ...personSchema.shape,
    outgoingSettings: friendSettingsSchema,
    incomingSettings: friendSettingsSchema,
    previewItems: z.array(itemLabelSchema).meta({ description: 'The newest visible follows.' }),
  })
  .meta({
    id: 'Friend',
    description: 'The user chooses outgoingSettings, and the friend chooses incomingSettings.',
  });
export type Friend = z.output<typeof friendSchema>;

export const friendsSchema = z.object({ friends: z.array(friendSchema) });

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

export const itemFriendsSchema = z
  .object({ lovedBy: z.array(personSchema), followedBy: z.array(personSchema) })
  .meta({ id: 'ItemFriends' });
export type ItemFriends = z.output<typeof itemFriendsSchema>;
