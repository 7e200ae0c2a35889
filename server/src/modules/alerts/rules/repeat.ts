import { replaceKeyItemId, type Alert } from '../../../lib/alert.js';

/** Returns the day of the release that `alert` announces and its own day. Empty for other kinds. */
export function listReleaseDays({ localDate, details: { release } }: Alert): string[] {
  return release && localDate ? [release.date, localDate] : [];
}

/**
 * Whether a sent alert of the same user is `alert` under another key. A merge of two items changes a
 * key, and so does a corrected date.
 */
export function isRepeatOf(
  alert: Alert,
  {
    dedupeKey,
    kind,
    itemId,
    localDate,
  }: Pick<Alert, 'dedupeKey' | 'kind' | 'itemId' | 'localDate'>,
): boolean {
  if (kind !== alert.kind || itemId !== alert.itemId || dedupeKey === alert.dedupeKey) return false;
  return (
    replaceKeyItemId(dedupeKey, itemId) === alert.dedupeKey ||
    listReleaseDays(alert).some((date) => date === localDate)
  );
}
