import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Alert } from '@/lib/api/generated';

import { addLocalDays } from './alert-time';

const DAY_OFFSETS: Partial<Record<string, number>> = { yesterday: -1, tomorrow: 1 };
const RELATIVE_DAY_PATTERN = /\b(yesterday|today|tomorrow)\b/i;

/** Returns the body with a date for its relative day, so that it is true on any later day. */
export function formatExpiredBody({ kind, itemId, body, sendAt, timeZone }: Alert): string {
  // The other bodies have no relative day, but can name a title that contains such a word.
  if (itemId === null || (kind !== 'release' && kind !== 'tickets')) return body;

  return body.replace(RELATIVE_DAY_PATTERN, (day) => {
    const date = addLocalDays(Date.parse(sendAt), DAY_OFFSETS[day] ?? 0, timeZone);
    return format(parseISO(date), 'd MMM');
  });
}
