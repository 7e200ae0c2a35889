import type { QueryKey } from '@tanstack/react-query';

import { undoMutation } from '@/lib/api/generated';

import type { MutationDefinition, MutationTarget } from './definition';

/** Created by `MutationQueue.undo` for a mutation that the server may have. */
export interface UndoMutation extends MutationTarget {
  kind: 'undo';
  undoneMutationId: string;
  affectedQueryKeys: QueryKey[];
}

export const undoDefinition: MutationDefinition<UndoMutation> = {
  send: ({ undoneMutationId }, { client }) =>
    undoMutation({ client, path: { mutationId: undoneMutationId } }),
  // The undone mutation is no longer applied, or `revertCommit` has taken it out of the cache.
  apply: {},
  getAffectedQueryKeys: ({ affectedQueryKeys }) => affectedQueryKeys,
};
