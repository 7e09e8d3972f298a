import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MAY_FORUM } from '../../../../../test/support/programmes';
import type { StoredProgramme } from '../../../types/import-plan';
import type { FileEntry, Programme } from '../../../types/programme-file';
import { phrasesInEnglish } from '../../../../../test/support/in-english';
import { pairNearest } from './pair-nearest';
import { planImport } from './plan-import';

const hour = (at: number) => Date.UTC(2027, 4, 4) + at * 3_600_000;
const people = new Map<string, FileEntry['speakers'][0]>();
const person = (name: string) =>
  people.get(name) ??
  people.set(name, { key: name, name, email: null, title: null, organisation: null, bio: '' }).get(name)!;
const entry = (key: string | null, title: string, at: number, more: Partial<FileEntry> = {}): FileEntry => ({
  ...{ key, title, description: '', type: 'talk', track: null, room: 'A', speakers: [], cancelled: false },
  ...{ start: hour(at), end: hour(at + 1), ...more },
});

/** A programme in memory, to which plans are applied as the database would. */
function agenda() {
  const stored: StoredProgramme = {
    sources: [],
    sessions: [],
    deleted: [],
    rooms: [],
    speakers: [],
    origins: [],
  };
  let ids = 0;
  function load(
    entries: FileEntry[],
    {
      source,
      fileName = `${ids}.csv`,
      replaceEdits,
      ...file
    }: Partial<Programme> & { source?: string; fileName?: string; replaceEdits?: string[] } = {},
  ) {
    const programme = {
      format: 'spreadsheet' as const,
      code: null,
      name: null,
      skipped: [],
      notes: [],
      assumedTimezone: null,
      entries,
      ...file,
    };
    const plan = planImport(programme, stored, {
      forum: MAY_FORUM,
      fileName,
      source,
      replaceEdits,
      newId: () => `id${++ids}`,
    });
    const { writes } = plan;
    stored.sources = [
      { ...plan.source, importedAt: 0 },
      ...stored.sources.filter(({ id }) => id !== plan.source.id),
    ];
    stored.rooms.push(...writes.newRooms);
    stored.speakers.push(...writes.newSpeakers.map((speaker) => ({ ...speaker, email: null })));
    for (const { id, patch } of writes.speakerUpdates)
      Object.assign(
        stored.speakers.find((each) => each.id === id)!,
        patch,
      );
    stored.origins = [
      ...new Map(
        [...stored.origins, ...writes.origins].map((each) => [each.source + each.key, each]),
      ).values(),
    ];
    stored.sessions.push(...structuredClone(writes.newSessions));
    for (const { id, patch, ...record } of writes.sessionUpdates)
      Object.assign(
        stored.sessions.find((each) => each.id === id)!,
        patch,
        record,
      );
    return phrasesInEnglish(plan, MAY_FORUM.timezone);
  }
  const lines = () =>
    stored.sessions.map(
      ({ title, start, cancelled }) => `${title}@${(start - hour(0)) / 3_600_000}${cancelled ? ' off' : ''}`,
    );
  return { stored, load, lines };
}
const same = { code: 'river' };

test('a hand edit stays also where the file changed that same field, until the organiser agrees', () => {
  const { stored, load } = agenda();
  load([entry('1', 'Dikes', 9, { description: 'Old', speakers: [person('Li')] })], same);
  Object.assign(stored.sessions[0]!, {
    title: 'Dikes!',
    end: hour(10.5),
    speakerIds: [],
    liveEnabled: false,
  });
  stored.speakers = [];

  const file = [entry('1', 'Dikes', 14, { description: 'New', speakers: [person('Li')] })];
  const first = load(file, same);
  expect(first.writes.sessionUpdates[0]?.patch).toEqual({ description: 'New' });
  expect(first.handEdits).toMatchObject([
    {
      name: 'Dikes!',
      field: 'Time',
      byHand: 'Tue 4 May, 11:00–12:30',
      inFile: 'Tue 4 May, 16:00–17:00',
      replaced: false,
    },
  ]);

  const plan = load(file, { ...same, replaceEdits: [first.handEdits[0]!.id] });
  expect(plan.writes.sessionUpdates[0]?.patch).toEqual({
    start: hour(14),
    end: hour(15),
  });
  expect(plan.writes.newSpeakers).toEqual([]);
  expect(plan.changes.map(({ kind, details }) => [kind, ...details])).toEqual([
    ['moved', 'Time: 11:00–12:30 → 16:00–17:00'],
    ['kept', 'Title: Dikes!', 'Speakers: none', 'Live features: off'],
  ]);
});

