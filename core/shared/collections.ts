/** The map's value for `key`, made and stored on first use. */
export function ensure<K, V>(
  map: {get(key: K): V | undefined; set(key: K, value: V): unknown},
  key: K,
  make: () => V,
): V {
  let value = map.get(key);
  if (value === undefined) {
    value = make();
    map.set(key, value);
  }
  return value;
}

/**
 * Hermes has no `Map.groupBy`, and libraries group into plain objects, which reorder or lose keys
 * that users type, such as the locations "10" and "__proto__".
 */
export function groupBy<T, K>(items: Iterable<T>, keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  const newGroup = (): T[] => [];
  for (const item of items) ensure(groups, keyOf(item), newGroup).push(item);
  return groups;
}
