import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { temporaryFolder } from '../../../../test/support/temporary';
import { openSqlite } from './sqlite';

const countTo = (last: number) =>
  sql<{ n: number }>`
    with recursive numbers(n) as (select 1 union all select n + 1 from numbers where n < ${last})
    select n from numbers`;

it('answers queries that overlap with all their own rows, sees commits, and outlives a failure', async () => {
  const store = openSqlite(temporaryFolder(), () => undefined);
  onTestFinished(() => store.close());

  const sizes = [4000, 1, 4001];
  const answers = await Promise.all(sizes.map((size) => countTo(size).execute(store.scans)));
  expect(answers.map(({ rows }) => [rows.length, rows.at(-1)?.n])).toEqual(sizes.map((size) => [size, size]));

  const notes = sql`select * from notes`;
  await expect(notes.execute(store.scans)).rejects.toThrow('no such table');
  await store.write((tx) => sql`create table notes as select 'kept' as text`.execute(tx));
  expect((await notes.execute(store.scans)).rows).toEqual([{ text: 'kept' }]);
  await expect(sql`delete from notes returning *`.execute(store.scans)).rejects.toThrow('readonly');
});
