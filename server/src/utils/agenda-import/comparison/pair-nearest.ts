interface Timed {
  start: number;
}

interface Point<Item> {
  item: Item;
  side: 0 | 1;
  previous?: Point<Item>;
  next?: Point<Item>;
  taken?: boolean;
}

interface Gap<Item> {
  from: Point<Item>;
  to: Point<Item>;
  width: number;
}

function gapAfter<Item extends Timed>(from: Point<Item> | undefined): Gap<Item>[] {
  const to = from?.next;
  return from && to && from.side !== to.side ? [{ from, to, width: to.item.start - from.item.start }] : [];
}

/** Keeps the gaps sorted, widest first. */
function insert<Item>(gaps: Gap<Item>[], gap: Gap<Item>): void {
  let [low, high] = [0, gaps.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((gaps[middle]?.width ?? 0) >= gap.width) low = middle + 1;
    else high = middle;
  }
  gaps.splice(low, 0, gap);
}

/**
 * Pairs items of two lists, closest in time first, until one list is used up. The closest pair is always
 * adjacent on the common timeline, so thousands of sessions with one title need no comparison of each with each.
 */
export function pairNearest<Item extends Timed>(left: Item[], right: Item[]): [Item, Item][] {
  const line = [
    ...left.map((item): Point<Item> => ({ item, side: 0 })),
    ...right.map((item): Point<Item> => ({ item, side: 1 })),
  ].sort((a, b) => a.item.start - b.item.start);
  line.forEach((point, index) => Object.assign(point, { previous: line[index - 1], next: line[index + 1] }));

  const gaps = line.flatMap((point) => gapAfter(point)).sort((a, b) => b.width - a.width);
  const pairs: [Item, Item][] = [];
  for (let gap = gaps.pop(); gap; gap = gaps.pop()) {
    const { from, to } = gap;
    if (from.taken || to.taken) continue;
    from.taken = to.taken = true;
    pairs.push(from.side === 0 ? [from.item, to.item] : [to.item, from.item]);
    if (from.previous) from.previous.next = to.next;
    if (to.next) to.next.previous = from.previous;
    for (const wider of gapAfter(from.previous)) insert(gaps, wider);
  }
  return pairs;
}
