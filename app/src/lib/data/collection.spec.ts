import { signal } from '@angular/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Collection, type SavedCollection } from './collection';

type Row = { id: string; rev: number };

function setUp() {
  const online = signal(true);
  const saved: SavedCollection<Row>[] = [];
  const collection = new Collection<Row>({
    online,
    refresh: async () => undefined,
    save: (copy) => saved.push(copy),
  });
  return { collection, online, saved };
}

const whole = (rev: number, rows: Row[]) => ({ cursor: `c${rev}`, rev, full: true, rows, removed: [] });

test('the state follows the network until there are rows, and then stays ready', () => {
  const { collection, online } = setUp();
  expect(collection.state()).toBe('loading');
  collection.beginRefresh().fail(new Error('500'));
  expect(collection.state()).toBe('error');
  online.set(false);
  expect(collection.state()).toBe('offline');
  collection.restore(whole(1, []));
  expect(collection.state()).toBe('ready');
});

test('an event is saved under the old cursor, so that a missed one is still fetched', () => {
  const { collection, saved } = setUp();
  collection.restore(whole(1, [{ id: 'a', rev: 1 }]));
  collection.apply(3, [{ id: 'b', rev: 3 }], ['a']);
  expect(saved.at(-1)).toMatchObject({ cursor: 'c1', rows: [{ id: 'b', rev: 3 }] });
});

test('after a restore from backup, the server wins although its revision is lower', () => {
  const { collection } = setUp();
  collection.restore(whole(8, []));
  collection.apply(9, [{ id: 'a', rev: 9 }]);
  collection.beginRefresh().finish(whole(2, [{ id: 'b', rev: 2 }]));
  expect(collection.rows()).toEqual([{ id: 'b', rev: 2 }]);
});

test('however events and an answer in flight overtake each other, the newest rows show', () => {
  const write = fc.record({ id: fc.constantFrom('a', 'b', 'c'), remove: fc.boolean(), arrives: fc.nat(100) });
  fc.assert(
    fc.property(
      fc.array(write, { maxLength: 10 }),
      fc.nat(10),
      fc.nat(100),
      (writes, read, answerArrives) => {
        const rowsAt = (rev: number) => {
          const rows = new Map<string, Row>();
          writes
            .slice(0, rev)
            .forEach(({ id, remove }, at) => (remove ? rows.delete(id) : rows.set(id, { id, rev: at + 1 })));
          return rows;
        };
        const { collection } = setUp();
        const refresh = collection.beginRefresh();
        const rev = Math.min(read, writes.length);
        const arrivals = writes.map(({ id, remove, arrives }, at) => ({
          arrives,
          run: () => collection.apply(at + 1, remove ? [] : [{ id, rev: at + 1 }], remove ? [id] : []),
        }));
        arrivals.push({
          arrives: answerArrives,
          run: () => refresh.finish(whole(rev, [...rowsAt(rev).values()])),
        });
        for (const { run } of arrivals.sort((a, b) => a.arrives - b.arrives)) run();
        expect(collection.byId()).toEqual(rowsAt(writes.length));
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
