import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { useForum } from '../support/use-forum';

const forum = useForum({ serve: false, env: { DATABASE_URL: '' } });

/** These hold a few dozen rows at most. */
const SMALL = ['forum', 'floors', 'announcements'];

it('has an index for every reference, so that a deletion scans no table', async () => {
  const { rows } = await sql<{ name: string; column: string; indexed: number }>`
    select t.name, reference."from" as "column", exists (
      select 1 from pragma_index_list(t.name) list, pragma_index_info(list.name) part
      where part.seqno = 0 and part.name = reference."from" and not list.partial
    ) as indexed
    from sqlite_schema t, pragma_foreign_key_list(t.name) reference where t.type = 'table'
  `.execute(forum.ctx.db);
  expect(rows).toContainEqual({ name: 'votes', column: 'pollId', indexed: 1 });
  expect(rows.filter(({ name, indexed }) => !indexed && !SMALL.includes(name))).toEqual([]);
});
