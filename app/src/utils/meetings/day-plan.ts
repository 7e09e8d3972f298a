import type { Session } from '../../types/agenda';
import type { Commitment, Meeting, PlanEntry } from '../../types/meeting';

/** Cancelled sessions and breaks stay on the timeline, but take up none of the user's time. */
export const takesTime = ({ session }: Commitment): boolean =>
  !session || (!session.cancelled && session.type !== 'break');

/** Among entries that start together, own talks come first, then meetings, then bookmarks. */
const rank = (commitment: Commitment): number => (commitment.meeting ? 1 : commitment.speaking ? 0 : 2);

/** Sorts all entries by start, and marks clashes and free time. An entry clashes if it starts before an earlier one ends. */
export function planOf(
  starred: readonly Session[],
  talks: readonly Session[],
  meetings: readonly Meeting[],
): PlanEntry[] {
  const speaking = new Set(talks);
  const commitments: Commitment[] = [
    ...[...new Set([...talks, ...starred])].map((session) => ({
      ...{ key: session.id, start: session.start, end: session.end },
      ...{ session, speaking: speaking.has(session) },
    })),
    ...meetings.map((meeting) => ({ key: meeting.id, start: meeting.start, end: meeting.end, meeting })),
  ];
  const plan = commitments
    .sort((a, b) => a.start - b.start || rank(a) - rank(b))
    .map((commitment): PlanEntry => ({ ...commitment, clashing: false, freeBefore: 0 }));

  let lastToEnd: PlanEntry | undefined;
  for (const entry of plan.filter(takesTime)) {
    if (lastToEnd && entry.start < lastToEnd.end) entry.clashing = lastToEnd.clashing = true;
    else if (lastToEnd) entry.freeBefore = entry.start - lastToEnd.end;
    if (!lastToEnd || entry.end > lastToEnd.end) lastToEnd = entry;
  }
  return plan;
}

/** The running entry that started last, and the next entry to start. */
export function nowAndNext(plan: readonly PlanEntry[], now: number): PlanEntry[] {
  const ahead = plan.filter((entry) => entry.end > now && !entry.session?.cancelled);
  const running = ahead.findLast((entry) => entry.start <= now && takesTime(entry));
  return [running, ahead.find(({ start }) => start > now)].filter((entry) => entry !== undefined);
}
