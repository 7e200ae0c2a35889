const MAX_SUBJECT_TITLE_COUNT = 2;

/** "A", "A and B" or "A, B and 3 more". */
export function summarizeTitles(titles: string[]): string {
  const firstTitles = titles.slice(0, MAX_SUBJECT_TITLE_COUNT);
  const otherCount = titles.length - firstTitles.length;
  return otherCount === 0
    ? firstTitles.join(' and ')
    : `${firstTitles.join(', ')} and ${otherCount} more`;
}
