const MOST_KEPT = 20_000;

/**
 * Each date, time and number that has been formatted, by locale and value. A page's first use of `Intl` costs a
 * slow phone 70 ms, so the app saves these for its next start.
 */
export const labels = new Map<string, string>();

export function remembered(locale: string, value: string | number, format: () => string): string {
  const key = `${locale} ${value}`;
  let label = labels.get(key);
  if (label === undefined) {
    if (labels.size >= MOST_KEPT) labels.clear();
    labels.set(key, (label = format()));
  }
  return label;
}
