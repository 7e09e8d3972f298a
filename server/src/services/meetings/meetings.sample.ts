import { HOUR, MINUTE } from '@core/types/limits/common';
import { freeSlots, meetingSpan } from '@core/utils/time/free-slots';
import { addDays } from '@core/utils/time/forum-time';
import { zonedInstant } from '@core/utils/time/zoned-instant';
import type { Context } from '../../lib/runtime/context';
import { newId } from '../../lib/crypto/ids';
import type { SampleForum, SamplePerson } from '../../types/sample';
import type { MeetingRow } from '../../types/tables/meetings';
import { insertMeetings } from './meetings.queries';
import { busyTimes } from './slots.service';

interface Plan {
  /** The day of the forum, from 0, and the earliest time; or how long from now. */
  from: [day: number, time: string] | number;
  incoming: boolean;
  state: MeetingRow['state'];
  note?: string;
}

const PLANS: Plan[] = [
  { from: [0, '12:30'], incoming: true, state: 'accepted' },
  { from: [0, '16:00'], incoming: false, state: 'declined' },
  { from: HOUR, incoming: false, state: 'accepted', note: 'I will bring the figures from our ferry pilot.' },
  {
    from: 2 * HOUR,
    incoming: true,
    state: 'pending',
    note: 'We are planning shore power for two quays. Could I ask how you went about the tender?',
  },
  { from: [2, '08:30'], incoming: true, state: 'accepted', note: 'Coffee before the first session?' },
  { from: [2, '12:45'], incoming: true, state: 'pending' },
  { from: [2, '15:00'], incoming: false, state: 'pending', note: 'A quick word about a joint study visit.' },
];

/** Each demo account gets meetings in every state. Other people get enough to fill the organisers' statistics. */
export function addSampleMeetings(ctx: Context, sample: SampleForum): Promise<void> {
  const { now, forum, people, organiser, speaker, participants } = sample;
  const printed = [organiser, speaker, ...participants];
  const others = people.filter((person) => !printed.includes(person));
  const hosts = [...printed, ...others.slice(-4)];

  return ctx.write(async (tx) => {
    for (const [offset, me] of hosts.entries()) {
      for (const [index, { from, incoming, state, note = null }] of PLANS.entries()) {
        const them = others[(offset * PLANS.length + index + 20) % (others.length - 4)] as SamplePerson;
        const earliest =
          typeof from === 'number'
            ? now + from
            : zonedInstant({ date: addDays(forum.startDate, from[0]), time: from[1] }, forum.timezone);
        const busy = await busyTimes(tx, me.id, { inviteeId: them.id, replacesId: null }, earliest);
        const slot = freeSlots(forum, busy, earliest - 1).flatMap(({ slots }) => slots)[0];
        if (!slot) continue;
        const updatedAt = Math.min(now, slot.start) - (index + 1) * 11 * MINUTE;
        await insertMeetings(tx, [
          {
            id: newId(),
            requesterId: (incoming ? them : me).id,
            inviteeId: (incoming ? me : them).id,
            ...meetingSpan(slot.start, index % 3 === 1 ? 15 : slot.longestMin),
            state,
            meetingPoint: forum.meetingPoints[(offset + index) % forum.meetingPoints.length] as string,
            note,
            clientId: null,
            replacesId: null,
            endedBy: state === 'declined' ? 'invitee' : null,
            unseenBy: state === 'pending' ? 'invitee' : null,
            mailDue: 0,
            acceptedAt: state === 'accepted' ? updatedAt : null,
            updatedAt,
          },
        ]);
      }
    }
  });
}
