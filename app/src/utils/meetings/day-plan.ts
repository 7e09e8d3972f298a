import type { Session } from '../../types/agenda';
import type { Commitment, Meeting, PlanEntry } from '../../types/meeting';

/** Cancelled sessions and breaks stay on the timeline, but take up none of the user's time. */
export const takesTime = ({ session }: Commitment): boolean =>
  !session || (!session.cancelled && session.type !== 'break');

/** What others wait for goes before what was only starred. */
const rank = (commitment: Commitment): number => (commitment.meeting ? 1 : commitment.speaking ? 0 : 2);

/** Everything in order, in one pass: whatever starts before the latest end so far clashes with it. */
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

/** What is under way, the latest to have started, and what starts next. */
export function nowAndNext(plan: readonly PlanEntry[], now: number): PlanEntry[] {
  const ahead = plan.filter((entry) => entry.end > now && !entry.session?.cancelled);
  const running = ahead.findLast((entry) => entry.start <= now && takesTime(entry));
  return [running, ahead.find(({ start }) => start > now)].filter((entry) => entry !== undefined);
}