test('a kept edit of the room or speakers makes no room or speaker until the file’s are taken', () => {
  const { stored, load } = agenda();
  load([entry('1', 'A', 9, { speakers: [person('Li')] })], same);
  Object.assign(stored.sessions[0]!, { roomId: null, speakerIds: [] });
  const file = [entry('1', 'A', 9, { room: 'B', speakers: [person('Al')] })];
  expect(load(file, same).writes).toMatchObject({ newRooms: [], newSpeakers: [], origins: [] });
  const { writes, handEdits } = load(file, same);
  expect(Object.values(writes).flat()).toEqual([]);
  load(file, { ...same, replaceEdits: handEdits.map(({ id }) => id) });
  expect(stored.sessions[0]).toMatchObject({
    roomId: stored.rooms[1]!.id,
    speakerIds: [stored.speakers[1]!.id],
  });
});

test('a bio that another source gave, or that one export left out, is no hand edit', () => {
  const { stored, load } = agenda();
  const withBio = (bio: string) => [entry('1', 'A', 9, { speakers: [{ ...person('Li'), bio }] })];
  for (const [code, bio] of [
    ['a', 'One'],
    ['a', ''],
    ['a', 'Two'],
    ['b', 'Two'],
    ['b', 'Three'],
    ['a', 'Four'],
  ])
    expect(load(withBio(bio!), { code }).handEdits).toEqual([]);
  expect(stored.speakers).toMatchObject([{ bio: 'Four' }]);
});

