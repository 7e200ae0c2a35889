/** Wraps a SQL condition so that `json_object` writes true or false instead of 1 or 0. */
export function createJsonBooleanSql(conditionSql: string): string {
  return `json(iif(${conditionSql}, 'true', 'false'))`;
}
