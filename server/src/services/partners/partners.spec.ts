import { beforeAll, expect, it } from 'vitest';
import { DAY } from '@core/types/limits/common';
import type { Person } from '../../../../test/support/forum';
import { addPartner, badgeCodeOf, scanBadge } from '../../../../test/support/partners';
import { PICTURE, Scene, SCENE_TIME } from '../../../../test/support/scene';
import { useForum } from '../../../../test/support/use-forum';

const forum = useForum({ now: SCENE_TIME, push: true });
let scene: Scene;
beforeAll(async () => void (scene = await Scene.create(forum)));

const at = ({ id }: { id: string }) => ({ params: { id } });
const saved = async (person: Person) => (await person.call('GET /me/partners')).leads;
const csvOf = async (staff: Person, partner: { id: string }) =>
  String((await staff.try('GET /partners/:id/leads.csv', at(partner))).body);

async function booth() {
  const [staff, colleague] = [await scene.person({ displayName: 'Sam Staff' }), await scene.person()];
  return { staff, colleague, partner: await addPartner(scene.host, staff, colleague) };
}

it('lets staff edit the page but not the name or tier, and shows only staff who are in the directory', async () => {
  const [staff, shy] = [await scene.person(), await scene.person({ directoryVisible: false })];
  const partner = await addPartner(scene.host, staff, shy);
  const body = {
    description: 'Ferries',
    links: [{ title: 'Jobs', url: 'example.org/jobs' }],
    tier: 'Gold',
    name: 'Best',
  };
  await staff.call('PATCH /partners/:id/page', { ...at(partner), body });
  expect(await staff.call('PUT /partners/:id/page/logo', { ...at(partner), file: PICTURE })).toEqual({
    ...partner,
    description: 'Ferries',
    links: [{ title: 'Jobs', url: 'https://example.org/jobs' }],
    logoUrl: expect.stringMatching(/^\/api\/images\//),
  });
  expect(await scene.owner.call('GET /partners/:id/staff', at(partner))).toMatchObject([
    { id: staff.id, acceptsMeetings: true },
  ]);
  const stranger = { params: { id: partner.id, email: 'nobody@example.org' } };
  expect(await scene.host.refusal('PUT /partners/:id/staff/:email', stranger)).toEqual([
    404,
    'not_registered',
  ]);
});

it('names a presented session only to those who may see it, also on a device that has the list', async () => {
  const [partner, session] = [await addPartner(scene.host), await scene.session()];
  await scene.host.call('PUT /partners/:id/sessions/:sessionId', {
    params: { id: partner.id, sessionId: session.id },
  });
  const sync = async (cursor = ''): Promise<any> =>
    (await scene.owner.try('GET /sync', { query: { partners: cursor } })).body.partners;
  const first = await sync();
  expect(first.rows.find(({ id }: any) => id === partner.id).sessionIds).toEqual([session.id]);

  const group = await scene.add('POST /groups', { name: 'Board' });
  await scene.host.call('PATCH /sessions/:id', { ...at(session), body: { groupIds: [group.id] } });
  expect((await sync(first.cursor)).rows.find(({ id }: any) => id === partner.id).sessionIds).toEqual([]);
  expect(JSON.stringify(await scene.owner.call('GET /partners'))).not.toContain(session.id);
  expect(JSON.stringify(await scene.host.call('GET /partners'))).toContain(session.id);
});

it('shows of a scan only what the directory would, until the person agrees', async () => {
  const { staff, colleague, partner } = await booth();
  const open = await scene.person({ displayName: 'Olga Open' });
  const hidden = await scene.person({
    displayName: '=Hidden, Hana',
    organisation: 'Hushed Ltd',
    directoryVisible: false,
  });
  expect(await scanBadge(staff, partner, open)).toMatchObject({
    state: 'scanned',
    displayName: 'Olga Open',
    email: null,
  });
  const [scan, again] = await Promise.all([
    scanBadge(staff, partner, hidden, 'Wants a demo'),
    scanBadge(colleague, partner, hidden),
  ]);
  expect(again.id).toBe(scan.id);
  expect(await staff.call('GET /partners/:id/leads', at(partner))).toEqual([]);
  expect(await staff.refusal('GET /users/:id', at(hidden))).toEqual([404, 'not_found']);
  const known = JSON.stringify([scan, await saved(staff), await csvOf(staff, partner)]);
  for (const secret of [hidden.id, hidden.email, 'Hana', 'Hushed', open.email])
    expect(known).not.toContain(secret);
  expect(await forum.pushesTo(hidden)).toHaveLength(1);

  expect((await hidden.call('GET /me/partners')).consents).toMatchObject([
    { partnerId: partner.id, state: 'scanned' },
  ]);
  await hidden.call('PUT /partners/:id/consent', at(partner));
  expect(await colleague.call('GET /partners/:id/leads', at(partner))).toMatchObject([
    {
      email: hidden.email,
      organisation: 'Hushed Ltd',
      source: 'scan',
      notes: [{ text: 'Wants a demo', authorName: 'Sam Staff' }],
    },
  ]);
  const csv = await csvOf(colleague, partner);
  expect(csv).toContain(
    `"'=Hidden, Hana",${hidden.email},,Hushed Ltd,2027-05-04 10:00,Badge scan,Sam Staff: Wants a demo`,
  );
  expect(csv).not.toContain('Olga');
  const note = { params: { id: scan.id, noteId: scan.notes[0]!.id } };
  expect(await colleague.refusal('DELETE /leads/:id/notes/:noteId', note)).toEqual([403, 'forbidden']);
});

it('keeps leads and notes from everyone but the staff, and gives them to the person in their export', async () => {
  const [{ staff, colleague, partner }, rival] = [await booth(), await booth()];
  const [person, assistant] = [await scene.person(), await scene.person()];
  for (const principal of [staff, person])
    await principal.call('POST /assistants', { body: { userId: assistant.id } });
  const outsiders = [scene.owner, scene.host, rival.staff, assistant];
  const sockets = await Promise.all(outsiders.map((outsider) => outsider.connect()));
  const lead = await scanBadge(staff, partner, person, 'Plantednote');
  await person.call('PUT /partners/:id/consent', at(partner));
  await scanBadge(rival.staff, rival.partner, person);
  await scene.host.call('DELETE /partners/:id/staff/:email', {
    params: { id: partner.id, email: colleague.email },
  });

  for (const outsider of [...outsiders, colleague]) {
    for (const key of [
      'GET /partners/:id/leads',
      'GET /partners/:id/leads.csv',
      'GET /partners/:id/counts',
    ] as const)
      expect(await outsider.refusal(key, at(partner))).toEqual([403, 'forbidden']);
    const note = { params: { id: lead.id, noteId: 'mine' }, body: { text: 'Hello' } };
    expect(await outsider.refusal('PUT /leads/:id/notes/:noteId', note)).toEqual([404, 'not_found']);
    const seen = await Promise.all(
      (['GET /me/partners', 'GET /partners', 'GET /me/export'] as const).map((key) => outsider.try(key)),
    );
    const text = JSON.stringify([seen.map(({ body }) => body), sockets.map(({ received }) => received)]);
    for (const secret of ['Plantednote', lead.id, person.email]) expect(text).not.toContain(secret);
  }
  expect(await person.call('GET /me/export')).toMatchObject({
    sharedWithPartners: [
      { partner: partner.name, state: 'shared' },
      { partner: rival.partner.name, state: 'scanned' },
    ],
    partnerNotesAboutMe: [{ partner: partner.name, text: 'Plantednote' }],
  });

  const phone = await staff.connect();
  await person.call('DELETE /me');
  await expect.poll(() => phone.events('my-partners:changed')).not.toEqual([]);
  expect(await saved(staff)).toEqual([]);
  expect(
    await forum.ctx.db.selectFrom('leadNotes').selectAll().where('text', '=', 'Plantednote').execute(),
  ).toEqual([]);
});

it('keeps door volunteers from signing in as staff, present and future', async () => {
  const { staff, partner } = await booth();
  const [volunteer, future] = [await forum.addPerson({ doorVolunteer: true }), await scene.person()];
  expect((await volunteer.try('POST /desk/people/:id/sign-in', at(staff))).status).toBe(403);
  await volunteer.call('POST /desk/people/:id/sign-in', at(future));
  await scene.host.call('PUT /partners/:id/staff/:email', {
    params: { id: partner.id, email: future.email },
  });
  expect(await future.refusal('GET /partners/:id/leads', at(partner))).toEqual([401, 'unauthorized']);
  expect(await staff.call('GET /partners/:id/leads', at(partner))).toEqual([]);
});

it('counts each visitor once, accepted meetings with outsiders, and shared leads', async () => {
  const { staff, colleague, partner } = await booth();
  const [first, second] = [await scene.person(), await scene.person()];
  for (const person of [first, first, second, staff])
    await person.call('PUT /partners/:id/visit', at(partner));
  for (const [from, accepted] of [
    [first, true],
    [second, false],
    [colleague, true],
  ] as const) {
    const meeting = await from.call('POST /meetings', {
      body: { ...scene.freeSlot(), inviteeId: staff.id } as never,
    });
    if (accepted) await staff.call('POST /meetings/:id/accept', at(meeting));
  }
  await first.call('PUT /partners/:id/consent', at(partner));
  await scanBadge(staff, partner, second);
  const counts = { partnerId: partner.id, visits: 2, meetings: 1, leads: 1 };
  expect(await colleague.call('GET /partners/:id/counts', at(partner))).toEqual(counts);
  expect(await scene.host.call('GET /partner-counts')).toContainEqual(counts);
});

it('takes a withdrawn lead and its notes away, and lets no late scan or note bring it back', async () => {
  const { staff, colleague, partner } = await booth();
  const person = await scene.person();
  const body = {
    code: await badgeCodeOf(person),
    at: new Date(forum.clock.now()).toISOString(),
    note: { id: 'n', text: 'Keen' },
  };
  const scan = { ...at(partner), body };
  await staff.call('POST /partners/:id/scans', scan);
  const lead = await staff.call('POST /partners/:id/scans', scan);
  expect(lead.notes).toHaveLength(1);
  await person.call('PUT /partners/:id/consent', at(partner));
  const phone = await colleague.connect();

  await person.call('DELETE /partners/:id/consent', at(partner));
  await expect.poll(() => phone.events('my-partners:changed')).toEqual([{ asked: false }]);
  expect(await saved(colleague)).toEqual([]);
  expect(await csvOf(staff, partner)).not.toContain(person.email);
  expect((await person.call('GET /me/partners')).consents).toEqual([]);
  const lateNote = { params: { id: lead.id, noteId: 'late' }, body: { text: 'Late' } };
  expect(await staff.refusal('PUT /leads/:id/notes/:noteId', lateNote)).toEqual([404, 'not_found']);
  expect(await staff.refusal('POST /partners/:id/scans', { ...scan, body: { code: body.code } })).toEqual([
    409,
    'not_sharing',
  ]);

  forum.clock.advance(DAY + 1000);
  expect(await staff.refusal('POST /partners/:id/scans', scan)).toEqual([409, 'not_sharing']);
  expect(await scanBadge(staff, partner, person)).toMatchObject({ state: 'scanned', email: null, notes: [] });
  await person.call('PUT /blocks/:userId', { params: { userId: staff.id } });
  expect(await staff.refusal('POST /partners/:id/scans', scan)).toEqual([409, 'not_sharing']);
});
