import type { QueryKey } from '@tanstack/react-query';

import type { ApiClient } from '@/lib/api/api-client';
import type {
  Alert,
  Brief,
  BriefEntry,
  CalendarMonth,
  Category,
  HistoryEntry,
  ItemDetails,
  MyListPage,
  Progress,
  WatchPrompt,
} from '@/lib/api/generated';
import type { UpNextResource } from '@/lib/up-next/marks';

import { getTargetName, type FollowOptions, type FollowTarget } from '../follow-target';

/** The fields that every kind of mutation has. */
export interface MutationTarget {
  targetId: string;
  /** Names the target in a message about the mutation. */
  title: string;
}

export function getMutationTarget(target: FollowTarget): MutationTarget {
  return { targetId: target.id, title: getTargetName(target) };
}

/** Without them, a mark is for the user and their co-viewers. */
export interface MarkRecipients {
  /** Marks exactly these people. */
  userIds?: string[];
  /** Whether `userIds` omits the user, whose own progress then stays as it is. */
  isForOthers?: boolean;
}

export interface FollowState extends FollowOptions {
  isFollowed: boolean;
  hasLeftViewingGroup: boolean;
}

/** What a mutation can change. Several responses share a resource, such as an item's `progress`. */
export interface Resources {
  // These belong to one item or creator, and receive only the mutations of that target.
  follow: FollowState;
  details: ItemDetails;
  /** Whether the match that was offered for a custom item still awaits an answer. */
  isMatchOpen: boolean;
  progress: Progress;
  /** Oldest first. */
  episodeMarks: { episodeId: string; isDone: boolean }[];
  /** The seasons that are marked as a whole. */
  markedSeasons: number[];
  upNext: UpNextResource;

  // These receive the mutations of every target.
  brief: Brief[];
  calendarMonth: CalendarMonth;
  /** `date` is absent until it has loaded. */
  completionDate: { itemId: string; episodeId?: string; date?: string | null };
  history: HistoryEntry[];
  widgetReleases: BriefEntry[];
  myList: { category: Category; pages: MyListPage[] };
  /** Additions and moves: `follow` and `episodeMarks` decide which alerts and prompts are canceled. */
  alerts: Alert[];
  watchPrompts: WatchPrompt[];
}

/** The options that the operations of all queued writes share. */
export interface MutationRequest {
  client: ApiClient;
  path: { id: string };
  body: { mutationId: string; updatedAt: string };
}

export interface MutationDefinition<Mutation> {
  /** Rejects unless the server acknowledges `mutation`. */
  send: (mutation: Mutation, request: MutationRequest) => Promise<unknown>;
  /** Each function is pure and idempotent: after a lost response, its input has `mutation` already. */
  apply: {
    [Name in keyof Resources]?: (resource: Resources[Name], mutation: Mutation) => Resources[Name];
  };
  /** Returns the key prefixes to invalidate once the server has acknowledged `mutation`. */
  getAffectedQueryKeys: (mutation: Mutation) => QueryKey[];
}
