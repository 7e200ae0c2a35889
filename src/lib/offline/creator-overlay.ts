import type { CreatorDetails } from '@/lib/api/generated';

import { applyFollowOptions, selectTargetMutations } from './item-overlay';
import { getLatestFollows, type Mutation } from './mutations';

/** Returns `creator` as it will be once the server has `mutations`. */
export function applyToCreator(creator: CreatorDetails, mutations: Mutation[]): CreatorDetails {
  return {
    ...creator,
    ...applyFollowOptions(creator, selectTargetMutations(mutations, creator.id)),
    isFollowed: getLatestFollows(mutations).get(creator.id)?.isFollowed ?? creator.isFollowed,
  };
}
