/** Returns a comparator for ascending values of `getKey`. */
export function compareBy(getKey) {
  return (first, second) => {
    const [firstKey, secondKey] = [getKey(first), getKey(second)];
    return firstKey < secondKey ? -1 : Number(firstKey > secondKey);
  };
}

export function compareDescendingBy(getKey) {
  const compareAscending = compareBy(getKey);
  return (first, second) => compareAscending(second, first);
}
