import { MINUTE } from '@core/types/limits/common';
import type { Client } from './client';
import type { TestForum } from './forum';

/** Adds a session that starts `from` minutes after the server's present minute. Other fields go into the request. */
export function addSession(
  forum: TestForum,
  title: string,
  { from = 60, minutes = 45, ...fields }: Record<string, any> = {},
) {
  const start = Math.floor(forum.clock.now() / MINUTE + from) * MINUTE;
  const times = {
    start: new Date(start).toISOString(),
    end: new Date(start + minutes * MINUTE).toISOString(),
  };
  return forum.organiser.call('POST /sessions', { body: { title, type: 'talk', ...times, ...fields } });
}

export const editSession = (forum: TestForum, { id }: { id: string }, body: object) =>
  forum.organiser.call('PATCH /sessions/:id', { params: { id }, body });

export const star = (person: Client, { id }: { id: string }, body?: object) =>
  person.call('PUT /bookmarks/:sessionId', { params: { sessionId: id }, body });

export const PDF = { name: 'slides.pdf', content: Buffer.from('%PDF-1.7\nSlides\n%%EOF') };
