import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { readFeatureOrder } from './support/layout/feature-order';
import { layoutProblems } from './support/layout/layout-problems';

const SOUND = {
  'core/src/types/limits.ts': '',
  'app/src/app.routes.ts': 'const featureOrder = { account: accountFeature, liveHub: {} };',
  'app/src/services/account/account.service.ts': '',
  'app/src/services/live-hub/live.page.ts': "import { Account } from '../account/account.service';",
  'server/src/routes.ts': 'const featureOrder = { account, polls };',
  'server/src/types/tables/account.ts': 'export interface AccountTables { users: { id: string } }',
  'server/src/types/tables/polls.ts': 'export interface PollsTables { votes: { id: string } }',
  'server/src/services/account/users.queries.ts': "tx.insertInto('users');",
  'server/src/services/account/account.spec.ts': "import '../polls/polls.queries'; tx.deleteFrom('votes');",
  'server/src/services/polls/polls.queries.ts': `
    import { getMe } from '../account/account.service';
    db.selectFrom('users');
    tx.updateTable('votes as v');
    sql\`insert into "votes" select id from users for update on conflict do update set id = 1\`;
    // Never delete from users here.
    refuse('Please update your app.');`,
};
const IN_ACCOUNT = 'server/src/services/account/planted.ts';
const IN_POLLS = 'server/src/services/polls/planted.ts';

function projectWith(planted: Record<string, string>): string {
  const project = mkdtempSync(join(tmpdir(), 'layout-'));
  onTestFinished(() => rmSync(project, { recursive: true }));
  for (const [path, text] of Object.entries({ ...SOUND, ...planted })) {
    mkdirSync(dirname(join(project, path)), { recursive: true });
    writeFileSync(join(project, path), text);
  }
  return project;
}

const problemsWith = (path: string, text: string) => layoutProblems(projectWith({ [path]: text }));

test('imports of earlier features, reads of any table and writes to own tables pass', () => {
  expect(layoutProblems(projectWith({}))).toEqual([]);
});

test.each([
  "import { vote } from '../polls/polls.service';",
  "import type { Poll } from '../polls/polls.service';",
  "export * from '../../services/polls/polls.service';",
  "await import('../polls/polls.service');",
  "type Poll = import('../polls/polls.service').Poll;",
])('a cycle on the server is refused: %s', (text) => {
  expect(problemsWith(IN_ACCOUNT, text)).toEqual([
    `${IN_ACCOUNT}: account imports polls, which comes after it in server/src/routes.ts.`,
  ]);
});

test('a cycle in the app is refused, also from a subfolder', () => {
  const path = 'app/src/services/account/pages/profile.page.ts';
  expect(problemsWith(path, "const load = () => import('../../live-hub/live.page');")).toEqual([
    `${path}: account imports live-hub, which comes after it in app/src/app.routes.ts.`,
  ]);
});

test("an earlier feature's queries are refused", () => {
  expect(problemsWith(IN_POLLS, "import { selectMe } from '../account/users.queries';")).toEqual([
    `${IN_POLLS}: polls imports the queries of account. Use its service.`,
  ]);
});

test('the order and the folders must match', () => {
  expect(problemsWith('server/src/routes.ts', 'const featureOrder = { account, seats };')).toEqual([
    'server/src/services/polls: add this feature to featureOrder in server/src/routes.ts.',
    'server/src/routes.ts: featureOrder lists seats, which has no folder.',
  ]);
});

test.each([
  "tx.insertInto('users').values(row);",
  "tx.updateTable('users as u').set(row);",
  "tx.deleteFrom('users');",
  "upsertRows(tx, 'users', rows);",
  'sql`INSERT OR IGNORE INTO users values (${id})`;',
  'sql<Row>`with old as (select 1) update "users" set id = ${id}`;',
  'sql`delete\n  from users`;',
  "sql.raw('truncate table users');",
])("a write to another feature's table is refused: %s", (text) => {
  expect(problemsWith(IN_POLLS, text)).toEqual([
    `${IN_POLLS}: polls writes users, which belongs to account.`,
  ]);
});

test.each([
  ['tx.deleteFrom(table);', 'name the table'],
  ['sql`delete from ${sql.table(name)}`;', 'name the table'],
  ['sql`delete from seats`;', 'writes seats, which no file in server/src/types/tables declares'],
])('a write whose owner is unknown is refused: %s', (text, problem) => {
  expect(problemsWith(IN_POLLS, text)).toEqual([expect.stringContaining(problem)]);
});

test('a sixth folder is refused', () => {
  expect(problemsWith('core/src/helpers/text.ts', '')).toEqual([
    'core/src/helpers: a source root has only services, guards, lib, utils, types.',
  ]);
});

test('the script that CI runs fails, and names each problem', () => {
  const cwd = projectWith({ [IN_ACCOUNT]: "import '../polls/polls.service'; tx.deleteFrom('votes');" });
  const command = [resolve('node_modules/tsx/dist/cli.mjs'), resolve('scripts/check-layout.ts')];
  const { status, stderr } = spawnSync(process.execPath, command, { cwd, encoding: 'utf8' });
  expect(stderr).toContain('account imports polls');
  expect(stderr).toContain('account writes votes, which belongs to polls');
  expect(status).toBe(1);
});

test.each(['server/src/routes.ts', 'app/src/app.routes.ts'])(
  'the diagram in the docs shows the order in %s',
  (entry) => {
    const diagram = readFileSync('docs/architecture.md', 'utf8')
      .split(`\n${entry}\n\n`)[1]!
      .split(/\n\n|```/)[0]!;
    expect(diagram.match(/[a-z-]+(?= →)|(?<=→ )[a-z-]+/g)).toEqual(readFeatureOrder('.', entry).features);
  },
);
