import { PDF } from './agenda';
import type { Scene } from './scene';
import type { CallName, Prepare } from './call-types';

type Calls = Partial<Record<CallName, Prepare>>;

const url = 'https://example.org/slides';
let types = 0;
const newType = () => ({ name: `Type ${++types}` });
const ownType = async (scene: Scene) => ({ id: (await scene.add('POST /session-types', newType())).id });

/** The speaker that is linked to each scene's owner. */
const spoken = new WeakMap<Scene, Promise<string>>();
async function ownSession(scene: Scene) {
  const make = async () => (await scene.add('POST /speakers', { name: 'Ada', email: scene.owner.email })).id;
  if (!spoken.has(scene)) spoken.set(scene, make());
  return { id: (await scene.session({ speakerIds: [await spoken.get(scene)] })).id };
}

async function withFile(scene: Scene, params: { id: string }) {
  const { files } = await scene.host.call('POST /sessions/:id/files', { params, file: PDF });
  return { params: { ...params, fileId: files[0]!.id } };
}

export const programmeCalls: Record<'user' | 'owner' | 'organiser', Calls> = {
  user: { 'GET /sessions/:id/files/:fileId': (scene) => withFile(scene, { id: scene.sessionId }) },
  owner: {
    'PUT /sessions/:id/links': async (scene) => ({ params: await ownSession(scene), body: { url } }),
    'DELETE /sessions/:id/links': async (scene) => ({ params: await ownSession(scene), query: { url } }),
    'POST /sessions/:id/files': async (scene) => ({ params: await ownSession(scene), file: PDF }),
    'DELETE /sessions/:id/files/:fileId': async (scene) => withFile(scene, await ownSession(scene)),
  },
  organiser: {
    'PATCH /sessions': async (scene) => ({
      body: { sessions: [{ id: (await scene.session()).id, track: 'Water' }] },
    }),
    'GET /session-types': () => ({}),
    'POST /session-types': () => ({ body: newType() }),
    'PATCH /session-types/:id': async (scene) => ({ params: await ownType(scene), body: newType() }),
    'DELETE /session-types/:id': async (scene) => ({ params: await ownType(scene) }),
  },
};
