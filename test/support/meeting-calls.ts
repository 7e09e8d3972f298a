// The valid calls of meeting areas, availability, prepared guests and assistants, by who may make them.
import type { Person } from './forum';
import { newAddress, type Scene } from './scene';
import type { CallName, Prepare } from './call-types';

type Calls = Partial<Record<CallName, Prepare>>;

let serial = 0;
const newArea = () => ({ name: `Lounge ${++serial}`, tables: 3 });
const at = ({ id }: { id: string }) => ({ params: { id } });

/** Earlier areas are deleted, since a forum may have only so many. */
async function area(scene: Scene) {
  for (const old of await scene.host.call('GET /meeting-areas'))
    await scene.host.call('DELETE /meeting-areas/:id', at(old));
  return scene.add('POST /meeting-areas', { ...newArea(), hostEmails: [scene.owner.email] });
}

/** Someone new who makes `assistant` their assistant. */
export async function assistedBy(scene: Scene, assistant: Person, displayName?: string) {
  const person = await scene.person(displayName ? { displayName } : {});
  return { person, link: await person.call('POST /assistants', { body: { userId: assistant.id } }) };
}

export const addGuest = (scene: Scene) => scene.add('POST /desk/people', { email: newAddress() });

const hour = { start: '2027-05-03T08:00:00Z', end: '2027-05-03T09:00:00Z' };

export const MEETING_CALLS: Record<'user' | 'owner' | 'organiser', Calls> = {
  user: {
    'GET /meeting-areas': () => ({}),
    'GET /unavailable-times': () => ({}),
    'POST /unavailable-times': () => ({ body: hour }),
    'GET /assistants': () => ({}),
    'POST /assistants': ({ moderator, owner }, caller) => ({
      body: { userId: (caller === owner ? moderator : owner).id },
    }),
  },
  owner: {
    'GET /meeting-areas/:id/sheet': async (scene) => at(await area(scene)),
    'DELETE /unavailable-times/:id': async ({ owner }) =>
      at(await owner.call('POST /unavailable-times', { body: hour })),
    'DELETE /assistants/:id': async (scene) => at((await assistedBy(scene, scene.owner)).link),
    'GET /assisting/:userId': async (scene) => ({
      params: { userId: (await assistedBy(scene, scene.owner)).person.id },
    }),
  },
  organiser: {
    'POST /meeting-areas': () => ({ body: newArea() }),
    'PATCH /meeting-areas/:id': async (scene) => ({ ...at(await area(scene)), body: { tables: 2 } }),
    'DELETE /meeting-areas/:id': async (scene) => at(await area(scene)),
    'GET /meeting-rules': () => ({}),
    'PATCH /meeting-rules/:id': async (scene) => ({
      ...at(await scene.add('POST /groups', { name: `Ministers ${++serial}` })),
      body: { restricted: true },
    }),
    'GET /desk/people/:id/preparation': async (scene) => at(await addGuest(scene)),
    'PATCH /desk/people/:id/preparation': async (scene) => ({
      ...at(await addGuest(scene)),
      body: { name: 'Guest' },
    }),
    'GET /desk/people/:id/assistants': ({ owner }) => at(owner),
    'POST /desk/people/:id/assistants': async (scene) => ({
      ...at(await scene.person()),
      body: { email: (await scene.person()).email },
    }),
    'DELETE /desk/assistants/:id': async (scene) => at((await assistedBy(scene, await scene.person())).link),
  },
};
