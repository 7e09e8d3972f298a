import { expect, it } from 'vitest';
import type { Db } from '../../types/database';
import { batchedRead } from './batched-read';

it('gives each caller their own rows once, also across chunks, and never shares a query between connections', async () => {
  const people = Array.from({ length: 1500 }, (_, index) => `p${index}`);
  const pairs = people.slice(0, 750).map((one, index) => [one, people[1499 - index]!]);
  const [reader, transaction] = [{} as Db, {} as Db];
  const queried: Db[] = [];
  const read = batchedRead(
    async (db, keys) => {
      queried.push(db);
      const wanted = new Set(keys);
      return pairs.filter((pair) => pair.some((one) => wanted.has(one)));
    },
    (pair) => pair,
  );

  const [inTransaction, ...answers] = await Promise.all([
    read(transaction, ['p0', 'p0', 'nobody']),
    ...people.map((one) => read(reader, [one])),
  ]);
  expect(inTransaction).toEqual([['p0', 'p1499']]);
  expect(answers).toEqual([...pairs, ...pairs.toReversed()].map((pair) => [pair]));
  expect(queried.map((db) => db === reader).sort()).toEqual([false, true, true]);
});
