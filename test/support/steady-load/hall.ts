import { HOUR } from '@core/types/limits/common';
import { addDays } from '@core/utils/time/forum-time';
import type { Client } from '../client';
import type { ForumOptions, TestForum } from '../forum';

const SIDE_SESSIONS = 12;
const today = () => new Date().toISOString().slice(0, 10);

/** A forum for server processes, long enough that its meeting slots never run out. */
export const hallOptions = (env: Record<string, string> = {}): ForumOptions => ({
  serve: false,
  env,
  forum: { timezone: 'UTC', startDate: addDays(today(), -1), endDate: addDays(today(), 40) },
});

/** Adds people, a live keynote with an open poll, sessions to bookmark and a place to meet. */
export async function prepareHall(forum: TestForum, organiser: Client, size: number) {
  const addSession = (title: string, hoursAhead: number, hours: number) => {
    const [start, end] = [hoursAhead, hoursAhead + hours].map((at) => new Date(Date.now() + at * HOUR));
    return organiser.call('POST /sessions', { body: { title, type: 'keynote', start, end } });
  };
  const people = await forum.addPeople(size);
  const keynote = await addSession('Keynote', -1, 12);
  const sessionIds: string[] = [];
  for (let index = 0; index < SIDE_SESSIONS; index++) {
    sessionIds.push((await addSession(`Talk ${index}`, 12 + index, 1)).id);
  }
  const draft = {
    question: 'How did you come?',
    options: ['Ferry', 'Tram', 'Bicycle'].map((text) => ({ text })),
  };
  const poll = await organiser.call('POST /polls', { body: { sessionId: keynote.id, ...draft } });
  await organiser.call('POST /polls/:id/open', { params: { id: poll.id } });
  await organiser.call('PATCH /forum', { body: { meetingPoints: ['Lobby'] } });
  return {
    people,
    keynoteId: keynote.id as string,
    sessionIds,
    pollId: poll.id as string,
    optionIds: poll.options.map(({ id }: { id: string }) => id) as string[],
    meetingPoint: 'Lobby',
    /** The nth quarter of an hour in which meetings are allowed, from the day after tomorrow. */
    slot: (nth: number) =>
      new Date(
        Date.parse(`${addDays(keynote.start.slice(0, 10), 2 + Math.floor(nth / 48))}T08:00Z`) +
          ((nth % 48) * HOUR) / 4,
      ).toISOString(),
  };
}

export type Hall = Awaited<ReturnType<typeof prepareHall>>;
