import { DAY, MINUTE } from '@core/types/limits/common';
import { newId } from '../../lib/crypto/ids';
import type { Context } from '../../lib/runtime/context';
import type { Tables } from '../../types/database';
import type { SampleForum } from '../../types/sample';
import { issuePrintedCodes } from '../directory/printed-badges.service';
import { indexList } from '../registration/list-changes.service';
import { setTicketCodes } from '../registration/ticket-codes.service';
import { selectAttendees } from './attendees.queries';
import { selectComingSessions } from './doors.queries';
import { objectionAt } from './doors.service';

/** Most people came yesterday and again today, and some are in each running session. The guests are still expected. */
export async function addSampleArrivals(ctx: Context, { now, people }: SampleForum): Promise<void> {
  await indexList(ctx);
  const listed = new Map((await selectAttendees(ctx.db)).map((person) => [person.email, person]));
  const arrived = people
    .filter((_, index) => index % 9 !== 8)
    .flatMap(({ email }) => listed.get(email) ?? []);
  const running = (await selectComingSessions(ctx.db, now, 10)).filter(({ start }) => start <= now);

  const scans: Tables['doorScans'][] = [];
  const add = (email: string, at: number, sessionId: string | null = null): void =>
    void scans.push({ id: newId(), email, sessionId, at, changedAt: at, undone: 0, objection: null });
  for (const [index, person] of arrived.entries()) {
    const at = now - (45 + (index % 40)) * MINUTE;
    add(person.email, at - DAY);
    if (index % 7 === 1) continue;
    add(person.email, at);
    const session = running[index % 2 === 0 ? 0 : Math.floor(index / 2) % running.length];
    if (session && !(await objectionAt(ctx.db, person, session)))
      add(person.email, session.start, session.id);
  }
  const guests = [...listed.keys()].filter((email) => /^guest\d+@/.test(email));
  const tickets = new Map(guests.map((email) => [email, [`TICKET-${/\d+/.exec(email)?.[0]}`]]));
  await ctx.write(async (tx) => {
    await tx.insertInto('doorScans').values(scans).execute();
    await setTicketCodes(tx, 'list', tickets);
    await issuePrintedCodes(
      ctx,
      tx,
      arrived.map(({ email }) => email),
    );
  });
}
