import { phrase, type Text } from '@core/types/messages/phrase';

const NAMED = 6;

/** A line for each of the first things that are unsent, with equal ones counted, and then how many are left. */
export function unsentList(labels: readonly string[]): Text[] {
  const counts = new Map<string, number>();
  for (const label of labels) counts.set(label, (counts.get(label) ?? 0) + 1);
  const named = [...counts].slice(0, NAMED);
  const left = labels.length - named.reduce((sum, [, count]) => sum + count, 0);
  const lines = named.map(([label, count]) => `• ${label}${count > 1 ? ` (${count})` : ''}`);
  return [...lines, ...(left > 0 ? [phrase('account.andMore', { count: left })] : [])];
}
