import { HOUR, MINUTE } from '@core/types/limits/common';
import type { Context } from '../../lib/runtime/context';
import type { SampleForum, SamplePerson } from '../../types/sample';
import { changeSessions } from '../programme/session-changes.service';
import { readListedSessions } from '../programme/sessions.service';
import { upsertSeats } from './seats.queries';

const CAPACITY = 12;

/** The last day's workshops take reservations. One has seats left, and one is full with a waiting list. */
export function addSampleSeats(
  ctx: Context,
  { now, people, organiser, speaker, participants }: SampleForum,
): Promise<void> {
  const others = people.filter((person) => ![organiser, speaker, ...participants].includes(person));
  const [first, second] = participants;
  const lists: Record<string, SamplePerson[]> = {
    'Run a flood exercise': [...others.slice(0, 7), first],
    'Redraw a ferry terminal': [second, ...others.slice(10, 22), first, ...others.slice(22, 24)],
  };
  return ctx.write(async (tx) => {
    const sessions = (await readListedSessions(tx, null)).filter(({ title }) => title in lists);
    await changeSessions(ctx, tx, { patch: sessions.map(({ id }) => ({ id, capacity: CAPACITY })) });
    await upsertSeats(
      tx,
      sessions.flatMap(({ id: sessionId, title }) =>
        (lists[title] ?? []).map(({ id: userId }, index) => ({
          ...{ sessionId, userId, turn: index + 1, createdAt: now - 20 * HOUR + index * 7 * MINUTE },
          state: index < CAPACITY ? 'seated' : 'waiting',
        })),
      ),
    );
  });
}
