import { ANYONE, maySeeSession } from '@core/guards/session-visibility';
import { notFound, Refusal } from '@core/types/errors';
import type { SessionFacts, Viewer } from '@core/types/visibility';
import type { Findable } from '@core/types/messages/not-found';
import { phrase } from '@core/types/messages/phrase';
import { isOrganiser } from '../../guards/access';
import type { Context } from '../../lib/runtime/context';
import type { CollectionSource } from '../../lib/runtime/feature-shape';
import type { Actor } from '../../types/actor';
import type { Db } from '../../types/database';
import type { View, VisibilityRules } from '../../types/visibility';
import { getForum, publishingChanged } from '../forum/forum.service';
import { selectRole } from './visibility.queries';

export { visibleSessions, visibleSpeakers } from './visibility.queries';

type Person = Pick<Actor, 'id' | 'role'>;

/** Cached on each node, because every vote, tick and refresh asks. */
export async function currentRules(ctx: Context): Promise<VisibilityRules> {
  return { agendaPublished: (await getForum(ctx)).agendaPublished };
}

/** Runs on every node when someone's view may have changed. */
export const onVisibilityChanged = (ctx: Context, listener: () => void): void =>
  ctx.bus.on(publishingChanged, listener);

export const viewerOf = (_rules: VisibilityRules, person: Person): Viewer => ({
  organiser: isOrganiser(person),
});

/** Also answers for a session that was deleted, or never existed. */
export const factsOf = (rules: VisibilityRules, _sessionId: string): SessionFacts => ({
  heldBack: !rules.agendaPublished,
});

/** Answers from memory, with no database query. */
export async function viewOf(ctx: Context, person: Person): Promise<View> {
  const rules = await currentRules(ctx);
  return { viewer: viewerOf(rules, person), rules };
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
export const keyOfView = ({ viewer, rules }: View): string =>
  viewer.organiser || rules.agendaPublished ? 'open' : 'held';

/** Rows that are cached under a key are read with this, so that they match the key whatever changes meanwhile. */
export const viewOfKey = (key: string): View => ({
  viewer: ANYONE,
  rules: { agendaPublished: key === 'open' },
});

/** A collection of which each device holds the rows in its person's view. */
export const byView = <Row>(
  load: (db: Db, ids: string[] | null, view: View) => Promise<Row[]>,
): CollectionSource<Context, Row> => ({
  view: async (ctx, actor) => keyOfView(await viewOf(ctx, actor)),
  load: (ctx, ids, key) => load(ctx.db, ids, viewOfKey(key)),
});
