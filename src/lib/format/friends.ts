import { lightFormat } from 'date-fns';

import type { Category } from '@/lib/api/generated';

import { CATEGORIES, formatCategoryList } from './categories';
import { formatDayDistance } from './dates';

/** Returns "everything", "TV and Books" or "nothing yet". */
export function formatSharedCategories(categories: readonly Category[]): string {
  if (categories.length === 0) return 'nothing yet';
  return categories.length === CATEGORIES.length ? 'everything' : formatCategoryList(categories);
}

/** Returns "Expires in 12 days", "Expires tomorrow" or "Expires today". */
export function formatInviteExpiry(expiresAt: string, today: string): string {
  const date = lightFormat(Date.parse(expiresAt), 'yyyy-MM-dd');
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
