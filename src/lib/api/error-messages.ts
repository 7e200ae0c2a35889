import { ApiError, isOutcomeUnknown, type ApiErrorCode } from './api-error';
import { MAX_HOUSEHOLD_MEMBER_COUNT } from './generated/constants.gen';

const GENERAL_MESSAGE = 'Something went wrong. Try again in a moment.';

type ErrorMessages = Partial<Record<ApiErrorCode, string>>;

const ERROR_MESSAGES: ErrorMessages = {
  network_error: 'Can’t reach Morrow. Check your connection.',
  timeout: 'Morrow took too long to answer. Check your connection.',
  unauthenticated: 'You were signed out. Sign in again to continue.',
  invalid_request: 'That could not be saved. Check what you entered.',
  forbidden: 'You don’t have access to this.',
  not_found: 'This is no longer available.',
  stale_value: 'It was just changed elsewhere. Check it and try again.',
  payload_too_large: 'That is too long. Shorten it and try again.',
  rate_limited: 'Too many attempts. Try again later.',

  sign_in_link_invalid: 'Link no longer valid',
  mail_unavailable: 'The email could not be sent. Check the address, or wait a moment.',
  email_not_allowed: 'This Morrow server is private. Ask whoever runs it to add this address.',
  email_rejected: 'This address can’t receive email. Check it for a typo.',

  follow_limit_reached: 'You have used all your free follows.',
  paid_plan_required: 'This needs Morrow Plus.',
  receipt_invalid: 'The store did not confirm this purchase.',
  purchase_already_redeemed:
    'This subscription belongs to another Morrow account. Sign in to that one to use it.',
  import_running: 'Finish or cancel your current import first.',
  import_too_large:
    'That is too much for one import. The limits are 50 MB (250 MB unzipped), 500,000 rows and 20,000 titles.',
  import_format_unknown:
    'Morrow doesn’t recognise that file. Choose the ZIP, CSV or JSON export from one of the listed trackers.',
  import_encoding_invalid: 'That file isn’t UTF-8 text. Save it as “CSV UTF-8” and try again.',
  import_file_damaged: 'That file is damaged or incomplete. Download or copy it again.',
  import_password_required: 'This ZIP file needs its password.',
  import_password_invalid: 'That password doesn’t open the ZIP file.',
  import_kind_required: 'Is this Letterboxd file your watchlist, your watched films or your likes?',
  undo_expired: 'It’s too late to undo that.',
  countdown_unavailable: 'This title no longer has an exact date to count down to.',
  episode_not_aired: 'This episode has not aired yet.',

  join_code_invalid: 'No household has this code. Check it, or ask for the current one.',
  already_in_household: 'You are already in a household. Leave it first.',
  household_full: `This household is full. It can have ${MAX_HOUSEHOLD_MEMBER_COUNT} members.`,
  viewing_group_conflict: 'Another group in your household has it. Only its members can change it.',
  viewing_group_full: 'This group is full. It can have 20 people.',
  mark_not_allowed: 'One of the people is no longer in your household.',
  follow_private: 'You keep this title private. Turn off Keep private on its page first.',

  link_unsupported: 'Morrow can’t read this link. Type the title instead.',
  search_rate_limited: 'You have searched a lot in the last minute. Wait a moment, then try again.',
  services_unavailable: 'The catalogue is not answering right now. Try again in a moment.',
  search_unavailable: 'Search unavailable',
  event_location_exists: 'You have already saved this place.',
  event_location_limit_reached: 'You have used all your places. Remove one to add another.',

  invite_invalid: 'Invite no longer valid',
  self_invite: 'You can’t invite yourself.',
  already_friends: 'You are already friends.',
  friend_limit_reached: 'One of you has reached the limit of 500 friends.',
  share_link_exists: 'Your list already has a link.',
};

/** Returns the sentence that a user sees for `error`. `overrides` are specific to the caller. */
export function getErrorMessage(error: unknown, overrides: ErrorMessages = {}): string {
  if (!(error instanceof ApiError)) return GENERAL_MESSAGE;
  return overrides[error.code] ?? ERROR_MESSAGES[error.code] ?? GENERAL_MESSAGE;
}

/** Starts with `refusalText` only if the server refused the write or it was attempted offline. */
export function getWriteErrorMessage(
  error: unknown,
  wasOnline: boolean,
  refusalText: string,
  overrides?: ErrorMessages,
): string {
  const isUnconfirmed = isOutcomeUnknown(error) && wasOnline;
  return `${isUnconfirmed ? 'This may not have been saved.' : refusalText} ${getErrorMessage(error, overrides)}`;
}
