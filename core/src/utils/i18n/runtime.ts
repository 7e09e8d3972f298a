// What the compiled catalogues import.
import { remembered } from './labels';

export { plural, select } from '@messageformat/runtime';
// Passed on from here, so that a catalogue is one download and not two.
export * from '@messageformat/runtime/lib/cardinals';

const formats = new Map<string, Intl.NumberFormat>();

function formatFor(locale: string): Intl.NumberFormat {
  const format = formats.get(locale) ?? new Intl.NumberFormat(locale, { numberingSystem: 'latn' });
  formats.set(locale, format);
  return format;
}

export function formatNumber(value: number, locale: string): string {
  // These read the same in every language here.
  if (Number.isInteger(value) && value >= 0 && value < 1000) return String(value);
  return remembered(locale, value, () => formatFor(locale).format(value));
}

/** The `#` of a plural. */
export const number = (locale: string, value: number, offset: number): string =>
  formatNumber(value - offset, locale);
