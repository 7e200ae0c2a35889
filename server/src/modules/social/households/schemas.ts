import { z } from 'zod';

import {
  createNameSchema,
  createTextSchema,
  idSchema,
  nextOffsetSchema,
  pageQuerySchema,
} from '../../../http/schemas.js';
import { MAX_DISPLAY_NAME_LENGTH, MAX_HOUSEHOLD_NAME_LENGTH } from '../../../lib/shared-limits.js';
import { itemLabelSchema } from '../../tracking/items/schemas.js';
import { personSchema } from '../../accounts/users/schemas.js';

const MAX_TYPED_CODE_LENGTH = 64;
/** Fits the comma-separated ids of a full household. */
const MAX_MEMBER_SET_KEY_LENGTH = 400;

export const householdNameSchema = z.object({
  name: createNameSchema(MAX_HOUSEHOLD_NAME_LENGTH),
});

export const joinCodeReplacementSchema = z.object({
  previousJoinCode: createTextSchema(MAX_TYPED_CODE_LENGTH).optional().meta({
    description: 'The code that the user saw. A code that has replaced it since is kept.',
  }),
});

export const joinRequestSchema = z.object({
  joinCode: createTextSchema(MAX_TYPED_CODE_LENGTH).meta({
    description: 'Case, spaces and punctuation are ignored.',
  }),
});

export const managedUserSchema = z.object({
  displayName: createNameSchema(MAX_DISPLAY_NAME_LENGTH),
});

const memberSchema = personSchema
  .extend({
    isOwner: z.boolean(),
    isManaged: z.boolean().meta({ description: 'True for a profile, which has no account.' }),
  })
  .meta({ id: 'HouseholdMember' });

const memberSetSchema = z
  .object({
    key: z.string().meta({ description: 'The memberSetKey for listMemberSetItems.' }),
    kind: z.enum(['everyone', 'subset', 'self']).meta({ id: 'MemberSetKind' }),
    members: z.array(personSchema),
    itemCount: z.int(),
    previewItems: z.array(itemLabelSchema).meta({ description: 'The most recently assigned.' }),
  })
  .meta({ id: 'MemberSet' });
export type MemberSet = z.output<typeof memberSetSchema>;

export const householdSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    joinCode: z.string(),
    members: z.array(memberSchema).meta({ description: 'In joining order, the user included.' }),
    blockedMembers: z.array(personSchema).meta({
      description: 'The members whom the user has blocked. Never those who blocked the user.',
    }),
    unfollowedItems: z.array(itemLabelSchema).meta({
      description:
        'The items whose watch group the user joined at the follow limit, and does not follow.',
    }),
    memberSets: z.array(memberSetSchema).meta({
      description: '"everyone" is first, unless the user is alone, and "self" is last.',
    }),
  })
  .meta({ id: 'Household' });
export type HouseholdDetails = z.output<typeof householdSchema>;

export const currentHouseholdSchema = z.object({ household: householdSchema.nullable() });

export const memberSetQuerySchema = pageQuerySchema.extend({
  memberSetKey: createTextSchema(MAX_MEMBER_SET_KEY_LENGTH),
});
export type MemberSetQuery = z.output<typeof memberSetQuerySchema>;

export const householdItemPageSchema = z
  .object({ items: z.array(itemLabelSchema), totalCount: z.int(), nextOffset: nextOffsetSchema })
  .meta({ id: 'HouseholdItemPage' });
export type HouseholdItemPage = z.output<typeof householdItemPageSchema>;
