export const PLANS = ['free', 'paid'] as const;
export type Plan = (typeof PLANS)[number];

export const THEMES = ['dark', 'light'] as const;
export type Theme = (typeof THEMES)[number];

export const FREE_ALERT_KINDS = ['release', 'did_you_watch'] as const;
export const PAID_ALERT_KINDS = ['delay', 'tickets', 'trailer', 'weekly_brief'] as const;

/** The alert kinds that have a switch and, on the paid plan, their own hour. */
export const SWITCHABLE_ALERT_KINDS = [...FREE_ALERT_KINDS, ...PAID_ALERT_KINDS] as const;
export type SwitchableAlertKind = (typeof SWITCHABLE_ALERT_KINDS)[number];

/** Which releases of a show alert: every episode, or only the first or the last of each season. */
export const ALERT_MODES = ['episodes', 'premieres', 'season_complete'] as const;
export type AlertMode = (typeof ALERT_MODES)[number];

export const DIGEST_FREQUENCIES = ['off', 'weekly', 'monthly'] as const;
export type DigestFrequency = (typeof DIGEST_FREQUENCIES)[number];

export const FAMILY_CHANNELS = ['push', 'email', 'both', 'none'] as const;
export type FamilyChannel = (typeof FAMILY_CHANNELS)[number];

export const MAILING_LIST_NAMES = ['release', 'digest', 'family'] as const;
export type MailingListName = (typeof MAILING_LIST_NAMES)[number];

/** What a new account is offered to do, in display order. */
export const SETUP_STEPS = [
  'import',
  'release_preferences',
  'event_location',
  'household',
] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];
