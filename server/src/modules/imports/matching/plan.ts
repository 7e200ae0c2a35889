import type {
  StoredImportEntry,
  StoredImportFollow,
  StoredImportProblem,
} from '../../../database/models/imports.js';
import { removeDuplicates } from '../../../lib/collections.js';
import type {
  EntryFields,
  ImportedEpisode,
  ImportedProgress,
  ListStatus,
  MatchedEpisode,
  ProblemReason,
} from '../../../lib/import-types.js';
import { normalizeTitle } from '../../../lib/text.js';
import type { Viewer } from '../../../lib/viewer.js';
import { isSameAuthor } from '../../../providers/books/authors.js';
import { formatEpisodeCode } from '../../catalog/releases/labels.js';
import type { ScheduledItem } from '../../catalog/releases/schedule.js';
import type { CatalogTarget } from '../../catalog/storage/queries.js';
import { isMarkedByEpisode } from '../../tracking/custom-items/policy.js';
import { createEpisodeFinder, type CatalogEpisode } from './episodes.js';

export type FollowOffer = Omit<StoredImportFollow, 'id' | 'importId' | 'entryId' | 'isSelected'>;
type MatchProblem = Pick<StoredImportProblem, 'reason' | 'detail' | 'count'>;

/** What applying an entry to `target` would write, and what it would leave out. */
export interface EntryPlan extends Pick<
  StoredImportEntry,
  'isFinished' | 'isLoved' | 'episodeMarks'
> {
  target: CatalogTarget;
  follows: FollowOffer[];
  problems: MatchProblem[];
}

interface PlanInput {
  fields: EntryFields;
  episodes: ImportedEpisode[];
  item: ScheduledItem;
  catalog: CatalogEpisode[];
  authors: { id: string; name: string }[];
  viewer: Viewer;
}

function hasAired({ airDate, airsAt }: CatalogEpisode, viewer: Viewer): boolean {
  return airsAt === null ? (airDate ?? '') <= viewer.today : airsAt < viewer.tomorrowStartsAt;
}

function formatEpisode({ season, number, title, externalId }: ImportedEpisode): string {
  if (season !== undefined && number !== undefined) return formatEpisodeCode(season, number);
  return title ?? externalId?.id ?? '?';
}

function describeEpisodes(reason: ProblemReason, episodes: ImportedEpisode[]): MatchProblem[] {
  if (episodes.length === 0) return [];
  const labels = episodes
    .map(formatEpisode)
    .sort(new Intl.Collator('en', { numeric: true }).compare);
  return [{ reason, detail: labels.join(', '), count: episodes.length }];
}

function planEpisodeMarks(input: PlanInput): Pick<EntryPlan, 'episodeMarks' | 'problems'> {
  const { fields, episodes, item, catalog, viewer } = input;
  if (episodes.length === 0 && isMarkedByEpisode(item) && (fields.isFinished || fields.hasPlays)) {
    const regularRows = catalog.filter((row) => row.number !== null && hasAired(row, viewer));
    const isMiniseries =
      item.lifecycle === 'ended' && new Set(regularRows.map((row) => row.season)).size === 1;
    const completedAt = fields.completedAt ?? null;
    return fields.isMiniseriesPossible && isMiniseries
      ? {
          episodeMarks: regularRows.map(({ id }) => ({ episodeId: id, completedAt })),
          problems: [],
        }
      : { episodeMarks: [], problems: [{ reason: 'episodes_unknown', detail: null, count: 1 }] };
  }

  const findEpisode = createEpisodeFinder(episodes, catalog);
  const marks: MatchedEpisode[] = [];
  const unmatchedEpisodes: ImportedEpisode[] = [];
  const unairedEpisodes: ImportedEpisode[] = [];
  for (const episode of episodes) {
    const row = findEpisode(episode);
    if (!row) unmatchedEpisodes.push(episode);
    else if (!hasAired(row, viewer)) unairedEpisodes.push(episode);
    else marks.push({ episodeId: row.id, completedAt: episode.completedAt ?? null });
  }
  return {
    episodeMarks: removeDuplicates(marks, ({ episodeId }) => episodeId),
    problems: [
      ...describeEpisodes('episodes_unmatched', unmatchedEpisodes),
      ...describeEpisodes('episodes_not_aired', unairedEpisodes),
    ],
  };
}

