import { formatList } from '../lib/text.js';

const MAX_SUBJECT_TITLE_COUNT = 2;

/** "A", "A and B" or, with more than `maxCount` titles, "A, B and 3 more". */
export function summarizeTitles(titles: string[], maxCount = MAX_SUBJECT_TITLE_COUNT): string {
  const otherCount = titles.length - maxCount;
  return formatList(otherCount > 0 ? [...titles.slice(0, maxCount), `${otherCount} more`] : titles);
}
