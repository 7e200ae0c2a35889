/**
 * Keeps the last row of each key, at the index of the first. A row repeats when a paged list shifts
 * between the requests for two pages.
 */
export function removeDuplicates<Row>(rows: Row[], getKey: (row: Row) => string | number): Row[] {
  return [...new Map(rows.map((row) => [getKey(row), row])).values()];
}

export function removeDuplicateIds<Row extends { id: string | number }>(rows: Row[]): Row[] {
  return removeDuplicates(rows, ({ id }) => id);
}

/** The values to add to a selection (true) and to remove from it (false). */
export type SelectionChanges<Value extends string> = Partial<Record<Value, boolean>>;

export function applySelectionChanges<Value extends string>(
  selection: Value[],
  changes?: SelectionChanges<Value>,
): Value[] {
  if (!changes) return selection;
  const values = new Set([...selection, ...(Object.keys(changes) as Value[])]);
  return [...values].filter((value) => changes[value] !== false);
}

export function getSelectionChanges<Value extends string>(
  previousSelection: Value[],
  selection: Value[],
): SelectionChanges<Value> {
  const changes: SelectionChanges<Value> = {};
  for (const value of [...previousSelection, ...selection]) {
    const isSelected = selection.includes(value);
    if (isSelected !== previousSelection.includes(value)) changes[value] = isSelected;
  }
  return changes;
}
