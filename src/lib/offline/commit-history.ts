import type { QueryKey } from '@tanstack/react-query';

import type { SessionContext } from '@/lib/session/session-context';

import { commitToCache, revertCommit, type CachedResponse } from './cache-updates';
import type { Mutation } from './mutations';

/** More than can follow a mutation while its Undo is on screen. */
const MAX_COMMIT_COUNT = 10;

interface Commit {
  mutations: Mutation[];
  previousResponses: CachedResponse[];
}

/** Remembers, in memory, what the latest commits replaced, so that Undo shows without a request. */
interface CommitHistory {
  commitMutations: (mutations: Mutation[]) => void;
  /** Takes `mutation` out of the query cache, if it is there. Returns the restored queries' keys. */
  revertMutation: (mutation: Mutation) => QueryKey[];
}

export function createCommitHistory(context: SessionContext): CommitHistory {
  let commits: Commit[] = [];

  return {
    commitMutations(mutations) {
      const previousResponses = commitToCache(context, mutations);
      commits = [...commits, { mutations, previousResponses }].slice(-MAX_COMMIT_COUNT);
    },

    revertMutation(mutation) {
      const commit = commits.find(({ mutations }) => mutations.includes(mutation));
      if (!commit) return [];

      commit.mutations = commit.mutations.filter((other) => other !== mutation);
      const keptMutations = commits
        .slice(commits.indexOf(commit))
        .flatMap(({ mutations }) => mutations);
      revertCommit(context, commit.previousResponses, keptMutations);
      return commit.previousResponses.map(([queryKey]) => queryKey);
    },
  };
}
