import type { PollCounts } from '../../types/api/polls';

export const totalVotes = (counts: PollCounts): number =>
  Object.values(counts).reduce((sum, count) => sum + count, 0);

/** Each option's share as a whole number. They are rounded one by one, so they need not add up to 100. */
export function percentages(counts: PollCounts): PollCounts {
  const total = totalVotes(counts);
  return Object.fromEntries(
    Object.entries(counts).map(([id, count]) => [id, total === 0 ? 0 : Math.round((100 * count) / total)]),
  );
}
