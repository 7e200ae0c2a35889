// The app receives every export of this file through `npm run generate:api`.

export const MAX_EMAIL_LENGTH = 254;
export const MAX_DISPLAY_NAME_LENGTH = 50;
export const MAX_HOUSEHOLD_NAME_LENGTH = 50;
/** Managed users included. */
export const MAX_HOUSEHOLD_MEMBER_COUNT = 10;
/** A name must match it, with the `u` flag. U+2800 is the blank Braille pattern. */
export const VISIBLE_CHARACTER_PATTERN = String.raw`[^\s\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]`;
export const JOIN_CODE_LENGTH = 6;
export const MAX_NOTE_GRAPHEME_COUNT = 280;
export const MAX_REPORT_DETAILS_LENGTH = 2000;
export const MAX_SEARCH_QUERY_LENGTH = 2000;
export const MAX_CITY_QUERY_LENGTH = 120;
export const MAX_FILTER_LENGTH = 200;
export const MAX_SCHEDULED_KEY_COUNT = 1000;
/** The first day whose noon is a valid instant in every time zone. */
export const MIN_COMPLETION_DATE = '1970-01-02';

/** Applies to a custom item's title and to its creator's name. */
export const MAX_CUSTOM_TEXT_LENGTH = 200;
/** The type of a custom item's only release, by category. */
export const CUSTOM_RELEASE_TYPES = {
  tv: 'premiere',
  movie: 'premiere',
  book: 'publication',
  music: 'album',
  game: 'game',
  event: 'event',
} as const;

/** The days that `recentReleases` covers, today included. */
export const RECENT_DAY_COUNT = 7;
/** The days after today that `upcomingReleases` covers. */
export const UPCOMING_DAY_COUNT = 90;
/** The local hour after which an alert is no longer sent. */
export const ALERT_CUTOFF_HOUR = 21;
/** The days from a Not Yet answer to the repeated watch prompt. */
export const PROMPT_REPEAT_DELAY_DAYS = 2;

/** A shorter word is one letter away from too many others. */
export const MIN_TYPO_WORD_LENGTH = 4;
/** The words that people type after a title to say what it is. */
export const CATEGORIES_BY_SEARCH_WORD = {
  tv: 'tv',
  show: 'tv',
  series: 'tv',
  season: 'tv',
  movie: 'movie',
  film: 'movie',
  book: 'book',
  books: 'book',
  novel: 'book',
  author: 'book',
  album: 'music',
  music: 'music',
  band: 'music',
  game: 'game',
  dlc: 'game',
  event: 'event',
  concert: 'event',
  tour: 'event',
  tickets: 'event',
} as const;

/** Beyond this many episodes, a show's details replace distant seasons with their counts. */
export const MAX_LISTED_EPISODE_COUNT = 500;
/** The rows of each My List page that the app requests. */
export const MY_LIST_PAGE_SIZE = 100;
/** Per request. It fits a free plan's 25 shows, the 5 other lists and 2 calendar months. */
export const MAX_OFFLINE_COPY_COUNT = 32;
/** The alert kinds that `isReleaseEmailEnabled` emails if no device has scheduled them. */
export const EMAILED_ALERT_KINDS = ['release', 'delay', 'tickets'] as const;

export const MAX_IMPORT_UPLOAD_BYTES = 50 * 2 ** 20;
export const IMPORT_UNDO_DAY_COUNT = 7;

/** The categories under each tab of Up Next. */
export const CATEGORIES_BY_ACTIVITY = {
  watch: ['tv', 'movie'],
  read: ['book'],
  listen: ['music'],
  play: ['game'],
} as const;
