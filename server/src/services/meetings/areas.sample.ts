import { newId } from '../../lib/crypto/ids';
import type { Context } from '../../lib/runtime/context';
import type { SampleForum } from '../../types/sample';
import { meetingSpan } from '@core/utils/time/free-slots';
import { peopleIn } from '../../utils/meetings/meeting-sides';
import { replaceHosts, upsertArea } from './areas.queries';
import { insertMeetings } from './meetings.queries';
import { findFreeSlots } from './slots.service';
import { findTable } from './tables.service';

const MEETINGS = 12;

/** A lounge that the demo organiser hosts, with meetings from now on. The demo speaker has the first. */
export function addSampleArea(ctx: Context, sample: SampleForum): Promise<void> {
  const { now, forum, people, organiser, speaker, participants } = sample;
  const others = people.filter((person) => ![organiser, speaker, ...participants].includes(person));
  const area = { id: newId(), name: 'Bilateral lounge', tables: 6, opens: '09:00', closes: '18:00' };

  return ctx.write(async (tx) => {
    await upsertArea(tx, area);
    await replaceHosts(tx, area.id, [organiser.email]);
    for (let index = 0; index < MEETINGS; index++) {
      const pair = {
        requesterId: others[index % 4]?.id ?? null,
        inviteeId: (index === 0 ? speaker : others[4 + index])?.id ?? null,
      };
      const [userId = '', inviteeId = ''] = peopleIn(pair);
      const target = { inviteeId, replacesId: null, meetingPoint: area.name };
      const days = await findFreeSlots(tx, forum, userId, target, now);
      const slot = days.flatMap(({ slots }) => slots).find(({ longestMin }) => longestMin === 30);
      if (!slot) continue;
      const meeting = { ...target, ...pair, ...meetingSpan(slot.start, index % 3 === 1 ? 15 : 30) };
      await insertMeetings(tx, [
        {
          ...{ ...meeting, id: newId(), state: 'accepted', areaId: area.id },
          table: await findTable(tx, forum.timezone, area, meeting),
          ...{ note: null, clientId: null, endedBy: null, unseenBy: null, mailDue: 0 },
          ...{ acceptedAt: now, updatedAt: now },
        },
      ]);
    }
  });
}
