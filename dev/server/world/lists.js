/** Adds `item` to the list that a Map holds under `key`. */
export function append(lists, key, item) {
  if (!lists.has(key)) lists.set(key, []);
  lists.get(key).push(item);
}
