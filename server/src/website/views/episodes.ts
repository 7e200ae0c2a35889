import { groupBy } from '../../lib/collections.js';
import type { ListedEpisode, ItemDetails } from '../../modules/tracking/items/schemas.js';
import {
  formatDay,
  formatEpisodeCode,
  formatTime,
  type LabelViewer,
} from '../../modules/catalog/releases/labels.js';
import { createPath, type QueryValues } from '../paths.js';
import { createEpisodeMarkForm, type Action } from './actions.js';
import { getDaysUntil } from './dates.js';
import type { Tab } from './lists.js';

const SPECIALS_KEY = 'specials';

interface EpisodeQuery {
  /** A season number or `specials`. */
  season?: string;
}

interface EpisodeRow extends Pick<ListedEpisode, 'id' | 'number' | 'title'> {
  day: string;
  time: string | null;
  daysUntil: number | null;
  action: Action | null;
}

interface EpisodeList {
  tabs: Tab[];
  rows: EpisodeRow[];
  seasonActions: Action[];
}

function getSeasonKey({ season, number }: Pick<ListedEpisode, 'season' | 'number'>): string {
  return number === null ? SPECIALS_KEY : String(season);
}

/** Returns the keys in order, with the omitted seasons and with the specials last. */
function listSeasonKeys({ episodes, omittedSeasons }: ItemDetails): string[] {
  const keys = [
    ...episodes.map(getSeasonKey),
    ...omittedSeasons.map(({ season }) => String(season)),
  ];
  return [...new Set(keys)].sort((left, right) =>
    left.localeCompare(right, 'en', { numeric: true }),
  );
}

function createItemPath(itemId: string, query: QueryValues, anchor = 'episodes'): string {
  return `${createPath(`/titles/${itemId}`, query)}#${anchor}`;
}

function createEpisodeAction(itemId: string, episode: ListedEpisode): Action {
  const { id, season, number, title, isDone } = episode;
  const returnTo = createItemPath(itemId, { season: getSeasonKey(episode) }, id);
  const name = number === null ? title : formatEpisodeCode(season, number);
  return {
    ...createEpisodeMarkForm({ itemId, episodeIds: [id] }, !isDone, returnTo),
    label: `Mark ${name} as ${isDone ? 'not watched' : 'watched'}`,
    icon: 'check-bold',
    tone: isDone ? 'primary' : 'unchecked',
  };
}

function createEpisodeRow(itemId: string, episode: ListedEpisode, viewer: LabelViewer): EpisodeRow {
  const { id, number, title, date, time, isDone } = episode;
  const daysUntil = getDaysUntil({ date, datePrecision: 'day' }, viewer.today);
  const isUpcoming = daysUntil !== null && daysUntil > 0;
  return {
    id,
    number,
    title,
    daysUntil,
    day: date === null ? 'Date TBA' : formatDay(date, viewer),
    time: time !== null && daysUntil !== null ? formatTime(time, viewer.region) : null,
    action: isUpcoming && !isDone ? null : createEpisodeAction(itemId, episode),
  };
}

function createSeasonActions(
  item: ItemDetails,
  season: string,
  episodes: ListedEpisode[],
  today: string,
): Action[] {
  const unmarked = episodes.filter(({ date, isDone }) => !isDone && date !== null && date <= today);
  if (unmarked.length === 0) return [];

  const episodeIds = unmarked.map(({ id }) => id);
  const createAction = (label: string, isPersonal: boolean): Action => {
    const returnTo = createItemPath(item.id, { season });
    const selection = { itemId: item.id, episodeIds, isPersonal };
    return { ...createEpisodeMarkForm(selection, true, returnTo), label };
  };
  return item.coViewers.length > 0
    ? [createAction('Just me', true), createAction('Everyone', false)]
    : [createAction('Mark season', false)];
}

/** Lists the requested season, or else the one with the next unwatched or the latest episode. */
export function createEpisodeList(
  item: ItemDetails,
  query: EpisodeQuery,
  viewer: LabelViewer,
): EpisodeList | null {
  const seasons = groupBy(item.episodes, getSeasonKey);
  const currentSeason = item.progress.nextEpisode?.season ?? item.latestRelease?.season;
  const [firstSeason] = seasons.values();
  const episodes = seasons.get(query.season ?? String(currentSeason)) ?? firstSeason;
  if (!episodes) return null;

  const season = getSeasonKey(episodes[0]);
  return {
    tabs: listSeasonKeys(item).map((key) => ({
      label: key === SPECIALS_KEY ? 'Specials' : `Season ${key}`,
      href: createItemPath(item.id, { season: key }),
      isCurrent: key === season,
    })),
    rows: episodes.map((episode) => createEpisodeRow(item.id, episode, viewer)),
    seasonActions: createSeasonActions(item, season, episodes, viewer.today),
  };
}
