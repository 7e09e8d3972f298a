import { compareText } from '@core/utils/text/compare-text';

/** A list that organisers arranged, in the server's order. */
export const byOrder = <Row extends { id: string; order: number }>(rows: readonly Row[]): Row[] =>
  [...rows].sort((a, b) => a.order - b.order || compareText(a.id, b.id));
