import type { Category, Person } from '@/lib/api/generated';
import { CATEGORIES } from '@/lib/api/generated/constants.gen';
import { getDeviceDateTime } from '@/lib/time-zone';

import { formatCategoryList } from './categories';
import { formatDayDistance } from './dates';

const MAX_INLINE_NAME_LENGTH = 30;
// The first word, and the whole words after it that end within 20 characters of the start.
const LEADING_WORDS_PATTERN = /^(.{1,20}(?=\s)|\S+)/;

/** Returns the name to use inside a sentence: all of it, or the leading words of a very long one. */
export function formatShortName({ displayName }: Pick<Person, 'displayName'>): string {
  if (displayName.length <= MAX_INLINE_NAME_LENGTH) return displayName;
  return LEADING_WORDS_PATTERN.exec(displayName)?.[0] ?? displayName;
}

/** Returns "everything", "all but Events", "TV and Books" or "nothing yet". */
export function formatSharedCategories(categories: readonly Category[]): string {
  const hiddenCategories = CATEGORIES.filter((category) => !categories.includes(category));
  if (hiddenCategories.length === 0) return 'everything';
  if (hiddenCategories.length === 1) return `all but ${formatCategoryList(hiddenCategories)}`;
  return categories.length === 0 ? 'nothing yet' : formatCategoryList(categories);
}

/** Returns "Expires in 12 days", "Expires tomorrow" or "Expires today". */
export function formatInviteExpiry(expiresAt: string, today: string): string {
  const { date } = getDeviceDateTime(Date.parse(expiresAt));
  return date < today ? 'Expired' : `Expires ${formatDayDistance(date, today).toLowerCase()}`;
}

/** Describes the two consents to Watch Together. */
export function formatTogetherStatus(
  friendName: string,
  hasUserConsent: boolean,
  hasFriendConsent: boolean,
): string {
  if (hasUserConsent) {
    return hasFriendConsent ? 'On for both of you' : `Waiting for ${friendName} to turn it on`;
  }
  return hasFriendConsent ? `${friendName} has turned it on` : 'Works when you both turn it on';
}

/** States what the user agrees to by turning on Watch Together. */
export function formatTogetherConsent(friendName: string): string {
  return `With this on, ${friendName} can add you to a title and can tell when you already watch it with others.`;
}
