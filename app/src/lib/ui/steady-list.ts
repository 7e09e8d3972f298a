import { computed, inject, Pipe, type PipeTransform, signal, type Signal } from '@angular/core';
import { inSamePlaces } from '../../utils/lists/steady-order';
import { type Hand, Rows } from './rows';

export interface Identified {
  id: string;
}

interface SteadyList<Item> {
  rows: Signal<readonly Item[]>;
  /** The order shown is not the true one. */
  outdated: Signal<boolean>;
  /** Shows the true order now. */
  settle(): void;
}

/** Copies of items that have left their list, which stand in their places while it is held. */
const placeholders = new WeakSet<Identified>();

export const isPlaceholder = (item: Identified): boolean => placeholders.has(item);

function placeholderFor<Item extends Identified>(item: Item): Item {
  if (isPlaceholder(item)) return item;
  const copy = { ...item };
  placeholders.add(copy);
  return copy;
}

const withPlaceholders = <Item extends Identified>(shown: readonly Item[], items: readonly Item[]): Item[] =>
  inSamePlaces(shown, items).map(({ item, gone }) => (gone ? placeholderFor(item) : item));

const isUnder = (hand: Hand | undefined, list: readonly Identified[]): boolean =>
  !!hand && list.some(({ id }) => id === hand.id);

/** A row that leaves after the user pressed one of its controls makes way, and so ends the hold. */
function nextRows<Item extends Identified>(
  shown: readonly Item[],
  items: readonly Item[],
  hand: Hand | undefined,
  keepOrder = false,
): readonly Item[] {
  const held = isUnder(hand, shown) && (!hand?.acted || isUnder(hand, items));
  if (!held && !keepOrder) return items;
  return withPlaceholders(shown, items).filter((item) => held || !isPlaceholder(item));
}

/**
 * A list that holds still while a finger or pointer is on one of its `appRow`s: nothing is reordered,
 * what leaves keeps its place, and what is new goes last. While `keepOrder` is true, only the order is kept.
 */
export function steadyList<Item extends Identified>(
  items: () => readonly Item[],
  keepOrder: () => boolean = () => false,
): SteadyList<Item> {
  const { hand } = inject(Rows);
  const settled = signal(0);
  let shown: readonly Item[] = [];
  const rows = computed(() => {
    settled();
    return (shown = nextRows(shown, items(), hand(), keepOrder()));
  });
  return {
    rows,
    outdated: computed(() =>
      rows()
        .filter((item) => !isPlaceholder(item))
        .some(({ id }, index) => id !== items()[index]?.id),
    ),
    settle: () => {
      shown = [];
      settled.update((count) => count + 1);
    },
  };
}

/**
 * `steadyList` for a template: `@for (item of items | steady; track item.id)`. Of lists that stand above
 * each other, give each the rows of the `page`: it then neither grows nor shrinks while another is held.
 */
@Pipe({ name: 'steady', pure: false })
export class SteadyPipe implements PipeTransform {
  private readonly hand = inject(Rows).hand;
  private last?: { items: unknown; hand: Hand | undefined; shown: readonly Identified[] };

  transform<Item extends Identified>(
    items: readonly Item[],
    page: readonly Identified[] = [],
  ): readonly Item[] {
    const hand = this.hand();
    const before = (this.last?.shown ?? []) as readonly Item[];
    if (this.last?.items === items && this.last.hand === hand) return before;
    const anotherIsHeld = !hand?.acted && isUnder(hand, page) && !isUnder(hand, before);
    const shown = anotherIsHeld
      ? withPlaceholders(before, items).slice(0, before.length)
      : nextRows(before, items, hand);
    this.last = { items, hand, shown };
    return shown;
  }
}
