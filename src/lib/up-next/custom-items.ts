import type { ItemSummary, UpNextCandidate, UpNextViewer } from '@/lib/api/generated';
import type { Mutation } from '@/lib/offline/mutations';
import type { CustomItemMutation } from '@/lib/offline/mutations/custom-item';
import type { CustomItemUpdateMutation } from '@/lib/offline/mutations/custom-item-update';

type CustomItemWrite = CustomItemMutation | CustomItemUpdateMutation;

export function isCustomItemWrite(mutation: Mutation): mutation is CustomItemWrite {
  return mutation.kind === 'custom_item' || mutation.kind === 'custom_item_update';
}

/** A custom item has no other viewer, so no row shows `displayName`. */
function createViewer(write: CustomItemWrite, userId: string): UpNextViewer {
  const isFinished = write.kind === 'custom_item_update' && write.rowState.progress.isFinished;
  return {
    id: userId,
    displayName: '',
    watchedCount: Number(isFinished),
    lastWatchedAt: null,
    wasCaughtUp: false,
    isHidden: false,
    unwatchedIndexes: [],
  };
}

function createCandidate(summary: ItemSummary, viewers: UpNextViewer[]): UpNextCandidate {
  const { id, category, title, subtitle, coverUrl, backdropUrl, latestRelease } = summary;
  return {
    item: { id, category, title, subtitle, coverUrl, backdropUrl },
    runtimeMinutes: null,
    serviceName: null,
    isOnHouseholdService: false,
    latestRelease,
    releaseDate: latestRelease?.date ?? null,
    releasedCount: 1,
    episodes: [],
    viewers,
    coViewers: [],
    isTracked: summary.isFollowed,
    isUnassigned: false,
    groups: [],
  };
}

/** Adds, replaces or removes the candidate of each custom item that `mutations` create or edit. */
export function applyCustomItemWrites(
  candidates: UpNextCandidate[],
  mutations: Mutation[],
  userId: string,
): UpNextCandidate[] {
  const candidatesById = new Map(candidates.map((candidate) => [candidate.item.id, candidate]));
  for (const write of mutations.filter(isCustomItemWrite)) {
    const { summary } = write;
    const viewers = candidatesById.get(summary.id)?.viewers ?? [createViewer(write, userId)];
    if (summary.latestRelease) candidatesById.set(summary.id, createCandidate(summary, viewers));
    else candidatesById.delete(summary.id);
  }
  return [...candidatesById.values()];
}
