export interface Place<Item> {
  item: Item;
  /** The item has left the list, and its place is kept so that nothing below it moves. */
  gone: boolean;
}

/** The items in the places that they have among those shown; new ones go last. */
export function inSamePlaces<Item extends { id: string }>(
  shown: readonly Item[],
  items: readonly Item[],
): Place<Item>[] {
  const unplaced = new Map(items.map((item) => [item.id, item]));
  const kept = shown.map((item) => {
    const present = unplaced.get(item.id);
    unplaced.delete(item.id);
    return { item: present ?? item, gone: !present };
  });
  return [...kept, ...[...unplaced.values()].map((item) => ({ item, gone: false }))];
}
