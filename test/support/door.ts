import type { Client } from './client';
import type { Person } from './forum';

export const codeIn = (link: string) => link.split('/').at(-1)!;

export const appCodeOf = async (person: Person) => codeIn((await person.call('GET /me/badge')).link);

export async function printedCodeOf(desk: Client, personId: string, replace = false) {
  const [badge] = await desk.call('POST /printed-badges', { body: { personIds: [personId], replace } });
  return codeIn(badge!.link);
}

let scans = 0;

export const admit = (desk: Client, personId: string, sessionId?: string, at?: string) =>
  desk.call('PUT /door/scans/:id', { params: { id: `scan-${++scans}` }, body: { personId, sessionId, at } });
