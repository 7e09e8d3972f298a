import { hash } from 'node:crypto';
import type { Client } from './client';

/** One folder for each release, written by scripts/freeze-format.ts. */
export const FROZEN_FORMATS = 'test/fixtures/formats';

/** What a participant sees that no upgrade may change. It uses only names that the API keeps. */
export async function readLastingFacts(person: Client) {
  const list = async (key: Parameters<Client['call']>[0], ...fields: string[]) =>
    ((await person.call(key)) as any[]).map((row) => fields.map((field) => row[field]).join(' | ')).sort();
  const image = async (address: string) => {
    const answer = await fetch(person.url + new URL(address, person.url).pathname);
    return hash('sha256', Buffer.from(await answer.arrayBuffer()));
  };
  const { id, email, displayName } = await person.call('GET /me');
  const { name, timezone, startDate, endDate } = await person.call('GET /forum');
  const floors = await person.call('GET /floors');
  return {
    me: { id, email, displayName },
    forum: { name, timezone, startDate, endDate },
    sessions: await list('GET /sessions', 'start', 'end', 'title'),
    speakers: await list('GET /speakers', 'name'),
    bookmarks: await list('GET /bookmarks', 'sessionId'),
    connections: await list('GET /connections', 'id', 'state'),
    meetings: await list('GET /meetings', 'start', 'id', 'state'),
    announcements: await list('GET /announcements', 'title'),
    floorPlans: await Promise.all(floors.map(({ imageUrl }: any) => image(imageUrl))),
  };
}
