/** A Map's value for a key, which `create` makes if there is none. */
export function entryOf(map, key, create) {
  if (!map.has(key)) map.set(key, create());
  return map.get(key);
}
