import type { Input } from './client';
import type { Person } from './forum';
import { PICTURE, type Scene } from './scene';
import type { Prepare } from './call-types';

let serial = 0;

/** A new partner with these people on its staff. */
export async function addPartner(organiser: Person, ...staff: { email: string }[]) {
  const partner = await organiser.call('POST /partners', { body: { name: `Partner ${++serial}` } });
  for (const { email } of staff)
    await organiser.call('PUT /partners/:id/staff/:email', { params: { id: partner.id, email } });
  return partner;
}

export const badgeCodeOf = async (person: Person): Promise<string> =>
  (await person.call('GET /me/badge')).link.split('/').pop()!;

export async function scanBadge(staff: Person, { id }: { id: string }, person: Person, text?: string) {
  const note = text ? { id: `note${++serial}`, text } : undefined;
  return staff.call('POST /partners/:id/scans', {
    params: { id },
    body: { code: await badgeCodeOf(person), note },
  });
}

const ownersPartner = ({ host, owner }: Scene) => addPartner(host, owner);
const onPartner =
  (input: Input = {}): Prepare =>
  async (scene) => ({ ...input, params: { id: (await ownersPartner(scene)).id } });
const member: Prepare = async (scene) => ({
  params: { id: (await addPartner(scene.host)).id, email: (await scene.person()).email },
});
const presented: Prepare = async ({ host, sessionId }) => ({
  params: { id: (await addPartner(host)).id, sessionId },
});
const onNote =
  (input: Input = {}): Prepare =>
  async (scene) => {
    const lead = await scanBadge(scene.owner, await ownersPartner(scene), await scene.person(), 'Keen');
    return { ...input, params: { id: lead.id, noteId: lead.notes[0]!.id } };
  };

/** The partners' rows of `VALID_CALLS`. */
export const PARTNER_CALLS: Record<'user' | 'owner' | 'organiser', Record<string, Prepare>> = {
  user: {
    'GET /partners': () => ({}),
    'GET /me/partners': () => ({}),
    'GET /partners/:id/staff': onPartner(),
    'PUT /partners/:id/visit': onPartner(),
    'PUT /partners/:id/consent': onPartner(),
    'DELETE /partners/:id/consent': onPartner(),
  },
  owner: {
    'PATCH /partners/:id/page': onPartner({
      body: { description: 'Ferries', links: [{ url: 'example.org' }] },
    }),
    'PUT /partners/:id/page/logo': onPartner({ file: PICTURE }),
    'DELETE /partners/:id/page/logo': onPartner(),
    'GET /partners/:id/counts': onPartner(),
    'GET /partners/:id/leads': onPartner(),
    'GET /partners/:id/leads.csv': onPartner(),
    'POST /partners/:id/scans': async (scene, caller) =>
      onPartner({ body: { code: await badgeCodeOf(await scene.person()) } })(scene, caller),
    'PUT /leads/:id/notes/:noteId': onNote({ body: { text: 'Very keen' } }),
    'DELETE /leads/:id/notes/:noteId': onNote(),
  },
  organiser: {
    'POST /partners': () => ({ body: { name: 'Ferries', tier: 'Gold' } }),
    'PUT /partners/order': async ({ host }) => ({ body: { ids: [(await addPartner(host)).id] } }),
    'PATCH /partners/:id': onPartner({ body: { booth: 'A1' } }),
    'DELETE /partners/:id': onPartner(),
    'PUT /partners/:id/logo': onPartner({ file: PICTURE }),
    'DELETE /partners/:id/logo': onPartner(),
    'PUT /partners/:id/sessions/:sessionId': presented,
    'DELETE /partners/:id/sessions/:sessionId': presented,
    'GET /partners/:id/staff-list': onPartner(),
    'PUT /partners/:id/staff/:email': member,
    'DELETE /partners/:id/staff/:email': member,
    'GET /partner-counts': () => ({}),
  },
};