test('through any series of edits and files, a hand edit is replaced only by agreement, and no change of the file is lost', () => {
  const value = fc.constantFrom('A', 'B', 'C');
  const step = fc.record({ by: fc.constantFrom('hand', 'file', 'agreed file'), value });
  fc.assert(
    fc.property(
      fc.constantFrom('title', 'description', 'name', 'bio'),
      fc.array(step, { maxLength: 10 }),
      (field, steps) => {
        const { stored, load } = agenda();
        const ofSpeaker = field === 'name' || field === 'bio';
        const fileWith = (text: string) => [
          entry('1', 'A', 9, {
            speakers: [{ ...person('Li'), ...(ofSpeaker && { [field]: text }) }],
            ...(!ofSpeaker && { [field]: text }),
          }),
        ];
        load(fileWith('A'), same);
        const target: any = ofSpeaker ? stored.speakers[0] : stored.sessions[0];
        let [lastFile, offered] = ['A', false];
        for (const { by, value } of steps) {
          if (by === 'hand') {
            target[field] = value;
            continue;
          }
          const ours = target[field];
          const disputed: boolean = ours !== value && (offered || (value !== lastFile && ours !== lastFile));
          const { handEdits } = load(fileWith(value), same);
          expect(handEdits.map(({ byHand, inFile }) => [byHand, inFile])).toEqual(
            disputed ? [[ours, value]] : [],
          );
          expect(target[field]).toBe(disputed || value === lastFile ? ours : value);
          [lastFile, offered] = [value, disputed && by === 'file'];
          if (!disputed || offered) continue;
          load(fileWith(value), { ...same, replaceEdits: [handEdits[0]!.id] });
          expect(target[field]).toBe(value);
        }
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('a removed session returns, but what was cancelled or restored by hand stays so', () => {
  const { stored, load, lines } = agenda();
  const all = [entry('1', 'A', 9), entry('2', 'B', 10), entry('3', 'C', 11), entry('4', 'D', 12)];
  load(all, same);
  stored.sessions[2]!.cancelled = true;
  expect(load(all.slice(0, 1), same).counts).toMatchObject({ removed: 2, unchanged: 1 });
  stored.sessions[3]!.cancelled = false;
  expect(load(all.slice(0, 1), same).counts.removed).toBe(0);
  expect(load(all, same).counts).toMatchObject({ added: 0, changed: 1 });
  expect(lines()).toEqual(['A@9', 'B@10', 'C@11 off', 'D@12']);
});

test('two entries that share an id are both kept, and each keeps its own session', () => {
  const { load, lines } = agenda();
  load([entry('7', 'A', 9), entry('7', 'B', 10), entry('7', 'B', 15)], same);
  load([entry('7', 'B', 16), entry('7', 'B', 9), entry('7', 'A renamed', 12)], same);
  expect(lines()).toEqual(['A renamed@12', 'B@9', 'B@16']);
});

test('entries with no id are matched by title, then by nearest time', () => {
  const { load, lines } = agenda();
  const [li, al] = [{ speakers: [person('Li')] }, { speakers: [person('Al')] }];
  load(
    [
      entry(null, 'Yoga', 7),
      entry(null, 'Yoga', 31),
      entry(null, 'Yoga', 55),
      entry(null, 'Typo', 9, li),
      entry(null, 'Dropped', 10, li),
    ],
    same,
  );
  load(
    [
      entry(null, 'YOGA', 56),
      entry(null, 'Yoga', 30),
      entry(null, 'Mended', 9, li),
      entry(null, 'Stand-in', 10, al),
    ],
    same,
  );
  expect(lines()).toEqual(['Yoga@7 off', 'Yoga@30', 'YOGA@56', 'Mended@9', 'Dropped@10 off', 'Stand-in@10']);
});

test('ids that are new in every export do not cost the bookmarks', () => {
  const { load } = agenda();
  load([entry('x1', 'A', 9), entry('x2', 'B', 10)]);
  expect(load([entry('y1', 'A', 9), entry('y2', 'B', 11)]).counts).toMatchObject({
    added: 0,
    removed: 0,
    changed: 1,
  });
});

test('a faulty entry spares its session, and a withdrawn one does not', () => {
  const { load, lines } = agenda();
  load([entry('1', 'A', 9), entry('2', 'B', 10), entry('3', 'C', 11)], same);
  const skipped = [
    { key: '2', faulty: true },
    { key: '3', faulty: false },
  ].map((each) => ({ where: '', title: '', reason: '', ...each }));
  expect(load([entry('1', 'A', 9)], { ...same, skipped }).notes).toEqual([
    expect.stringMatching(/^1 session is left unchanged/),
  ]);
  expect(lines()).toEqual(['A@9', 'B@10', 'C@11 off']);
});

test('renamed rooms and edited speakers are recognised, and namesakes are kept apart', () => {
  const { stored, load } = agenda();
  stored.speakers.push({
    id: 'own',
    name: 'al po',
    title: 'Chair',
    organisation: null,
    bio: '',
    email: null,
  });
  const li = { ...person('Li'), bio: 'Old' };
  const al = { ...person('Al Po'), title: 'Other', bio: 'Bio' };
  load([entry('1', 'A', 9, { speakers: [li, al, { ...li, key: 'second' }] })], same);
  expect(stored.speakers).toMatchObject([{ title: 'Chair', bio: 'Bio' }, { name: 'Li' }, { name: 'Li' }]);
  stored.rooms[0]!.name = 'Main hall';
  stored.speakers[1]!.name = 'Dr Li';

  const { writes } = load([entry('2', 'B', 10, { speakers: [{ ...li, bio: 'New' }] })], same);
  expect(writes).toMatchObject({
    newRooms: [],
    newSpeakers: [],
    newSessions: [{ roomId: stored.rooms[0]!.id }],
  });
  expect(stored.speakers[1]).toMatchObject({ name: 'Dr Li', bio: 'New' });
});

describe('sources', () => {
  const lunch = entry('9', 'Lunch', 12, { type: 'break' });
  const first = [entry('1', 'Opening', 9), entry('2', 'Dikes', 10), entry('3', 'Dams', 11), lunch];
  const other = [
    entry('1', 'Opening', 33),
    entry('2', 'Soil', 10, { room: 'B' }),
    entry('3', 'Roots', 11, { room: 'B' }),
    lunch,
  ];
  test.each([
    [
      'a later export under another name',
      [entry('1', 'Welcome', 9), entry('2', 'Dikes', 14), entry('4', 'New', 16)],
      {},
      {},
      1,
    ],
    ['a file cut down to one row', first.slice(1, 2), {}, {}, 1],
    ['another sheet with the same ids, opening and lunch', other, {}, {}, 2],
    ['the same code with nothing else in common', other, same, same, 1],
    ['another code with everything in common', first, same, { code: 'soil' }, 2],
    [
      'the same file name with nothing in common',
      other.slice(1),
      { fileName: 'export.csv' },
      { fileName: 'export.csv' },
      2,
    ],
    ['the organiser’s choice of a separate programme', first, {}, { source: 'new' }, 2],
    [
      'the organiser’s choice of an earlier import',
      other,
      {},
      { source: 'id1', format: 'icalendar' as const },
      1,
    ],
  ])('%s', (_name, entries, before, after, sources) => {
    const { stored, load } = agenda();
    load(first, before);
    load(entries, after);
    expect(stored.sources).toHaveLength(sources);
  });
});

test('after any series of files the agenda is the last one, and importing that again writes nothing', () => {
  const anyEntry = fc
    .tuple(
      fc.constantFrom(null, '1', '2', '3'),
      fc.constantFrom('A', 'B', 'C'),
      fc.nat(3),
      fc.constantFrom('A', 'B', null),
      fc.subarray(['Li', 'Al']),
      fc.boolean(),
    )
    .map(([key, title, at, room, names, cancelled]) =>
      entry(key, title, at, { room, speakers: names.map(person), cancelled }),
    );
  fc.assert(
    fc.property(
      fc.array(fc.array(anyEntry, { minLength: 1, maxLength: 8 }), { minLength: 1, maxLength: 4 }),
      (files) => {
        const { stored, load } = agenda();
        for (const file of files) {
          const { added, changed, unchanged } = load(file, same).counts;
          expect(added + changed + unchanged).toBe(file.length);
        }
        const on = (all: { title: string; start: number; cancelled: boolean }[]) =>
          all
            .filter((each) => !each.cancelled)
            .map((each) => each.title + each.start)
            .sort();
        expect(on(stored.sessions)).toEqual(on(files.at(-1)!));
        expect(Object.values(load(files.at(-1)!, same).writes).flat()).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 400 },
  );
});

test('pairing agrees with trying every pair', () => {
  const starts = fc
    .uniqueArray(fc.nat(40), { maxLength: 12 })
    .map((powers) => powers.map((power) => ({ start: 2 ** power })));
  fc.assert(
    fc.property(starts, fc.nat(12), (all, cut) => {
      const [left, right] = [all.slice(0, cut), all.slice(cut)];
      const taken = new Set<object>();
      const expected = left
        .flatMap((a) => right.map((b) => [a, b] as const))
        .sort(([a, b], [c, d]) => Math.abs(a.start - b.start) - Math.abs(c.start - d.start))
        .filter(([a, b]) => !taken.has(a) && !taken.has(b) && taken.add(a).add(b));
      expect(pairNearest(left, right)).toEqual(expected);
    }),
    { seed: 1 },
  );
});
