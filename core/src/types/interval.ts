/** From `start` up to, but not including, `end`; in epoch milliseconds. */
export interface Interval {
  start: number;
  end: number;
}
