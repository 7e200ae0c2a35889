import type {
  EntryFields,
  ImportedEpisode,
  ImportSource,
  ProblemReason,
} from '../../../lib/import-types.js';

export const LETTERBOXD_KINDS = ['watchlist', 'watched', 'likes'] as const;
export type LetterboxdKind = (typeof LETTERBOXD_KINDS)[number];

const MIN_LOVE_RATING_SHARE = 0.9;

/** What one row says about one title. The facts with one `key` and source make one entry. */
export interface ItemFact extends Omit<EntryFields, 'completedAt'> {
  key: string;
  /** A watched episode of the title. */
  episode?: Omit<ImportedEpisode, 'completedAt'>;
  /** When `episode`, or else the title, was finished, as the file writes it. */
  dateText?: string;
}

export interface ProblemFact {
  problem: ProblemReason;
  detail?: string;
}

export type Fact = ItemFact | ProblemFact;

export interface FileContext {
  /** The name of a loose file, or the path in its archive. */
  path: string;
  letterboxdKind?: LetterboxdKind;
}

/** The cells that are not empty, trimmed, by `getColumnKey` of their header. */
export type CsvRow = Partial<Record<string, string>>;

/** A parser is pure. It throws `ZodError` for a row that it cannot read. */
export interface CsvFormat {
  source: ImportSource;
  /** The column keys by which its header is recognized. */
  signature: string[];
  parseRow: (row: CsvRow, file: FileContext) => Fact[];
}

export function isLoveRating(rating: number | null | undefined, maxRating: number): boolean {
  return (rating ?? 0) / maxRating >= MIN_LOVE_RATING_SHARE;
}