function getProgress({ catalog, viewer }: PlanInput, marks: MatchedEpisode[]): ImportedProgress {
  const markedIds = new Set(marks.map(({ episodeId }) => episodeId));
  const airedRows = catalog.filter(
    (row) => row.number !== null && row.airDate !== null && hasAired(row, viewer),
  );
  const watchedRows = airedRows.filter(({ id }) => markedIds.has(id));
  const lastRow = watchedRows.at(-1);
  return {
    watchedCount: watchedRows.length,
    airedCount: airedRows.length,
    lastEpisode: lastRow ? { season: lastRow.season, number: lastRow.number ?? 0 } : null,
  };
}

/** Orders titles with a coming date by that date, then those that are awaited, then the others. */
function getScheduleKey(
  { latestRelease, nextRelease, hasSchedule }: ScheduledItem,
  today: string,
): string {
  const comingDate = latestRelease?.date === today ? today : nextRelease?.date;
  if (comingDate) return `0 ${comingDate}`;
  return nextRelease && hasSchedule ? '1' : '2';
}

function isShowFinished(
  { lifecycle }: ScheduledItem,
  { watchedCount, airedCount }: ImportedProgress,
): boolean {
  return lifecycle !== 'active' && watchedCount > 0 && watchedCount === airedCount;
}

/**
 * Every show is offered. Any other title is offered if the source has it on a list. A watchlist can
 * keep titles that the user has finished, and those are not selected.
 */
function offerTitle(
  { fields, item, viewer }: PlanInput,
  progress: ImportedProgress | null,
): FollowOffer[] {
  const showStatus = progress && (progress.watchedCount > 0 ? 'in_progress' : 'inactive');
  const listStatus = fields.listStatus ?? showStatus;
  if (!listStatus || (listStatus === 'inactive' && fields.isFinished && !progress)) return [];

  const isFinished = progress ? isShowFinished(item, progress) : fields.isFinished;
  const isAwaited = listStatus === 'watchlist' || listStatus === 'in_progress';
  const isRecommended = listStatus === 'followed' || (isAwaited && !isFinished);
  const sortKey = `${isRecommended ? 0 : 1} ${getScheduleKey(item, viewer.today)}`;
  return [
    { kind: 'titles', targetType: 'item', targetId: item.id, sortKey, isRecommended, progress },
  ];
}

/** A catalog can credit translators as authors, so the file's names decide where any of them fits. */
function offerAuthors({ fields, authors }: PlanInput): FollowOffer[] {
  const namedAuthors = authors.filter(({ name }) =>
    fields.authors?.some((author) => isSameAuthor(author, name)),
  );
  return (namedAuthors.length > 0 ? namedAuthors : authors.slice(0, 1)).map(({ id, name }) => ({
    kind: 'authors',
    targetType: 'creator',
    targetId: id,
    sortKey: `2 ${normalizeTitle(name)}`,
    isRecommended: false,
    progress: null,
  }));
}

export function planItemEntry(input: PlanInput): EntryPlan {
  const { fields, item } = input;
  const { episodeMarks, problems } = planEpisodeMarks(input);
  const progress = isMarkedByEpisode(item) ? getProgress(input, episodeMarks) : null;
  return {
    target: { targetType: 'item', id: item.id },
    isFinished: fields.isFinished === true && !isMarkedByEpisode(item),
    isLoved: fields.isLoved === true,
    episodeMarks,
    follows: [...offerTitle(input, progress), ...offerAuthors(input)],
    problems,
  };
}

/** It ranks with the titles that are awaited without a date. */
function offerUndatedTarget(
  { targetType, id }: CatalogTarget,
  listStatus: ListStatus,
): FollowOffer {
  const isRecommended = listStatus !== 'inactive' && listStatus !== 'stopped';
  const sortKey = `${isRecommended ? 0 : 1} 1`;
  return { kind: 'titles', targetType, targetId: id, sortKey, isRecommended, progress: null };
}

/** A creator can only be followed. */
export function planCreatorEntry({ listStatus = 'inactive' }: EntryFields, id: string): EntryPlan {
  const target = { targetType: 'creator', id } as const;
  const follows = [offerUndatedTarget(target, listStatus)];
  return { target, isFinished: false, isLoved: false, episodeMarks: [], follows, problems: [] };
}

/** `id` is that of a custom item that does not exist yet. It has no episodes to mark. */
export function planNewCustomEntry(
  { fields, episodes }: Pick<PlanInput, 'fields' | 'episodes'>,
  id: string,
): EntryPlan {
  const { listStatus = episodes.length > 0 ? 'in_progress' : undefined } = fields;
  const target = { targetType: 'item', id } as const;
  return {
    target,
    isFinished: fields.isFinished === true,
    isLoved: fields.isLoved === true,
    episodeMarks: [],
    follows: listStatus ? [offerUndatedTarget(target, listStatus)] : [],
    problems: describeEpisodes('episodes_unmatched', episodes),
  };
}
