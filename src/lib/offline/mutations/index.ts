import type { QueryKey } from '@tanstack/react-query';

import type { ApiClient } from '@/lib/api/api-client';

import { completionDateDefinition, type CompletionDateMutation } from './completion-date';
import { customItemDefinition, type CustomItemMutation } from './custom-item';
import {
  customItemDeletionDefinition,
  type CustomItemDeletionMutation,
} from './custom-item-deletion';
import {
  customItemMatchAnswerDefinition,
  type CustomItemMatchAnswerMutation,
} from './custom-item-match-answer';
import { customItemUpdateDefinition, type CustomItemUpdateMutation } from './custom-item-update';
import type { MutationDefinition, MutationRequest, Resources } from './definition';
import { episodeMarksDefinition, type EpisodeMarksMutation } from './episode-marks';
import { followDefinition, type FollowMutation } from './follow';
import { followOptionsDefinition, type FollowOptionsMutation } from './follow-options';
import { hideDefinition, type HideMutation } from './hide';
import { itemMarkDefinition, type ItemMarkMutation } from './item-mark';
import { loveDefinition, type LoveMutation } from './love';
import { undoDefinition, type UndoMutation } from './undo';
import { watchPromptAnswerDefinition, type WatchPromptAnswerMutation } from './watch-prompt-answer';

export {
  getMutationTarget,
  type FollowState,
  type MarkRecipients,
  type Resources,
} from './definition';
export { createFollowMutation } from './follow';

interface MutationsByKind {
  completion_date: CompletionDateMutation;
  custom_item: CustomItemMutation;
  custom_item_deletion: CustomItemDeletionMutation;
  custom_item_match_answer: CustomItemMatchAnswerMutation;
  custom_item_update: CustomItemUpdateMutation;
  episode_marks: EpisodeMarksMutation;
  follow: FollowMutation;
  follow_options: FollowOptionsMutation;
  hide: HideMutation;
  item_mark: ItemMarkMutation;
  love: LoveMutation;
  undo: UndoMutation;
  watch_prompt_answer: WatchPromptAnswerMutation;
}

type MutationKind = keyof MutationsByKind;

/** A queued write. It is stored as JSON, so an incompatible change needs a new queue version. */
export type Mutation = MutationsByKind[MutationKind];

const DEFINITIONS: { [Kind in MutationKind]: MutationDefinition<MutationsByKind[Kind]> } = {
  completion_date: completionDateDefinition,
  custom_item: customItemDefinition,
  custom_item_deletion: customItemDeletionDefinition,
  custom_item_match_answer: customItemMatchAnswerDefinition,
  custom_item_update: customItemUpdateDefinition,
  episode_marks: episodeMarksDefinition,
  follow: followDefinition,
  follow_options: followOptionsDefinition,
  hide: hideDefinition,
  item_mark: itemMarkDefinition,
  love: loveDefinition,
  undo: undoDefinition,
  watch_prompt_answer: watchPromptAnswerDefinition,
};

function getDefinition<Kind extends MutationKind>(
  kind: Kind,
): MutationDefinition<MutationsByKind[Kind]> {
  return DEFINITIONS[kind];
}

/** Rejects unless the server acknowledges `mutation`. */
export function sendMutation(
  client: ApiClient,
  mutation: Mutation,
  { mutationId, updatedAt }: MutationRequest['body'],
): Promise<unknown> {
  return getDefinition(mutation.kind).send(mutation, {
    client,
    path: { id: mutation.targetId },
    body: { mutationId, updatedAt },
  });
}

/** Returns `resource` as it will be once the server has `mutations`. */
export function applyMutations<Name extends keyof Resources>(
  name: Name,
  resource: Resources[Name],
  mutations: Mutation[],
): Resources[Name] {
  return mutations.reduce(
    (result, mutation) => getDefinition(mutation.kind).apply[name]?.(result, mutation) ?? result,
    resource,
  );
}

export function getAffectedQueryKeys(mutations: Mutation[]): QueryKey[] {
  const queryKeys = mutations.flatMap((mutation) =>
    getDefinition(mutation.kind).getAffectedQueryKeys(mutation),
  );
  return [...new Set(queryKeys)];
}

/** `restoredQueryKeys` are the queries that show the Undo before the server has it. */
export function createUndoMutation(
  mutation: Mutation,
  undoneMutationId: string,
  restoredQueryKeys: QueryKey[] = [],
): UndoMutation {
  const { targetId, title } = mutation;
  const affectedQueryKeys = [...getAffectedQueryKeys([mutation]), ...restoredQueryKeys];
  return { kind: 'undo', targetId, title, undoneMutationId, affectedQueryKeys };
}

/** Whether `mutation` adds its target to My List. */
export function isFollowAdded(mutation: Mutation): boolean {
  return mutation.kind === 'custom_item' || (mutation.kind === 'follow' && mutation.isFollowed);
}

/** Whether `mutation` removes its target from My List. */
export function isFollowRemoved(mutation: Mutation): boolean {
  if (mutation.kind === 'custom_item_deletion') return mutation.summary.isFollowed;
  return mutation.kind === 'follow' && !mutation.isFollowed;
}

export function filterResourceMutations(mutations: Mutation[], name: keyof Resources): Mutation[] {
  return mutations.filter((mutation) => name in getDefinition(mutation.kind).apply);
}

export function filterTargetMutations(mutations: Mutation[], targetId: string): Mutation[] {
  return mutations.filter((mutation) => mutation.targetId === targetId);
}
