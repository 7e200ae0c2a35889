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
