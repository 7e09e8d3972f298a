import { expect, test } from 'vitest';
import { ownForum } from '../../../../test/support/use-forum';

const MAY = { forum: { startDate: '2027-05-04', endDate: '2027-05-06' } };
const upload = (content: string, body?: object, query = {}) => ({
  file: { name: 'a.csv', content },
  body,
  query,
});

test('unknown headers are refused for a script, open in a preview, and are remembered for their source', async () => {
  const { organiser } = await ownForum(MAY);
  const send = (...args: Parameters<typeof upload>) => organiser.call('POST /import/agenda', upload(...args));
  const file = 'Aihe;Alku;Loppu\nKnots;04/05/2027 9:00;9:30';
  await expect(send(file)).rejects.toThrow(/needs a header row/);
  const { understood, added } = await send(file, { mapping: {} }, { dryRun: true });
  expect([added, understood.tables[0].columns[0]]).toEqual([
    0,
    { key: 'aihe', name: 'Aihe', examples: ['Knots'], field: null },
  ]);

  const columns = { aihe: 'title', alku: 'start', loppu: 'end' };
  await send(file, { mapping: { columns, answers: { dateOrder: 'dmy' } } });
  expect(await send('Alku;Aihe;Loppu\n04/05/2027 9:00;Knots;9:45')).toMatchObject({
    changed: 1,
    understood: { remembered: true },
  });
  // Another programme with these headers gets the columns, but is asked about its own dates.
  await expect(send('Aihe;Alku;Loppu\nSails;05/06/2027 9:00;9:30')).rejects.toThrow(/dateOrder=dmy/);
});

test('a list fills groups, ticket codes and profiles, and its columns are remembered', async () => {
  const forum = await ownForum();
  const send = (...args: Parameters<typeof upload>) =>
    forum.organiser.call('POST /import/participants', upload(...args));
  const head = 'email,groups,Ticket type,Barcode,Country,Languages,Website,Nimi';
  const file = `${head}\nada@example.org,Press; Crew,VIP,c1,Sweden,sv; French,https://example.org/,Ada Ek`;
  expect(await send(file, {}, { dryRun: true })).toMatchObject({
    newGroups: ['Press', 'Crew', 'VIP'],
    notes: [{ row: 0, reason: 'Columns that are not used: Nimi.' }],
  });
  await send(file, { mapping: { columns: { nimi: 'name' } } });
  expect(await send(file)).toMatchObject({ unchanged: 1, newGroups: [] });
  expect(await send(`${head}\nada@example.org,press;Board,,,,,,Ada Lind`)).toMatchObject({ changed: 1 });

  const groups = await forum.organiser.call('GET /groups', { query: { member: 'ada@example.org' } });
  expect(groups.map(({ name }: { name: string }) => name)).toEqual(['Board', 'Press']);
  const rows = forum.ctx.db.selectFrom('participants').selectAll().where('email', '=', 'ada@example.org');
  expect(await rows.execute()).toMatchObject([
    { name: 'Ada Lind', country: 'SE', languages: '["sv","fr"]', link: 'https://example.org/' },
  ]);
  expect(await forum.ctx.db.selectFrom('ticketCodes').selectAll().execute()).toHaveLength(1);
});

test('a later list ends the memberships that a list gave, and no others', async () => {
  const forum = await ownForum(MAY);
  const { organiser } = forum;
  const email = 'ada@example.org';
  const send = (cells: string, query = {}) =>
    organiser.call(
      'POST /import/participants',
      upload(`email,groups,Ticket type\n${email},${cells}`, {}, query),
    );
  const own = () => organiser.call('GET /groups', { query: { member: email } });
  const names = async () => (await own()).map(({ name }) => name);
  await send('Crew;Press,VIP');
  const [crew, , vip] = await own();
  const board = await organiser.call('POST /groups', { body: { name: 'Board' } });
  for (const { id } of [board, crew!])
    await organiser.call('PUT /groups/:id/members/:email', { params: { id, email } });
  const times = { start: '2027-05-04T09:00:00Z', end: '2027-05-04T10:00:00Z' };
  const { id } = await organiser.call('POST /sessions', {
    body: { title: 'Closed', type: 'talk', ...times, groupIds: [vip!.id] },
  });
  const ada = await forum.signIn(email);
  const status = async () => (await ada.try('GET /sessions/:id', { params: { id } })).status;

  expect(await send(',')).toMatchObject({ unchanged: 1 });
  expect(await send('press;Board,', { dryRun: true })).toMatchObject({ changed: 1 });
  expect([await names(), await status()]).toEqual([['Board', 'Crew', 'Press', 'VIP'], 200]);
  expect(await send('press;Board,')).toMatchObject({ changed: 1 });
  expect([await names(), await status()]).toEqual([['Board', 'Crew', 'Press'], 404]);
  await send(',Standard');
  expect(await names()).toEqual(['Board', 'Crew', 'Standard']);
  expect(await send(',Standard')).toMatchObject({ unchanged: 1 });
});

test('an audience column closes sessions, asks about an unknown group, and opens nothing by a blank', async () => {
  const { organiser } = await ownForum(MAY);
  const { id } = await organiser.call('POST /groups', { body: { name: 'Press' } });
  const send = (audience: string, body?: object) =>
    organiser.call(
      'POST /import/agenda',
      upload(`Title,Start,End,Audience\nBriefing,2027-05-04 9:00,9:30,${audience}`, body),
    );
  const audiences = async () =>
    (await organiser.call('GET /sessions')).map(({ groupIds = [] }: { groupIds?: string[] }) => groupIds);

  await expect(send('Media')).rejects.toThrow(/does not have: Media/);
  expect(await audiences()).toEqual([]);
  await send('Media', { mapping: { answers: { 'group:media': id } } });
  for (const audience of ['Media', 'press', '']) expect(await send(audience)).toMatchObject({ unchanged: 1 });
  expect(await audiences()).toEqual([[id]]);
  expect((await send('Everyone')).groups[0].items[0].details).toEqual(['Audience: Press → everyone']);
  expect(await audiences()).toEqual([[]]);
});
