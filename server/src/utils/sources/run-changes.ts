import { phrase, type Phrase } from '@core/types/messages/phrase';

const COUNTS = {
  sessionsAdded: 'sourceRuns.sessionsAdded',
  sessionsChanged: 'sourceRuns.sessionsChanged',
  sessionsRemoved: 'sourceRuns.sessionsRemoved',
  speakersChanged: 'sourceRuns.speakersChanged',
  entriesSkipped: 'sourceRuns.entriesSkipped',
  peopleAdded: 'sourceRuns.peopleAdded',
  peopleChanged: 'sourceRuns.peopleChanged',
  peopleSuspended: 'sourceRuns.peopleSuspended',
  ticketsValid: 'sourceRuns.ticketsValid',
  ticketsCancelled: 'sourceRuns.ticketsCancelled',
  ticketsSkipped: 'sourceRuns.ticketsSkipped',
} as const;

type Counted = keyof typeof COUNTS;

/** A sentence that lists the counts above zero, or `undefined` if there is none. */
export function describeChanges(counts: Partial<Record<Counted, number>>): Phrase | undefined {
  const all = (Object.keys(COUNTS) as Counted[]).flatMap((name) => {
    const count = counts[name];
    return count ? phrase(COUNTS[name], { count }) : [];
  });
  return all.length ? phrase('sourceRuns.changes', { list: { all } }) : undefined;
}
