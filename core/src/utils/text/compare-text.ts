/** Orders by code unit, which is the same on every device and many times quicker than a collator. */
export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);
