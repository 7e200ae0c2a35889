import { z } from 'zod';

import { idSchema, mutationSchema, targetTypeSchema } from '../../../http/schemas.js';

export const followTargetSchema = z.object({ targetType: targetTypeSchema, id: idSchema });

export const followMutationSchema = mutationSchema.extend({
  isFollowed: z.boolean(),
  isUndo: z.boolean().optional().meta({
    description: 'True if this follow reverts an unfollow, which restores its mute.',
  }),
});
export type FollowMutation = z.output<typeof followMutationSchema>;

export const followOptionsSchema = z.object({ isMuted: z.boolean(), isPrivate: z.boolean() });
export type FollowOptions = z.output<typeof followOptionsSchema>;

export const followOptionsMutationSchema = mutationSchema.extend(
  followOptionsSchema.partial().shape,
);
export type FollowOptionsMutation = z.output<typeof followOptionsMutationSchema>;
