/** `Map.groupBy`, which Node 20 lacks. */
export function groupBy<Value, Key>(
  values: Iterable<Value>,
  getKey: (value: Value) => Key,
): Map<Key, [Value, ...Value[]]> {
  const groups = new Map<Key, [Value, ...Value[]]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

/** Keeps the first value of each key. */
export function removeDuplicates<Value>(
  values: Value[],
  getKey: (value: Value) => unknown,
): Value[] {
  return [...groupBy(values, getKey).values()].map(([first]) => first);
}

/** `Map.prototype.getOrInsertComputed`, which Node 20 lacks. */
export function getOrInsertComputed<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  computeValue: () => Value,
): Value {
  let value = map.get(key);
  if (value === undefined) {
    value = computeValue();
    map.set(key, value);
  }
  return value;
}

export function splitIntoChunks<Value>(values: Value[], chunkSize: number): Value[][] {
  return Array.from({ length: Math.ceil(values.length / chunkSize) }, (_, index) =>
    values.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Returns the value with each of `ids`, in that order, skipping an id that no value has. */
export function pickByIds<Value extends { id: string | number }>(
  values: Value[],
  ids: Value['id'][],
): Value[] {
  const valuesById = new Map(values.map((value) => [value.id, value]));
  return ids.map((id) => valuesById.get(id)).filter((value) => value !== undefined);
}

/** Returns those of `allValues` that `changes` sets to true, or that it omits and `selection` has. */
export function applySelectionChanges<Value extends string>(
  allValues: readonly Value[],
  selection: readonly Value[],
  changes: Partial<Record<Value, boolean>> = {},
): Value[] {
  return allValues.filter((value) => changes[value] ?? selection.includes(value));
}
