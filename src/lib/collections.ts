/** A row repeats when a paged list shifts between the requests for two pages. */
export function removeDuplicateIds<Row extends { id: string | number }>(rows: Row[]): Row[] {
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}
