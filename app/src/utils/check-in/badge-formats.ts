import type { BadgeFormat } from '../../types/check-in';

const A4 = { width: 210, height: 297 };
const A6 = { width: 105, height: 148 };
const LETTER = { width: 215.9, height: 279.4 };

/** On each of these the badges touch, and lie in the middle of the page. */
export const BADGE_FORMATS = {
  'a6-on-a4': { label: 'badges.a6OnA4', page: A4, badge: A6, columns: 2, rows: 2, cutLines: true },
  a6: { label: 'badges.a6', page: A6, badge: A6, columns: 1, rows: 1 },
  'cards-on-a4': {
    label: 'badges.cardsOnA4',
    page: A4,
    badge: { width: 90, height: 54 },
    columns: 2,
    rows: 5,
  },
  'inserts-on-letter': {
    label: 'badges.insertsOnLetter',
    page: LETTER,
    badge: { width: 101.6, height: 76.2 },
    columns: 2,
    rows: 3,
  },
} satisfies Record<string, BadgeFormat>;

export type BadgeFormatName = keyof typeof BADGE_FORMATS;

export const inBatches = <Item>(items: readonly Item[], size: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
