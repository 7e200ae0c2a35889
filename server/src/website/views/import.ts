import type { ImportStatus, ListStatus } from '../../lib/import-types.js';
import { formatList } from '../../lib/text.js';
import { getLocalDateTime } from '../../lib/time.js';
import type { Viewer } from '../../lib/viewer.js';
import { formatDay, formatEpisodeCode } from '../../modules/catalog/releases/labels.js';
import type {
  ImportEntry,
  ImportFollow,
  ImportProblem,
  ImportSummary,
} from '../../modules/imports/records/schemas.js';
import type { SearchResult } from '../../modules/lists/search/schemas.js';
import { CATEGORY_ICONS } from './artwork.js';
import { joinFacts } from './dates.js';
import { ENTRY_REASON_TEXTS, formatCount, PROBLEM_TEXTS, SOURCE_NAMES } from './import-text.js';
import { createSearchResultRow, FINISHED_LABELS, type Row } from './rows.js';

const STATUS_LABELS: Record<ImportStatus, string> = {
  matching: 'Finding your titles',
  ready: 'Ready to review',
  applying: 'Importing',
  applied: 'Imported',
  undoing: 'Undoing',
  undone: 'Undone',
  canceled: 'Cancelled',
};

const LIST_STATUS_LABELS: Record<ListStatus, string | null> = {
  inactive: null,
  in_progress: 'In progress',
  watchlist: 'Watchlist',
  stopped: 'Stopped',
  followed: 'Followed',
};

export function formatSources({ sources }: ImportSummary): string {
  return formatList(sources.map((source) => SOURCE_NAMES[source]));
}

export function formatLocalDay(instant: string, viewer: Viewer): string {
  return formatDay(getLocalDateTime(Date.parse(instant), viewer.timeZone).date, viewer);
}

export function createImportRow(summary: ImportSummary, viewer: Viewer): Row {
  return {
    href: `/imports/${summary.id}`,
    title: formatSources(summary),
    artwork: {
      url: summary.recentItems[0]?.coverUrl ?? null,
      shape: 'poster',
      icon: 'file-zip-fill',
    },
    detail: joinFacts([
      formatCount(summary.entryCount, 'title'),
      formatLocalDay(summary.createdAt, viewer),
    ]),
    note: STATUS_LABELS[summary.status],
  };
}

function describeProgress({
  target,
  listStatus,
  isFinished,
  progress,
}: ImportFollow): string | null {
  if (isFinished && target.targetType === 'item') return FINISHED_LABELS[target.category];
  if (!progress?.lastEpisode) return listStatus && LIST_STATUS_LABELS[listStatus];
  const { watchedCount, airedCount, lastEpisode } = progress;
  if (watchedCount === airedCount) return 'Caught up';
  return listStatus === 'stopped'
    ? `Stopped at ${formatEpisodeCode(lastEpisode.season, lastEpisode.number)}`
    : `Seen ${watchedCount} of ${airedCount}`;
}

export function createFollowRow(
  follow: ImportFollow,
  importPath: string,
  pagePath: string,
  viewer: Viewer,
): Row {
  const { target, isSelected } = follow;
  const row = createSearchResultRow(target, pagePath, viewer);
  return {
    ...row,
    // A custom item has no page until the import is confirmed.
    href: target.targetType === 'item' && target.customItem ? null : row.href,
    detail: describeProgress(follow) ?? row.detail,
    action: {
      path: `${importPath}/follows`,
      fields: {
        targetId: target.id,
        isSelected: !isSelected,
        returnTo: `${pagePath}#${target.id}`,
      },
      label: `${isSelected ? 'Do not follow' : 'Follow'} ${target.title}`,
      icon: 'check-bold',
      tone: isSelected ? 'primary' : 'unchecked',
    },
  };
}

/** `entryPath` is null when the match can no longer be changed. */
export function createEntryRow(entry: ImportEntry, entryPath: string | null, viewer: Viewer): Row {
  const { title, category, year, authors, episodeCount, reason, match } = entry;
  const icon = category ? CATEGORY_ICONS[category] : 'question-fill';
  const matchText =
    match && joinFacts([`Matched to ${match.title}`, 'year' in match && match.year]);
  return {
    href: entryPath,
    title,
    artwork: match
      ? createSearchResultRow(match, '', viewer).artwork
      : { url: null, shape: 'poster', icon },
    detail: joinFacts([
      authors.join(', '),
      year,
      episodeCount > 0 && formatCount(episodeCount, 'episode'),
    ]),
    note: reason ? ENTRY_REASON_TEXTS[reason] : (matchText ?? 'Skipped'),
  };
}

export function createCandidateRow(
  candidate: SearchResult,
  entryPath: string,
  returnTo: string,
  viewer: Viewer,
): Row {
  return {
    ...createSearchResultRow(candidate, entryPath, viewer),
    action: {
      path: `${entryPath}/match`,
      fields: { targetType: candidate.targetType, targetId: candidate.id, returnTo },
      label: joinFacts([`Choose ${candidate.title}`, 'year' in candidate && candidate.year]),
      icon: 'check-bold',
      tone: 'primary',
    },
  };
}

export function describeProblem(
  problem: ImportProblem,
): Record<'heading' | 'text' | 'detail', string> {
  const { reason, title, fileName, rowNumber, detail, count } = problem;
  return {
    heading: joinFacts([title, fileName, rowNumber !== null && `row ${rowNumber}`]),
    text: `${PROBLEM_TEXTS[reason]}${count > 1 ? ` (${count.toLocaleString('en')})` : ''}.`,
    detail: detail ?? '',
  };
}
