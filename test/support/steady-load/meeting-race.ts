import { strict as assert } from 'node:assert';
import { randomUUID } from 'node:crypto';
import type { Attendee } from './attendee';
import type { Hall } from './hall';
import type { Ledger } from './ledger';

/** Two people ask a third for the same slot, who accepts both at once and declines the one that loses. */
export async function raceForSlot(hall: Hall, ledger: Ledger, [invitee, ...askers]: Attendee[], nth: number) {
  const { client, person } = invitee!;
  const terms = {
    inviteeId: person.id,
    start: hall.slot(nth),
    durationMin: 15,
    meetingPoint: hall.meetingPoint,
  };
  const ask = (asker: Attendee) =>
    ledger.call(asker.client, 'POST /meetings', { body: { ...terms, clientId: randomUUID() } });
  const accept = async ({ id }: { id: string }) => {
    const input = { params: { id } };
    const { status, body } = await ledger.persist(() =>
      ledger.once(client, 'POST /meetings/:id/accept', input),
    );
    if (body.error === 'slot_taken') return ledger.call(client, 'POST /meetings/:id/decline', input);
    assert.equal(status, 200, `An accept answered ${JSON.stringify(body)}`);
    ledger.acceptedIds.add(id);
    ledger.acknowledged.accepts++;
  };
  await Promise.all((await Promise.all(askers.map(ask))).map(accept));
}
