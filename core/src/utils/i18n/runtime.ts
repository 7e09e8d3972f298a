// What the compiled catalogues import.
export { plural, select } from '@messageformat/runtime';

const formats = new Map<string, Intl.NumberFormat>();

export function formatNumber(value: number, locale: string): string {
  // These read the same in every language here, and a page's first `NumberFormat` costs a slow phone 50 ms.
  if (Number.isInteger(value) && value >= 0 && value < 1000) return String(value);
  let format = formats.get(locale);
  if (!format) formats.set(locale, (format = new Intl.NumberFormat(locale, { numberingSystem: 'latn' })));
  return format.format(value);
}

/** The `#` of a plural. */
export const number = (locale: string, value: number, offset: number): string =>
  formatNumber(value - offset, locale);
