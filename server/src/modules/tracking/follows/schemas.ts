import { z } from 'zod';

import { idSchema, mutationSchema, targetTypeSchema } from '../../../http/schemas.js';
import { ALERT_MODES } from '../../../lib/user-enums.js';

export const followTargetSchema = z.object({ targetType: targetTypeSchema, id: idSchema });

export const followMutationSchema = mutationSchema.extend({ isFollowed: z.boolean() });
export type FollowMutation = z.output<typeof followMutationSchema>;

export const alertModeSchema = z
  .enum(ALERT_MODES)
  .meta({ id: 'AlertMode', description: 'Which episodes alert. It affects only a show.' });

export const followOptionsSchema = z.object({
  isMuted: z.boolean(),
  isPrivate: z.boolean(),
  alertMode: alertModeSchema,
});
export type FollowOptions = z.output<typeof followOptionsSchema>;

export const followOptionsMutationSchema = mutationSchema.extend(
  followOptionsSchema.partial().shape,
);
export type FollowOptionsMutation = z.output<typeof followOptionsMutationSchema>;
