/** How much larger the next read is when too few of the rows read were kept. */
export const LIMIT_GROWTH_FACTOR = 4;

/** Returns the first `count` rows that `filterRows` keeps, raising the limit until it has them. */
export async function listFirstMatches<Row, Match>(
  count: number,
  listRows: (limit: number) => Promise<Row[]>,
  filterRows: (rows: Row[]) => Match[] | Promise<Match[]>,
): Promise<Match[]> {
  // Some rows are nearly always dropped, so a first read of only `count` would be repeated.
  for (let limit = 2 * count; ; limit *= LIMIT_GROWTH_FACTOR) {
    const rows = await listRows(limit);
    const matches = await filterRows(rows);
    if (matches.length >= count || rows.length < limit) return matches.slice(0, count);
  }
}
