import { hashKey, type QueryKey } from '@tanstack/react-query';

import type { SessionContext } from '@/lib/session/session-context';

import {
  commitToCache,
  listAffectedResponses,
  revertCommit,
  type CachedResponse,
} from './cache-updates';
import type { Mutation } from './mutations';

/** More than can follow a mutation while its Undo is on screen. */
const MAX_RECORD_COUNT = 10;

interface SendRecord {
  mutation: Mutation;
  /** By query hash, the response before the first attempt, or else before the commit. */
  previousResponses: Map<string, CachedResponse>;
  /** The other mutations that were committed since `mutation` was sent. */
  keptMutations: Mutation[];
}

/** Remembers, in memory, what the latest mutations replaced, so that Undo shows without a request. */
interface CommitHistory {
  /** Call it before each attempt. From the first on, a read can already contain `mutation`. */
  recordSend: (mutation: Mutation) => void;
  commitMutations: (mutations: Mutation[]) => void;
  /** Takes a sent `mutation` out of the query cache. Returns the restored queries' keys. */
  revertMutation: (mutation: Mutation) => QueryKey[];
}

/** Keeps the earliest response of each query. */
function addResponses({ previousResponses }: SendRecord, responses: CachedResponse[]): void {
  for (const response of responses) {
    const queryHash = hashKey(response[0]);
    if (!previousResponses.has(queryHash)) previousResponses.set(queryHash, response);
  }
}

export function createCommitHistory(context: SessionContext): CommitHistory {
  let records: SendRecord[] = [];

  return {
    recordSend(mutation) {
      if (records.some((record) => record.mutation === mutation)) return;
      const record: SendRecord = { mutation, previousResponses: new Map(), keptMutations: [] };
      addResponses(record, listAffectedResponses(context.queryClient, [mutation]));
      records = [...records, record].slice(-MAX_RECORD_COUNT);
    },

    commitMutations(mutations) {
      const responses = [
        ...listAffectedResponses(context.queryClient, mutations),
        ...commitToCache(context, mutations),
      ];
      for (const record of records) {
        if (mutations.includes(record.mutation)) addResponses(record, responses);
        record.keptMutations.push(...mutations.filter((other) => other !== record.mutation));
      }
    },

    revertMutation(mutation) {
      const record = records.find((candidate) => candidate.mutation === mutation);
      if (!record) return [];

      for (const other of records) {
        other.keptMutations = other.keptMutations.filter((kept) => kept !== mutation);
      }
      const responses = [...record.previousResponses.values()];
      revertCommit(context, responses, record.keptMutations);
      return responses.map(([queryKey]) => queryKey);
    },
  };
}
