import { setTimeout as sleep } from 'node:timers/promises';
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

async function storeOfNotes() {
  const store = openSqlite(temporaryFolder(), () => undefined);
  onTestFinished(() => store.close());
  await store.write((tx) => sql`create table notes (text text unique)`.execute(tx));
  const notes = async () =>
    (await sql<{ text: string }>`select text from notes order by rowid`.execute(store.db)).rows.map(
      ({ text }) => text,
    );
  return { store, notes };
}

const note = (text: string) => sql`insert into notes values (${text})`;

it('goes on reading during a long write, and keeps other writes waiting until it is committed', async () => {
  const { store, notes } = await storeOfNotes();
  const seen: Promise<string[]>[] = [];
  let later: Promise<unknown> | undefined;

  const affected = await store.longWrite(async (tx) => {
    const { numAffectedRows } = await note('first').execute(tx);
    later = store.write((other) => note('third').execute(other));
    await sleep(30);
    seen.push(notes());
    await note('second').execute(tx);
    tx.afterCommit(() => seen.push(notes()));
    return numAffectedRows;
  });
  await later;

  expect(affected).toBe(1n);
  expect(await Promise.all(seen)).toEqual([[], ['first', 'second']]);
  expect(await notes()).toEqual(['first', 'second', 'third']);
});

it('keeps nothing of a long write that fails, also if its work ignores the failure', async () => {
  const { store, notes } = await storeOfNotes();
  const ran: string[] = [];

  const refused = store.longWrite(async (tx) => {
    await note('refused').execute(tx);
    tx.afterCommit(() => ran.push('refused'));
    throw new Error('No.');
  });
  await expect(refused).rejects.toThrow('No.');
  const clashing = store.longWrite(async (tx) => {
    await note('twice').execute(tx);
    await expect(note('twice').execute(tx)).rejects.toThrow('UNIQUE');
    await note('after').execute(tx);
  });
  await expect(clashing).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_UNIQUE' });

  await store.write((tx) => note('kept').execute(tx));
  expect([await notes(), ran]).toEqual([['kept'], []]);
});
