import { ANYONE, maySeeSession } from '@core/guards/session-visibility';
import { notFound, Refusal } from '@core/types/errors';
import type { Audience, SessionFacts, Viewer } from '@core/types/visibility';
import type { Findable } from '@core/types/messages/not-found';
import { phrase } from '@core/types/messages/phrase';
import { SharedReads } from '../../lib/concurrency/shared-reads';
import { topic } from '../../lib/realtime/bus';
import { perContext, type Context } from '../../lib/runtime/context';
import type { CollectionSource } from '../../lib/runtime/feature-shape';
import type { Db } from '../../types/database';
import type { Restrictions, View, VisibilityRules } from '../../types/visibility';
import { getForum, publishingChanged } from '../forum/forum.service';
import { currentMemberships, memberOf, type Memberships, type Person } from '../groups/viewers.service';
import {
  admittedIds,
  NO_RESTRICTIONS,
  seesCommon,
  selectRestrictions,
  selectRole,
  selectSessionAudiences,
  selectSpeakerAudiences,
  WHOLE_PROGRAMME,
} from './visibility.queries';

export { visibleSessions, visibleSpeakers } from './visibility.queries';

/** Restricted sessions or their own people changed. `true` if a session that was there has another audience. */
export const restrictionsChanged = topic<boolean>('restrictions-changed');

const restrictionsCache = perContext((ctx) => {
  const reads = new SharedReads(ctx, () => selectRestrictions(ctx.db));
  ctx.bus.on(restrictionsChanged, () => reads.clear());
  return reads;
});

export const currentRestrictions = (ctx: Context): Promise<Restrictions> => restrictionsCache(ctx).get('');

/** Cached on each node, because every vote, tick and refresh asks. */
export async function currentRules(ctx: Context): Promise<VisibilityRules> {
  const { agendaPublished } = await getForum(ctx);
  const { audiences, ownSessions } = await currentRestrictions(ctx);
  return { agendaPublished, audiences, ownSessions };
}

/** Runs on every node when the programme is held back or published, or a session's audience may have changed. */
export function onVisibilityChanged(ctx: Context, listener: () => void): void {
  // Subscribes the cache first, so that it is dropped before the listener reads it.
  restrictionsCache(ctx);
  ctx.bus.on(publishingChanged, listener);
  ctx.bus.on(restrictionsChanged, listener);
}

export function viewerOf(rules: VisibilityRules, memberships: Memberships, person: Person): Viewer {
  const member = memberOf(memberships, person);
  const ownSessionIds = person.viewingAs ? undefined : rules.ownSessions.get(person.id);
  return ownSessionIds ? { ...member, ownSessionIds } : member;
}

/** Also answers for a session that was deleted, or never existed. */
export const factsOf = (rules: VisibilityRules, sessionId: string): SessionFacts => ({
  heldBack: !rules.agendaPublished,
  audience: rules.audiences.get(sessionId),
});

/** Answers from memory, with no database query. */
export async function viewOf(ctx: Context, person: Person): Promise<View> {
  const rules = await currentRules(ctx);
  return { viewer: viewerOf(rules, await currentMemberships(ctx), person), rules };
}

/** For a caller that has only the id. */
export async function viewOfUser(ctx: Context, id: string): Promise<View> {
  return viewOf(ctx, { id, role: await selectRole(ctx.db, id) });
}

/** What everyone may see, and so what a stage screen may show. */
export const commonView = async (ctx: Context): Promise<View> => ({
  viewer: ANYONE,
  rules: await currentRules(ctx),
});

export const canSee = ({ viewer, rules }: View, sessionId: string): boolean =>
  maySeeSession(viewer, factsOf(rules, sessionId));

/** The same for a row that holds its own audience, such as that of a deleted session. */
export const canSeeRow = ({ viewer, rules }: View, id: string, groupIds: readonly string[] = []): boolean =>
  maySeeSession(viewer, {
    heldBack: !rules.agendaPublished,
    audience: groupIds.length > 0 ? { groupIds, sessionIds: [id] } : undefined,
  });

/** Refuses as if the session, or the `thing` in it, did not exist. */
export async function requireSeen(
  ctx: Context,
  person: Person,
  sessionId: string,
  thing: Findable = 'session',
): Promise<void> {
  if (!canSee(await viewOf(ctx, person), sessionId)) throw notFound(thing);
}

/** For a write that phones queue. A held-back session answers with `retryAfter`, so that they keep the write. */
export async function requireSeenOrWait(ctx: Context, person: Person, sessionId: string): Promise<void> {
  const view = await viewOf(ctx, person);
  if (canSee(view, sessionId)) return;
  if (!factsOf(view.rules, sessionId).heldBack) throw notFound('session');
  throw new Refusal(404, 'not_found', phrase('refusal.heldBack'), { retryAfter: 60 });
}

/** Only to tell an organiser that a change will notify nobody. It decides nothing. */
export const isHeldBack = async (ctx: Context, sessionId: string): Promise<boolean> =>
  factsOf(await currentRules(ctx), sessionId).heldBack;

/** A cache key made from what is visible, not from the user, so people with the same view share cached answers. */
export function keyOfView(view: View): string {
  if (view.viewer.organiser) return 'all';
  return seesCommon(view) ? ['open', ...admittedIds(view)].join() : 'held';
}

/** Rows that are cached under a key are queried with this, so that they match the key whatever changes meanwhile. */
export function viewOfKey(key: string): View {
  if (key === 'all') return WHOLE_PROGRAMME;
  const [common, ...ids] = key.split(',');
  const audiences = new Map(ids.map((id) => [id, { groupIds: [], sessionIds: [id] }]));
  return {
    viewer: { ...ANYONE, ownSessionIds: ids },
    rules: { ...NO_RESTRICTIONS, audiences, agendaPublished: common === 'open' },
  };
}

const commonKey = (view: View): string => (seesCommon(view) ? 'open' : 'held');

/** A view without its restricted sessions. There are only two, so reads in it are shared by everyone. */
export const commonPartOf = (view: View): View => viewOfKey(commonKey(view));

const AUDIENCES = { sessions: selectSessionAudiences, speakers: selectSpeakerAudiences };

/**
 * A collection of which each device holds the rows in its person's view. A row has the id of a session, or of a
 * speaker. The rows for everyone are read once, and so are the restricted ones, however many views there are.
 */
export const byView = <Row extends { id: string }>(
  load: (db: Db, ids: string[] | null, view: View) => Promise<Row[]>,
  rowsOf: keyof typeof AUDIENCES = 'sessions',
): CollectionSource<Context, Row> => ({
  view: async (ctx, actor) => commonKey(await viewOf(ctx, actor)),
  load: (ctx, ids, key) => load(ctx.db, ids, viewOfKey(key)),
  restricted: {
    viewer: async (ctx, actor) => (await viewOf(ctx, actor)).viewer,
    async load(ctx, ids, key) {
      if (key === 'held') return [];
      const audiences = await AUDIENCES[rowsOf](ctx.db);
      const wanted = ids?.filter((id) => audiences.has(id)) ?? [...audiences.keys()];
      const rows = wanted.length > 0 ? await load(ctx.db, wanted, WHOLE_PROGRAMME) : [];
      return rows.map((row) => ({ row, audience: audiences.get(row.id) as Audience }));
    },
  },
});
