export const ERROR_STATUSES = {
  invalid_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  request_timeout: 408,
  stale_value: 409,
  payload_too_large: 413,
  rate_limited: 429,
  headers_too_large: 431,
  internal_error: 500,

  sign_in_link_invalid: 401,
  mail_unavailable: 503,
  email_not_allowed: 403,
  email_rejected: 422,

  follow_limit_reached: 403,
  paid_plan_required: 403,
  episode_not_aired: 409,
  undo_expired: 410,
  countdown_unavailable: 409,

  link_unsupported: 422,
  search_unavailable: 503,
  search_rate_limited: 429,
  services_unavailable: 503,
  event_location_limit_reached: 403,
  event_location_exists: 409,

  invite_invalid: 410,
  self_invite: 409,
  already_friends: 409,
  friend_limit_reached: 409,
  share_link_exists: 409,

  join_code_invalid: 404,
  already_in_household: 409,
  household_full: 409,
  together_consent_required: 403,
  viewing_group_conflict: 409,
  viewing_group_full: 409,
  follow_private: 409,
  mark_not_allowed: 403,

  import_running: 409,
  import_too_large: 413,
  import_format_unknown: 422,
  import_encoding_invalid: 422,
  import_file_damaged: 422,
  import_password_required: 422,
  import_password_invalid: 422,
  import_kind_required: 422,

  receipt_invalid: 422,
  purchase_already_redeemed: 409,
  billing_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** Narrows down a `code`. A client that ignores it still handles the error correctly. */
export const ERROR_REASONS = ['account_deleted'] as const;

/** A refusal with a stable `code`. `message` is for developers; clients map `code` to their own text. */
export class HttpError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly reason?: (typeof ERROR_REASONS)[number],
  ) {
    super(message);
    this.status = ERROR_STATUSES[code];
  }
}
