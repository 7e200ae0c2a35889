import type { WatchPrompt } from '../../modules/alerts/watch-prompts/schemas.js';
import type { ItemDetails } from '../../modules/tracking/items/schemas.js';
import { createPath } from '../paths.js';
import { createEpisodeMarkForm, type Action } from './actions.js';
import { createItemArtwork, type Artwork } from './artwork.js';
import { joinFacts } from './dates.js';
import { formatNames } from './people.js';

export interface QuestionCard {
  artwork: Artwork;
  heading: string;
  detail: string;
  /** Makes `detail` a link. */
  href?: string;
  actions: Action[];
  /** Where "No" leads, if declining writes nothing. */
  declinePath?: string;
}

export function createWatchPromptCard({ alert, item, coViewers }: WatchPrompt): QuestionCard {
  const path = `/titles/${item.id}/watch-prompt-answer`;
  const offerPath = createPath('/', {
    watchedItemId: item.id,
    watchedEpisodeId: alert.prompt?.episodeId,
  });
  return {
    artwork: createItemArtwork(item),
    heading: alert.title,
    detail: joinFacts([
      alert.body,
      coViewers.length > 0 && `also marks it for ${formatNames(coViewers)}`,
    ]),
    actions: [
      { path, fields: { ...alert.prompt, isWatched: false, returnTo: '/' }, label: 'Not Yet' },
      {
        path,
        fields: { ...alert.prompt, isWatched: true, returnTo: offerPath },
        label: 'Yes',
        tone: 'primary',
      },
    ],
  };
}

/** Offers to mark the episodes before `watchedEpisodeId`. Returns null if none is unmarked. */
export function createEarlierEpisodesCard(
  show: ItemDetails,
  watchedEpisodeId: string,
  today: string,
): QuestionCard | null {
  const episodes = show.episodes.filter(({ number }) => number !== null);
  const watchedIndex = episodes.findIndex(({ id, isDone }) => id === watchedEpisodeId && isDone);
  const episodeIds = episodes
    .filter(
      ({ isDone, date }, index) =>
        index < watchedIndex && !isDone && date !== null && date <= today,
    )
    .map(({ id }) => id);
  if (episodeIds.length === 0) return null;

  const createAction = (label: string, isPersonal: boolean): Action => ({
    ...createEpisodeMarkForm({ itemId: show.id, episodeIds, isPersonal }, true, '/'),
    label,
    tone: 'primary',
  });
  return {
    artwork: createItemArtwork(show),
    heading: `Mark ${episodeIds.length} earlier ${episodeIds.length === 1 ? 'episode' : 'episodes'} too?`,
    detail: show.title,
    actions:
      show.coViewers.length > 0
        ? [createAction('Just me', true), createAction('Everyone', false)]
        : [createAction('Mark', false)],
    declinePath: '/',
  };
}
