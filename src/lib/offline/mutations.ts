import type {
  Alert,
  AnswerWatchPromptData,
  CreatorSummary,
  ItemSummary,
  TargetType,
  WatchPrompt,
} from '@/lib/api/generated';

export type FollowTarget = ItemSummary | CreatorSummary;

export interface FollowOptions {
  isMuted: boolean;
  isPrivate: boolean;
}

interface MutationTarget {
  targetId: string;
  /** Names the target in a message about the mutation. */
  title: string;
}

type WatchPromptAnswer = Omit<AnswerWatchPromptData['body'], 'mutationId'>;

type MutationFields =
  /** `summary` lets a list show the target before the server has the follow. `isUndo` restores a mute. */
  | { kind: 'follow'; summary: FollowTarget; isFollowed: boolean; isUndo?: boolean }
  | { kind: 'follow_options'; targetType: TargetType; options: Partial<FollowOptions> }
  /** `isPersonal` skips co-viewers. `isUndo` reverts only those of their marks that the last write changed. */
  | {
      kind: 'episode_marks';
      episodeIds: string[];
      isDone: boolean;
      isPersonal?: boolean;
      isUndo?: boolean;
      /** The `dedupeKey` of a watch prompt whose Yes this write reverts. */
      reopenedPromptKey?: string;
      /** That prompt, which the server does not list until it has this write. */
      reopenedPrompt?: WatchPrompt;
    }
  /** `repeat` is the second prompt after Not Yet, which the device schedules without the server. */
  | { kind: 'watch_prompt_answer'; answer: WatchPromptAnswer; repeat: Alert | null }
  | { kind: 'item_mark'; isDone: boolean }
  | { kind: 'love'; isLoved: boolean };

/** A queued write. It is stored as JSON, so an incompatible change needs a new queue version. */
export type Mutation = MutationTarget & MutationFields;

export type FollowMutation = Extract<Mutation, { kind: 'follow' }>;

export function isItem(target: FollowTarget): target is ItemSummary {
  return 'lifecycle' in target;
}

export function getTargetType(target: FollowTarget): TargetType {
  return isItem(target) ? 'item' : 'creator';
}

export function getMutationTarget(target: FollowTarget): MutationTarget {
  return { targetId: target.id, title: 'name' in target ? target.name : target.title };
}

/** Copies only the summary fields, because `target` may be a whole details response. */
function createSummary(target: FollowTarget, isFollowed: boolean): FollowTarget {
  const common = { id: target.id, subtitle: target.subtitle, isFollowed };
  if (!isItem(target)) {
    return { ...common, kind: target.kind, name: target.name, imageUrl: target.imageUrl };
  }
  const { category, title, coverUrl, year, lifecycle, status, latestRelease, nextRelease } = target;
  return {
    ...common,
    category,
    title,
    coverUrl,
    year,
    lifecycle,
    status,
    latestRelease,
    nextRelease,
    hasSchedule: target.hasSchedule,
  };
}

export function createFollowMutation(target: FollowTarget, isFollowed: boolean): FollowMutation {
  const summary = createSummary(target, isFollowed);
  return { kind: 'follow', ...getMutationTarget(target), summary, isFollowed };
}

/** Returns the last follow or unfollow of each target in `mutations`, by target id. */
export function getLatestFollows(mutations: Mutation[]): Map<string, FollowMutation> {
  const follows = mutations.filter((mutation) => mutation.kind === 'follow');
  return new Map(follows.map((follow) => [follow.targetId, follow]));
}
