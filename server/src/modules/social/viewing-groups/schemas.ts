import { z } from 'zod';

import { idSchema } from '../../../http/schemas.js';
import { VIEWING_GROUP_KINDS } from '../../../lib/social-enums.js';
import { personSchema } from '../../accounts/users/schemas.js';
import { itemLabelSchema } from '../../tracking/items/schemas.js';
import { userIdsSchema } from '../friends/schemas.js';

export const watchGroupRequestSchema = z.object({
  memberIds: userIdsSchema.meta({
    description: 'Every member. It may omit the user only if all are in the user’s household.',
  }),
});

export const restoreRequestSchema = z.object({
  memberIds: userIdsSchema
    .or(z.array(idSchema).length(0))
    .meta({ description: 'The members before the assignment; empty if the item was unassigned.' }),
});

const groupMemberSchema = personSchema
  .extend({ hasFinishedReading: z.boolean() })
  .meta({ id: 'GroupMember' });

const candidateSchema = personSchema
  .extend({
    isHouseholdMember: z.boolean(),
    isEligible: z
      .boolean()
      .meta({ description: 'False while a friend or the user has yet to consent.' }),
    hasOutgoingConsent: z.boolean().meta({ description: 'The user’s Watch Together setting.' }),
    hasIncomingConsent: z.boolean().meta({ description: 'The friend’s Watch Together setting.' }),
    invitationId: idSchema
      .nullable()
      .meta({ description: 'The user’s pending reading invitation.' }),
  })
  .meta({ id: 'GroupCandidate' });

export const viewingGroupSchema = z
  .object({
    kind: z.enum(VIEWING_GROUP_KINDS).meta({ id: 'ViewingGroupKind' }),
    members: z
      .array(groupMemberSchema)
      .meta({ description: 'With the user; empty without a group.' }),
    candidates: z
      .array(candidateSchema)
      .meta({ description: 'All household members, then all friends.' }),
  })
  .meta({ id: 'ViewingGroup' });
export type ViewingGroup = z.output<typeof viewingGroupSchema>;

export const readingInvitationRequestSchema = z.object({
  itemId: idSchema,
  inviteeIds: userIdsSchema,
});
export type ReadingInvitationRequest = z.output<typeof readingInvitationRequestSchema>;

const readingInvitationSchema = z
  .object({ id: idSchema, inviter: personSchema, item: itemLabelSchema, memberCount: z.int() })
  .meta({ id: 'ReadingInvitation' });

const readingGroupSchema = z
  .object({ item: itemLabelSchema, members: z.array(groupMemberSchema) })
  .meta({ id: 'ReadingGroup' });

export const readingOverviewSchema = z
  .object({ invitations: z.array(readingInvitationSchema), groups: z.array(readingGroupSchema) })
  .meta({ id: 'ReadingOverview' });
export type ReadingOverview = z.output<typeof readingOverviewSchema>;
