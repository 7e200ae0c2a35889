import type { ErrorCode } from '../../http/errors.js';
import type { EntryReason, ImportSource, ProblemReason } from '../../lib/import-types.js';
import type { ImportOmission } from '../../modules/imports/records/schemas.js';

export const SOURCE_NAMES: Record<ImportSource, string> = {
  tvtime: 'TV Time',
  trakt: 'Trakt',
  imdb: 'IMDb',
  letterboxd: 'Letterboxd',
  goodreads: 'Goodreads',
  storygraph: 'StoryGraph',
  morrow: 'Morrow',
  text: 'Pasted list',
};

export const SOURCE_GUIDES: { source: ImportSource; icon: string; text: string }[] = [
  {
    source: 'tvtime',
    icon: 'television-fill',
    text: 'Use the ZIP that you saved before TV Time closed, or the CSV files in it. Its password came by email.',
  },
  {
    source: 'trakt',
    icon: 'television-fill',
    text: 'On trakt.tv, open Settings, then Data, and export your data. Use the whole ZIP.',
  },
  {
    source: 'imdb',
    icon: 'film-slate-fill',
    text: 'On imdb.com, open your watchlist or your ratings and choose Export. You can bring both files at once.',
  },
  {
    source: 'letterboxd',
    icon: 'film-slate-fill',
    text: 'On letterboxd.com, open Settings, then Data, and choose Export your data. Use the whole ZIP.',
  },
  {
    source: 'goodreads',
    icon: 'book-open-fill',
    text: 'On goodreads.com, open My Books, then Import and export, and choose Export Library.',
  },
  {
    source: 'storygraph',
    icon: 'book-open-fill',
    text: 'Open Manage Account and choose Export StoryGraph Library.',
  },
  {
    source: 'morrow',
    icon: 'sun-horizon-fill',
    text: 'In your other account, open Settings and choose Export my data.',
  },
];

export const UPLOAD_ERROR_TEXTS: Partial<Record<ErrorCode, string>> = {
  import_running: 'Finish or cancel your current import first.',
  import_too_large:
    'That is too much for one import. The limits are 50 MB (250 MB unzipped), 500,000 rows and 20,000 titles.',
  import_format_unknown:
    'Morrow found nothing that it can read. Choose the ZIP, CSV or JSON export from one of the listed trackers, or paste a list.',
  import_encoding_invalid: 'That file is not UTF-8 text. Save it as “CSV UTF-8” and try again.',
  import_file_damaged: 'That file is damaged or incomplete. Download or copy it again.',
  import_password_required: 'This ZIP file needs its password. Choose the file again and type it.',
  import_password_invalid:
    'That password does not open the ZIP file. Choose the file again and retype it.',
  import_kind_required:
    'The name of this Letterboxd file does not say what it holds. Choose the file again and tell us below.',
};

export const ENTRY_REASON_TEXTS: Record<EntryReason, string> = {
  several_matches: 'Several titles match',
  uncertain_match: 'Check the closest match',
  not_found: 'No match found',
  type_unsupported: 'Morrow does not track this kind of title',
  link_unsupported: 'Morrow cannot read this link',
  provider_missing: 'This server has no catalogue for this kind of title',
  provider_unavailable: 'The catalogue did not answer',
};

export const PROBLEM_TEXTS: Record<ProblemReason, string> = {
  file_unrecognized: 'This file is not one that Morrow reads',
  export_incomplete: 'Trakt left this part out of the export',
  row_unreadable: 'This row could not be read',
  field_count_wrong: 'This row has more fields than its header. It was read, so check the result',
  title_missing: 'The file does not say which title this is',
  date_ambiguous: 'The day and month could be either way round, so the date is left unknown',
  date_unreadable: 'This is not a past date, so it is left unknown',
  episodes_unmatched:
    'The catalogue lacks these episodes or numbers them differently, so they are not marked',
  episodes_not_aired: 'These episodes have not aired, so they are not marked',
  episodes_unknown: 'The file does not say which episodes you saw, so none are marked',
  follow_limit_reached: 'Not followed, because your free follows were used up',
};

export const OMISSION_NAMES: Record<ImportOmission, string> = {
  ratings: 'ratings',
  reviews: 'reviews',
  list_names: 'list names',
  repeat_viewings: 'repeat viewings',
};

/** "1 title", "6,180 episodes" */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}
