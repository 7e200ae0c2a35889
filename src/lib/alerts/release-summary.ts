import type { Alert } from '@/lib/api/generated';
import { compareText, formatList } from '@/lib/format/text';

const MAX_SEPARATE_RELEASE_COUNT = 3;
const MAX_NAMED_TITLE_COUNT = 10;

/**
 * Returns the notification that replaces `alert` and the other releases of its day in `alerts`, if
 * there are too many of them. It has no item, and so opens My Brief.
 */
export function findReleaseSummary(alert: Alert, alerts: Alert[]): Alert | undefined {
  if (alert.kind !== 'release') return undefined;

  const releases = alerts.filter(
    ({ kind, localDate }) => kind === 'release' && localDate === alert.localDate,
  );
  const [firstRelease] = releases;
  if (!firstRelease || releases.length <= MAX_SEPARATE_RELEASE_COUNT) return undefined;

  const titles = releases.map(({ title }) => title).sort(compareText);
  return {
    ...firstRelease,
    dedupeKey: `${firstRelease.dedupeKey}:summary`,
    itemId: null,
    title: `${releases.length} new releases`,
    body: formatList(titles, MAX_NAMED_TITLE_COUNT),
  };
}
