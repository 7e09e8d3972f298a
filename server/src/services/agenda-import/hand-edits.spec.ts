import { expect, test } from 'vitest';
import { frabSchedule } from '../../../../test/support/frab-schedule';
import { MAY_FORUM } from '../../../../test/support/programmes';
import { ownForum } from '../../../../test/support/use-forum';

const file = (title: string, speaker: string) => ({
  name: 'schedule.xml',
  content: frabSchedule([{ id: 1, title, date: '2027-05-04T08:00:00Z', speakers: [speaker] }]).replace(
    '<person>',
    '<person id="7">',
  ),
});

test('an import applies what was previewed or nothing, and replaces only the hand edits that were agreed to', async () => {
  const { organiser } = await ownForum({ forum: MAY_FORUM });
  await organiser.call('POST /import/agenda', { file: file('Dikes', 'Li Wei') });
  const send = (body = {}, query = {}) =>
    organiser.try('POST /import/agenda', { file: file('Dams', 'Wei Li'), body, query });
  const [[session], [speaker]] = [
    await organiser.call('GET /sessions'),
    await organiser.call('GET /speakers'),
  ];
  const names = async () => [
    (await organiser.call('GET /sessions'))[0].title,
    (await organiser.call('GET /speakers'))[0].name,
  ];

  const { body: stale } = await send({}, { dryRun: true });
  expect(stale).toMatchObject({ changed: 1, changedSpeakers: 1, handEdits: [] });
  await organiser.call('PATCH /sessions/:id', { params: { id: session.id }, body: { title: 'Dikes!' } });
  await organiser.call('PATCH /speakers/:id', { params: { id: speaker.id }, body: { name: 'Dr Li' } });
  expect(await send({ fingerprint: stale.fingerprint })).toMatchObject({
    status: 409,
    body: { error: 'preview_changed' },
  });

  const { body: byScript } = await send();
  expect(byScript).toMatchObject({
    ...{ applied: true, changed: 0, changedSpeakers: 0 },
    handEdits: [
      { name: 'Dr Li', field: 'Speaker’s name', byHand: 'Dr Li', inFile: 'Wei Li', replaced: false },
      { name: 'Dikes!', field: 'Title', byHand: 'Dikes!', inFile: 'Dams', replaced: false },
    ],
  });
  expect(await names()).toEqual(['Dikes!', 'Dr Li']);

  const { fingerprint, handEdits } = (await send({}, { dryRun: true })).body;
  const { body: agreed } = await send({ fingerprint, replaceEdits: [handEdits[1].id] });
  expect(agreed.handEdits).toMatchObject([{ replaced: false }, { replaced: true }]);
  expect(await names()).toEqual(['Dams', 'Dr Li']);
});

test.each([true, false])(
  'a session deleted by hand stays deleted until the organiser agrees (ids: %s)',
  async (withIds) => {
    const { organiser } = await ownForum({ forum: MAY_FORUM });
    const load = (second: string, body = {}) => {
      const rows = [
        'id,title,start,end,room',
        '1,Dikes,2027-05-04 09:00,2027-05-04 10:00,A',
        `${second},2027-05-04 10:00,2027-05-04 11:00,A`,
      ];
      const content = rows.map((row) => (withIds ? row : row.replace(/^\w+,/, ''))).join('\n');
      return organiser.call('POST /import/agenda', { file: { name: 'agenda.csv', content }, body });
    };
    const titles = async () => (await organiser.call('GET /sessions')).map(({ title }) => title);
    const remove = async (title: string) => {
      const { id } = (await organiser.call('GET /sessions')).find((session) => session.title === title)!;
      await organiser.call('DELETE /sessions/:id', { params: { id } });
    };
    await load('2,Dams');
    await remove('Dams');

    const kept = await load('2,Dams');
    expect(kept).toMatchObject({
      added: 0,
      handEdits: [{ name: 'Dams', byHand: 'deleted', replaced: false }],
    });
    expect(await titles()).toEqual(['Dikes']);
    expect(await load('2,Dams', { replaceEdits: [kept.handEdits[0]!.id] })).toMatchObject({ added: 1 });
    expect(await load('2,Dams')).toMatchObject({ added: 0, unchanged: 2, handEdits: [] });

    await remove('Dams');
    expect(await load('3,Locks')).toMatchObject({ added: 1, handEdits: [] });
    expect(await titles()).toEqual(['Dikes', 'Locks']);
  },
);
