import { expect, it } from 'vitest';
import type { Person } from '../../../../test/support/forum';
import { agree, at, invite, MEETING_FORUM, on, terms } from '../../../../test/support/meetings';
import { useForum } from '../../../../test/support/use-forum';

const forum = useForum(MEETING_FORUM);

let serial = 0;
async function addArea(tables: number, rest: object = {}) {
  const body = { name: `Lounge ${++serial}`, tables, ...rest };
  const area = await forum.organiser.call('POST /meeting-areas', { body });
  return { area, there: { meetingPoint: area.name } };
}
const change = (area: { id: string }, body: object) =>
  forum.organiser.call('PATCH /meeting-areas/:id', on(area, body));
const first = async (person: Person) => (await person.call('GET /meetings'))[0]!;
const offered = async (from: Person, to: Person, query: object) =>
  (await from.call('GET /meetings/slots', { query: { inviteeId: to.id, ...query } }))[1]!.slots;

it('gives three meetings at three tables for 50 racing acceptances', async () => {
  const { there } = await addArea(3);
  const people = await forum.addPeople(100);
  const requests = await Promise.all(
    people.slice(0, 50).map((from, index) => invite(from, people[50 + index]!, '10:00', there)),
  );
  const answers = await Promise.all(
    requests.map((request, index) => people[50 + index]!.try('POST /meetings/:id/accept', on(request))),
  );
  expect(
    answers
      .filter(({ status }) => status === 200)
      .map(({ body }) => body.table)
      .sort(),
  ).toEqual([1, 2, 3]);
  expect(answers.filter(({ status, body }) => status === 409 && body.error === 'no_table')).toHaveLength(47);
  const stored = await forum.ctx.db
    .selectFrom('meetings')
    .select('table')
    .where('state', '=', 'accepted')
    .execute();
  expect(stored.map(({ table }) => table).sort()).toEqual([1, 2, 3]);
});

it('offers only times with a free table within the hours, and frees a table on cancellation', async () => {
  const { there } = await addArea(1, { opens: '10:00', closes: '11:15' });
  const [ana, ben, cy, di] = await forum.addPeople(4);
  const meeting = await agree(ana!, ben!, '10:15', there);
  expect(await offered(cy!, di!, there)).toEqual([
    { start: at('10:00'), longestMin: 15 },
    { start: at('10:45'), longestMin: 30 },
    { start: at('11:00'), longestMin: 15 },
  ]);
  for (const time of ['10:00', '09:30', '11:00']) {
    const body = { inviteeId: di!.id, ...terms(time, there) };
    expect(await cy!.refusal('POST /meetings', { body })).toEqual([409, 'no_table']);
  }
  expect(await ana!.call('POST /meetings/:id/cancel', on(meeting))).toMatchObject({ table: null });
  expect(await agree(cy!, di!, '10:00', there)).toMatchObject({ table: 1 });
  expect(await agree(ana!, ben!, '10:00', { meetingPoint: 'Registration desk' })).toMatchObject({
    table: null,
  });
});

it('keeps a person at their table for meetings in a row, and lets a moved meeting use its own', async () => {
  const { there } = await addArea(2);
  const [ana, ben, cy, di, ed] = await forum.addPeople(5);
  const other = await agree(ana!, ben!, '10:00', there);
  expect(await agree(cy!, di!, '10:00', there)).toMatchObject({ table: 2 });
  expect(await agree(ed!, cy!, '10:30', there)).toMatchObject({ table: 2 });

  const proposal = await ana!.call('POST /meetings/:id/propose', on(other, terms('10:15', there)));
  expect(await ben!.call('POST /meetings/:id/accept', on(proposal))).toMatchObject({ table: 1 });
  expect(await first(ana!)).toMatchObject({ state: 'cancelled', table: null });
  expect(String(await ana!.call('GET /me/calendar'))).toContain(`${there.meetingPoint}\\, table 1`);
});

