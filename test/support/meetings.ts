import type { ForumOptions, Person, TestForum } from './forum';

/** Kolkata is at UTC+5:30. The clock starts at 09:05 on the first of three days. */
export const MEETING_FORUM = {
  now: '2031-05-06T09:05:00+05:30',
  forum: { timezone: 'Asia/Kolkata', startDate: '2031-05-06', endDate: '2031-05-08' },
} satisfies ForumOptions;

/** A time of the forum, by default on its second day. */
export const at = (time: string, day = 7) => new Date(`2031-05-0${day}T${time}:00+05:30`).toISOString();

export const listMeetingPoints = (forum: TestForum) =>
  forum.organiser.call('PATCH /forum', { body: { meetingPoints: ['Lobby', 'Terrace'] } });

export const terms = (time: string, rest: object = {}) => ({
  start: at(time),
  durationMin: 30,
  meetingPoint: 'Lobby',
  ...rest,
});

export const invite = (from: Person, to: Person, time: string, rest: object = {}) =>
  from.call('POST /meetings', { body: { inviteeId: to.id, ...terms(time, rest) } });

export const on = ({ id }: { id: string }, body?: object) => ({ params: { id }, body });

export const agree = async (from: Person, to: Person, time: string, rest: object = {}) =>
  to.call('POST /meetings/:id/accept', on(await invite(from, to, time, rest)));

export const addSession = (forum: TestForum, title: string, from: string, to: string, rest: object = {}) =>
  forum.organiser.call('POST /sessions', {
    body: { title, type: 'talk', start: at(from), end: at(to), ...rest },
  });

/** A session that this person presents. */
export async function addTalk(forum: TestForum, person: Person, title: string, from: string, to: string) {
  const speaker = await forum.organiser.call('POST /speakers', {
    body: { name: person.displayName, email: person.email },
  });
  return addSession(forum, title, from, to, { speakerIds: [speaker.id] });
}
