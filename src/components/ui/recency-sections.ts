import { formatRecency } from '@/lib/format/catalog-changes';

import type { ListSection } from './section-list';

/** Groups `rows`, which are sorted newest first, under "Today", "Last 7 days" and so on. */
export function groupByRecency<Row extends { createdAt: string }>(
  rows: Row[],
  today: string,
): ListSection<Row>[] {
  const rowsByTitle = new Map<string, Row[]>();
  for (const row of rows) {
    const title = formatRecency(row.createdAt, today);
    rowsByTitle.set(title, [...(rowsByTitle.get(title) ?? []), row]);
  }
  return Array.from(rowsByTitle, ([title, items]) => ({ key: title, title, items }));
}
