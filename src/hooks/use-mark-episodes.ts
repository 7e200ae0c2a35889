import { createContext, use, useCallback } from 'react';

import type { Episode, ItemDetails, ItemSummary } from '@/lib/api/generated';
import { formatEpisodeCode } from '@/lib/format/releases';
import { formatCount } from '@/lib/format/text';
import { playConfirmationHaptic } from '@/lib/haptics';
import type { Mutation } from '@/lib/offline/mutations';
import { getLocalTime, getUnwatchedAiredEpisodes } from '@/lib/progress/episodes';
import { requestReviewIfFinished } from '@/lib/progress/store-review';

import { useEnqueueWithUndo } from './use-mutation-queue';
import { useSession } from './use-session';

// The system's rating prompt would cover the Undo toast.
const REVIEW_DELAY_MS = 6500;

export interface MarkScopeRequest {
  episodeCount: number;
  isDone: boolean;
  /** Not called if the user cancels. With `isPersonal`, co-viewers' marks stay as they are. */
  onSelect: (isPersonal: boolean) => void;
}

type RequestMarkScope = (request: MarkScopeRequest) => void;

/** Holds the function that asks whom a bulk mark is for, or null if there are no co-viewers. */
export const MarkScopeContext = createContext<RequestMarkScope | null>(null);

type MarkedEpisode = Pick<Episode, 'id' | 'season' | 'number'>;

/** `episodes` must be only those that change, because the toast counts them. */
export type MarkEpisodes = (episodes: MarkedEpisode[], isDone: boolean) => void;

export function useMarkEpisodes({ id, title }: Pick<ItemSummary, 'id' | 'title'>): MarkEpisodes {
  const session = useSession();
  const enqueueWithUndo = useEnqueueWithUndo();
  const requestScope = use(MarkScopeContext);

  const enqueueMarks = useCallback(
    (episodes: MarkedEpisode[], isDone: boolean, isPersonal?: boolean) => {
      const [firstEpisode] = episodes;
      if (!firstEpisode) return;
      const episodeIds = episodes.map((episode) => episode.id);
      const mutation: Mutation = {
        kind: 'episode_marks',
        targetId: id,
        title,
        episodeIds,
        isDone,
        isPersonal,
      };
      const subject =
        episodes.length === 1
          ? formatEpisodeCode(firstEpisode.season, firstEpisode.number)
          : formatCount(episodes.length, 'episode');
      enqueueWithUndo(mutation, `${subject} marked as ${isDone ? 'watched' : 'unwatched'}`);
      playConfirmationHaptic();

      if (!isDone) return;
      setTimeout(() => {
        requestReviewIfFinished(session, id).catch(session.services.errorReporter.reportError);
      }, REVIEW_DELAY_MS);
    },
    [id, title, enqueueWithUndo, session],
  );

  return useCallback(
    (episodes, isDone) => {
      if (requestScope && episodes.length > 1) {
        const onSelect = (isPersonal: boolean): void => enqueueMarks(episodes, isDone, isPersonal);
        requestScope({ episodeCount: episodes.length, isDone, onSelect });
      } else {
        enqueueMarks(episodes, isDone);
      }
    },
    [requestScope, enqueueMarks],
  );
}

/** Returns a function that marks every regular episode of `show` that has aired. */
export function useMarkAiredEpisodes(show: ItemDetails): () => void {
  const { clock } = useSession().services;
  const markEpisodes = useMarkEpisodes(show);
  return () =>
    markEpisodes(getUnwatchedAiredEpisodes(show.episodes, getLocalTime(clock.getNow())), true);
}
