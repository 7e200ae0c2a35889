/** Whether the outer `catalog_changes` row concerns the dates that the region `regionSql` sees. */
export function createIsChangeInRegionSql(regionSql: string): string {
  return `(coalesce(instr(catalog_changes.regions, ${regionSql}), 1)
    AND NOT coalesce(instr(catalog_changes.excluded_regions, ${regionSql}), 0))`;
}
