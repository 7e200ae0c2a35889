/** Wraps a SQL condition so that `json_object` writes true or false instead of 1 or 0. */
export function createJsonBooleanSql(conditionSql: string): string {
  return `json(iif(${conditionSql}, 'true', 'false'))`;
}

/** With a bare `LIMIT $limit`, SQLite prepares the statement again whenever it is bound. */
export const LIMIT_SQL = 'LIMIT CAST($limit AS INTEGER)';
