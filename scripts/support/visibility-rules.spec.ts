import { expect, it } from 'vitest';
import { visibilityProblems } from './visibility-rules';

const FEATURE = 'server/src/services/venue/venue.queries.ts';

it.each([
  'if (forum.agendaPublished) return [];',
  'const open = view.rules;',
  'if (await isHeldBack(ctx, id)) return [];',
  "db.selectFrom('sessions').selectAll()",
  "query.innerJoin(\n  'speakers as s', 's.id', 'speakerId')",
  'sql`select title from sessions where id = ${id}`',
  'await readListedSessions(db, null)',
  "ctx.realtime.toEveryone('session:changed', event)",
])('refuses in a feature, and allows in the owner: %s', (source) => {
  expect(visibilityProblems(FEATURE, `\n${source}`)).toEqual([expect.stringContaining(`${FEATURE}:2:`)]);
  expect(visibilityProblems('server/src/services/programme/visibility.queries.ts', source)).toEqual([]);
});

it('allows a query that builds on the visible sessions', () => {
  expect(visibilityProblems(FEATURE, "visibleSessions(db, view).select('sessions.title')")).toEqual([]);
});
