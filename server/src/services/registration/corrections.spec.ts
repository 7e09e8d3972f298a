import { expect, test, vi } from 'vitest';
import { ORGANISER, type TestForum } from '../../../../test/support/forum';
import { ownForum } from '../../../../test/support/use-forum';
import { recoverCorrections } from '../../../migrations/0021-previews';

const LIST =
  'email,role,name\nada@exmaple.org,participant,Ada\nbo@example.org,participant,Bo\ncy@example.org,participant,Cy';

const send = (forum: TestForum, content: string, body = {}, query = {}) =>
  forum.organiser.try('POST /import/participants', { file: { name: 'list.csv', content }, body, query });
const people = async (forum: TestForum): Promise<any[]> =>
  (await forum.organiser.call('GET /desk/people')).items.filter(({ email }: any) => email !== ORGANISER);
const lines = async (forum: TestForum) =>
  (await people(forum)).map(({ email, role, name }) => `${email} ${role} ${name}`).sort();

test('corrections at the help desk survive a re-import, until the organiser agrees to replace them', async () => {
  const forum = await ownForum();
  const { organiser } = forum;
  await send(forum, LIST);
  const file = `${LIST.replace('Ada', 'Ada Ek')}\ndi@example.org,participant,D.`;
  const { body: stale } = await send(forum, file, {}, { dryRun: true });
  const [ada, bo, cy] = (await people(forum)).map(({ id }) => ({ id }));
  for (const email of ['ada@example.net', 'ada@example.org'])
    await organiser.call('PATCH /desk/people/:id', { params: ada, body: { email } });
  await organiser.call('PATCH /desk/people/:id', { params: bo, body: { role: 'speaker' } });
  await organiser.call('DELETE /desk/people/:id', { params: cy });
  await organiser.call('POST /desk/people', { body: { email: 'di@example.org', name: 'Di Oh' } });
  expect((await send(forum, file, { fingerprint: stale.fingerprint })).body.error).toBe('preview_changed');

  expect((await send(forum, file)).body).toMatchObject({
    ...{ imported: 3, added: 0, changed: 1, skipped: 1, problems: [{ row: 4, value: 'cy@example.org' }] },
    handEdits: [
      { name: 'Ada Ek (ada@exmaple.org)', field: 'Address', byHand: 'ada@example.org', replaced: false },
      { name: 'Cy (cy@example.org)', field: 'Registration', byHand: 'removed', replaced: false },
      {
        name: 'Bo (bo@example.org)',
        field: 'Role',
        byHand: 'speaker',
        inFile: 'participant',
        replaced: false,
      },
      { field: 'Name', byHand: 'Di Oh', inFile: 'D.', replaced: false },
    ],
  });
  const kept = [
    'ada@example.org participant Ada Ek',
    'bo@example.org speaker Bo',
    'di@example.org participant Di Oh',
  ];
  expect(await lines(forum)).toEqual(kept);
  expect((await send(forum, 'email\nada@exmaple.org\nada@example.org')).body).toMatchObject({
    imported: 1,
    skipped: 1,
  });
  expect((await send(forum, 'Email,Status\nada@exmaple.org,Refunded')).body.cancelled).toMatchObject([
    { email: 'ada@example.org' },
  ]);

  const { fingerprint, handEdits } = (await send(forum, file, {}, { dryRun: true })).body;
  await send(forum, file, { fingerprint, replaceEdits: [handEdits[1].id, handEdits[2].id] });
  expect(await lines(forum)).toEqual([
    kept[0],
    'bo@example.org participant Bo',
    'cy@example.org participant Cy',
    kept[2],
  ]);
  expect((await send(forum, 'email,role\nbo@example.org,partner\ncy@example.org,')).body).toMatchObject({
    changed: 1,
    handEdits: [],
  });
});

test('a correction made while a list is being saved stays', async () => {
  const forum = await ownForum();
  await send(forum, 'email,name\nada@exmaple.org,Ada');
  const [{ id }] = await people(forum);
  const write = forum.ctx.write;
  vi.spyOn(forum.ctx, 'write').mockImplementationOnce(async (work) => {
    await forum.organiser.call('PATCH /desk/people/:id', {
      params: { id },
      body: { email: 'ada@example.org' },
    });
    return write(work);
  });
  await send(forum, 'email,name\nada@exmaple.org,Ada');
  expect(await lines(forum)).toEqual(['ada@example.org participant Ada']);
});

test('a list does not give back the organiser role that the help desk took away', async () => {
  const forum = await ownForum();
  const list = () => send(forum, 'email,role,name\nbo@example.org,organiser,Bo', { confirmOrganisers: true });
  await list();
  const [{ id }] = await people(forum);
  await forum.organiser.call('PATCH /desk/people/:id', { params: { id }, body: { role: 'speaker' } });
  expect((await list()).body.notes).toMatchObject([
    { reason: 'Stays a speaker. Change this role at the help desk.' },
  ]);
  expect(await lines(forum)).toEqual(['bo@example.org speaker Bo']);
});

test('the upgrade from 1.0.0 finds the corrections in the log', async () => {
  const forum = await ownForum();
  await send(forum, 'email,role,name\nada@example.org,speaker,Ada\nbo@example.org,participant,Bo');
  const log = [
    ['person.role-changed', 'Changed the role of ada@exmaple.org from participant to speaker.'],
    ['person.email-changed', 'Changed the address ada@exmaple.org to ada@example.net.'],
    ['person.email-changed', 'Changed the address ada@example.net to ada@example.org.'],
    ['person.removed', 'Removed bo@example.org.'],
    ['person.removed', 'Removed cy@example.org.'],
  ];
  await forum.ctx.write(async (tx) => {
    const rows = log.map(([action, detail], at) => ({
      id: `${at}`,
      at,
      actorEmail: ORGANISER,
      action: action!,
      detail: detail!,
    }));
    await tx.insertInto('auditLog').values(rows).execute();
    await recoverCorrections(tx as any);
  });
  expect((await send(forum, LIST)).body.handEdits.map(({ field }: any) => field)).toEqual([
    'Address',
    'Registration',
    'Role',
  ]);
  expect(await lines(forum)).toEqual(['ada@example.org speaker Ada', 'bo@example.org participant Bo']);
});
