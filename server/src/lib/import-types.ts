import type { Category, DatePrecision, TargetType } from './catalog-enums.js';
import type { AlertMode } from './user-enums.js';

export const IMPORT_SOURCES = [
  'tvtime',
  'trakt',
  'imdb',
  'letterboxd',
  'goodreads',
  'storygraph',
  'morrow',
  'text',
] as const;
export type ImportSource = (typeof IMPORT_SOURCES)[number];

export const IMPORT_STATUSES = [
  'matching',
  'ready',
  'applying',
  'applied',
  'undoing',
  'undone',
  'canceled',
] as const;
export type ImportStatus = (typeof IMPORT_STATUSES)[number];

export const ENTRY_STATUSES = ['pending', 'matched', 'ambiguous', 'unmatched', 'skipped'] as const;
export type EntryStatus = (typeof ENTRY_STATUSES)[number];

/** Why an entry is `ambiguous` (the first two) or `unmatched`. */
export const ENTRY_REASONS = [
  'several_matches',
  'uncertain_match',
  'not_found',
  'type_unsupported',
  'link_unsupported',
  'provider_missing',
  'provider_unavailable',
] as const;
export type EntryReason = (typeof ENTRY_REASONS)[number];

export const PROBLEM_REASONS = [
  'file_unrecognized',
  'export_incomplete',
  'row_unreadable',
  'field_count_wrong',
  'title_missing',
  'date_ambiguous',
  'date_unreadable',
  'episodes_unmatched',
  'episodes_not_aired',
  'episodes_unknown',
  'follow_limit_reached',
] as const;
export type ProblemReason = (typeof PROBLEM_REASONS)[number];

/**
 * Where the source keeps a title. Of two rows about one title, the later value here counts.
 * `inactive`: unfollowed, or only on a custom list. `followed`: a follow in Morrow's own export.
 */
export const LIST_STATUSES = [
  'inactive',
  'in_progress',
  'watchlist',
  'stopped',
  'followed',
] as const;
export type ListStatus = (typeof LIST_STATUSES)[number];

/** `titles` are named by the file; `authors` wrote its books. */
export const IMPORT_FOLLOW_KINDS = ['titles', 'authors'] as const;
export type ImportFollowKind = (typeof IMPORT_FOLLOW_KINDS)[number];

type ImportedId = Record<'source' | 'type' | 'id', string>;

export interface ImportedCustomItem {
  category: Category;
  title: string;
  creatorName?: string | null;
  date?: string | null;
  datePrecision?: DatePrecision | null;
  isSearchEnabled?: boolean;
}

/** What the files say about one title or creator, apart from its episodes. */
export interface EntryFields {
  /** Absent when the files have only an id. */
  title?: string;
  alternateTitle?: string;
  /** Absent when the entry can be either. */
  targetType?: TargetType;
  /** A hint: an id can resolve to another category. */
  category?: Category;
  /** Whether the source also lists miniseries as movies. */
  isMiniseriesPossible?: boolean;
  year?: number;
  authors?: string[];
  externalIds?: ImportedId[];
  /** The id of the item or creator on the Morrow server that wrote the export or link. */
  morrowId?: string;
  /** Set when `title` must not be searched for. */
  unsupportedReason?: Extract<EntryReason, `${string}_unsupported`>;
  /** The custom item that applying the entry creates, unless its target exists. */
  customItem?: ImportedCustomItem;
  listStatus?: ListStatus;
  followOptions?: { isMuted: boolean; isPrivate: boolean; alertMode: AlertMode };
  /** Whether the source counts plays of the show, with or without naming the episodes. */
  hasPlays?: boolean;
  isFinished?: boolean;
  isLoved?: boolean;
  completedAt?: number;
}

/** A watched episode, numbered as its source numbers it. */
export interface ImportedEpisode {
  season?: number;
  number?: number;
  externalId?: ImportedId;
  title?: string;
  airDate?: string;
  completedAt?: number;
}

export interface MatchedEpisode {
  episodeId: string;
  completedAt: number | null;
}

export interface ImportContents {
  sources: ImportSource[];
  entryCount: number;
  episodeCount: number;
  categoryCounts: Partial<Record<Category, number>>;
}

/** What applying an import has written. */
export type ImportResult = Record<
  'followCount' | 'episodeCount' | 'finishedCount' | 'lovedCount',
  number
>;

/** A show's progress according to the import. */
export interface ImportedProgress {
  watchedCount: number;
  airedCount: number;
  lastEpisode: { season: number; number: number } | null;
}
