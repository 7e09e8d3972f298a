import { computed, inject, Pipe, type PipeTransform, signal, type Signal } from '@angular/core';
import { inSamePlaces } from '../../utils/steady-order';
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

/** A row that leaves after the user pressed one of its controls makes way, and so ends the hold. */
function nextRows<Item extends Identified>(
  shown: readonly Item[],
  items: readonly Item[],
  hand: Hand | undefined,
  keepOrder = false,
): readonly Item[] {
  const has = (list: readonly Item[]): boolean => list.some(({ id }) => id === hand?.id);
  const held = !!hand && has(shown) && (!hand.acted || has(items));
  if (!held && !keepOrder) return items;
  return inSamePlaces(shown, items)
    .filter(({ gone }) => held || !gone)
    .map(({ item, gone }) => (gone ? placeholderFor(item) : item));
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

/** `steadyList` for a template: `@for (item of items | steady; track item.id)`. */
@Pipe({ name: 'steady', pure: false })
export class SteadyPipe implements PipeTransform {
  private readonly hand = inject(Rows).hand;
  private last?: { items: unknown; hand: Hand | undefined; shown: readonly Identified[] };

  transform<Item extends Identified>(items: readonly Item[]): readonly Item[] {
    const hand = this.hand();
    if (this.last?.items !== items || this.last.hand !== hand)
      this.last = { items, hand, shown: nextRows(this.last?.shown ?? [], items, hand) };
    return this.last.shown as readonly Item[];
  }
}
