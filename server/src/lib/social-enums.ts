export const FEED_EVENT_KINDS = ['added', 'finished', 'loved'] as const;
export type FeedEventKind = (typeof FEED_EVENT_KINDS)[number];

export const REPORT_REASONS = [
  'spam',
  'harassment',
  'inappropriate_content',
  'impersonation',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** A `watch` group shares marks on a show or movie. A `read` group has a book and shares none. */
export const VIEWING_GROUP_KINDS = ['watch', 'read'] as const;
export type ViewingGroupKind = (typeof VIEWING_GROUP_KINDS)[number];
