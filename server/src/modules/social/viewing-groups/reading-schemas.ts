import { z } from 'zod';

import { idSchema } from '../../../http/schemas.js';
import { userIdsSchema } from '../friends/schemas.js';
import { itemLabelSchema } from '../../tracking/items/schemas.js';
import { personSchema } from '../../accounts/users/schemas.js';
import { groupMemberSchema } from './schemas.js';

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
