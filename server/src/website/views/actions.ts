import type { CatalogTarget } from '../../modules/catalog/storage/queries.js';

/** A form with one button. `fields.returnTo` is the page and fragment that the post redirects to. */
export interface Action {
  path: string;
  fields: Record<string, string | boolean>;
  label: string;
  /** The accessible name where the button shows only its icon. */
  description?: string;
  icon?: string;
  tone?: 'primary' | 'selected' | 'unchecked';
}

export interface Toast {
  text: string;
  closePath: string;
  undoAction?: Action;
}

export function createFollowAction(
  target: CatalogTarget & { name: string; isFollowed: boolean },
  returnTo: string,
): Action {
  const { targetType, id, name, isFollowed } = target;
  const form = {
    path: `/follows/${targetType}/${id}`,
    fields: { isFollowed: !isFollowed, returnTo },
  };
  return isFollowed
    ? { ...form, label: 'Following', description: `Unfollow ${name}`, icon: 'check-bold' }
    : {
        ...form,
        label: 'Follow',
        description: `Follow ${name}`,
        icon: 'plus-bold',
        tone: 'primary',
      };
}

interface EpisodeSelection {
  itemId: string;
  episodeIds: string[];
  /** Leaves co-viewers' marks as they are. */
  isPersonal?: boolean;
}

export function createEpisodeMarkForm(
  { itemId, episodeIds, isPersonal = false }: EpisodeSelection,
  isDone: boolean,
  returnTo: string,
): Pick<Action, 'path' | 'fields'> {
  return {
    path: `/titles/${itemId}/episode-marks`,
    fields: { episodeIds: episodeIds.join(','), isPersonal, isDone, returnTo },
  };
}
