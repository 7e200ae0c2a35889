import type { MyListCreatorEntry } from '@/lib/api/generated';
import type { DateContext } from '@/lib/format/dates';
import { formatReleaseDate } from '@/lib/format/releases';
import { joinDetails } from '@/lib/format/text';

/** Returns a creator's next work with its date, or says that there is none. */
export function formatAnnouncement(
  { creator, nextItem }: MyListCreatorEntry,
  context: DateContext,
): string {
  if (nextItem?.nextRelease) {
    return joinDetails(nextItem.title, formatReleaseDate(nextItem.nextRelease, context));
  }
  // `nextItem` of a performer is a nearby event, and there may be others elsewhere.
  return creator.kind === 'performer' ? 'No dates near you' : 'Nothing announced';
}
