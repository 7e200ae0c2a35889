import { z } from 'zod';

import { categorySchema, idSchema } from '../../../http/schemas.js';
import { CATEGORIES } from '../../../lib/catalog-enums.js';
import { personSchema } from '../../accounts/users/schemas.js';
import { itemLabelSchema } from '../../tracking/items/schemas.js';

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

export const categoryChangesSchema = z
  .partialRecord(z.enum(CATEGORIES), z.boolean())
  .meta({ description: 'Shares (true) or hides (false) single categories.' });

const friendSettingsSchema = z
  .object({
    categories: categorySetSchema,
    isFinishedIncluded: z.boolean(),
    isTogetherEnabled: z.boolean().meta({ description: 'Consent to Watch Together.' }),
  })
  .meta({ id: 'FriendSettings' });

export const friendSettingsUpdateSchema = friendSettingsSchema
  .extend({ categoryChanges: categoryChangesSchema })
  .partial()
  .meta({ id: 'FriendSettingsUpdate' });
export type FriendSettingsUpdate = z.output<typeof friendSettingsUpdateSchema>;

export const friendSchema = z
  .object({
    ...personSchema.shape,
    outgoingSettings: friendSettingsSchema,
    incomingSettings: friendSettingsSchema,
    isHouseholdMember: z.boolean().meta({
      description:
        'Members of a household see each other’s shows and movies, whatever their settings.',
    }),
    previewItems: z.array(itemLabelSchema).meta({ description: 'The newest visible follows.' }),
  })
  .meta({
    id: 'Friend',
    description: 'The user chooses outgoingSettings, and the friend chooses incomingSettings.',
  });
export type Friend = z.output<typeof friendSchema>;

export const itemFriendsSchema = z
  .object({ lovedBy: z.array(personSchema), followedBy: z.array(personSchema) })
  .meta({ id: 'ItemFriends' });
export type ItemFriends = z.output<typeof itemFriendsSchema>;
