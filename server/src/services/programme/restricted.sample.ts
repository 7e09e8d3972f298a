import { MINUTE } from '@core/types/limits/common';
import { addDays } from '@core/utils/time/forum-time';
import { zonedInstant } from '@core/utils/time/zoned-instant';
import { newId } from '../../lib/crypto/ids';
import type { Context } from '../../lib/runtime/context';
import type { NewSession } from '../../types/agenda';
import type { SampleForum } from '../../types/sample';
import { sampleAudience } from '../groups/groups.sample';
import { selectRooms } from './rooms.queries';
import { changeSessions } from './session-changes.service';
import { changeSpeakers } from './speakers.service';

/** Two sessions that only one group sees, before the last day's programme. Each is in its group's My day. */
export async function addRestrictedSessions(ctx: Context, { forum }: SampleForum): Promise<void> {
  const start = zonedInstant({ date: addDays(forum.startDate, 2), time: '08:30' }, forum.timezone);
  const rooms = await selectRooms(ctx.db, null);
  const sessions = [
    [
      'Delegation',
      'Closed round table: who pays for sea defences?',
      'Ingrid Solvang',
      'Minister for the Coast',
    ],
    ['Press', 'Press briefing: the harbour declaration', 'Tomas Adeyinka', 'Spokesperson'],
  ] as const;
  await ctx.write(async (tx) => {
    for (const [index, [group, title, name, role]] of sessions.entries()) {
      const groupIds = await sampleAudience(tx, group);
      const speaker = {
        id: newId(),
        name,
        title: role,
        organisation: 'Westhaven Region',
        bio: 'This person is fictional.',
      };
      const session: NewSession = {
        ...{ id: newId(), title, type: 'talk', start, end: start + 45 * MINUTE, roomId: rooms[index]?.id },
        ...{ speakerIds: [speaker.id], groupIds, plannedGroupIds: groupIds },
        description: `Only the group ${group} sees this session.\n\nThis session is fictional.`,
      };
      await changeSpeakers(ctx, tx, { create: [speaker] });
      await changeSessions(ctx, tx, { create: [session] });
    }
  });
}
