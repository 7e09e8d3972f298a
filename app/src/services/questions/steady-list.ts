import { computed, linkedSignal, type Signal } from '@angular/core';
import { inOwnPlaces, inSamePlaces, type Place } from '../../utils/steady-order';

interface SteadyList<Item> {
  places: Signal<Place<Item>[]>;
  /** The order shown is not the true one. */
  outdated: Signal<boolean>;
  settle(): void;
}

/**
 * A ranked list that holds still. Under a hand (`touched`) nothing moves, and what leaves keeps its
 * place. While it is `read`, only the order is kept.
 */
export function steadyList<Item extends { id: string }>(
  items: Signal<Item[]>,
  touched: () => boolean,
  read: () => boolean,
): SteadyList<Item> {
  const places = linkedSignal({
    source: () => ({ items: items(), touched: touched(), read: read() }),
    computation: (now, previous?: { value: Place<Item>[] }): Place<Item>[] => {
      if (!previous || !(now.touched || now.read)) return inOwnPlaces(now.items);
      return inSamePlaces(previous.value, now.items).filter(({ gone }) => now.touched || !gone);
    },
  });
  return {
    places,
    outdated: computed(() =>
      places()
        .filter(({ gone }) => !gone)
        .some(({ item }, index) => item.id !== items()[index]?.id),
    ),
    settle: () => places.set(inOwnPlaces(items())),
  };
}
