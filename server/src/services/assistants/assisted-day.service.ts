import type { AssistedDay } from '@core/types/api/assistants';
import { notFound } from '@core/types/errors';
import { toIso } from '@core/utils/time/forum-time';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import type { Db } from '../../types/database';
import type { Principal } from '../../types/meetings';
import { getPerson, nameOf, readPersons } from '../directory/persons.service';
import { listMeetings } from '../meetings/meetings.service';
import { listUnavailable } from '../meetings/unavailable.service';
import { canSee, viewOf } from '../programme/visibility.service';
import { seatsOf } from '../seats/seats.service';
import { selectAssistantsOf, selectPlannedSessions } from './assistants.queries';

const assists = async (db: Db, actor: Actor, userId: string): Promise<boolean> =>
  (await selectAssistantsOf(db, [userId])).some(({ assistantId }) => assistantId === actor.id);

/** It is read on every call and never cached, so a revocation holds at once. Nobody acts for a suspended person. */
export async function findPrincipal(db: Db, actor: Actor, userId: string): Promise<Principal | undefined> {
  const [person] = (await assists(db, actor, userId)) ? await readPersons(db, [userId]) : [];
  if (!person || person.suspendedAt !== null) return undefined;
  const confirm = async (tx: Db): Promise<void> => {
    if (!(await assists(tx, actor, userId))) throw notFound('person');
  };
  // An organiser's assistant does not get an organiser's sight of hidden people.
  const role = person.role === 'organiser' ? 'participant' : person.role;
  const { email, registrationId } = person;
  return { id: userId, email, registrationId, role, assistant: { ...actor, confirm } };
}

export async function getAssistedDay(ctx: Context, actor: Actor, userId: string): Promise<AssistedDay> {
  const principal = await findPrincipal(ctx.db, actor, userId);
  if (!principal) throw notFound('person');
  const person = await getPerson(ctx.db, userId);
  const seats = await seatsOf(ctx.db, [userId]);
  const seatedIds = seats.map(({ sessionId }) => sessionId);
  const sessions = await selectPlannedSessions(ctx.db, person, await viewOf(ctx, person), seatedIds);
  const assistantsView = await viewOf(ctx, actor);
  const entries: AssistedDay['entries'] = sessions.map(({ id, kind, start, end }) => ({
    ...(canSee(assistantsView, id) ? { kind, sessionId: id } : { kind: 'busy', sessionId: null }),
    start: toIso(start),
    end: toIso(end),
  }));
  for (const { start, end } of await listUnavailable(ctx.db, userId))
    entries.push({ kind: 'unavailable', sessionId: null, start, end });
  return {
    name: nameOf(person),
    meetings: await listMeetings(ctx, principal),
    entries: entries.sort((a, b) => a.start.localeCompare(b.start)),
  };
}