it('cancels nothing when an area shrinks, grows, is renamed or is deleted', async () => {
  const { area, there } = await addArea(3);
  const people = await forum.addPeople(8);
  const pairs = [0, 2, 4].map((index) => people.slice(index, index + 2) as [Person, Person]);
  const meetings = [];
  for (const [from, to] of pairs) meetings.push(await agree(from, to, '10:00', there));
  const request = await invite(people[6]!, people[7]!, '12:00', there);
  await people[0]!.call('POST /meetings/:id/cancel', on(meetings[0]!));
  const seats = () => Promise.all([people[2]!, people[4]!].map(first));

  await change(area, { tables: 2 });
  expect(await seats()).toMatchObject([{ table: 2 }, { table: 1 }]);
  expect(await change(area, { tables: 1 })).toMatchObject({ booked: 2, withoutTable: 1 });
  expect(await seats()).toMatchObject([{ state: 'accepted', table: null, tableLost: true }, { table: 1 }]);
  expect((await forum.mail.next(people[2]!.email)).text).toContain('no longer has a table');

  await change(area, { tables: 2, name: 'Winter garden' });
  expect(await seats()).toMatchObject([
    { table: 2, tableLost: false, meetingPoint: 'Winter garden' },
    { table: 1 },
  ]);
  expect(await people[7]!.call('POST /meetings/:id/accept', on(request))).toMatchObject({
    meetingPoint: 'Winter garden',
    table: 1,
  });
  await change(area, { closes: '12:15' });
  expect(await first(people[7]!)).toMatchObject({ state: 'accepted', tableLost: true });

  await forum.organiser.call('DELETE /meeting-areas/:id', on(area));
  expect(await first(people[4]!)).toMatchObject({
    state: 'accepted',
    table: null,
    tableLost: true,
    areaId: null,
  });
});

it('seats the meetings of a plain point that becomes an area, and refuses bad areas', async () => {
  await forum.organiser.call('PATCH /forum', { body: { meetingPoints: ['Registration desk', 'Terrace'] } });
  const [ana, ben] = await forum.addPeople(2);
  await agree(ana!, ben!, '10:00', { meetingPoint: 'Terrace' });
  await addArea(1, { name: 'Terrace' });
  expect(await first(ana!)).toMatchObject({ table: 1 });
  const refusal = (body: object) =>
    forum.organiser.refusal('POST /meeting-areas', { body: { name: 'New', tables: 1, ...body } });
  expect(await refusal({ name: 'terrace' })).toEqual([409, 'name_taken']);
  for (const body of [
    { tables: 0 },
    { opens: '07:45' },
    { closes: '10:10' },
    { opens: '12:00', closes: '12:00' },
    { hostEmails: ['nobody@example.org'] },
  ])
    expect(await refusal(body)).toEqual([400, 'invalid']);
});

it('shows hosts a live sheet with names and no note, and nobody else', async () => {
  const [host, ana, ben] = await forum.addPeople(3, (index) => ({
    displayName: ['Host', 'Ana', 'Ben'][index],
  }));
  const { area, there } = await addArea(2, { hostEmails: [host!.email] });
  const socket = await host!.connect();
  const sheet = { ...on(area), query: { date: '2031-05-07' } };
  await invite(ben!, ana!, '12:00', there);
  const meeting = await agree(ana!, ben!, '10:00', { ...there, note: 'Planted' });
  expect(await host!.call('GET /meeting-areas/:id/sheet', sheet)).toEqual({
    ...{ name: area.name, date: '2031-05-07' },
    meetings: [{ id: meeting.id, start: at('10:00'), end: at('10:30'), table: 1, names: ['Ana', 'Ben'] }],
  });
  for (const other of [ana!, forum.organiser])
    expect(await other.refusal('GET /meeting-areas/:id/sheet', sheet)).toEqual([403, 'forbidden']);
  expect(JSON.stringify(await ana!.call('GET /meeting-areas'))).not.toContain('@');
  expect(JSON.stringify(await host!.call('GET /me/export'))).not.toContain('Planted');

  await ben!.call('POST /meetings/:id/cancel', on(meeting));
  await expect
    .poll(() => socket.events('area-sheet:changed'))
    .toEqual([{ areaId: area.id }, { areaId: area.id }]);
  expect((await host!.call('GET /meeting-areas/:id/sheet', sheet)).meetings).toEqual([]);
});
