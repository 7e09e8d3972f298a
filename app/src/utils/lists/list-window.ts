/** The last index whose offset is at or before a position; offsets ascend from 0. */
export function indexAt(offsets: ArrayLike<number>, position: number): number {
  let [low, high] = [0, offsets.length - 1];
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if ((offsets[middle] as number) <= position) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Where each item begins, followed by where the last one ends. */
export function offsetsOf<Item>(items: readonly Item[], heightOf: (item: Item) => number): Float64Array {
  const offsets = new Float64Array(items.length + 1);
  items.forEach((item, index) => (offsets[index + 1] = (offsets[index] as number) + heightOf(item)));
  return offsets;
}
