import { createContext, use, useCallback } from 'react';

import type { Episode, ItemDetails, ItemSummary, OmittedSeason, Person } from '@/lib/api/generated';
import { formatEpisodeCode } from '@/lib/format/releases';
import { formatCount } from '@/lib/format/text';
import { playConfirmationHaptic } from '@/lib/haptics';
import type { Mutation } from '@/lib/offline/mutations';
import {
  countUnwatchedEpisodes,
  filterUnwatchedSeasons,
  getLocalTime,
  getUnwatchedAiredEpisodes,
} from '@/lib/progress/episodes';
import { requestReviewIfFinished } from '@/lib/progress/store-review';

import { useMarkRecipients } from './use-mark-recipients';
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

interface MarkSelection {
  episodes: MarkedEpisode[];
  isDone: boolean;
  seasons: OmittedSeason[];
}

/**
 * `episodes` must be only those that change, because the toast counts them. With `isDone`, the
 * omitted `seasons` are marked as a whole.
 */
export type MarkEpisodes = (
  episodes: MarkedEpisode[],
  isDone: boolean,
  seasons?: OmittedSeason[],
) => void;

export function useMarkEpisodes(
  { id, title }: Pick<ItemSummary, 'id' | 'title'>,
  viewers?: Person[],
): MarkEpisodes {
  const session = useSession();
  const enqueueWithUndo = useEnqueueWithUndo();
  const recipients = useMarkRecipients(viewers);
  const requestScope = use(MarkScopeContext);

  const enqueueMarks = useCallback(
    ({ episodes, isDone, seasons }: MarkSelection, isPersonal?: boolean) => {
      const mutation: Mutation = {
        kind: 'episode_marks',
        targetId: id,
        title,
        episodeIds: episodes.map((episode) => episode.id),
        seasons: seasons.length > 0 ? seasons.map(({ season }) => season) : undefined,
        isDone,
        isPersonal,
        ...recipients.fields,
      };
      const [firstEpisode] = episodes;
      const episodeCount = episodes.length + countUnwatchedEpisodes(seasons);
      const subject =
        firstEpisode && episodeCount === 1
          ? formatEpisodeCode(firstEpisode.season, firstEpisode.number)
          : formatCount(episodeCount, 'episode');
      const isQueued = enqueueWithUndo(
        mutation,
        `${subject} marked as ${isDone ? 'watched' : 'unwatched'}${recipients.toastSuffix}`,
      );
      if (!isQueued) return;
      playConfirmationHaptic();

      if (!isDone) return;
      setTimeout(() => {
        requestReviewIfFinished(session, id).catch(session.services.errorReporter.reportError);
      }, REVIEW_DELAY_MS);
    },
    [id, title, recipients, enqueueWithUndo, session],
  );

  return useCallback(
    (episodes, isDone, seasons = []) => {
      const episodeCount = episodes.length + countUnwatchedEpisodes(seasons);
      const onSelect = (isPersonal?: boolean): void =>
        enqueueMarks({ episodes, isDone, seasons }, isPersonal);
      if (requestScope && episodeCount > 1) requestScope({ episodeCount, isDone, onSelect });
      else if (episodeCount > 0) onSelect();
    },
    [requestScope, enqueueMarks],
  );
}

/** Returns a function that marks every regular episode of `show` that has aired. */
export function useMarkAiredEpisodes(show: ItemDetails): () => void {
  const { clock } = useSession().services;
  const markEpisodes = useMarkEpisodes(show);
  return () =>
    markEpisodes(
      getUnwatchedAiredEpisodes(show.episodes, getLocalTime(clock.getNow())),
      true,
      filterUnwatchedSeasons(show.omittedSeasons),
    );
}
