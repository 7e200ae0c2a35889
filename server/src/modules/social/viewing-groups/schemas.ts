import { z } from 'zod';

import { idSchema, mutationSchema } from '../../../http/schemas.js';
import { VIEWING_GROUP_KINDS } from '../../../lib/social-enums.js';
import { personSchema } from '../../accounts/users/schemas.js';
import { itemLabelSchema } from '../../tracking/items/schemas.js';
import { userIdsSchema } from '../friends/schemas.js';

const memberIdsSchema = userIdsSchema.or(z.array(idSchema).length(0));

export const assignmentSchema = z.object({
  memberIds: memberIdsSchema.meta({
    description:
      'Every member; empty to end the user’s group. It may omit the user only if all are in the user’s household.',
  }),
  previousMemberIds: memberIdsSchema.optional().meta({
    description:
      'The members that the screen showed; empty for none. If the user’s group has changed since, the answer is stale_value.',
  }),
  mutationId: mutationSchema.shape.mutationId.optional(),
});
export type Assignment = z.output<typeof assignmentSchema>;

export const earlierMarksSchema = z
  .object({
    coViewers: z.array(personSchema).meta({ description: 'Those who have such marks.' }),
    episodeIds: z.array(idSchema).meta({ description: 'Empty for a movie.' }),
  })
  .meta({ id: 'EarlierMarks' });
export type EarlierMarks = z.output<typeof earlierMarksSchema>;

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
