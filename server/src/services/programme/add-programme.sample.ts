import type { SessionType } from '@core/types/api/agenda';
import { DAY, MINUTE } from '@core/types/limits/common';
import { addDays } from '@core/utils/time/forum-time';
import { zonedInstant } from '@core/utils/time/zoned-instant';
import type { Context } from '../../lib/runtime/context';
import { newId } from '../../lib/crypto/ids';
import type { NewSession } from '../../types/agenda';
import type { SampleForum } from '../../types/sample';
import { idsOf } from '../../utils/collections/patches';
import { insertBookmarks } from './bookmarks.queries';
import {
  DETAILS,
  FIRST_DAY,
  GUESTS,
  LIVE_BLOCK,
  LUNCH,
  ROOMS,
  SECOND_DAY,
  THIRD_DAY,
  type Block,
} from './programme.sample';
import { changeRooms } from './rooms.service';
import { changeSessions } from './session-changes.service';
import { changeSpeakers } from './speakers.service';
import { addRestrictedSessions } from './restricted.sample';
import { sampleLinks, withTypesAndChairs } from './materials.sample';
import { setLinks } from './materials.service';

const QUARTER = 15 * MINUTE;
const BLOCK = 90 * MINUTE;
const SPEAKERS: Record<SessionType, number> = { keynote: 1, panel: 3, workshop: 2, talk: 1, break: 0 };

interface TimedBlock {
  start: number;
  block: Block;
}

/** Today is laid out around the live block, which began 10 to 25 minutes ago and lasts 75. */
function timetable({ now, forum }: SampleForum): TimedBlock[] {
  const at = (day: number, time: string): number =>
    zonedInstant({ date: addDays(forum.startDate, day), time }, forum.timezone);
  const from = (first: number, blocks: Block[]): TimedBlock[] =>
    blocks.map((block, index) => ({ start: first + index * BLOCK, block }));

  const liveStart = Math.floor((now - 10 * MINUTE) / QUARTER) * QUARTER;
  const livePlace = Math.min(4, Math.max(0, Math.floor((liveStart - at(1, '08:30')) / BLOCK)));
  const first = liveStart - livePlace * BLOCK;
  const today = [...SECOND_DAY];
  today.splice(livePlace <= 1 ? 1 : 2, 0, LUNCH);
  today.splice(livePlace, 0, LIVE_BLOCK);
  return [...from(at(0, '09:30'), FIRST_DAY), ...from(first, today), ...from(at(2, '09:30'), THIRD_DAY)];
}

function sampleSessions(
  sample: SampleForum,
  roomIds: Map<string, string>,
  [star, ...others]: string[],
): NewSession[] {
  let turn = 0;
  const nextSpeaker = (): string => others[turn++ % others.length] as string;
  return timetable(sample).flatMap(({ start, block }) =>
    block.map((entry) => {
      const [type, room, track, title, summary] = entry;
      const starring = entry === LIVE_BLOCK[0] || entry === THIRD_DAY[1]?.[0];
      const minutes = type === 'talk' && block !== LIVE_BLOCK ? 45 : 75;
      return {
        ...{ id: newId(), type, track, title, start },
        end: start + minutes * MINUTE,
        roomId: roomIds.get(room),
        description: `${summary}\n\n${DETAILS[type]}\n\nThis session is fictional.`,
        speakerIds: Array.from({ length: SPEAKERS[type] }, (_, place) =>
          starring && place === 0 ? (star as string) : nextSpeaker(),
        ),
      };
    }),
  );
}

/** Each person picks one session from most blocks, and everyone picks the keynotes. */
function picksOf(sessions: NewSession[], person: number): NewSession[] {
  const talks = sessions.filter(({ type }) => type !== 'break');
  return [...new Set(talks.map(({ start }) => start))].flatMap((start, index) => {
    const block = talks.filter((session) => session.start === start);
    const keynote = block.find(({ type }) => type === 'keynote');
    return (
      keynote ?? ((person + index) % 5 === 4 ? [] : (block[(person * person + index) % block.length] ?? []))
    );
  });
}

export async function addSampleAgenda(ctx: Context, sample: SampleForum): Promise<void> {
  const rooms = ROOMS.map((name) => ({ id: newId(), name }));
  const speakers = [
    ...[
      sample.speaker,
      ...sample.people.filter((person) => person.role === 'speaker' && person !== sample.speaker),
    ].map(({ displayName, title, organisation, email }) => ({
      id: newId(),
      name: displayName,
      title,
      organisation,
      email,
    })),
    ...GUESTS.map(([name, title, organisation]) => ({
      ...{ id: newId(), name, title, organisation },
      bio: `${name} joins the forum as a guest, after twenty years of work on the coast.\n\nThis person is fictional.`,
    })),
  ];
  const sessions = sampleSessions(sample, new Map(rooms.map(({ id, name }) => [name, id])), idsOf(speakers));

  await ctx.write(async (tx) => {
    await changeRooms(ctx, tx, { create: rooms });
    await changeSpeakers(ctx, tx, { create: speakers });
    const { created } = await changeSessions(ctx, tx, { create: await withTypesAndChairs(tx, sessions) });
    await setLinks(ctx, tx, sampleLinks(sessions, sample.now));
    const seenVersion = created[0]?.updatedAt ?? sample.now;
    // One session has moved since everyone starred it, to show the Changed badge.
    const moved = picksOf(sessions, 1).find(({ start, type }) => start > sample.now && type !== 'keynote');
    if (moved)
      await changeSessions(ctx, tx, {
        patch: [{ id: moved.id, start: moved.start + QUARTER, end: moved.end + QUARTER }],
      });
    await insertBookmarks(
      tx,
      sample.people.flatMap(({ id: userId }, person) =>
        picksOf(sessions, person).map(({ id }) => ({
          userId,
          sessionId: id,
          createdAt: sample.now - 2 * DAY,
          seenVersion,
        })),
      ),
    );
  });
  await addRestrictedSessions(ctx, sample);
}
