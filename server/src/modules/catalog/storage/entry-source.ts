/** Where provider entries come from, which decides what they may overwrite. */
export interface EntrySource {
  provider: string;
  /** `summary`: a search result or popular item. `listing`: a creator's work. `details`: its own fetch. */
  depth: 'summary' | 'listing' | 'details';
}

/** Removes NUL from every string in `value`, so that it equals the row that stores it. */
export function stripNul<Value extends object>(value: Value): Value {
  return JSON.parse(JSON.stringify(value), (_key, field: unknown) =>
    typeof field === 'string' ? field.replaceAll('\0', '') : field,
  ) as Value;
}

/** Returns a function that picks a column's value. An absent value never clears a stored one. */
export function createFieldPicker(
  isOverwriteAllowed: boolean,
): <Value>(stored: Value | null | undefined, received: Value | undefined) => Value | null {
  return (stored, received) =>
    (isOverwriteAllowed ? (received ?? stored) : (stored ?? received)) ?? null;
}
