import { HOUR, MINUTE } from '@core/types/limits/common';
import type { Context } from '../../lib/runtime/context';
import { newId } from '../../lib/crypto/ids';
import type { SampleForum, SamplePerson } from '../../types/sample';
import { insertConnection } from './connections.queries';
import { indexPeople } from './directory.service';
import { insertReport } from './reports.queries';
import { addSampleDetails } from '../account/details.sample';

const CONNECTED = 7;
const INCOMING = 2;
const OUTGOING = 1;

/** Gives connections and requests to the four demo accounts. The two participants are not connected to each other. */
export function addSampleConnections(ctx: Context, sample: SampleForum): Promise<void> {
  const { now, people, organiser, speaker, participants } = sample;
  const printed = [organiser, speaker, ...participants];
  const others = people.filter((person) => !printed.includes(person));
  const other = (index: number): SamplePerson => others[index % others.length] as SamplePerson;

  return ctx.write(async (tx) => {
    await addSampleDetails(tx, sample);
    await indexPeople(
      ctx,
      tx,
      people.map(({ id }) => id),
    );
    for (const [offset, me] of printed.entries()) {
      for (let index = 0; index < CONNECTED + INCOMING + OUTGOING; index++) {
        const them = other(offset * 3 + index * 13);
        const accepted = index < CONNECTED;
        const incoming = accepted ? index % 2 === 0 : index < CONNECTED + INCOMING;
        const createdAt = now - (accepted ? 20 * HOUR : 0) - (index + 1) * 9 * MINUTE;
        await insertConnection(tx, {
          id: newId(),
          fromUserId: incoming ? them.id : me.id,
          toUserId: incoming ? me.id : them.id,
          state: accepted ? 'accepted' : 'pending',
          createdAt,
          respondedAt: accepted ? createdAt + 15 * MINUTE : null,
        });
      }
    }
    const reported = other(75);
    await insertReport(tx, {
      id: newId(),
      reporterId: other(40).id,
      reportedEmail: reported.email,
      reportedName: reported.displayName,
      profileText: `${reported.title}\n${reported.organisation}`,
      reason: 'spam',
      note: 'Sent the same sales pitch to everyone on our team, three times. (A fictional report.)',
      createdAt: now - 40 * MINUTE,
    });
  });
}
