/** Compares two arrays item by item, by identity. */
export function haveSameItems(first, second) {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}
