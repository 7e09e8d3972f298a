import { HOUR } from '@core/types/limits/common';
import { toIso } from '@core/utils/time/forum-time';
import type { Person, TestForum } from './forum';

/** A one-hour session that `person` has bookmarked, if one is given. */
export async function addSession(forum: TestForum, title: string, start: number, person?: Person) {
  const body = { title, type: 'talk', start: toIso(start), end: toIso(start + HOUR) };
  const session = await forum.organiser.call('POST /sessions', { body });
  await person?.call('PUT /bookmarks/:sessionId', { params: { sessionId: session.id } });
  return session;
}

export const moveSession = (forum: TestForum, id: string, start: number) =>
  forum.organiser.call('PATCH /sessions/:id', {
    params: { id },
    body: { start: toIso(start), end: toIso(start + HOUR) },
  });
